import Geolocation from '@react-native-community/geolocation';
import {locationProvider} from './locationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

it("disables the library's own permission prompt", () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

it('converts a position to coordinates', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: {latitude: 51.5, longitude: -0.12, accuracy: 35},
      timestamp: 0,
    }),
  );
  expect(await locationProvider.getCurrentPosition()).toEqual({
    lat: 51.5,
    lng: -0.12,
  });
});

it('overrides the default timeout and maximum age', () => {
  locationProvider.getCurrentPosition();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    timeout: 10_000,
    maximumAge: 60_000,
  });
});

it.each([
  ['PERMISSION_DENIED', 1],
  ['POSITION_UNAVAILABLE', 2],
  ['TIMEOUT', 3],
])('returns null on %s', async (message, code) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code, message}),
  );
  expect(await locationProvider.getCurrentPosition()).toBeNull();
});
