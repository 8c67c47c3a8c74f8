import type { Formatter } from '../../core/units/formatter';

export const CENTS_PER_UNIT = 100;
const FACTOR_SCALE = 1_000_000;

const CURRENCY_SYMBOLS = new Map([
  ['USD', '$'],
  ['CAD', '$'],
  ['AUD', '$'],
  ['NZD', '$'],
  ['EUR', '€'],
  ['GBP', '£'],
  ['INR', '₹'],
  ['JPY', '¥'],
]);

/** The ISO 4217 currencies without a minor unit. Their prices are still stored in hundredths. */
const WHOLE_UNIT_CURRENCY_CODES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);

/** The smallest amount that can be paid in the currency. */
function getStepCents(currencyCode: string): number {
  return WHOLE_UNIT_CURRENCY_CODES.has(currencyCode) ? CENTS_PER_UNIT : 1;
}

/** Computes `cents × factor / divisor` in integers, and rounds half up to a payable amount. */
function scaleCents(cents: number, factor: number, divisor: number, currencyCode: string): number {
  const stepCents = getStepCents(currencyCode);
  const numerator = BigInt(cents) * BigInt(Math.round(factor * FACTOR_SCALE));
  const denominator = BigInt(divisor * stepCents * FACTOR_SCALE);
  return Number((numerator + denominator / BigInt(2)) / denominator) * stepCents;
}

export function computeLineTotalCents(
  unitPriceCents: number,
  quantity: number,
  currencyCode: string,
): number {
  return scaleCents(unitPriceCents, quantity, 1, currencyCode);
}

export function computeTaxCents(
  subtotalCents: number,
  taxPct: number,
  currencyCode: string,
): number {
  return scaleCents(subtotalCents, taxPct, 100, currencyCode);
}

export function getCurrencySymbol(currencyCode: string): string {
  return CURRENCY_SYMBOLS.get(currencyCode) ?? currencyCode;
}

/** "$1,250.00" and "CHF 1,250.00", or "1.250,00 €" in a locale with a decimal comma. */
export function formatMoney(cents: number, currencyCode: string, formatter: Formatter): string {
  const isWhole = WHOLE_UNIT_CURRENCY_CODES.has(currencyCode) && cents % CENTS_PER_UNIT === 0;
  const amountText = formatter.formatNumber(cents / CENTS_PER_UNIT, isWhole ? 0 : 2);
  const symbol = getCurrencySymbol(currencyCode);
  if (formatter.locale.decimalSeparator === ',') return `${amountText}\u00a0${symbol}`;
  return symbol === currencyCode ? `${symbol}\u00a0${amountText}` : `${symbol}${amountText}`;
}
