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
]);

/** Computes `cents × factor / divisor` in integers and rounds half up. */
function scaleCents(cents: number, factor: number, divisor: number): number {
  const numerator = BigInt(cents) * BigInt(Math.round(factor * FACTOR_SCALE));
  const denominator = BigInt(divisor * FACTOR_SCALE);
  return Number((numerator + denominator / BigInt(2)) / denominator);
}

export function computeLineTotalCents(unitPriceCents: number, quantity: number): number {
  return scaleCents(unitPriceCents, quantity, 1);
}

export function computeTaxCents(subtotalCents: number, taxPct: number): number {
  return scaleCents(subtotalCents, taxPct, 100);
}

export function getCurrencySymbol(currencyCode: string): string {
  return CURRENCY_SYMBOLS.get(currencyCode) ?? currencyCode;
}

/** "$1,250.00" and "CHF 1,250.00", or "1.250,00 €" in a locale with a decimal comma. */
export function formatMoney(cents: number, currencyCode: string, formatter: Formatter): string {
  const amountText = formatter.formatNumber(cents / CENTS_PER_UNIT, 2);
  const symbol = getCurrencySymbol(currencyCode);
  if (formatter.locale.decimalSeparator === ',') return `${amountText}\u00a0${symbol}`;
  return symbol === currencyCode ? `${symbol}\u00a0${amountText}` : `${symbol}${amountText}`;
}
