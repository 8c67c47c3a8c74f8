import type { UnitSystem } from '../model/settings';
import type { Locale } from '../services/services';
import { convertToDisplayLength, getLengthUnit } from './length';

export const GIGABYTES_PER_TERABYTE = 1000;
const MIN_TERABYTE_DISPLAY_GB = 10_000;

export interface Formatter {
  readonly locale: Locale;
  readonly units: UnitSystem;
  readonly lengthUnit: 'm' | 'ft';
  /** Exactly `decimalCount` decimals, with grouping: "1,296.0". */
  formatNumber(value: number, decimalCount: number): string;
  /** At most `maxDecimalCount` decimals, with grouping: "1,296", "15.4". */
  formatCompactNumber(value: number, maxDecimalCount: number): string;
  /** Like `formatCompactNumber` without grouping, so that the text parses back unambiguously. */
  formatEditableNumber(value: number, maxDecimalCount: number): string;
  /** "11.0 m" or "36.1 ft". */
  formatLength(lengthM: number): string;
  /** "305 m" or "1,000 ft", for lengths that are usually whole. */
  formatCompactLength(lengthM: number): string;
  /** `formatLength` without the unit. */
  formatLengthValue(lengthM: number): string;
  /** "24 m²" or "258 ft²"; one decimal below 10. */
  formatArea(areaM2: number): string;
  formatAngle(angleDeg: number): string;
  formatPower(powerW: number): string;
  formatStorage(storageGb: number): string;
  /** "11 January 2027". */
  formatDate(timestamp: string): string;
}

function roundToText(value: number, decimalCount: number): string {
  const text = value.toFixed(decimalCount);
  return Number(text) === 0 ? text.replace('-', '') : text;
}

function roundToCompactText(value: number, maxDecimalCount: number): string {
  return String(Number(value.toFixed(maxDecimalCount)));
}

/** Numbers avoid `Intl`, which calls into Java for every value on Android. */
export function createFormatter(locale: Locale, units: UnitSystem): Formatter {
  const lengthUnit = getLengthUnit(units);

  function localizeDigits(text: string): string {
    const [integerPart = '', fraction] = text.split('.');
    const grouped =
      integerPart.length > 3
        ? integerPart.replace(/\B(?=(\d{3})+$)/g, locale.groupingSeparator)
        : integerPart;
    return fraction === undefined ? grouped : grouped + locale.decimalSeparator + fraction;
  }

  const formatNumber = (value: number, decimalCount: number) =>
    localizeDigits(roundToText(value, decimalCount));
  const formatCompactNumber = (value: number, maxDecimalCount: number) =>
    localizeDigits(roundToCompactText(value, maxDecimalCount));
  const formatLengthValue = (lengthM: number) =>
    formatNumber(convertToDisplayLength(lengthM, units), 1);

  return {
    locale,
    units,
    lengthUnit,
    formatNumber,
    formatCompactNumber,
    formatLengthValue,
    formatEditableNumber: (value, maxDecimalCount) =>
      roundToCompactText(value, maxDecimalCount).replace('.', locale.decimalSeparator),
    formatLength: (lengthM) => `${formatLengthValue(lengthM)} ${lengthUnit}`,
    formatCompactLength: (lengthM) =>
      `${formatCompactNumber(convertToDisplayLength(lengthM, units), 1)} ${lengthUnit}`,
    formatArea(areaM2) {
      const value = areaM2 * convertToDisplayLength(1, units) ** 2;
      return `${formatCompactNumber(value, value < 10 ? 1 : 0)} ${lengthUnit}²`;
    },
    formatAngle: (angleDeg) => `${formatNumber(angleDeg, 1)}°`,
    formatPower: (powerW) => `${formatCompactNumber(powerW, 2)} W`,
    formatStorage: (storageGb) =>
      storageGb < MIN_TERABYTE_DISPLAY_GB
        ? `${formatCompactNumber(storageGb, storageGb < 10 ? 1 : 0)} GB`
        : `${formatNumber(storageGb / GIGABYTES_PER_TERABYTE, 1)} TB`,
    formatDate: (timestamp) =>
      new Date(timestamp).toLocaleDateString(locale.languageTag, {
        day: 'numeric',
        month: 'long',
        year: 'numeric',
      }),
  };
}
