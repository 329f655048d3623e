import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {users} from './users';

export const signInCodes = sqliteTable(
  'sign_in_codes',
  {
    codeHash: text().primaryKey(),
    email: text().notNull(),
    purpose: text({enum: ['app', 'console', 'deletion']}).notNull(),
    birthDate: text(),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: integer().notNull(),
  },
  table => [
    index('sign_in_codes_email').on(table.email),
    index('sign_in_codes_expires_at').on(table.expiresAt),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash'),
    photoTokenHash: text().notNull().unique('sessions_photo_token_hash'),
    pushToken: text(),
    createdAt: integer().notNull(),
  },
  table => [index('sessions_user_id').on(table.userId)],
);

export type SignInCodeRow = typeof signInCodes.$inferSelect;
