import {useQuery} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import type {InviteLink, Night} from '../services/api/generated';
import {TRANSIENT} from '../services/api/queries';
import {replaceData, type Loadable} from './Loadable';
import {useIsOffline} from './useIsOffline';

/** Never cached, because removing a member replaces the link. */
export function useInviteLink(night: Night): Loadable<InviteLink> {
  const {api} = useSession();
  const isOffline = useIsOffline();
  const query = useQuery({
    ...TRANSIENT,
    gcTime: 0,
    queryKey: ['inviteLink', night.id],
    queryFn: () =>
      api.request('POST /nights/{nightId}/invite-link', {
        path: {nightId: night.id},
      }),
    // Revision 0 is a night that the server has not stored yet.
    enabled: night.revision > 0,
  });
  return {...replaceData(query, query.data), isPaused: isOffline};
}
