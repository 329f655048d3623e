import type {UserContext} from '../../context';
import type {Db} from '../../db/connection';
import type {MembershipRow, NightRow} from '../../db/schema/nights';
import {ApiError} from '../../errors';
import {findMembership, getNight, isActive, listMemberIds} from './queries';

export function requireMember(
  context: UserContext,
  nightId: string,
): MembershipRow {
  const membership = requireCurrentOrFormerMember(context, nightId);
  if (!isActive(membership)) {
    throw createMembershipError(nightId);
  }
  return membership;
}

export function requireCurrentOrFormerMember(
  {db, userId}: UserContext,
  nightId: string,
): MembershipRow {
  const membership = findMembership(db, {nightId, userId});
  if (membership === undefined) {
    throw createMembershipError(nightId);
  }
  return membership;
}

/** A former member sees the title and time as they were on departure. */
export function getVisibleNight(
  night: NightRow,
  membership: MembershipRow | undefined,
): NightRow {
  const {title, startsAt} = membership?.nightAtDeparture ?? night;
  return {...night, title, startsAt};
}

export function requireHost(context: UserContext, nightId: string): NightRow {
  requireMember(context, nightId);
  const night = getNight(context.db, nightId);
  requireRole(context, {host: night.hostId});
  return night;
}

/** Throws unless the caller holds one of the roles, as in `{author: bill.authorId, payer: bill.payerId}`. */
export function requireRole(
  {userId}: UserContext,
  userIdsByRole: Record<string, string | null>,
): void {
  if (!Object.values(userIdsByRole).includes(userId)) {
    throw new ApiError(
      'forbidden',
      `caller must be the ${Object.keys(userIdsByRole).join(' or the ')}`,
    );
  }
}

/** Throws unless every id in `field` is among `allowedIds`. */
export function requireIdsOfNight(
  field: string,
  ids: readonly string[],
  allowedIds: readonly string[],
): void {
  const unknownId = ids.find(id => !allowedIds.includes(id));
  if (unknownId !== undefined) {
    throw new ApiError(
      'invalid_request',
      `${field} (${unknownId}) does not belong to this night`,
      field,
    );
  }
}

/** Accepts former members, who remain on the stops, rounds and bills that name them. */
export function requireMemberIds(
  db: Db,
  nightId: string,
  field: string,
  userIds: readonly string[],
): void {
  requireIdsOfNight(field, userIds, listMemberIds(db, nightId));
}

function createMembershipError(nightId: string): ApiError {
  return new ApiError(
    'not_a_member',
    `caller is not a member of nightId (${nightId})`,
  );
}
