import type {WriteContext} from '../../context';
import type {Created} from '../../http/schemas';
import {resolveTapTime} from '../../time';
import {requireMember} from '../memberships/authorization';
import {
  findMembership,
  getNight,
  updateMembership,
} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {postMessage} from '../messages/service';
import {notifyMembers, notifyUser} from '../notifications/service';
import type {Home, Late} from './schemas';

export function setLateMinutes(
  context: WriteContext,
  {id, nightId, minutes}: Late,
): Created {
  updateMembership(context.db, requireMember(context, nightId), {
    lateMinutes: minutes,
  });
  if (minutes === null) {
    postMessage(context, {id, nightId, kind: 'system', systemEvent: 'arrived'});
  } else {
    postMessage(context, {id, nightId, kind: 'late', lateMinutes: minutes});
    notifyMembers(context, nightId, {kind: 'late', minutes});
  }
  return {id, ...publishNightUpdate(context, nightId)};
}

/** A repeat is acknowledged and ignored. */
export function markHome(
  context: WriteContext,
  {id, nightId, tappedAt}: Home,
): Created {
  const membership = requireMember(context, nightId);
  if (membership.homeAt !== null) {
    return {id, revision: getNight(context.db, nightId).revision};
  }
  const homeAt = resolveTapTime(tappedAt, context.now);
  updateMembership(context.db, membership, {homeAt, lateMinutes: null});
  postMessage(context, {id, nightId, kind: 'home', sentAt: homeAt});
  notifyMembers(context, nightId, {kind: 'home'});
  return {id, ...publishNightUpdate(context, nightId)};
}

export function sendHomeReminder(
  context: WriteContext,
  nightId: string,
  userId: string,
): void {
  requireMember(context, nightId);
  const membership = findMembership(context.db, {nightId, userId});
  if (membership?.status === 'active' && membership.homeAt === null) {
    notifyUser(context, userId, nightId, {kind: 'homeReminder'});
  }
}
