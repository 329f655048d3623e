import type {Coordinates} from '@nightjar/domain';
import type {Place} from './stops';
import {buildUrl} from './urls';

export interface Destination {
  /** A name or an address. */
  label: string;
  coordinates: Coordinates | null;
}

export const MAPS_APP_NAMES = {
  apple: 'Apple Maps',
  google: 'Google Maps',
  citymapper: 'Citymapper',
};
export type MapsApp = keyof typeof MAPS_APP_NAMES;
export type TravelMode = 'walking' | 'transit';

export function getDestination({
  placeName,
  address,
  lat,
  lng,
}: Place): Destination {
  return {
    label: address ? `${placeName}, ${address}` : placeName,
    coordinates: lat === null || lng === null ? null : {lat, lng},
  };
}

export function buildDirectionsUrl(
  app: MapsApp,
  {label, coordinates}: Destination,
  mode: TravelMode,
): string {
  const target = coordinates ? `${coordinates.lat},${coordinates.lng}` : label;
  if (app === 'apple') {
    return buildUrl('https://maps.apple.com/', {
      daddr: target,
      dirflg: mode === 'transit' ? 'r' : 'w',
    });
  }
  // Citymapper needs coordinates; Google Maps also takes text.
  if (app === 'citymapper' && coordinates) {
    return buildUrl('https://citymapper.com/directions', {
      endcoord: target,
      endname: label,
    });
  }
  return buildUrl('https://www.google.com/maps/dir/', {
    api: 1,
    destination: target,
    travelmode: mode,
  });
}

/** The dates are `YYYY-MM-DD`. */
export function buildStaysUrl(
  {lat, lng}: Coordinates,
  checkin: string,
  checkout: string,
): string {
  return buildUrl('https://www.booking.com/searchresults.html', {
    latitude: lat,
    longitude: lng,
    checkin,
    checkout,
    group_adults: 2,
    no_rooms: 1,
    group_children: 0,
  });
}
