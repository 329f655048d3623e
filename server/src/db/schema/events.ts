import {CITY_IDS, CURRENCIES, EVENT_CATEGORIES} from '@nightjar/domain';
import {sql} from 'drizzle-orm';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/** SQLite uses the partial index only for a query that repeats this expression. */
export const isMultiDayEvent = sql`listed_until - starts_at > 24 * 60 * 60 * 1000`;

export const events = sqliteTable(
  'events',
  {
    id: text().primaryKey(),
    city: text({enum: CITY_IDS}).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    category: text({enum: EVENT_CATEGORIES}).notNull(),
    venueName: text().notNull(),
    address: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    startsAt: integer().notNull(),
    endsAt: integer(),
    /** An event without an end stays listed for three hours. */
    listedUntil: integer()
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(ends_at, starts_at + 3 * 60 * 60 * 1000)`,
        {mode: 'stored'},
      ),
    priceFrom: integer(),
    currency: text({enum: CURRENCIES}).notNull(),
    /** Empty when there is nothing to book. */
    ticketUrl: text().notNull(),
    photoId: text(),
    /** `normalizeSearchText` of the title and the venue name. */
    searchText: text().notNull(),
  },
  table => [
    index('events_city_listed_until').on(
      table.city,
      table.listedUntil,
      table.startsAt,
    ),
    index('events_city_starts_at').on(
      table.city,
      table.startsAt,
      table.id,
      table.listedUntil,
    ),
    index('events_multi_day')
      .on(table.city, table.startsAt, table.id, table.listedUntil)
      .where(isMultiDayEvent),
    index('events_natural_key').on(
      table.startsAt,
      table.city,
      table.searchText,
    ),
    index('events_photo_id')
      .on(table.photoId)
      .where(sql`photo_id is not null`),
  ],
);

export type EventRow = typeof events.$inferSelect;
