import { createRange, NUMBER, normalizeCell, type ValueRange } from './cellText';

/** The source of a pattern for `2.8mm` or `2.8-12 mm`. It captures both ends. */
export const FOCAL_LENGTH = `(${NUMBER})(?: ?(?:mm)? ?- ?(${NUMBER}))? ?mm`;

const FOCAL_LENGTHS = new RegExp(FOCAL_LENGTH, 'g');
const VALUE = `${NUMBER}(?: ?- ?${NUMBER})?`;
const LIST_SEPARATOR = ' ?(?:[/,;|]|or) ?';
const LIST_WITH_ONE_UNIT = new RegExp(`\\b${VALUE}(?:${LIST_SEPARATOR}${VALUE}){1,8} ?mm`, 'g');
const BARE_LIST = new RegExp(`^${VALUE}(?:${LIST_SEPARATOR}${VALUE})*$`);
const APERTURE = new RegExp(`\\bf/?${NUMBER}(?![\\d.]| ?(?:mm|-|/))`, 'g');
const VALUES = new RegExp(VALUE, 'g');

/** Rewrites `2.8/4 mm` as `2.8mm/4mm`. */
export function distributeMillimetres(text: string): string {
  return text.replace(LIST_WITH_ONE_UNIT, (list) =>
    list.replace(/ ?mm$/, '').replace(VALUES, '$&mm'),
  );
}

/** Reads `2.8mm`, `2.8-12 mm` or `2.8/4/6 mm` as one range per lens. Bare numbers are millimetres. */
export function readFocalLengths(cell: string): ValueRange[] {
  const text = normalizeCell(cell).replace(APERTURE, '');
  const textWithUnits = distributeMillimetres(BARE_LIST.test(text) ? `${text}mm` : text);
  return [...textWithUnits.matchAll(FOCAL_LENGTHS)].map(([, first, second = first]) =>
    createRange(Number(first), Number(second)),
  );
}
