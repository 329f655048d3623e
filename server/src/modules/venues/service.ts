import {findCityAt, getDistanceMetres} from '@nightjar/domain';
import {and, eq, like} from 'drizzle-orm';
import type {Db} from '../../db/connection';
import {venues} from '../../db/schema/venues';
import {normalizeSearchText} from '../../searchText';
import type {VenueList, VenueQuery} from './schemas';

/** Venues of the city at the query's coordinates, nearest first. */
export function listVenues(db: Db, query: VenueQuery): VenueList {
  const city = findCityAt(query);
  if (city === undefined) {
    return {venues: [], attributions: []};
  }
  const rows = db
    .select()
    .from(venues)
    .where(
      and(
        eq(venues.city, city),
        query.type && eq(venues.type, query.type),
        like(venues.searchText, `%${normalizeSearchText(query.search ?? '')}%`),
      ),
    )
    .all()
    .sort(
      (left, right) =>
        getDistanceMetres(query, left) - getDistanceMetres(query, right),
    )
    .slice(0, query.limit);
  return {
    venues: rows.map(row => ({...row, id: String(row.id)})),
    attributions: [...new Set(rows.map(row => row.source))],
  };
}
