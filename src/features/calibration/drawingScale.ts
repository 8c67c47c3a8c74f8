import { z } from 'zod';
import type { UnitSystem } from '../../core/model/settings';

interface PaperPlan {
  readonly widthPx: number;
  readonly paperWidthM: number;
}

interface DrawingScale {
  readonly label: string;
  /** Real length divided by length on paper. */
  readonly denominator: number;
}

export const denominatorSchema = z.number().min(1).max(10_000);

const METRIC_SCALES = [50, 100, 200, 500].map((denominator) => ({
  label: `1:${denominator}`,
  denominator,
}));

const IMPERIAL_SCALES = [
  { label: `1/4" = 1'`, denominator: 48 },
  { label: `1/8" = 1'`, denominator: 96 },
  { label: `3/16" = 1'`, denominator: 64 },
  { label: `1" = 20'`, denominator: 240 },
];

/** The user's own system first, then the commonest scales of the other: drawings cross borders. */
export function listDrawingScales(units: UnitSystem): DrawingScale[] {
  return units === 'metric'
    ? [...METRIC_SCALES, ...IMPERIAL_SCALES.slice(0, 2)]
    : [...IMPERIAL_SCALES, ...METRIC_SCALES.slice(0, 2)];
}

export function computeDrawingPxPerMetre(
  { widthPx, paperWidthM }: PaperPlan,
  denominator: number,
): number {
  return widthPx / (paperWidthM * denominator);
}

/** The drawing scale that a measured `pxPerMetre` implies. */
export function computeDenominator(
  { widthPx, paperWidthM }: PaperPlan,
  pxPerMetre: number,
): number {
  return widthPx / (paperWidthM * pxPerMetre);
}
