import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../device/system';

export const deviceLocale: DeviceLocale = {
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  getTimeZone,
  uses24HourClock,
};
