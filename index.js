import './src/services/native/polyfills';

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createBackend} from './src/services/backend';
import {loadAppConfig} from './src/services/native/appConfig';
import {appleAuthenticator} from './src/services/native/appleAuthenticator';
import {DateTimeInput} from './src/services/native/DateTimeInput';
import {deviceLocale} from './src/services/native/deviceLocale';
import {deviceStatus} from './src/services/native/deviceStatus';
import {EmojiKeyboard} from './src/services/native/EmojiKeyboard';
import {Gradient} from './src/services/native/Gradient';
import {links} from './src/services/native/links';
import {locationProvider} from './src/services/native/locationProvider';
import {MapView} from './src/services/native/MapView';
import {createNotifier} from './src/services/native/notifier';
import {createPermissions} from './src/services/native/permissions';
import {photoPicker} from './src/services/native/photoPicker';
import {photoStore} from './src/services/native/photoStore';
import {receiptReader} from './src/services/native/receiptReader';
import {shareSheet} from './src/services/native/shareSheet';
import {tokenStore} from './src/services/native/tokenStore';
import {WebView} from './src/services/native/WebView';

const {apiUrl, isMapAvailable} = loadAppConfig();

/** @type {import('./src/services/Services').Services} */
const services = {
  appleAuthenticator,
  backend: createBackend(apiUrl),
  clipboard: Clipboard,
  clock: Date,
  deviceLocale,
  deviceStatus,
  links,
  locationProvider,
  notifier: createNotifier(),
  permissions: createPermissions(),
  photoPicker,
  photoStore,
  receiptReader,
  shareSheet,
  storage: createAsyncStorage('nightjar'),
  tokenStore,
  views: {
    DateTimeInput,
    EmojiKeyboard,
    Gradient,
    MapView: isMapAvailable ? MapView : null,
    WebView,
  },
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
