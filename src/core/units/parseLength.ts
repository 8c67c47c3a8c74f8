import type { UnitSystem } from '../model/settings';
import { convertToMetres, METRES_PER_FOOT, METRES_PER_INCH } from './length';
import {
  normalizeTypedText,
  parseDecimal,
  type NumberLocale,
  type ParseResult,
} from './parseNumber';

const INCHES_PER_FOOT = 12;
const METRIC_LENGTH = /^([-+\d., ]*\d[.,]?) ?(mm|cm|m)$/;
const UNITS_PER_METRE: Record<string, number> = { mm: 1000, cm: 100, m: 1 };
/** Captures the feet and the optional inches of `12'`, `12'6"`, `12' 6` and `12'-6"`. */
const FEET_AND_INCHES = /^([\d.,]+) ?'(?:[ -]*([\d.,][\d.,/ -]*)"?)?$/;
const INCHES_ONLY = /^([\d.,][\d.,/ -]*)"$/;
/** Captures the optional whole part, the numerator and the denominator of `6 1/2`. */
const FRACTION = /^(?:(\d{1,6})[ -])?(\d{1,2})\/([1-9]\d?)$/;

function normalizeUnitMarks(text: string): string {
  return text
    .toLowerCase()
    .replace(/feet|foot|ft\.?(?!\d)|ft|[‘’′`´]/g, "'")
    .replace(/inches|inch|in\.?|''|[“”„″]/g, '"');
}

function mapValue(result: ParseResult, transform: (value: number) => number): ParseResult {
  return result.status === 'valid' ? { status: 'valid', value: transform(result.value) } : result;
}

function parseInches(text: string, locale: NumberLocale): ParseResult {
  const fraction = FRACTION.exec(text.trim());
  if (!fraction) return parseDecimal(text, locale);
  const [, whole = '0', numerator, denominator] = fraction;
  return { status: 'valid', value: Number(whole) + Number(numerator) / Number(denominator) };
}

function parseFeetAndInches(
  feetText: string,
  inchesText: string,
  locale: NumberLocale,
): ParseResult {
  const inches = parseInches(inchesText, locale);
  if (inches.status !== 'valid') return inches;
  if (inches.value >= INCHES_PER_FOOT) {
    return { status: 'invalid', message: 'Inches after feet must be under 12' };
  }
  return mapValue(
    parseDecimal(feetText, locale),
    (feet) => (feet + inches.value / INCHES_PER_FOOT) * METRES_PER_FOOT,
  );
}

/** Returns metres. A typed unit wins over `units`, which applies to a bare number. */
export function parseLength(
  typedText: string,
  locale: NumberLocale,
  units: UnitSystem,
): ParseResult {
  const text = normalizeUnitMarks(normalizeTypedText(typedText));

  const [, metricText, metricUnit = ''] = METRIC_LENGTH.exec(text) ?? [];
  const unitsPerMetre = UNITS_PER_METRE[metricUnit];
  if (metricText && unitsPerMetre) {
    return mapValue(parseDecimal(metricText, locale), (value) => value / unitsPerMetre);
  }

  const [, feetText, inchesText = '0'] = FEET_AND_INCHES.exec(text) ?? [];
  if (feetText) return parseFeetAndInches(feetText, inchesText, locale);

  const [, inchesOnlyText] = INCHES_ONLY.exec(text) ?? [];
  if (inchesOnlyText) {
    return mapValue(parseInches(inchesOnlyText, locale), (inches) => inches * METRES_PER_INCH);
  }

  return mapValue(parseDecimal(text, locale), (value) => convertToMetres(value, units));
}
