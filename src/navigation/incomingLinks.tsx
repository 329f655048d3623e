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
  const {links} = useServices();
  const [, updatePreferences] = usePreferences();
  const [store] = useState(() => new Store<AppLink | null>(null));

  useEffect(
    () =>
      links.subscribe(url => {
        const link = parseLink(url);
        if (link?.type === 'invite') {
          updatePreferences({pendingInviteCode: link.code});
        } else {
          store.setValue(link);
        }
      }),
    [links, store, updatePreferences],
  );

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
    if (link?.type === 'night') {
      navigation.navigate('NightDetail', {nightId: link.nightId});
    }
  }, [link, navigation, store]);

  useEffect(() => {
    if (pendingInviteCode !== null) {
      navigation.navigate('InviteInbox');
    }
  }, [pendingInviteCode, navigation]);
}
