import {
  getNightState,
  getRescheduledStopTime,
  type NightState,
} from '@nightjar/domain';
import type {WriteContext} from '../../context';
import {nights, type NightRow} from '../../db/schema/nights';
import {ApiError, createDuplicateIdError} from '../../errors';
import type {Created, Revision} from '../../http/schemas';
import {resolveTapTime} from '../../time';
import {publishInviteUpdates} from '../invites/service';
import {joinNight} from '../members/service';
import {requireHost} from '../memberships/authorization';
import {findNight, updateNight} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {postSystemMessage} from '../messages/service';
import {notifyMembers} from '../notifications/service';
import {listStops, updateStopTime} from '../stops/queries';
import type {NewNight, NightChanges} from './schemas';

export function createNight(context: WriteContext, night: NewNight): Created {
  const {db, userId, now} = context;
  const existingNight = findNight(db, night.id);
  if (existingNight?.hostId === userId) {
    return {id: night.id, revision: existingNight.revision};
  }
  if (existingNight !== undefined) {
    throw createDuplicateIdError(night.id);
  }
  db.insert(nights)
    .values({...night, hostId: userId, createdAt: now})
    .run();
  return {id: night.id, ...joinNight(context, night.id, 'going')};
}

export function editNight(
  context: WriteContext,
  nightId: string,
  changes: NightChanges,
): Revision {
  const night = requireHost(context, nightId);
  const {
    title = night.title,
    startsAt = night.startsAt,
    window = 'custom',
  } = changes;
  updateNight(context.db, nightId, {title});
  publishInviteUpdates(context, nightId);
  if (startsAt !== night.startsAt) {
    requireStateAtTap(night, resolveTapTime(changes.tappedAt, context.now), [
      'planning',
    ]);
    updateNight(context.db, nightId, {startsAt, window});
    for (const stop of listStops(context.db, nightId, context.userId)) {
      updateStopTime(
        context.db,
        stop.id,
        getRescheduledStopTime(stop, startsAt - night.startsAt),
      );
    }
    postSystemMessage(context, nightId, 'rescheduled');
    notifyMembers(context, nightId, {kind: 'rescheduled'});
  }
  return publishNightUpdate(context, nightId);
}

export function startNight(
  context: WriteContext,
  nightId: string,
  tappedAt?: number,
): Revision {
  const startedAt = resolveTapTime(tappedAt, context.now);
  if (
    requireStateAtTap(requireHost(context, nightId), startedAt, [
      'planning',
      'live',
    ]) === 'planning'
  ) {
    updateNight(context.db, nightId, {startedAt});
    postSystemMessage(context, nightId, 'started');
  }
  return publishNightUpdate(context, nightId);
}

export function endNight(
  context: WriteContext,
  nightId: string,
  tappedAt?: number,
): Revision {
  const endedAt = resolveTapTime(tappedAt, context.now);
  if (
    requireStateAtTap(requireHost(context, nightId), endedAt, [
      'live',
      'ended',
    ]) === 'live'
  ) {
    updateNight(context.db, nightId, {endedAt});
    publishInviteUpdates(context, nightId);
    postSystemMessage(context, nightId, 'ended');
  }
  return publishNightUpdate(context, nightId);
}

export function cancelNight(
  context: WriteContext,
  nightId: string,
  tappedAt?: number,
): Revision {
  const cancelledAt = resolveTapTime(tappedAt, context.now);
  if (
    requireStateAtTap(requireHost(context, nightId), cancelledAt, [
      'planning',
      'cancelled',
    ]) === 'planning'
  ) {
    updateNight(context.db, nightId, {cancelledAt});
    publishInviteUpdates(context, nightId);
    postSystemMessage(context, nightId, 'cancelled');
    notifyMembers(context, nightId, {kind: 'cancelled'});
  }
  return publishNightUpdate(context, nightId);
}

function requireStateAtTap(
  night: NightRow,
  tapTime: number,
  expectedStates: NightState[],
): NightState {
  const state = getNightState(night, tapTime);
  if (!expectedStates.includes(state)) {
    throw new ApiError(
      'invalid_night_state',
      `state (${state}) must be ${expectedStates.join(' or ')}`,
    );
  }
  return state;
}
