import storage from '@react-native-async-storage/async-storage';
import {createRoot} from 'react-dom/client';
import {enableScreens} from 'react-native-screens';
import App from '../App';
import {createBackend} from '../src/services/backend';
import type {Services} from '../src/services/Services';
import {API_URL} from './apiUrl';
import {
  clipboard,
  deviceLocale,
  deviceStatus,
  links,
  shareSheet,
  tokenStore,
} from './standIns/system';
import {DateTimeInput, Gradient} from './standIns/views';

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
  views: {DateTimeInput, Gradient},
};

enableScreens();
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
