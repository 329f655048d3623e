import {eq, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {createRowPlaceholders} from '../../db/placeholders';
import {venues, type VenueRow} from '../../db/schema/venues';
import {buildSearchText, getNameKey} from './names';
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

const updateRow = prepareStatement(db => {
  const {id, ...placeholders} = createRowPlaceholders(venues);
  const assignments = Object.entries(placeholders).map(
    ([name, placeholder]) => [name, sql`${placeholder}`] as const,
  );
  return db
    .update(venues)
    .set(Object.fromEntries(assignments))
    .where(eq(venues.id, id));
});

function buildSearchColumns(venue: VenueFields): SearchColumns {
  const searchText = buildSearchText(venue.name);
  return {
    searchText,
    searchTerms: buildSearchTerms(searchText, venue),
    nameKey: getNameKey(venue.name),
  };
}

export function insertVenueRow(db: Db, record: VenueRecord): void {
  insertRow(db).run({...record, ...buildSearchColumns(record)});
}

/** Recomputes the search columns of `row`. */
export function updateVenueRow(db: Db, row: VenueRow): void {
  updateRow(db).run({...row, ...buildSearchColumns(row)});
}
