import {useNavigation} from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useSheet} from '../components/shared';
import {usePreferences} from '../context/PreferencesContext';
import {useServices} from '../context/ServicesContext';
import {useRequiredContext} from '../context/useRequiredContext';
import {useStore} from '../context/useStore';
import {Store} from '../services/storage/Store';
import {parseLink, type AppLink} from '../utils/parseLink';

/** A destination that was opened while signed out outlasts the sign-in link that follows it. */
interface LinkStores {
  signIn: Store<AppLink | null>;
  destination: Store<AppLink | null>;
}

const LinkContext = createContext<LinkStores | null>(null);

/** Holds an opened link until a navigator that can show it is mounted. */
export function IncomingLinkProvider({children}: PropsWithChildren): ReactNode {
  const {links, notifier} = useServices();
  const [, updatePreferences] = usePreferences();
  const [stores] = useState<LinkStores>(() => ({
    signIn: new Store<AppLink | null>(null),
    destination: new Store<AppLink | null>(null),
  }));

  useEffect(() => {
    function handleUrl(url: string): void {
      const link = parseLink(url);
      if (link?.type === 'invite') {
        updatePreferences({pendingInviteCode: link.code});
        stores.destination.setValue({type: 'invites'});
      } else if (link?.type === 'signIn') {
        stores.signIn.setValue(link);
      } else if (link !== null) {
        stores.destination.setValue(link);
      }
    }
    const subscriptions = [
      links.subscribe(handleUrl),
      notifier.subscribeToTaps(handleUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, notifier, stores, updatePreferences]);

  return <LinkContext value={stores}>{children}</LinkContext>;
}

/** Returns each opened link for one render. */
function useIncomingLink(kind: keyof LinkStores): AppLink | null {
  const store = useRequiredContext(LinkContext, 'IncomingLinkProvider')[kind];
  const link = useStore(store);
  useEffect(() => store.setValue(null), [link, store]);
  return link;
}

export function useSignInLink(): void {
  const navigation = useNavigation();
  const link = useIncomingLink('signIn');
  useEffect(() => {
    if (link?.type === 'signIn') {
      navigation.navigate(
        'Code',
        {email: link.email, code: link.code},
        {merge: true},
      );
    }
  }, [link, navigation]);
}

export function useSignedInLinks(): void {
  const navigation = useNavigation();
  const [{pendingInviteCode}] = usePreferences();
  const {closeSheet} = useSheet();
  const link = useIncomingLink('destination');
  // Discards sign-in links, which would otherwise open after the next sign-out.
  useIncomingLink('signIn');

  useEffect(() => {
    if (link !== null) {
      closeSheet();
    }
    if (link?.type === 'invites') {
      navigation.navigate('InviteInbox');
    } else if (link?.type === 'night') {
      const {nightId, screen, billId} = link;
      navigation.navigate('NightDetail', {nightId}, {pop: true});
      if (billId !== undefined) {
        navigation.navigate('Bill', {nightId, billId});
      } else if (screen !== undefined) {
        navigation.navigate(screen, {nightId});
      }
    }
  }, [link, navigation, closeSheet]);

  useEffect(() => {
    if (pendingInviteCode !== null) {
      navigation.navigate('InviteInbox');
    }
  }, [pendingInviteCode, navigation]);
}
