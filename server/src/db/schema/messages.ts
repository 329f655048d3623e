import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {nights} from './nights';
import {users} from './users';

export const MESSAGE_KINDS = [
  'text',
  'photo',
  'late',
  'home',
  'system',
] as const;
export const SYSTEM_EVENTS = [
  'joined',
  'left',
  'arrived',
  'started',
  'ended',
  'cancelled',
  'rescheduled',
] as const;

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    senderId: text()
      .notNull()
      .references(() => users.id),
    kind: text({enum: MESSAGE_KINDS}).notNull(),
    body: text(),
    photoId: text(),
    photoAspectRatio: real(),
    lateMinutes: integer(),
    systemEvent: text({enum: SYSTEM_EVENTS}),
    sentAt: integer().notNull(),
    deletedAt: integer(),
    /** The night's revision when the message was created. */
    sequence: integer().notNull(),
    /** The night's revision when the message last changed. No other write shares it. */
    revision: integer().notNull(),
  },
  table => [
    index('messages_night_id_sequence').on(table.nightId, table.sequence),
    index('messages_night_id_revision').on(table.nightId, table.revision),
    index('messages_sender_id').on(table.senderId),
  ],
);

export const reactions = sqliteTable(
  'reactions',
  {
    messageId: text()
      .notNull()
      .references(() => messages.id, {onDelete: 'cascade'}),
    userId: text()
      .notNull()
      .references(() => users.id),
    emoji: text().notNull(),
  },
  table => [
    primaryKey({columns: [table.messageId, table.userId, table.emoji]}),
    index('reactions_user_id').on(table.userId),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
export type ReactionRow = typeof reactions.$inferSelect;
