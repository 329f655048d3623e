import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import 'react-native-get-random-values';
import App from './App';
import {name as appName} from './app.json';
import {createBackend} from './src/services/backend';
import {appConfig} from './src/services/native/appConfig';
import {DateTimeInput} from './src/services/native/DateTimeInput';
import {deviceLocale} from './src/services/native/deviceLocale';
import {deviceStatus} from './src/services/native/deviceStatus';
import {Gradient} from './src/services/native/Gradient';
import {links} from './src/services/native/links';
import {shareSheet} from './src/services/native/shareSheet';
import {tokenStore} from './src/services/native/tokenStore';

/** @type {import('./src/services/Services').Services} */
const services = {
  backend: createBackend(appConfig.apiUrl),
  clock: Date,
  storage: createAsyncStorage('nightjar'),
  clipboard: Clipboard,
  deviceLocale,
  deviceStatus,
  links,
  shareSheet,
  tokenStore,
  views: {DateTimeInput, Gradient},
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
