import {and, desc, eq, lte, max, ne, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {prepareStatement, type Db} from '../../db/connection';
import {memberships, nights} from '../../db/schema/nights';
import {users, type UserRow} from '../../db/schema/users';
import {requireFound} from '../../errors';

type CrewUser = Pick<UserRow, 'id' | 'displayName' | 'photoId' | 'deletedAt'>;

const selectUser = prepareStatement(db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

const selectCrewUsers = prepareStatement(db => {
  const ownMemberships = alias(memberships, 'own_memberships');
  const crew = db
    .select({
      userId: memberships.userId,
      lastStartsAt: max(nights.startsAt).as('last_starts_at'),
    })
    .from(ownMemberships)
    .innerJoin(nights, eq(nights.id, ownMemberships.nightId))
    .innerJoin(memberships, eq(memberships.nightId, ownMemberships.nightId))
    .where(
      and(
        eq(ownMemberships.userId, sql.placeholder('userId')),
        ne(ownMemberships.status, 'removed'),
        ne(memberships.status, 'removed'),
        ne(memberships.userId, ownMemberships.userId),
        lte(
          memberships.joinedRevision,
          sql`coalesce(${ownMemberships.nightAtDeparture} ->> 'revision', ${nights.revision})`,
        ),
      ),
    )
    .groupBy(memberships.userId)
    .as('crew');
  return db
    .select({
      id: users.id,
      displayName: users.displayName,
      photoId: users.photoId,
      deletedAt: users.deletedAt,
    })
    .from(crew)
    .innerJoin(users, eq(users.id, crew.userId))
    .orderBy(desc(crew.lastStartsAt), users.displayName);
});

export function getUser(db: Db, userId: string): UserRow {
  return requireFound(selectUser(db).get({userId}), 'userId', userId);
}

export function findUserByEmail(db: Db, email: string): UserRow | undefined {
  return db.select().from(users).where(eq(users.email, email)).get();
}

export function insertUser(db: Db, user: typeof users.$inferInsert): UserRow {
  db.insert(users).values(user).run();
  return getUser(db, user.id);
}

export function updateUser(
  db: Db,
  id: string,
  changes: Partial<UserRow>,
): void {
  if (Object.keys(changes).length > 0) {
    db.update(users).set(changes).where(eq(users.id, id)).run();
  }
}

/** Users who have shared a night with `userId`, latest night first. A night that either was removed from does not count. */
export function listCrewUsers(db: Db, userId: string): CrewUser[] {
  return selectCrewUsers(db).all({userId});
}
