import {getNightState, isNightOver, LIMITS} from '@nightjar/domain';
import type {UserContext, WriteContext} from '../../context';
import type {Db} from '../../db/connection';
import type {InviteRow} from '../../db/schema/invites';
import type {NightRow} from '../../db/schema/nights';
import {ApiError, requireCapacity} from '../../errors';
import type {Revision} from '../../http/schemas';
import {joinNight} from '../members/service';
import {requireMember} from '../memberships/authorization';
import {listBlockedPairIds} from '../memberships/blocks';
import {
  findMembership,
  getNight,
  isActive,
  listNightMemberships,
} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {postSystemMessage} from '../messages/service';
import {notifyUser} from '../notifications/service';
import {listCrewUsers} from '../users/queries';
import {INVITE_LIFETIME_MS, isExpired, serializeInvite} from './previews';
import {
  findInvite,
  findUserInvite,
  listNightInvites,
  listPendingInvites,
  updateInviteStatus,
  upsertInvite,
} from './queries';
import {inviteUpdateEvent, type Invite} from './schemas';

/** Whether the invitee may see and accept the invite. A block or a removal makes it look expired. */
export function isAcceptable(
  db: Db,
  invite: Omit<InviteRow, 'id'>,
  night: NightRow,
  now: number,
): boolean {
  const blockedIds = listBlockedPairIds(db, invite.inviteeId);
  const isBlocked =
    blockedIds.has(night.hostId) ||
    (invite.linkCode === null && blockedIds.has(invite.inviterId));
  const isRemoved =
    findMembership(db, {nightId: night.id, userId: invite.inviteeId})
      ?.status === 'removed';
  return (
    invite.status === 'pending' &&
    !isExpired(invite, night, now) &&
    !isBlocked &&
    !isRemoved
  );
}

export function requireInvitableNight(
  context: WriteContext,
  nightId: string,
): NightRow {
  requireMember(context, nightId);
  const night = getNight(context.db, nightId);
  const state = getNightState(night, context.now);
  if (isNightOver(state)) {
    throw new ApiError(
      'invalid_night_state',
      `state (${state}) must be planning or live`,
    );
  }
  return night;
}

export function listInvites({db, userId, clock}: UserContext): Invite[] {
  const now = clock.now();
  return listPendingInvites(db, userId, now)
    .map(invite => ({invite, night: getNight(db, invite.nightId)}))
    .filter(({invite, night}) => isAcceptable(db, invite, night, now))
    .sort((left, right) => left.night.startsAt - right.night.startsAt)
    .map(({invite, night}) => serializeInvite(db, invite, night));
}

export function inviteUsers(
  context: WriteContext,
  nightId: string,
  userIds: string[],
): Revision {
  const night = requireInvitableNight(context, nightId);
  const crew = listCrewUsers(context.db, context.userId);
  for (const userId of userIds) {
    const invitee = crew.find(user => user.id === userId);
    if (invitee === undefined) {
      throw new ApiError(
        'not_in_crew',
        `userId (${userId}) has not shared a night with the caller`,
        'userIds',
      );
    }
    if (invitee.deletedAt === null) {
      inviteUser(context, night, userId);
    }
  }
  return publishNightUpdate(context, nightId);
}

/** An invite across a block is stored but never shown, so the inviter cannot detect the block. */
function inviteUser(
  context: WriteContext,
  night: NightRow,
  inviteeId: string,
): void {
  const {db, now} = context;
  const nightId = night.id;
  const existingInvite = findUserInvite(db, nightId, inviteeId);
  const fields = {
    nightId,
    inviteeId,
    inviterId: context.userId,
    linkCode: null,
    status: 'pending',
    expiresAt: now + INVITE_LIFETIME_MS,
  } as const;
  const isDeliverable = isAcceptable(db, fields, night, now);
  // A deliverable direct invite supersedes one from the link.
  const isInvited =
    existingInvite !== undefined &&
    isAcceptable(db, existingInvite, night, now) &&
    (existingInvite.linkCode === null || !isDeliverable);
  if (
    isInvited ||
    findMembership(db, {nightId, userId: inviteeId})?.status === 'active'
  ) {
    return;
  }
  const invite = upsertInvite(db, fields);
  if (isDeliverable) {
    publishInviteUpdate(context, invite);
    notifyUser(context, inviteeId, nightId, {kind: 'invite'});
  }
}

export function acceptInvite(
  context: WriteContext,
  inviteId: string,
): Revision {
  const {db, userId, now} = context;
  const invite = requireOwnInvite(context, inviteId);
  const night = getNight(db, invite.nightId);
  const members = listNightMemberships(db, night.id).filter(isActive);
  if (members.some(member => member.userId === userId)) {
    return {revision: night.revision};
  }
  if (!isAcceptable(db, invite, night, now)) {
    throw new ApiError('invite_expired', `inviteId (${inviteId}) has expired`);
  }
  requireCapacity('members per night', members.length, LIMITS.membersPerNight);
  updateInviteStatus(db, inviteId, 'accepted');
  publishInviteUpdate(context, invite);
  postSystemMessage(context, night.id, 'joined');
  return joinNight(context, night.id, 'none');
}

export function declineInvite(context: WriteContext, inviteId: string): void {
  const invite = requireOwnInvite(context, inviteId);
  if (invite.status === 'pending') {
    updateInviteStatus(context.db, inviteId, 'declined');
    publishInviteUpdate(context, invite);
    publishNightUpdate(context, invite.nightId);
  }
}

/** Tells the night's pending invitees to refetch their invites. */
export function publishInviteUpdates(
  context: WriteContext,
  nightId: string,
): void {
  for (const invite of listNightInvites(context.db, nightId, context.now)) {
    publishInviteUpdate(context, invite);
  }
}

function requireOwnInvite(
  {db, userId}: UserContext,
  inviteId: string,
): InviteRow {
  const invite = findInvite(db, inviteId);
  if (invite?.inviteeId !== userId) {
    throw new ApiError(
      'invite_not_found',
      `caller has no inviteId (${inviteId})`,
    );
  }
  return invite;
}

function publishInviteUpdate(
  {realtime, afterCommit}: WriteContext,
  {inviteeId, nightId}: InviteRow,
): void {
  afterCommit(() =>
    realtime.emitToUser(inviteeId, inviteUpdateEvent, {nightId}),
  );
}
