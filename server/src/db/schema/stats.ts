import type {Money} from '@nightjar/domain';
import {integer, primaryKey, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {users} from './users';

export const monthStats = sqliteTable(
  'month_stats',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    month: text().notNull(),
    nights: integer().notNull(),
    spent: text({mode: 'json'}).$type<Money[]>().notNull(),
    drinks: integer().notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.month]})],
);
