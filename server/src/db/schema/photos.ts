import {index, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {users} from './users';

/** The file is `photos/<id>.jpg` in the data directory. */
export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    purpose: text({enum: ['message', 'receipt', 'avatar', 'event']}).notNull(),
    /** The message, bill, user or event that shows the photo, and so decides who may read it. */
    subjectId: text().notNull(),
    /** Null for an event's image. */
    uploaderId: text().references(() => users.id),
  },
  table => [index('photos_uploader_id').on(table.uploaderId)],
);

export type PhotoRow = typeof photos.$inferSelect;
