import type {Invite} from './generated';
import {defineQuery, type Query, type QuerySource} from './queries';

export function getInvitesQuery({api}: QuerySource): Query<Invite[]> {
  return defineQuery(
    ['invites'],
    async () => (await api.request('GET /invites', {})).invites,
  );
}

/** Replaces the cached invite with `replacement`, or removes it. A fetch in progress would undo that, so it is cancelled. */
export async function replaceCachedInvite(
  source: QuerySource,
  inviteId: string,
  replacement?: Invite,
): Promise<void> {
  const {queryKey} = getInvitesQuery(source);
  await source.queryClient.cancelQueries({queryKey});
  source.queryClient.setQueryData(queryKey, (invites = []) => {
    const otherInvites = invites.filter(invite => invite.id !== inviteId);
    return replacement ? [replacement, ...otherInvites] : otherInvites;
  });
  source.queryClient.invalidateQueries({queryKey});
}

export async function redeemInviteCode(
  source: QuerySource,
  linkCode: string,
): Promise<Invite> {
  const invite = await source.api.request('POST /invites/redeem', {
    body: {linkCode},
  });
  await replaceCachedInvite(
    source,
    invite.id,
    invite.status === 'pending' ? invite : undefined,
  );
  return invite;
}
