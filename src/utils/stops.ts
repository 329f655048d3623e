import {
  DAY_MS,
  HOUR_MS,
  type NightState,
  type VenueType,
} from '@nightjar/domain';
import {v4 as generateUuid} from 'uuid';

/** Where a stop is: a venue, an event or free text. */
export interface Place {
  placeName: string;
  placeRef: string | null;
  venueType: VenueType | null;
  eventTitle: string | null;
  address: string;
  lat: number | null;
  lng: number | null;
}

export interface StopFields extends Place {
  id: string;
  order: number;
  at: string;
  drinks: number;
  foods: number;
  attendeeIds: string[] | null;
}

interface Timeline<Stop> {
  state: NightState;
  startsAt: string;
  stops: Stop[];
}

export function buildPlace(
  placeName: string,
  details: Partial<Place> = {},
): Place {
  const {
    placeRef = null,
    venueType = null,
    eventTitle = null,
    address = '',
    lat = null,
    lng = null,
  } = details;
  return {placeName, placeRef, venueType, eventTitle, address, lat, lng};
}

/** The index before the first of `stops` that is later than `at`. */
export function getOrderByTime(at: string, stops: {at: string}[]): number {
  const laterIndex = stops.findIndex(
    stop => Date.parse(stop.at) > Date.parse(at),
  );
  return laterIndex === -1 ? stops.length : laterIndex;
}

export function buildStop(
  stopPlace: Place,
  at: string,
  stops: {at: string}[],
): StopFields {
  return {
    ...stopPlace,
    id: generateUuid(),
    order: getOrderByTime(at, stops),
    at,
    drinks: 0,
    foods: 0,
    attendeeIds: null,
  };
}

/** Now during a live night; otherwise an hour after the last stop. */
export function getDefaultStopTime(
  {state, startsAt, stops}: Timeline<{at: string}>,
  now: number,
): string {
  if (state === 'live') {
    return new Date(now).toISOString();
  }
  const lastStop = stops.at(-1);
  return lastStop
    ? new Date(Date.parse(lastStop.at) + HOUR_MS).toISOString()
    : startsAt;
}

export function findCurrentStop<Stop extends {at: string}>(
  {state, stops}: Timeline<Stop>,
  now: number,
): Stop | undefined {
  return state === 'live'
    ? stops.filter(stop => Date.parse(stop.at) <= now).at(-1)
    : undefined;
}

export function findNextStop<Stop extends {at: string}>(
  {state, stops}: Timeline<Stop>,
  now: number,
): Stop | undefined {
  return state === 'live' || state === 'planning'
    ? stops.find(stop => Date.parse(stop.at) > now)
    : undefined;
}

const EARLIEST_STOP_LEAD_MS = 8 * HOUR_MS;

/** Days to add to a picked time so that it falls within the night: 01:00 follows a 20:00 start. */
export function getDayCorrection(
  pickedTime: number,
  nightStart: number,
): number {
  return (
    0 - Math.floor((pickedTime - nightStart + EARLIEST_STOP_LEAD_MS) / DAY_MS)
  );
}
