import { readDeviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'TR',
  getCurrencies: () => ['TRY', 'GBP'],
  getLocales: () => [
    { languageCode: 'tr', languageTag: 'tr-TR' },
    { languageCode: 'en', languageTag: 'en-GB' },
  ],
}));

test('reads the languages in order, the region and the first currency', () => {
  expect(readDeviceLocale()).toEqual({
    languageCodes: ['tr', 'en'],
    regionCode: 'TR',
    currencyCode: 'TRY',
  });
});
