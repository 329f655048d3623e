import {findCityAt, type CityId, type VenueType} from '@nightjar/domain';
import {and, count, eq, like, sql, type SQL} from 'drizzle-orm';
import type {Dependencies} from '../../context';
import type {Db} from '../../db/connection';
import {venues} from '../../db/schema/venues';
import {ApiError, requireFound} from '../../errors';
import {getSearchWords} from './names';
import {findNearestVenues} from './nearest';
import {updateVenueRow, venueColumns} from './queries';
import type {Venue, VenueFields, VenueList, VenueQuery} from './schemas';

export type VenueStore = Pick<Dependencies, 'db' | 'commitQueue'>;

export interface CityVenueQuery {
  city: CityId;
  type?: VenueType;
  search?: string;
  limit: number;
  offset?: number;
}

/** Venues of the city at the query's coordinates, nearest first. */
export function listVenues(db: Db, query: VenueQuery): VenueList {
  const rows = findCityAt(query) ? findNearestVenues(db, query) : [];
  const credits = [...new Set(rows.map(row => row.attribution))]
    .flatMap(attribution => attribution.split(/\s*;\s*/))
    .filter(credit => credit !== '');
  return {
    venues: rows.map(row => row.venue),
    attributions: [...new Set(credits)],
  };
}

/** One page of a city's venues in name order, with the number that match. */
export function searchCityVenues(
  db: Db,
  {city, type, search = '', limit, offset = 0}: CityVenueQuery,
): {venues: Venue[]; totalCount: number} {
  const condition = and(
    eq(venues.city, city),
    type && eq(venues.type, type),
    ...getSearchWords(search).map(word =>
      like(sql`' ' || ${venues.searchText}`, `% ${word}%`),
    ),
  );
  const total = db.select({count: count()}).from(venues).where(condition).get();
  return {
    venues: db
      .select(venueColumns)
      .from(venues)
      .where(condition)
      .orderBy(venues.searchText, venues.id)
      .limit(limit)
      .offset(offset)
      .all(),
    totalCount: total?.count ?? 0,
  };
}

function hasVenueId(venueId: string): SQL {
  return eq(venues.id, Number(venueId));
}

export function getVenue(db: Db, venueId: string): Venue {
  const venue = db
    .select(venueColumns)
    .from(venues)
    .where(hasVenueId(venueId))
    .get();
  return requireFound(venue, 'venueId', venueId);
}

/** `fields` is the output of `venueFieldsSchema`. The city follows the coordinates. */
export function updateVenue(
  {db, commitQueue}: VenueStore,
  venueId: string,
  fields: VenueFields,
): Promise<Venue> {
  return commitQueue.enqueueWrite(() => {
    const city = findCityAt(fields);
    if (city === undefined) {
      throw new ApiError(
        'invalid_request',
        `lat, lng (${fields.lat}, ${fields.lng}) is outside every city`,
        'lat',
      );
    }
    const row = db.select().from(venues).where(hasVenueId(venueId)).get();
    updateVenueRow(db, {
      ...requireFound(row, 'venueId', venueId),
      ...fields,
      city,
    });
    return getVenue(db, venueId);
  });
}

/** Resolves with the deleted venue. */
export function deleteVenue(
  {db, commitQueue}: VenueStore,
  venueId: string,
): Promise<Venue> {
  return commitQueue.enqueueWrite(() => {
    const venue = getVenue(db, venueId);
    db.delete(venues).where(hasVenueId(venueId)).run();
    return venue;
  });
}
