import {getNightState, type Rsvp} from '@nightjar/domain';
import type {TransactionContext, WriteContext} from '../../context';
import {requireFound} from '../../errors';
import type {Revision} from '../../http/schemas';
import {expireInviteLinks, expireInvites} from '../invites/queries';
import {requireHost, requireMember} from '../memberships/authorization';
import {
  findMembership,
  getNight,
  isActive,
  listNightMemberships,
  updateMembership,
  updateNight,
  upsertMembership,
} from '../memberships/queries';
import {
  incrementRevision,
  nightUpdateEvent,
  publishNightUpdate,
} from '../memberships/revisions';
import {postSystemMessage} from '../messages/service';
import {deleteNightNotifications} from '../notifications/queries';
import {notifyUser} from '../notifications/service';
import {rsvpUpdateEvent} from './schemas';

/** The only way into a night: it adds the caller, never another user. */
export function joinNight(
  context: WriteContext,
  nightId: string,
  rsvp: Rsvp,
): Revision {
  const {db, userId, realtime, afterCommit} = context;
  afterCommit(() => realtime.joinNight(userId, nightId));
  const {revision} = publishNightUpdate(context, nightId);
  upsertMembership(db, {
    nightId,
    userId,
    rsvp,
    status: 'active',
    lateMinutes: null,
    leftAt: null,
    nightAtDeparture: null,
    joinedRevision: revision,
  });
  return {revision};
}

export function setRsvp(
  context: WriteContext,
  nightId: string,
  rsvp: Rsvp,
): Revision {
  const {db, userId, realtime, afterCommit} = context;
  const membership = requireMember(context, nightId);
  updateMembership(db, membership, {rsvp});
  const revision = incrementRevision(db, nightId);
  afterCommit(() =>
    realtime.emitToNight(nightId, rsvpUpdateEvent, {
      nightId,
      revision,
      userId,
      rsvp,
    }),
  );
  if (rsvp !== 'none' && rsvp !== membership.rsvp) {
    notifyUser(context, getNight(db, nightId).hostId, nightId, {
      kind: 'rsvp',
      rsvp,
    });
  }
  return {revision};
}

export function leaveNight(context: WriteContext, nightId: string): Revision {
  requireMember(context, nightId);
  postSystemMessage(context, nightId, 'left');
  return endMembership(context, nightId, context.userId, 'left');
}

export function removeMember(
  context: WriteContext,
  nightId: string,
  userId: string,
): Revision {
  const {db, now} = context;
  requireHost(context, nightId);
  const membership = requireFound(
    findMembership(db, {nightId, userId}),
    'userId',
    userId,
  );
  expireInviteLinks(db, nightId, now);
  expireInvites(db, {nightId, inviterId: userId}, now);
  if (isActive(membership)) {
    return endMembership(context, nightId, userId, 'removed');
  }
  updateMembership(db, membership, {status: 'removed'});
  return publishNightUpdate(context, nightId);
}

export function endMembership(
  context: TransactionContext,
  nightId: string,
  userId: string,
  status: 'left' | 'removed',
): Revision {
  const {db, now, realtime, afterCommit} = context;
  const night = getNight(db, nightId);
  const departure = {
    status,
    leftAt: now,
    nightAtDeparture: {
      title: night.title,
      startsAt: night.startsAt,
      revision: night.revision,
    },
  };
  // A remaining Going answer would count the night in the stats of a user who left before it started.
  updateMembership(
    db,
    {nightId, userId},
    getNightState(night, now) === 'planning'
      ? {...departure, rsvp: 'none'}
      : departure,
  );
  deleteNightNotifications(db, userId, nightId);
  afterCommit(() => realtime.leaveNight(userId, nightId));

  const earliestMember = listNightMemberships(db, nightId).find(isActive);
  if (earliestMember === undefined) {
    expireInviteLinks(db, nightId, now);
    expireInvites(db, {nightId}, now);
  } else if (night.hostId === userId) {
    updateNight(db, nightId, {hostId: earliestMember.userId});
  }

  const {revision} = publishNightUpdate(context, nightId);
  afterCommit(() =>
    realtime.emitToUser(userId, nightUpdateEvent, {nightId, revision}),
  );
  return {revision};
}
