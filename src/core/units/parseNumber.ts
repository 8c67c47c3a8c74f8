import type { Locale } from '../services/services';

export type ParseResult =
  | { readonly status: 'valid'; readonly value: number }
  | { readonly status: 'empty' }
  | { readonly status: 'invalid'; readonly message: string };

export type NumberLocale = Pick<Locale, 'decimalSeparator'>;

const NOT_A_NUMBER: ParseResult = { status: 'invalid', message: 'Enter a number' };
const PLAIN_DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its grouping separator, the decimal separator and the fraction. */
const GROUPED_DECIMAL = /^([+-]?[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
/** Matches `1,000` and `1.000`, whose only separator can be a decimal or a grouping one. */
const SINGLE_GROUP = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;

/** Maps the digits, signs and spaces of other keyboards to ASCII. */
export function normalizeTypedText(text: string): string {
  return (
    text
      // In each of these Unicode ranges, the low four bits of a digit's code are its value.
      .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
        String(digit.charCodeAt(0) & 0xf),
      )
      .replace(/[\u066b\uff0e]/g, '.')
      .replace(/\uff0c/g, ',')
      .replace(/[\u2212\u2013]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function createResult(value: number): ParseResult {
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) ? { status: 'valid', value: value + 0 } : NOT_A_NUMBER;
}

function parseGroupedDecimal(text: string): ParseResult {
  const [, integerPart, groupingSeparator, decimalSeparator, fraction] =
    GROUPED_DECIMAL.exec(text) ?? [];
  if (integerPart === undefined || groupingSeparator === decimalSeparator) return NOT_A_NUMBER;
  return createResult(Number(`${integerPart.replace(/[^\d-]/g, '')}.${fraction ?? ''}`));
}

/** Accepts a comma or a point as the decimal separator, whatever the locale. */
export function parseDecimal(typedText: string, locale: NumberLocale): ParseResult {
  const text = normalizeTypedText(typedText);
  if (text === '') return { status: 'empty' };

  const separator = SINGLE_GROUP.exec(text)?.[1];
  const localeSeparator = locale.decimalSeparator === ',' ? ',' : '.';
  if (separator !== undefined && separator !== localeSeparator) {
    const asInteger = text.replace(separator, '');
    const asDecimal = String(Number(text.replace(',', '.'))).replace('.', localeSeparator);
    return {
      status: 'invalid',
      message: `${text} is ambiguous: type ${asInteger} or ${asDecimal}`,
    };
  }
  if (PLAIN_DECIMAL.test(text)) return createResult(Number(text.replace(',', '.')));
  return parseGroupedDecimal(text);
}

export function parseInteger(typedText: string, locale: NumberLocale): ParseResult {
  const text = normalizeTypedText(typedText);
  const result = SINGLE_GROUP.test(text) ? parseGroupedDecimal(text) : parseDecimal(text, locale);
  if (result.status === 'valid' && !Number.isInteger(result.value)) {
    return { status: 'invalid', message: 'Enter a whole number' };
  }
  return result;
}
