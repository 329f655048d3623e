import {REPORT_REASONS} from '@nightjar/domain';
import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {users} from './users';

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    reporterId: text()
      .notNull()
      .references(() => users.id),
    reportedUserId: text()
      .notNull()
      .references(() => users.id),
    /** Null when the person was reported. */
    messageId: text(),
    /** The message's text or the person's name at the time of the report. */
    content: text(),
    reason: text({enum: REPORT_REASONS}).notNull(),
    status: text({
      enum: ['open', 'dismissed', 'removed', 'suspended'],
    }).notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('reports_status_created_at').on(table.status, table.createdAt),
    index('reports_reporter_id').on(table.reporterId),
    index('reports_reported_user_id').on(table.reportedUserId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
