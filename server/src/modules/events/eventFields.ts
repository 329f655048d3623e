import {CITIES, EVENT_CATEGORIES, HOUR_MS, LIMITS} from '@nightjar/domain';
import type {EventRow} from '../../db/schema/events';
import {FieldError} from './fieldError';
import type {DateOrder} from './parseDates';
import {parseCity, parseCoordinates} from './parseLocation';
import {formatAmount, parseCurrency, parsePrice} from './parsePrice';
import {parseEnd, parseStart, resolveInstant} from './parseSchedule';
import {
  normalizeLine,
  normalizeParagraphs,
  parseTicketUrl,
  requireMaxLength,
  requireText,
} from './parseText';
import {formatLocalDate, formatLocalTime} from './wallTime';

export const EVENT_FIELD_NAMES = [
  'title',
  'category',
  'city',
  'startDate',
  'startTime',
  'endDate',
  'endTime',
  'venueName',
  'address',
  'lat',
  'lng',
  'price',
  'currency',
  'ticketUrl',
  'description',
] as const;
export type EventFieldName = (typeof EVENT_FIELD_NAMES)[number];

/** An event as text, from the console's form or from a file. */
export type EventFields = Partial<Record<EventFieldName, string>>;
export type EventFieldErrors = Partial<Record<EventFieldName, FieldError>>;
export type EventValues = Omit<
  EventRow,
  'id' | 'photoId' | 'listedUntil' | 'searchText'
>;

const SHORTEST_DAY_MS = 23 * HOUR_MS;
const MAX_DESCRIPTION_LENGTH = 10_000;

/** `values` is undefined when `errors` has an entry. */
export function parseEventFields(
  fields: EventFields,
  dateOrder?: DateOrder,
): {values?: EventValues; errors: EventFieldErrors} {
  const errors: EventFieldErrors = {};
  const getText = (name: EventFieldName): string =>
    normalizeLine(fields[name] ?? '');

  function parseField<Value>(
    name: EventFieldName,
    parse: (text: string) => Value,
  ): Value | undefined {
    try {
      return parse(getText(name));
    } catch (error) {
      if (!(error instanceof FieldError)) {
        throw error;
      }
      errors[name] = error;
      return undefined;
    }
  }

  const title = parseField('title', text =>
    requireText(text, 'title', LIMITS.titleLength),
  );
  const start = parseField('startDate', text =>
    parseStart(text, getText('startTime'), dateOrder),
  );
  const city = parseField('city', parseCity);
  if (city === undefined) {
    return {errors};
  }
  const currency = parseField('currency', parseCurrency);
  const values: Partial<EventValues> = {
    city,
    title,
    description: parseField('description', () =>
      requireMaxLength(
        normalizeParagraphs(fields.description ?? ''),
        'description',
        MAX_DESCRIPTION_LENGTH,
      ),
    ),
    category:
      EVENT_CATEGORIES.find(category => category === fields.category) ??
      'other',
    venueName: parseField('venueName', text =>
      requireText(text, 'venue', LIMITS.titleLength),
    ),
    address: parseField('address', text =>
      requireMaxLength(text, 'address', LIMITS.addressLength),
    ),
    ...parseField('lat', text => parseCoordinates(text, getText('lng'), city)),
    startsAt: start && resolveInstant(start, city),
    endsAt:
      start &&
      parseField('endDate', text =>
        parseEnd(text, getText('endTime'), {start, city, dateOrder}),
      ),
    ...parseField('price', text =>
      parsePrice(text, currency, CITIES[city].currency),
    ),
    ticketUrl: parseField('ticketUrl', parseTicketUrl),
  };
  return Object.keys(errors).length > 0
    ? {errors}
    : {values: values as EventValues, errors};
}

/** Omits an end date that the end time implies, so that changing the start date moves the whole event. */
export function formatEventFields(event: EventValues): Required<EventFields> {
  const {city, startsAt, endsAt, priceFrom, currency} = event;
  return {
    title: event.title,
    category: event.category,
    city,
    startDate: formatLocalDate(startsAt, city),
    startTime: formatLocalTime(startsAt, city),
    endDate:
      endsAt === null || endsAt - startsAt < SHORTEST_DAY_MS
        ? ''
        : formatLocalDate(endsAt, city),
    endTime: endsAt === null ? '' : formatLocalTime(endsAt, city),
    venueName: event.venueName,
    address: event.address,
    lat: String(event.lat),
    lng: String(event.lng),
    price: priceFrom === null ? '' : formatAmount(priceFrom, currency),
    currency,
    ticketUrl: event.ticketUrl,
    description: event.description,
  };
}
