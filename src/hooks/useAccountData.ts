import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useSession, useSessionManager} from '../context/SessionContext';
import type {AccountExport, Transfer} from '../services/api/generated';
import {TRANSIENT} from '../services/api/queries';
import type {Loadable} from './Loadable';

const UNCACHED = {...TRANSIENT, gcTime: 0};

export function useAccountExport(): Loadable<AccountExport> {
  const {api} = useSession();
  return useQuery({
    ...UNCACHED,
    queryKey: ['export'],
    queryFn: () => api.request('GET /me/export', {}),
  });
}

export function useOpenTransfers(): Loadable<Transfer[]> {
  const {api} = useSession();
  return useQuery({
    ...UNCACHED,
    queryKey: ['transfers'],
    queryFn: async () => (await api.request('GET /me/transfers', {})).transfers,
  });
}

export function useDeleteAccount(
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: () => sessionManager.deleteAccount(),
    onSuccess: onDeleted,
  });
}
