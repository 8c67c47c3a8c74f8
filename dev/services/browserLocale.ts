import type { Locale } from '../../src/core/services/services';

/** Browsers do not expose a region's currency. */
const CURRENCY_CODES: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  CA: 'CAD',
  AU: 'AUD',
  CH: 'CHF',
};

export function getBrowserLocale(): Locale {
  // Chromium on Linux can report a POSIX suffix, as in "en-US@posix".
  const languageTag = navigator.language.replace(/@.*/, '');
  const countryCode = new Intl.Locale(languageTag).maximize().region ?? 'US';
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1_000_000.5);
  return {
    languageTag,
    countryCode,
    decimalSeparator: parts.find(({ type }) => type === 'decimal')?.value ?? '.',
    groupingSeparator: parts.find(({ type }) => type === 'group')?.value ?? ',',
    currencyCode: CURRENCY_CODES[countryCode] ?? 'EUR',
  };
}
