import {CITIES, CITY_IDS, type CityId, type Coordinates} from './cities';

export const EVENT_CATEGORIES = [
  'concert',
  'show',
  'theatre',
  'comedy',
  'tour',
  'museum',
  'other',
] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];

export const VENUE_TYPES = [
  'bar',
  'pub',
  'club',
  'cafe',
  'restaurant',
] as const;
export type VenueType = (typeof VENUE_TYPES)[number];

/** A day out lasts until 05:00 the next morning. */
export const DAY_START_HOUR = 5;

export const METRES_PER_DEGREE = 111_195;

/** Equirectangular approximation, accurate to 0.1% within a city. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * (Math.PI / 180));
  return (
    Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale) *
    METRES_PER_DEGREE
  );
}

const CITY_RADIUS_METRES = 40_000;

export function findCityAt(coordinates: Coordinates): CityId | undefined {
  return CITY_IDS.find(
    cityId =>
      getDistanceMetres(CITIES[cityId].centre, coordinates) <=
      CITY_RADIUS_METRES,
  );
}
