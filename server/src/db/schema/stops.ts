import {CURRENCIES, VENUE_TYPES} from '@nightjar/domain';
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

/** A stop copies its venue or event, so later changes to the catalogue leave it intact. */
export const stops = sqliteTable(
  'stops',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    authorId: text()
      .notNull()
      .references(() => users.id),
    order: integer().notNull(),
    placeName: text().notNull(),
    placeRef: text(),
    venueType: text({enum: VENUE_TYPES}),
    eventTitle: text(),
    address: text().notNull(),
    lat: real(),
    lng: real(),
    at: integer().notNull(),
    drinks: integer().notNull(),
    foods: integer().notNull(),
    attendeeIds: text({mode: 'json'}).$type<string[]>(),
  },
  table => [index('stops_night_id').on(table.nightId)],
);

export const rounds = sqliteTable(
  'rounds',
  {
    id: text().primaryKey(),
    stopId: text()
      .notNull()
      .references(() => stops.id, {onDelete: 'cascade'}),
    authorId: text()
      .notNull()
      .references(() => users.id),
    buyerId: text()
      .notNull()
      .references(() => users.id),
    amount: integer().notNull(),
    currency: text({enum: CURRENCIES}).notNull(),
    drinks: integer().notNull(),
    isOnBill: integer({mode: 'boolean'}).notNull(),
    boughtAt: integer().notNull(),
  },
  table => [index('rounds_stop_id').on(table.stopId)],
);

/** Private to `userId`. */
export const drinkOverrides = sqliteTable(
  'drink_overrides',
  {
    stopId: text()
      .notNull()
      .references(() => stops.id, {onDelete: 'cascade'}),
    userId: text()
      .notNull()
      .references(() => users.id),
    drinks: integer().notNull(),
  },
  table => [
    primaryKey({columns: [table.stopId, table.userId]}),
    index('drink_overrides_user_id').on(table.userId),
  ],
);

export type StopRow = typeof stops.$inferSelect;
export type RoundRow = typeof rounds.$inferSelect;
