import storage from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import App from '../App';
import {createBackend} from '../src/services/backend';
import type {Services} from '../src/services/Services';
import {createFakeReceiptReader} from '../test/fakeReceiptReader';
import {API_URL} from './apiUrl';
import {readDeviceSettings} from './deviceSettings';
import {MapView} from './standIns/MapView';
import {notifier} from './standIns/notifier';
import {
  appleAuthenticator,
  locationProvider,
  permissions,
} from './standIns/permissions';
import {photoPicker, photoStore} from './standIns/photos';
import {
  clipboard,
  deviceLocale,
  deviceStatus,
  links,
  shareSheet,
  tokenStore,
} from './standIns/system';
import {
  DateTimeInput,
  EmojiKeyboard,
  Gradient,
  WebView,
} from './standIns/views';

const services: Services = {
  backend: createBackend(API_URL),
  clock: Date,
  storage,
  clipboard,
  deviceLocale,
  deviceStatus,
  links,
  shareSheet,
  tokenStore,
  appleAuthenticator,
  locationProvider,
  notifier,
  permissions,
  photoPicker,
  photoStore,
  receiptReader: createFakeReceiptReader(readDeviceSettings().receipt),
  views: {DateTimeInput, EmojiKeyboard, Gradient, MapView, WebView},
};

enableScreens();
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
