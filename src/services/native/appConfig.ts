import {Platform} from 'react-native';
import Config from 'react-native-config';

interface AppConfig {
  apiUrl: string;
  isMapAvailable: boolean;
}

/** Reads the values that the native build took from `.env`. */
export function loadAppConfig(): AppConfig {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set; add it to .env and rebuild the app');
  }
  return {
    apiUrl: Config.API_URL.replace(/\/+$/, ''),
    isMapAvailable:
      Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY),
  };
}
