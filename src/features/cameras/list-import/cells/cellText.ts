/** The source of a pattern for an unsigned decimal number. */
export const NUMBER = String.raw`\d+(?:\.\d+)?`;

/** No datasheet value is longer. The limit bounds the time that the cell patterns can take. */
const MAX_CELL_LENGTH = 500;

/** Lower case, with ASCII signs, decimal points, single spaces, and `-` between the ends of a range. */
export function normalizeCell(cell: string): string {
  const text = cell
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\uff01-\uff5e]+/g, (fullWidthText) => fullWidthText.normalize('NFKC'))
    .toLowerCase()
    .replace(/[×*]/g, 'x')
    .replace(/[”″“]|''/g, '"')
    .replace(/[°˚º]|deg(?:rees?)?\b|\s+/g, ' ')
    .replace(/[–—−~…]|\.{3}|\bto\b|\bbis\b/g, '-')
    .replace(/ {2,}/g, ' ')
    .trim();
  // A spreadsheet may write any number with an exponent.
  if (/^\d(?:[.,]\d+)?e[+-]?\d+$/.test(text)) return String(Number(text.replace(',', '.')));
  // Beside a decimal point, a comma separates values.
  return /\d\.\d/.test(text) ? text : text.replace(/(\d),(\d{1,3})(?!\d|,\d)/g, '$1.$2');
}

/** The value of a cell that holds only a number. */
export function readBareNumber(text: string): number | undefined {
  return /^\d+(?:\.\d+)?$/.test(text) ? Number(text) : undefined;
}

/** One value, or the two ends of a range. */
export interface ValueRange {
  readonly min: number;
  readonly max: number;
}

export function createRange(first: number, second = first): ValueRange {
  return { min: Math.min(first, second), max: Math.max(first, second) };
}

export function joinRanges(first: ValueRange, second: ValueRange): ValueRange {
  return { min: Math.min(first.min, second.min), max: Math.max(first.max, second.max) };
}

export function isSingleValue({ min, max }: ValueRange): boolean {
  return min === max;
}
