import {TextInput, View} from 'react-native';
import {FakeApiClient} from './FakeApiClient';
import {FakeConnection} from './FakeConnection';
import {FakeDeviceStatus} from './FakeDeviceStatus';
import {createFakeReceiptReader} from './fakeReceiptReader';
import {
  ALL_CITIES,
  BEN,
  CREDENTIALS,
  NOW,
  USER,
  VENUE,
  buildMessagePage,
} from './fixtures';
import {MemoryStorage} from './MemoryStorage';

function DateTimeInput({label, value, onChange}) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function createApi(night) {
  const api = new FakeApiClient();
  api.setResponse('GET /me', USER);
  api.setResponse('GET /cities', {cities: ALL_CITIES});
  api.setResponse('GET /me/crew', {people: [BEN]});
  api.setResponse('GET /me/former-nights', {nights: []});
  api.setResponse('GET /me/blocks', {people: []});
  api.setResponse('GET /events', {events: [], nextCursor: null});
  api.setHandler('GET /venues', ({query}) => ({
    venues: [VENUE].filter(({type}) => (query.type ?? type) === type),
    attributions: [],
  }));
  api.setResponse('GET /nights/{nightId}/messages', buildMessagePage([]));
  api.setResponse('GET /invites', {invites: []});
  api.setResponse('GET /nights', {
    nights: night ? [night] : [],
    nextCursor: null,
  });
  if (night) {
    api.setResponse('GET /nights/{nightId}', night);
  }
  return api;
}

/** `Services` for Ada's device, with `api` and `connection` exposed to the test. */
export function createFakeServices({night, credentials = CREDENTIALS} = {}) {
  let storedCredentials = credentials;
  const services = {
    api: createApi(night),
    connection: null,
    launchLink: null,
    reportUnauthorized: null,
    backend: {
      url: 'https://api.example',
      createApiClient: () => services.api,
      createConnection({onUnauthorized}) {
        services.reportUnauthorized = onUnauthorized;
        services.connection = new FakeConnection();
        return services.connection;
      },
    },
    clock: {now: () => NOW},
    storage: new MemoryStorage(),
    clipboard: {setString: jest.fn()},
    deviceLocale: {
      getLanguageCodes: () => ['en'],
      getTimeZone: () => 'Europe/London',
      uses24HourClock: () => true,
    },
    deviceStatus: new FakeDeviceStatus(),
    links: {
      subscribe(listener) {
        if (services.launchLink) {
          listener(services.launchLink);
        }
        return () => {};
      },
      openUrl: jest.fn(async () => {}),
    },
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareView: jest.fn(async () => {}),
    },
    appleAuthenticator: {isSupported: false, requestCredential: jest.fn()},
    locationProvider: {getCurrentPosition: jest.fn(async () => null)},
    notifier: {
      show: jest.fn(async () => {}),
      replaceReminders: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    permissions: {
      check: jest.fn(async () => 'granted'),
      request: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
    },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        uri: 'file:///temporary/photo.jpg',
        aspectRatio: 1,
      })),
    },
    photoStore: {
      save: async () => 'queued.jpg',
      getUri: fileName => `file:///durable/${fileName}`,
      getFormPart: jest.fn(async () => new Blob([])),
      remove: jest.fn(async () => {}),
    },
    receiptReader: createFakeReceiptReader('clean'),
    tokenStore: {
      load: async () => storedCredentials,
      save: async value => (storedCredentials = value),
      clear: async () => (storedCredentials = null),
    },
    views: {
      DateTimeInput,
      Gradient: View,
      EmojiKeyboard: View,
      MapView: null,
      WebView: jest.fn(() => null),
    },
  };
  return services;
}
