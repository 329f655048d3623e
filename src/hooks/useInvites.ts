import {useQuery} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import type {Invite} from '../services/api/generated';
import {getInvitesQuery} from '../services/api/invites';
import {listPayloads} from '../services/sync/operations';
import {replaceData, type Loadable} from './Loadable';
import {useNow} from './useNow';
import {useOperations} from './useOperations';

/** Unexpired invites that the user has not answered. */
export function useInvites(): Loadable<Invite[]> {
  const query = useQuery(getInvitesQuery(useSession()));
  const operations = useOperations();
  const now = useNow();
  const answeredIds = [
    ...listPayloads(operations, 'acceptInvite').map(
      payload => payload.invite.id,
    ),
    ...listPayloads(operations, 'declineInvite').map(
      payload => payload.inviteId,
    ),
  ];
  return replaceData(
    query,
    query.data?.filter(
      invite =>
        !answeredIds.includes(invite.id) && Date.parse(invite.expiresAt) > now,
    ),
  );
}
