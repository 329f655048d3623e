import Geolocation from '@react-native-community/geolocation';
import type {LocationProvider} from '../device/permissions';

const TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;

// Background updates default to true, and iOS rejects them without the location background mode.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

export const locationProvider: LocationProvider = {
  getCurrentPosition: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        () => resolve(null),
        {
          timeout: TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
          // On Android, high accuracy means GPS only, which fails indoors and with approximate location.
          enableHighAccuracy: false,
        },
      ),
    ),
};
