import {LIMITS} from '@nightjar/domain';
import {eq} from 'drizzle-orm';
import type {WriteContext} from '../../context';
import type {Db} from '../../db/connection';
import {guests} from '../../db/schema/bills';
import {users} from '../../db/schema/users';
import {createDuplicateIdError, requireCapacity} from '../../errors';
import type {Created} from '../../http/schemas';
import {requireMember} from '../memberships/authorization';
import {listMemberIds} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {listGuests} from './queries';
import type {Guest} from './schemas';

/** Everyone who can hold a share: members, former members and guests. */
export function listParticipantIds(db: Db, nightId: string): string[] {
  return [
    ...listMemberIds(db, nightId),
    ...listGuests(db, nightId).map(guest => guest.id),
  ];
}

export function addGuest(
  context: WriteContext,
  nightId: string,
  guest: Guest,
): Created {
  const {db} = context;
  requireMember(context, nightId);
  requireCapacity(
    'guests per night',
    listGuests(db, nightId).length,
    LIMITS.guestsPerNight,
  );
  // Guests and users share one id space in claims and payments.
  const isUserId =
    db
      .select({id: users.id})
      .from(users)
      .where(eq(users.id, guest.id))
      .get() !== undefined;
  if (isUserId) {
    throw createDuplicateIdError(guest.id);
  }
  const {changes} = db
    .insert(guests)
    .values({...guest, nightId})
    .onConflictDoNothing()
    .run();
  if (changes === 0) {
    throw createDuplicateIdError(guest.id);
  }
  return {id: guest.id, ...publishNightUpdate(context, nightId)};
}
