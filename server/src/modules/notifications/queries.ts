import {DAY_MS} from '@nightjar/domain';
import {and, eq, gt, inArray, like, lte, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {sessions} from '../../db/schema/auth';
import {memberships, nights, type NightRow} from '../../db/schema/nights';
import {
  notifications,
  type NotificationRow,
} from '../../db/schema/notifications';
import {users, type UserRow} from '../../db/schema/users';
import {requireFound} from '../../errors';

export const NOTIFICATION_LIFETIME_MS = DAY_MS;

export type Recipient = Pick<UserRow, 'id' | 'mutedTopics'>;

const recipientColumns = {
  id: users.id,
  mutedTopics: users.mutedTopics,
};

const selectRecipient = prepareStatement(db =>
  db
    .select(recipientColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

const selectNightRecipients = prepareStatement(db =>
  db
    .select(recipientColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.nightId, sql.placeholder('nightId')),
        eq(memberships.status, 'active'),
      ),
    ),
);

const selectPayloadFields = prepareStatement(db =>
  db
    .select({
      title: nights.title,
      city: nights.city,
      displayName: users.displayName,
    })
    .from(nights)
    .innerJoin(users, eq(users.id, sql.placeholder('actorId')))
    .where(eq(nights.id, sql.placeholder('nightId'))),
);

const upsertStatement = prepareStatement(db =>
  db
    .insert(notifications)
    .select(
      db
        .select({
          userId: sql`value`.as('user_id'),
          collapseKey: sql`${sql.placeholder('collapseKey')}`.as(
            'collapse_key',
          ),
          actorId: sql`${sql.placeholder('actorId')}`.as('actor_id'),
          payload: sql`${sql.placeholder('payload')}`.as('payload'),
          createdAt: sql`${sql.placeholder('createdAt')}`.as('created_at'),
        })
        .from(sql`json_each(${sql.placeholder('userIds')})`)
        // Without a WHERE clause, SQLite parses ON CONFLICT as a join constraint.
        .where(sql`true`),
    )
    .onConflictDoUpdate({
      target: [notifications.userId, notifications.collapseKey],
      set: {
        actorId: sql`excluded.actor_id`,
        payload: sql`excluded.payload`,
        createdAt: sql`excluded.created_at`,
      },
    }),
);

const selectNotifications = prepareStatement(db =>
  db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, sql.placeholder('userId')),
        gt(notifications.createdAt, sql.placeholder('afterTime')),
      ),
    )
    .orderBy(notifications.createdAt),
);

const selectDevice = prepareStatement(db =>
  db
    .select({pushToken: sessions.pushToken, createdAt: sessions.createdAt})
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

export function findRecipient(db: Db, userId: string): Recipient | undefined {
  return selectRecipient(db).get({userId});
}

export function listNightRecipients(db: Db, nightId: string): Recipient[] {
  return selectNightRecipients(db).all({nightId});
}

export function getPayloadFields(
  db: Db,
  nightId: string,
  actorId: string,
): Pick<NightRow, 'title' | 'city'> & Pick<UserRow, 'displayName'> {
  return requireFound(
    selectPayloadFields(db).get({nightId, actorId}),
    'nightId',
    nightId,
  );
}

export function upsertNotifications(
  db: Db,
  userIds: string[],
  notification: Omit<NotificationRow, 'userId'>,
): void {
  upsertStatement(db).run({userIds: JSON.stringify(userIds), ...notification});
}

export function listNotifications(
  db: Db,
  userId: string,
  afterTime: number,
): NotificationRow[] {
  return selectNotifications(db).all({userId, afterTime});
}

export function deleteNightNotifications(
  db: Db,
  userId: string,
  nightId: string,
): void {
  db.delete(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        like(notifications.collapseKey, `${nightId}:%`),
      ),
    )
    .run();
}

/** Deletes the stored notifications that `actorId` caused about a record that no longer exists. */
export function deleteNotificationsAbout(
  db: Db,
  actorId: string,
  idField: 'messageId' | 'billId' | 'paymentId',
  id: string,
): void {
  db.delete(notifications)
    .where(
      and(
        eq(notifications.actorId, actorId),
        sql`${notifications.payload} -> 'detail' ->> ${idField} = ${id}`,
      ),
    )
    .run();
}

/** Deletes what either of the two users caused for the other. */
export function deletePairNotifications(
  db: Db,
  userIds: [string, string],
): void {
  db.delete(notifications)
    .where(
      and(
        inArray(notifications.userId, userIds),
        inArray(notifications.actorId, userIds),
      ),
    )
    .run();
}

export function deleteExpiredNotifications(db: Db, now: number): void {
  db.delete(notifications)
    .where(lte(notifications.createdAt, now - NOTIFICATION_LIFETIME_MS))
    .run();
}

export function findDevice(
  db: Db,
  sessionId: string,
): {pushToken: string | null; createdAt: number} | undefined {
  return selectDevice(db).get({sessionId});
}

export function updatePushToken(
  db: Db,
  sessionId: string,
  pushToken: string,
): void {
  db.update(sessions).set({pushToken}).where(eq(sessions.id, sessionId)).run();
}
