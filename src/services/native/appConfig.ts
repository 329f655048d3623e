import Config from 'react-native-config';

if (!Config.API_URL) {
  throw new Error(
    'API_URL is not set; copy .env.example to .env and rebuild the app',
  );
}

export const appConfig = {
  apiUrl: Config.API_URL.replace(/\/+$/, ''),
};
