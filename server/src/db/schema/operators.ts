import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** Console sessions. An operator is an address in OPERATOR_EMAILS, not a user. */
export const operatorSessions = sqliteTable('operator_sessions', {
  tokenHash: text().primaryKey(),
  email: text().notNull(),
  expiresAt: integer().notNull(),
});
