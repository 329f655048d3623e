import {and, between, eq, getTableColumns, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {
  memberships,
  nights,
  type MembershipRow,
  type NightRow,
} from '../../db/schema/nights';
import {users, type UserRow} from '../../db/schema/users';
import {requireFound} from '../../errors';

export type MemberRow = MembershipRow &
  Pick<UserRow, 'displayName' | 'photoId' | 'paymentHandles' | 'deletedAt'>;
type MembershipKey = Pick<MembershipRow, 'nightId' | 'userId'>;

const hasNightId = eq(memberships.nightId, sql.placeholder('nightId'));
const hasUserId = eq(memberships.userId, sql.placeholder('userId'));

const selectNight = prepareStatement(db =>
  db
    .select()
    .from(nights)
    .where(eq(nights.id, sql.placeholder('nightId'))),
);
const selectMembership = prepareStatement(db =>
  db.select().from(memberships).where(and(hasNightId, hasUserId)),
);
const selectUserMemberships = prepareStatement(db =>
  db.select().from(memberships).where(hasUserId),
);
const selectMemberIds = prepareStatement(db =>
  db.select({userId: memberships.userId}).from(memberships).where(hasNightId),
);
const selectNightMemberships = prepareStatement(db =>
  db
    .select()
    .from(memberships)
    .where(hasNightId)
    .orderBy(memberships.joinedRevision),
);

const selectMembershipsWithNights = prepareStatement(db =>
  db
    .select({membership: memberships, night: nights})
    .from(memberships)
    .innerJoin(nights, eq(nights.id, memberships.nightId))
    .where(
      and(
        hasUserId,
        between(
          nights.startsAt,
          sql.placeholder('earliestStart'),
          sql.placeholder('latestStart'),
        ),
      ),
    )
    .orderBy(nights.startsAt),
);

const selectMembers = prepareStatement(db =>
  db
    .select({
      ...getTableColumns(memberships),
      displayName: users.displayName,
      photoId: users.photoId,
      paymentHandles: users.paymentHandles,
      deletedAt: users.deletedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(hasNightId)
    .orderBy(memberships.joinedRevision),
);

export function findNight(db: Db, nightId: string): NightRow | undefined {
  return selectNight(db).get({nightId});
}

export function getNight(db: Db, nightId: string): NightRow {
  return requireFound(findNight(db, nightId), 'nightId', nightId);
}

export function findMembership(
  db: Db,
  {nightId, userId}: MembershipKey,
): MembershipRow | undefined {
  return selectMembership(db).get({nightId, userId});
}

/** Includes former memberships. */
export function listUserMemberships(db: Db, userId: string): MembershipRow[] {
  return selectUserMemberships(db).all({userId});
}

/** Includes former memberships; earliest night first. */
export function listMembershipsWithNights(
  db: Db,
  userId: string,
  {earliestStart = 0, latestStart = Number.MAX_SAFE_INTEGER} = {},
): {membership: MembershipRow; night: NightRow}[] {
  return selectMembershipsWithNights(db).all({
    userId,
    earliestStart,
    latestStart,
  });
}

/** Includes former memberships; earliest member first. */
export function listNightMemberships(db: Db, nightId: string): MembershipRow[] {
  return selectNightMemberships(db).all({nightId});
}

/** Includes former members; unordered. */
export function listMemberIds(db: Db, nightId: string): string[] {
  return selectMemberIds(db)
    .all({nightId})
    .map(row => row.userId);
}

/** `listNightMemberships` with each user's profile. */
export function listMembers(db: Db, nightId: string): MemberRow[] {
  return selectMembers(db).all({nightId});
}

export function isActive(membership: MembershipRow): boolean {
  return membership.status === 'active';
}

export function listActiveNightIds(db: Db, userId: string): string[] {
  return listUserMemberships(db, userId)
    .filter(isActive)
    .map(membership => membership.nightId);
}

export function listGoingMemberships(db: Db, nightId: string): MembershipRow[] {
  return listNightMemberships(db, nightId).filter(
    membership => isActive(membership) && membership.rsvp === 'going',
  );
}

export function upsertMembership(
  db: Db,
  membership: typeof memberships.$inferInsert,
): void {
  db.insert(memberships)
    .values(membership)
    .onConflictDoUpdate({
      target: [memberships.nightId, memberships.userId],
      set: membership,
    })
    .run();
}

export function updateMembership(
  db: Db,
  {nightId, userId}: MembershipKey,
  changes: Partial<MembershipRow>,
): void {
  db.update(memberships)
    .set(changes)
    .where(and(hasNightId, hasUserId))
    .run({nightId, userId});
}

export function updateNight(
  db: Db,
  id: string,
  changes: Partial<NightRow>,
): void {
  db.update(nights).set(changes).where(eq(nights.id, id)).run();
}
