import {DAY_MS} from '@nightjar/domain';
import {and, eq, gt, lt, lte, sql, type SQL} from 'drizzle-orm';
import type {AppContext, UserContext} from '../../context';
import {events, isMultiDayEvent, type EventRow} from '../../db/schema/events';
import {slicePage} from '../../http/cursors';
import {formatInstant, formatNullableInstant} from '../../time';
import {requireMember} from '../memberships/authorization';
import {getNight} from '../memberships/queries';
import {getPhotoUrl} from '../photos/storage';
import {buildSearchCondition, findEvent} from './queries';
import type {CityEvent, EventPage, EventQuery} from './schemas';
import {getListingPeriod} from './windows';

const PAGE_SIZE = 30;

export function listEvents(
  {db, clock}: AppContext,
  query: EventQuery,
): EventPage {
  const {city, category, cursor, search = ''} = query;
  const {start, end} = getListingPeriod(query, clock.now());

  function selectRows(...conditions: SQL[]): EventRow[] {
    return db
      .select()
      .from(events)
      .where(
        and(
          ...conditions,
          eq(events.city, city),
          gt(events.listedUntil, start),
          lt(events.startsAt, end),
          category && eq(events.category, category),
          cursor &&
            sql`(${events.startsAt}, ${events.id}) > (${cursor.time}, ${cursor.id})`,
          buildSearchCondition(search),
        ),
      )
      .orderBy(events.startsAt, events.id)
      .limit(PAGE_SIZE + 1)
      .all();
  }

  // Only a multi-day event can have started a day before the period, so other past events are never read.
  const matchingRows = [
    ...selectRows(lte(events.startsAt, start - DAY_MS), isMultiDayEvent),
    ...selectRows(gt(events.startsAt, start - DAY_MS)),
  ];
  const {rows, nextCursor} = slicePage(matchingRows, PAGE_SIZE);
  return {events: rows.map(serializeEvent), nextCursor};
}

/** Null when the night has no event, or its event was deleted. */
export function findNightEvent(
  context: UserContext,
  nightId: string,
): CityEvent | null {
  requireMember(context, nightId);
  const {eventId} = getNight(context.db, nightId);
  const event = eventId === null ? undefined : findEvent(context.db, eventId);
  return event === undefined ? null : serializeEvent(event);
}

function serializeEvent(event: EventRow): CityEvent {
  return {
    id: event.id,
    city: event.city,
    title: event.title,
    description: event.description,
    category: event.category,
    venueName: event.venueName,
    address: event.address,
    lat: event.lat,
    lng: event.lng,
    priceFrom: event.priceFrom,
    currency: event.currency,
    ticketUrl: event.ticketUrl,
    startsAt: formatInstant(event.startsAt),
    endsAt: formatNullableInstant(event.endsAt),
    listedUntil: formatInstant(event.listedUntil),
    imageUrl: getPhotoUrl(event.photoId),
  };
}
