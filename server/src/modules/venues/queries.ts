import {eq, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {createRowPlaceholders} from '../../db/placeholders';
import {venues, type VenueRow} from '../../db/schema/venues';
import {normalizeSearchText} from '../../searchText';
import {getNameKey} from './names';
import type {VenueFields} from './schemas';
import {buildSearchTerms} from './searchTerms';

type SearchColumns = Pick<VenueRow, 'searchText' | 'searchTerms' | 'nameKey'>;
export type VenueRecord = Omit<VenueRow, 'id' | keyof SearchColumns>;

/** Selects the API's `Venue`. */
export const venueColumns = {
  id: sql`${venues.id}`.mapWith(String),
  city: venues.city,
  name: venues.name,
  type: venues.type,
  address: venues.address,
  lat: venues.lat,
  lng: venues.lng,
  source: venues.source,
};

const insertRow = prepareStatement(db =>
  db.insert(venues).values({...createRowPlaceholders(venues), id: undefined}),
);

function buildSearchColumns(venue: VenueFields): SearchColumns {
  const searchText = normalizeSearchText(venue.name);
  return {
    searchText,
    searchTerms: buildSearchTerms(searchText, venue),
    nameKey: getNameKey(venue.name),
  };
}

export function insertVenueRow(db: Db, record: VenueRecord): void {
  insertRow(db).run({...record, ...buildSearchColumns(record)});
}

export function updateVenueRow(
  db: Db,
  id: number,
  values: VenueFields & Partial<VenueRecord>,
): void {
  db.update(venues)
    .set({...values, ...buildSearchColumns(values)})
    .where(eq(venues.id, id))
    .run();
}
