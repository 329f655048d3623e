import type {Currency} from './currencies';

export const CITY_IDS = [
  'london',
  'new-york',
  'paris',
  'berlin',
  'rome',
  'budapest',
] as const;
export type CityId = (typeof CITY_IDS)[number];

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface CityDefinition {
  /** English name; the app translates the id instead. */
  name: string;
  centre: Coordinates;
  currency: Currency;
  timeZone: string;
}

export const CITIES: Record<CityId, CityDefinition> = {
  london: {
    name: 'London',
    centre: {lat: 51.5115, lng: -0.1309},
    currency: 'GBP',
    timeZone: 'Europe/London',
  },
  'new-york': {
    name: 'New York',
    centre: {lat: 40.7359, lng: -73.9911},
    currency: 'USD',
    timeZone: 'America/New_York',
  },
  paris: {
    name: 'Paris',
    centre: {lat: 48.8589, lng: 2.347},
    currency: 'EUR',
    timeZone: 'Europe/Paris',
  },
  berlin: {
    name: 'Berlin',
    centre: {lat: 52.52, lng: 13.405},
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
  },
  rome: {
    name: 'Rome',
    centre: {lat: 41.8967, lng: 12.4769},
    currency: 'EUR',
    timeZone: 'Europe/Rome',
  },
  budapest: {
    name: 'Budapest',
    centre: {lat: 47.4979, lng: 19.0552},
    currency: 'HUF',
    timeZone: 'Europe/Budapest',
  },
};
