import {CITY_IDS, VENUE_TYPES} from '@nightjar/domain';
import {integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';

export const venues = sqliteTable('venues', {
  id: integer().primaryKey({autoIncrement: true}),
  city: text({enum: CITY_IDS}).notNull(),
  name: text().notNull(),
  type: text({enum: VENUE_TYPES}).notNull(),
  address: text().notNull(),
  lat: real().notNull(),
  lng: real().notNull(),
  source: text().notNull(),
  searchText: text().notNull(),
});

export type VenueRow = typeof venues.$inferSelect;
