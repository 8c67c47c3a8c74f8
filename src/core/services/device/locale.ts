import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Locale } from '../services';

/** Separators come from the phone's number format, which users can set apart from the language. */
export function getDeviceLocale(): Locale {
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0] ?? 'USD',
    ...getNumberFormatSettings(),
  };
}
