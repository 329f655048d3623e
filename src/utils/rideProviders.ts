import type {CityId, Coordinates} from '@nightjar/domain';
import type {Destination} from './travelLinks';
import {buildUrl} from './urls';

export interface RideProvider {
  name: string;
  icon: 'uber' | 'lyft' | 'bolt' | 'car' | 'taxi';
  siteUrl: string;
  /** Present where the provider publishes a link format. */
  buildRideUrl?: (coordinates: Coordinates, label: string) => string;
}

const UBER: RideProvider = {
  name: 'Uber',
  icon: 'uber',
  siteUrl: 'https://m.uber.com/looking',
  buildRideUrl: ({lat, lng}, label) =>
    buildUrl('https://m.uber.com/looking', {
      pickup: 'my_location',
      'drop[0]': JSON.stringify({
        latitude: lat,
        longitude: lng,
        addressLine1: label,
      }),
    }),
};

const LYFT: RideProvider = {
  name: 'Lyft',
  icon: 'lyft',
  siteUrl: 'https://ride.lyft.com',
  buildRideUrl: ({lat, lng}) =>
    buildUrl('https://ride.lyft.com/u', {
      id: 'lyft',
      'destination[latitude]': lat,
      'destination[longitude]': lng,
    }),
};

const BOLT: RideProvider = {
  name: 'Bolt',
  icon: 'bolt',
  siteUrl: 'https://bolt.eu',
};
const FREENOW: RideProvider = {
  name: 'Freenow',
  icon: 'car',
  siteUrl: 'https://www.free-now.com',
};

interface CityRides {
  providers: RideProvider[];
  taxi: {name: string; phoneNumber: string; isPremiumRate?: boolean};
  emergencyNumber: string;
}

export const CITY_RIDES: Record<CityId, CityRides> = {
  london: {
    providers: [UBER, BOLT, FREENOW],
    taxi: {name: 'Addison Lee', phoneNumber: '+442073878888'},
    emergencyNumber: '999',
  },
  'new-york': {
    providers: [
      UBER,
      LYFT,
      {name: 'Curb', icon: 'taxi', siteUrl: 'https://www.gocurb.com'},
    ],
    taxi: {name: 'Carmel', phoneNumber: '+12126666666'},
    emergencyNumber: '911',
  },
  paris: {
    providers: [UBER, BOLT, FREENOW],
    taxi: {name: 'G7', phoneNumber: '+33891701010', isPremiumRate: true},
    emergencyNumber: '112',
  },
  berlin: {
    providers: [UBER, BOLT, FREENOW],
    taxi: {name: 'Taxi Berlin', phoneNumber: '+4930202020'},
    emergencyNumber: '112',
  },
  rome: {
    providers: [
      UBER,
      FREENOW,
      {name: 'itTaxi', icon: 'taxi', siteUrl: 'https://www.ittaxi.it'},
    ],
    taxi: {name: 'Chiama Taxi', phoneNumber: '+39060609'},
    emergencyNumber: '112',
  },
  budapest: {
    providers: [
      UBER,
      BOLT,
      {name: 'Főtaxi', icon: 'taxi', siteUrl: 'https://fotaxi.hu'},
    ],
    taxi: {name: 'Főtaxi', phoneNumber: '+3612222222'},
    emergencyNumber: '112',
  },
};

/** Null when the destination cannot be filled in. */
export function getPrefilledUrl(
  provider: RideProvider,
  destination: Destination | undefined,
): string | null {
  return destination?.coordinates && provider.buildRideUrl
    ? provider.buildRideUrl(destination.coordinates, destination.label)
    : null;
}
