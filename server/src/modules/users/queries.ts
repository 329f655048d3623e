import {and, desc, eq, max, ne, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/sqlite-core';
import {prepareStatement, type Db} from '../../db/connection';
import {memberships, nights} from '../../db/schema/nights';
import {users, type UserRow} from '../../db/schema/users';
import {requireFound} from '../../errors';

const selectUser = prepareStatement(db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export function getUser(db: Db, userId: string): UserRow {
  return requireFound(selectUser(db).get({userId}), 'userId', userId);
}

export function findUserByEmail(db: Db, email: string): UserRow | undefined {
  return db.select().from(users).where(eq(users.email, email)).get();
}

export function insertUser(db: Db, user: typeof users.$inferInsert): UserRow {
  return db.insert(users).values(user).returning().get();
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
export function listCrewUsers(db: Db, userId: string): UserRow[] {
  const ownMemberships = alias(memberships, 'own_memberships');
  return db
    .select({user: users})
    .from(ownMemberships)
    .innerJoin(memberships, eq(memberships.nightId, ownMemberships.nightId))
    .innerJoin(nights, eq(nights.id, ownMemberships.nightId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(ownMemberships.userId, userId),
        ne(ownMemberships.status, 'removed'),
        ne(memberships.status, 'removed'),
        ne(users.id, userId),
      ),
    )
    .groupBy(memberships.userId)
    .orderBy(desc(max(nights.startsAt)), users.displayName)
    .all()
    .map(row => row.user);
}
