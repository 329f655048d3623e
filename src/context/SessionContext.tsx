import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import type {Session} from '../services/session';
import {SessionManager} from '../services/SessionManager';
import {createQueryClient} from '../services/sync/queryCache';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';
import {useStore} from './useStore';

const SessionManagerContext = createContext<SessionManager | null>(null);

/** Null while signed out. */
export const SessionContext = createContext<Session | null>(null);

export function SessionProvider({children}: PropsWithChildren): ReactNode {
  const services = useServices();
  const [manager] = useState(() => new SessionManager(services));
  const [signedOutQueryClient] = useState(createQueryClient);
  const [restoreError, setRestoreError] = useState<Error | null>(null);
  const state = useStore(manager.state);

  useEffect(() => {
    manager.restoreSession().catch(setRestoreError);
    return () => manager.getSession()?.close();
  }, [manager]);

  if (restoreError !== null) {
    throw restoreError;
  }
  if (state.status === 'restoring') {
    return null;
  }
  const session = state.status === 'signedIn' ? state.session : null;
  return (
    <SessionManagerContext value={manager}>
      <SessionContext value={session}>
        <QueryClientProvider
          client={session?.queryClient ?? signedOutQueryClient}>
          {children}
        </QueryClientProvider>
      </SessionContext>
    </SessionManagerContext>
  );
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionProvider');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'a signed-in SessionProvider');
}
