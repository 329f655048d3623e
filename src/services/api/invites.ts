import type {Invite} from './generated';
import {
  defineQuery,
  updateCachedData,
  type Query,
  type QuerySource,
} from './queries';

export function getInvitesQuery({api}: QuerySource): Query<Invite[]> {
  return defineQuery(
    ['invites'],
    async () => (await api.request('GET /invites', {})).invites,
  );
}

/** Replaces the cached invite with `replacement`, or removes it. */
export function replaceCachedInvite(
  source: QuerySource,
  inviteId: string,
  replacement?: Invite,
): Promise<void> {
  return updateCachedData(source, getInvitesQuery(source), invites => {
    const otherInvites = invites.filter(invite => invite.id !== inviteId);
    return replacement ? [replacement, ...otherInvites] : otherInvites;
  });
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
