import {Platform} from 'react-native';
import Config from 'react-native-config';
import {loadAppConfig} from './appConfig';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.API_URL = 'https://nightjar.example/';
  Config.GOOGLE_MAPS_API_KEY = '';
});

it('removes the trailing slash from API_URL', () => {
  expect(loadAppConfig().apiUrl).toBe('https://nightjar.example');
});

it('names API_URL when it is missing', () => {
  delete Config.API_URL;
  expect(loadAppConfig).toThrow('API_URL is not set');
});

it('offers the map without a key on iOS only', () => {
  expect(loadAppConfig().isMapAvailable).toBe(
    Platform.select({ios: true, android: false}),
  );
});

it('offers the map with a key', () => {
  Config.GOOGLE_MAPS_API_KEY = 'key';
  expect(loadAppConfig().isMapAvailable).toBe(true);
});
