import {useSession} from '../context/SessionContext';
import {useStore} from '../context/useStore';

/** True without a network, and when the server cannot be reached over one. */
export function useIsOffline(): boolean {
  const {isOnline, connection} = useSession();
  const hasNetwork = useStore(isOnline);
  const status = useStore(connection.status);
  return !hasNetwork || status === 'unreachable';
}
