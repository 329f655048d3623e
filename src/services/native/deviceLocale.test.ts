import {deviceLocale} from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'hu', languageTag: 'hu-HU'},
    {languageCode: 'en', languageTag: 'en-GB'},
  ],
}));

it('lists language codes in order of preference', () => {
  expect(deviceLocale.getLanguageCodes()).toEqual(['hu', 'en']);
});
