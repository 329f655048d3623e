import {primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {users} from './users';

/** Applied client operations. Ids are scoped to the user, so one user's id cannot shadow another's. */
export const operations = sqliteTable(
  'operations',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    id: text().notNull(),
    name: text().notNull(),
    result: text().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.id]})],
);
