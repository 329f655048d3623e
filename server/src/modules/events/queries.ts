import {CITY_IDS, type CityId, type EventCategory} from '@nightjar/domain';
import {
  and,
  asc,
  count,
  desc,
  eq,
  gt,
  like,
  lt,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {createRowPlaceholders} from '../../db/placeholders';
import {events, type EventRow} from '../../db/schema/events';
import {normalizeSearchText} from '../../searchText';
import type {EventValues} from './eventFields';
import {getListingPeriod} from './windows';

export const EVENT_PERIODS = [
  'upcoming',
  'tonight',
  'weekend',
  'past',
] as const;

export interface EventFilter {
  period: (typeof EVENT_PERIODS)[number];
  city?: CityId;
  category?: EventCategory;
  search?: string;
}

export type EventVenue = Pick<EventRow, 'address' | 'lat' | 'lng'> & {
  name: string;
};

const selectEvent = prepareStatement(db =>
  db
    .select()
    .from(events)
    .where(eq(events.id, sql.placeholder('id'))),
);

const selectByNaturalKey = prepareStatement(db =>
  db
    .select()
    .from(events)
    .where(
      and(
        eq(events.startsAt, sql.placeholder('startsAt')),
        eq(events.city, sql.placeholder('city')),
        eq(events.searchText, sql.placeholder('searchText')),
      ),
    ),
);

const upsertEventRow = prepareStatement(db => {
  const placeholders = createRowPlaceholders(events);
  const changes = Object.entries(placeholders)
    .filter(([name]) => name !== 'id' && name !== 'listedUntil')
    .map(([name, placeholder]) => [name, sql`${placeholder}`] as const);
  return db
    .insert(events)
    .values(placeholders)
    .onConflictDoUpdate({target: events.id, set: Object.fromEntries(changes)});
});

/** Two events with the same natural key are duplicates. */
export function getNaturalKey({
  city,
  startsAt,
  title,
  venueName,
}: EventValues): Pick<EventRow, 'city' | 'startsAt' | 'searchText'> {
  return {
    city,
    startsAt,
    searchText: normalizeSearchText(`${title} ${venueName}`),
  };
}

export function findEvent(db: Db, id: string): EventRow | undefined {
  return selectEvent(db).get({id});
}

export function findDuplicateEvent(
  db: Db,
  values: EventValues,
): EventRow | undefined {
  return selectByNaturalKey(db).get(getNaturalKey(values));
}

export function upsertEvent(
  db: Db,
  event: EventValues & Pick<EventRow, 'id' | 'photoId'>,
): void {
  upsertEventRow(db).run({...event, ...getNaturalKey(event)});
}

export function countEvents(db: Db, filter: EventFilter, now: number): number {
  return (
    db
      .select({rowCount: count()})
      .from(events)
      .where(buildCondition(filter, now))
      .get()?.rowCount ?? 0
  );
}

/** Past events come latest first, the others earliest first. */
export function searchEvents(
  db: Db,
  filter: EventFilter,
  now: number,
  {limit, offset}: {limit: number; offset: number},
): EventRow[] {
  const direction = filter.period === 'past' ? desc : asc;
  return db
    .select()
    .from(events)
    .where(buildCondition(filter, now))
    .orderBy(
      direction(events.startsAt),
      direction(events.city),
      direction(events.searchText),
    )
    .limit(limit)
    .offset(offset)
    .all();
}

export function listEventIds(
  db: Db,
  filter: EventFilter,
  now: number,
): string[] {
  return db
    .select({id: events.id})
    .from(events)
    .where(buildCondition(filter, now))
    .orderBy(events.startsAt)
    .all()
    .map(row => row.id);
}

/** Theatres and halls are not in the venue catalogue, so earlier events are their source. */
export function searchEventVenues(
  db: Db,
  city: CityId,
  search: string,
): EventVenue[] {
  const words = splitSearchWords(search);
  return db
    .select({
      name: events.venueName,
      address: events.address,
      lat: events.lat,
      lng: events.lng,
    })
    .from(events)
    .where(and(eq(events.city, city), buildSearchCondition(search)))
    .groupBy(events.venueName)
    .all()
    .filter(({name}) =>
      words.every(word => normalizeSearchText(name).includes(word)),
    );
}

function splitSearchWords(search: string): string[] {
  return normalizeSearchText(search).split(' ').filter(Boolean);
}

export function buildSearchCondition(search: string): SQL | undefined {
  return and(
    ...splitSearchWords(search).map(word =>
      like(events.searchText, `%${word}%`),
    ),
  );
}

function buildCondition(
  {period, city, category, search = ''}: EventFilter,
  now: number,
): SQL | undefined {
  return and(
    buildPeriodCondition(period, city, now),
    category && eq(events.category, category),
    buildSearchCondition(search),
  );
}

function buildPeriodCondition(
  period: EventFilter['period'],
  city: CityId | undefined,
  now: number,
): SQL | undefined {
  if (period === 'upcoming' || period === 'past') {
    const compare = period === 'upcoming' ? gt : lte;
    return and(city && eq(events.city, city), compare(events.listedUntil, now));
  }
  if (city === undefined) {
    return or(
      ...CITY_IDS.map(cityId => buildPeriodCondition(period, cityId, now)),
    );
  }
  const {start, end} = getListingPeriod({city, window: period}, now);
  return and(
    eq(events.city, city),
    gt(events.listedUntil, start),
    lt(events.startsAt, end),
  );
}
