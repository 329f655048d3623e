import {
  index,
  integer,
  sqliteTable,
  text,
  unique,
} from 'drizzle-orm/sqlite-core';
import {nights} from './nights';
import {users} from './users';

export const inviteLinks = sqliteTable(
  'invite_links',
  {
    linkCode: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    inviterId: text()
      .notNull()
      .references(() => users.id),
    expiresAt: integer().notNull(),
  },
  table => [index('invite_links_night_id').on(table.nightId)],
);

export const invites = sqliteTable(
  'invites',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    inviterId: text()
      .notNull()
      .references(() => users.id),
    inviteeId: text()
      .notNull()
      .references(() => users.id),
    /** Null for a direct invite. */
    linkCode: text(),
    status: text({enum: ['pending', 'accepted', 'declined']}).notNull(),
    expiresAt: integer().notNull(),
  },
  table => [
    unique('invites_night_id_invitee_id').on(table.nightId, table.inviteeId),
    index('invites_invitee_id_status').on(table.inviteeId, table.status),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
export type InviteLinkRow = typeof inviteLinks.$inferSelect;
