import {
  DAY_MS,
  getNightEndTime,
  getNightState,
  isNightOver,
} from '@nightjar/domain';
import type {Db} from '../../db/connection';
import type {InviteRow} from '../../db/schema/invites';
import type {NightRow} from '../../db/schema/nights';
import {formatInstant} from '../../time';
import {listGoingMemberships} from '../memberships/queries';
import {getUser} from '../users/queries';
import {serializePerson} from '../users/service';
import type {Invite, NightPreview} from './schemas';

export const INVITE_LIFETIME_MS = 7 * DAY_MS;

/** An invite or link expires at its own time or with the night, whichever is first. */
export function isExpired(
  invite: {expiresAt: number},
  night: NightRow,
  now: number,
): boolean {
  return now >= invite.expiresAt || isNightOver(getNightState(night, now));
}

export function getNightPreview(db: Db, night: NightRow): NightPreview {
  return {
    id: night.id,
    title: night.title,
    city: night.city,
    startsAt: formatInstant(night.startsAt),
    host: serializePerson(getUser(db, night.hostId)),
    goingCount: listGoingMemberships(db, night.id).length,
  };
}

export function serializeInvite(
  db: Db,
  invite: InviteRow,
  night: NightRow,
): Invite {
  const preview = getNightPreview(db, night);
  return {
    id: invite.id,
    nightId: night.id,
    status: invite.status,
    expiresAt: formatInstant(
      Math.min(invite.expiresAt, getNightEndTime(night)),
    ),
    inviter:
      invite.linkCode === null
        ? serializePerson(getUser(db, invite.inviterId))
        : preview.host,
    night: preview,
  };
}
