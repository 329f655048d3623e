import {METRES_PER_DEGREE, VENUE_TYPES} from '@nightjar/domain';
import {and, eq, lte, sql, type SQL} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {venues} from '../../db/schema/venues';
import {getBoundingBox} from './grid';
import {getSearchWords} from './names';
import {venueColumns} from './queries';
import type {Venue, VenueQuery} from './schemas';
import {buildMatchExpression, SEARCH_RADII_METRES} from './searchTerms';

interface AttributedVenue {
  venue: Venue;
  attribution: string;
}

interface NearestStatement {
  all(parameters: Record<string, unknown>): AttributedVenue[];
}

const centreLat = sql.placeholder('lat');
const centreLng = sql.placeholder('lng');

/** The formula of `getDistanceMetres`, in square degrees. */
const squaredDistance = sql`
  pow(${venues.lat} - ${centreLat}, 2) +
  pow((${venues.lng} - ${centreLng}) * cos(radians(${venues.lat} + ${centreLat}) / 2), 2)`;

/** CROSS JOIN makes SQLite scan `indexTable` in the outer loop. */
function prepareNearestStatement(
  indexTable: SQL,
  indexCondition: SQL,
): (db: Db) => NearestStatement {
  return prepareStatement(db =>
    db
      .select({venue: venueColumns, attribution: venues.attribution})
      .from(indexTable)
      .crossJoin(venues)
      .where(
        and(
          indexCondition,
          eq(venues.id, sql`${indexTable}.rowid`),
          lte(squaredDistance, sql.placeholder('squaredRadius')),
        ),
      )
      .orderBy(squaredDistance, venues.id)
      .limit(sql.placeholder('limit')),
  );
}

const selectNearestByLocation = prepareNearestStatement(
  sql`venue_locations`,
  sql`max_lat >= ${sql.placeholder('south')}
    AND min_lat <= ${sql.placeholder('north')}
    AND max_lng >= ${sql.placeholder('west')}
    AND min_lng <= ${sql.placeholder('east')}
    AND max_type >= ${sql.placeholder('firstTypeIndex')}
    AND min_type <= ${sql.placeholder('lastTypeIndex')}`,
);

const selectNearestByName = prepareNearestStatement(
  sql`venue_names`,
  sql`venue_names MATCH ${sql.placeholder('match')}
    AND ${venues.type} = coalesce(${sql.placeholder('type')}, ${venues.type})`,
);

function findVenuesWithin(
  db: Db,
  query: VenueQuery,
  radiusMetres: number,
): AttributedVenue[] {
  const {lat, lng, limit, type, search = ''} = query;
  const squaredRadius = (radiusMetres / METRES_PER_DEGREE) ** 2;
  const parameters = {lat, lng, limit, squaredRadius};
  const words = getSearchWords(search);
  if (words.length > 0) {
    return selectNearestByName(db).all({
      ...parameters,
      type: type ?? null,
      match: buildMatchExpression(words, query, radiusMetres),
    });
  }
  return selectNearestByLocation(db).all({
    ...parameters,
    ...getBoundingBox(query, radiusMetres),
    firstTypeIndex: type ? VENUE_TYPES.indexOf(type) : 0,
    lastTypeIndex: type ? VENUE_TYPES.indexOf(type) : VENUE_TYPES.length - 1,
  });
}

export function findNearestVenues(
  db: Db,
  query: VenueQuery,
): AttributedVenue[] {
  let rows: AttributedVenue[] = [];
  for (const radiusMetres of SEARCH_RADII_METRES) {
    rows = findVenuesWithin(db, query, radiusMetres);
    if (rows.length === query.limit) {
      break;
    }
  }
  return rows;
}
