import {
  CITY_IDS,
  type NotificationTopic,
  type PaymentHandles,
} from '@nightjar/domain';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

/** Instants in every table are epoch milliseconds. A deleted user keeps a row without personal fields. */
export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text().unique(),
  displayName: text().notNull().default(''),
  birthDate: text(),
  homeCity: text({enum: CITY_IDS}),
  photoId: text(),
  appleSubject: text().unique('users_apple_subject'),
  appleRefreshToken: text(),
  paymentHandles: text({mode: 'json'})
    .$type<PaymentHandles>()
    .notNull()
    .default({}),
  mutedTopics: text({mode: 'json'})
    .$type<NotificationTopic[]>()
    .notNull()
    .default([]),
  createdAt: integer().notNull(),
  suspendedAt: integer(),
  deletedAt: integer(),
});

export const blocks = sqliteTable(
  'blocks',
  {
    blockerId: text()
      .notNull()
      .references(() => users.id),
    blockedId: text()
      .notNull()
      .references(() => users.id),
    createdAt: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index('blocks_blocked_id').on(table.blockedId),
  ],
);

export type UserRow = typeof users.$inferSelect;
