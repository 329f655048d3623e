import {CITY_IDS, VENUE_TYPES} from '@nightjar/domain';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

/**
 * The triggers of the `venue_search_indexes` migration maintain an R*Tree and
 * an FTS5 index. A migration that rebuilds this table must recreate them.
 */
export const venues = sqliteTable(
  'venues',
  {
    id: integer().primaryKey({autoIncrement: true}),
    city: text({enum: CITY_IDS}).notNull(),
    name: text().notNull(),
    type: text({enum: VENUE_TYPES}).notNull(),
    address: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    /** `bundled`, or the name of the imported file. */
    source: text().notNull(),
    /** Credits, separated by semicolons. */
    attribution: text().notNull().default(''),
    /** For example `node/42`. */
    osmId: text(),
    searchText: text().notNull(),
    /** The FTS5 document; see `buildSearchTerms`. */
    searchTerms: text().notNull().default(''),
    /** Equal for spellings of one name; see `getNameKey`. */
    nameKey: text().notNull().default(''),
  },
  table => [
    index('venues_city_search_text').on(table.city, table.searchText),
    index('venues_name_key_lat').on(table.nameKey, table.lat),
    index('venues_source_lat').on(table.source, table.lat),
    index('venues_osm_id').on(table.osmId),
  ],
);

/** Cities whose bundled venues were loaded, so that a deleted one is not restored. */
export const bundledVenueLoads = sqliteTable('bundled_venue_loads', {
  city: text({enum: CITY_IDS}).primaryKey(),
});

export type VenueRow = typeof venues.$inferSelect;
