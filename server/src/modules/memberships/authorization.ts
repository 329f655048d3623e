import type {SessionContext} from '../../context';
import type {MembershipRow, NightRow} from '../../db/schema/nights';
import {ApiError} from '../../errors';
import {findMembership, getNight, isActive} from './queries';

export function requireMember(
  context: SessionContext,
  nightId: string,
): MembershipRow {
  const membership = requireCurrentOrFormerMember(context, nightId);
  if (!isActive(membership)) {
    throw createMembershipError(nightId);
  }
  return membership;
}

export function requireCurrentOrFormerMember(
  {db, userId}: SessionContext,
  nightId: string,
): MembershipRow {
  const membership = findMembership(db, {nightId, userId});
  if (membership === undefined) {
    throw createMembershipError(nightId);
  }
  return membership;
}

export function requireHost(
  context: SessionContext,
  nightId: string,
): NightRow {
  requireMember(context, nightId);
  const night = getNight(context.db, nightId);
  requireRole(context, {host: night.hostId});
  return night;
}

/** Throws unless the caller holds one of the roles, as in `{author: bill.authorId, payer: bill.payerId}`. */
export function requireRole(
  {userId}: SessionContext,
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

function createMembershipError(nightId: string): ApiError {
  return new ApiError(
    'not_a_member',
    `caller is not a member of nightId (${nightId})`,
  );
}
