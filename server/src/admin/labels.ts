import {
  CITIES,
  CITY_IDS,
  CURRENCIES,
  type EventCategory,
  type ReportReason,
  type VenueType,
} from '@nightjar/domain';
import type {ReportRow} from '../db/schema/reports';
import type {ColumnField} from '../modules/eventImports/schemas';
import type {DateOrder} from '../modules/events/parseDates';
import type {EventFilter} from '../modules/events/queries';

/** Display names by enum value. Templates also use each record as the options of a select. */
export const LABELS = {
  cities: Object.fromEntries(CITY_IDS.map(city => [city, CITIES[city].name])),
  currencies: Object.fromEntries(CURRENCIES.map(code => [code, code])),
  categories: {
    concert: '🎸 Concert',
    show: '✨ Show',
    theatre: '🎭 Theatre',
    comedy: '🎤 Comedy',
    tour: '🧭 Tour',
    museum: '🏛️ Museum',
    other: '🪩 Other',
  } satisfies Record<EventCategory, string>,
  periods: {
    upcoming: 'Upcoming',
    tonight: 'Tonight',
    weekend: 'Weekend',
    past: 'Past',
  } satisfies Record<EventFilter['period'], string>,
  venueTypes: {
    bar: '🍸 Bar',
    pub: '🍺 Pub',
    club: '🪩 Club',
    cafe: '☕ Café',
    restaurant: '🍽️ Restaurant',
  } satisfies Record<VenueType, string>,
  reportReasons: {
    harassment: 'Harassment',
    inappropriate: 'Inappropriate',
    spam: 'Spam',
    underAge: 'Under 18',
    other: 'Other reason',
  } satisfies Record<ReportReason, string>,
  reportStatuses: {
    open: 'Open',
    dismissed: 'Report dismissed',
    removed: 'Content removed',
    suspended: 'Account suspended',
  } satisfies Record<ReportRow['status'], string>,
  dateOrders: {
    'day-first': 'Day first: 3 April',
    'month-first': 'Month first: March 4',
  } satisfies Record<DateOrder, string>,
  columns: {
    title: 'Title',
    category: 'Category',
    startDate: 'Start',
    startTime: 'Start time',
    endDate: 'End',
    endTime: 'End time',
    venueName: 'Venue',
    address: 'Address',
    lat: 'Latitude',
    lng: 'Longitude',
    coordinates: 'Both coordinates',
    city: 'City',
    price: 'Price',
    currency: 'Currency',
    ticketUrl: 'Ticket link',
    description: 'Description',
    id: 'Event ID',
  } satisfies Record<ColumnField, string>,
};

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
