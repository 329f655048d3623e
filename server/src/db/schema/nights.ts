import {CITY_IDS, NIGHT_WINDOWS, RSVPS} from '@nightjar/domain';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {users} from './users';

export const nights = sqliteTable(
  'nights',
  {
    id: text().primaryKey(),
    hostId: text()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    window: text({enum: NIGHT_WINDOWS}).notNull(),
    city: text({enum: CITY_IDS}).notNull(),
    /** Not a foreign key: a night outlives the event that it was planned from. */
    eventId: text(),
    startsAt: integer().notNull(),
    startedAt: integer(),
    endedAt: integer(),
    cancelledAt: integer(),
    createdAt: integer().notNull(),
    revision: integer().notNull().default(0),
  },
  table => [index('nights_starts_at').on(table.startsAt)],
);

/** A row outlives the membership, because a former member's shares remain. */
export const memberships = sqliteTable(
  'memberships',
  {
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    userId: text()
      .notNull()
      .references(() => users.id),
    status: text({enum: ['active', 'left', 'removed']}).notNull(),
    rsvp: text({enum: RSVPS}).notNull(),
    lateMinutes: integer(),
    homeAt: integer(),
    /** When the user left or was removed; null while active. */
    leftAt: integer(),
    /** The night when the user left or was removed, who sees no later edit; null while active. */
    nightAtDeparture: text({mode: 'json'}).$type<{
      title: string;
      startsAt: number;
      revision: number;
    }>(),
    /** The sequence of the last message that the user has read. */
    readSequence: integer().notNull().default(0),
    /** The night's revision when the user last joined; orders members by seniority. */
    joinedRevision: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.nightId, table.userId]}),
    index('memberships_user_id').on(table.userId),
  ],
);

export type NightRow = typeof nights.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
