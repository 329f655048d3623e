import {getNightEndTime, getNightState} from '@nightjar/domain';
import type {NightRow} from '../../db/schema/nights';
import {formatInstant, formatNullableInstant} from '../../time';
import type {FormerMember, Member} from '../members/schemas';
import type {MemberRow} from '../memberships/queries';
import {getPhotoUrl} from '../photos/storage';
import type {Night} from './schemas';

export function serializeNightFields(
  night: NightRow,
  now: number,
): Pick<Night, Extract<keyof Night, keyof NightRow> | 'state'> {
  const {id, revision, hostId, title, window, city, eventId} = night;
  const state = getNightState(night, now);
  return {
    id,
    revision,
    hostId,
    title,
    window,
    city,
    eventId,
    state,
    startsAt: formatInstant(night.startsAt),
    startedAt: formatNullableInstant(night.startedAt),
    endedAt: state === 'ended' ? formatInstant(getNightEndTime(night)) : null,
    cancelledAt: formatNullableInstant(night.cancelledAt),
  };
}

export function serializeMember(
  member: MemberRow,
  hostId: string,
  isBlocked: boolean,
): Member {
  const {userId, displayName, rsvp, paymentHandles} = member;
  return {
    userId,
    displayName,
    rsvp,
    paymentHandles: isBlocked ? {} : paymentHandles,
    photoUrl: getPhotoUrl(member.photoId),
    role: userId === hostId ? 'host' : 'member',
    lateMinutes: isBlocked ? null : member.lateMinutes,
    homeAt: isBlocked ? null : formatNullableInstant(member.homeAt),
  };
}

/** Only someone who still owes a former member sees their payment handles. */
export function serializeFormerMember(
  {userId, displayName, paymentHandles, deletedAt}: MemberRow,
  viewerId: string,
  transfers: Night['transfers'],
): FormerMember {
  const isOwedByViewer = transfers.some(
    ({senderId, recipientId}) =>
      senderId === viewerId && recipientId === userId,
  );
  return {
    userId,
    displayName,
    paymentHandles: isOwedByViewer ? paymentHandles : {},
    photoUrl: null,
    isDeleted: deletedAt !== null,
  };
}
