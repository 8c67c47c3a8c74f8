import { NUMBER, normalizeCell, readBareNumber } from './cellText';

const WATTS = new RegExp(`(${NUMBER}) ?w(?:atts?)?\\b`, 'g');

/** The highest wattage in the cell, which is the one to budget for. A bare number is watts. */
export function readPowerW(cell: string): number | undefined {
  const text = normalizeCell(cell);
  const valuesW = [...text.matchAll(WATTS)].map((match) => Number(match[1]));
  return valuesW.length > 0 ? Math.max(...valuesW) : readBareNumber(text);
}
