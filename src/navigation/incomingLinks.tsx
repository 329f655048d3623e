import {useNavigation} from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {usePreferences} from '../context/PreferencesContext';
import {useServices} from '../context/ServicesContext';
import {useRequiredContext} from '../context/useRequiredContext';
import {useStore} from '../context/useStore';
import {Store} from '../services/storage/Store';
import {parseLink, type AppLink} from '../utils/parseLink';

const LinkContext = createContext<Store<AppLink | null> | null>(null);

/** Holds an opened link until a navigator that can show it is mounted. */
export function IncomingLinkProvider({children}: PropsWithChildren): ReactNode {
  const {links, notifier} = useServices();
  const [, updatePreferences] = usePreferences();
  const [store] = useState(() => new Store<AppLink | null>(null));

  useEffect(() => {
    function handleUrl(url: string): void {
      const link = parseLink(url);
      if (link?.type === 'invite') {
        updatePreferences({pendingInviteCode: link.code});
      } else {
        store.setValue(link);
      }
    }
    const subscriptions = [
      links.subscribe(handleUrl),
      notifier.subscribeToTaps(handleUrl),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [links, notifier, store, updatePreferences]);

  return <LinkContext value={store}>{children}</LinkContext>;
}

export function useSignInLink(): void {
  const navigation = useNavigation();
  const store = useRequiredContext(LinkContext, 'IncomingLinkProvider');
  const link = useStore(store);
  useEffect(() => {
    if (link?.type === 'signIn') {
      store.setValue(null);
      navigation.navigate(
        'Code',
        {email: link.email, code: link.code},
        {merge: true},
      );
    }
  }, [link, navigation, store]);
}

export function useSignedInLinks(): void {
  const navigation = useNavigation();
  const [{pendingInviteCode}] = usePreferences();
  const store = useRequiredContext(LinkContext, 'IncomingLinkProvider');
  const link = useStore(store);

  useEffect(() => {
    store.setValue(null);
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
  }, [link, navigation, store]);

  useEffect(() => {
    if (pendingInviteCode !== null) {
      navigation.navigate('InviteInbox');
    }
  }, [pendingInviteCode, navigation]);
}
