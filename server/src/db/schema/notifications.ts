import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {users} from './users';

/** A notification replaces the user's previous one with the same `collapseKey`. */
export const notifications = sqliteTable(
  'notifications',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    collapseKey: text().notNull(),
    actorId: text().notNull(),
    payload: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.collapseKey]}),
    index('notifications_actor_id').on(table.actorId),
    index('notifications_created_at').on(table.createdAt),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
