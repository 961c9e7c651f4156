import { getCountry, getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../types';

export function readDeviceLocale(): DeviceLocale {
  const [currencyCode = 'USD'] = getCurrencies();
  return {
    languageCodes: getLocales().map(locale => locale.languageCode),
    regionCode: getCountry(),
    currencyCode,
  };
}
