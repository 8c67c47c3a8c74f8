import { z } from 'zod';
import { computeDistance } from '../../core/geometry/point';
import type { Segment } from '../../core/geometry/polyline';

const MIN_HANDLE_DISTANCE_PX = 10;
export const knownLengthSchema = z.object({ lengthM: z.number().min(0.1).max(10_000) });

/** Two lines this different in direction (in cos² of the angle) determine both axes reliably. */
const MIN_DIRECTION_DIFFERENCE = 0.4;
/** The estimated aspect ratio is never this wrong, so a length must be. */
const MAX_STRETCH_FACTOR = 2;

/** A line on the plan, in pixels, and its real length. */
export interface KnownLength extends Segment {
  readonly lengthM: number;
}

/** Pixels per metre along each axis. */
export interface AxisScales {
  readonly horizontal: number;
  readonly vertical: number;
}

export function isLongEnough({ start, end }: Segment): boolean {
  return computeDistance(start, end) >= MIN_HANDLE_DISTANCE_PX;
}

export function computePxPerMetre({ start, end, lengthM }: KnownLength): number {
  return computeDistance(start, end) / lengthM;
}

function computeHorizontalShare({ start, end }: Segment): number {
  return ((end.x - start.x) / computeDistance(start, end)) ** 2;
}

export function isHorizontal(line: Segment): boolean {
  return computeHorizontalShare(line) >= 0.5;
}

/** How much the aspect ratio changes when both axes get one scale; 1 is no change. */
export function computeStretchFactor({ horizontal, vertical }: AxisScales): number {
  return Math.max(horizontal / vertical, vertical / horizontal);
}

/**
 * Solves `(dx / horizontal)² + (dy / vertical)² = lengthM²` for both lines, so neither has to be
 * parallel to an axis.
 */
export function computeAxisScales(
  first: KnownLength,
  second: KnownLength,
): AxisScales | 'parallel' | 'inconsistent' {
  const firstShare = computeHorizontalShare(first);
  const secondShare = computeHorizontalShare(second);
  const difference = firstShare - secondShare;
  if (Math.abs(difference) < MIN_DIRECTION_DIFFERENCE) return 'parallel';

  const firstValue = computePxPerMetre(first) ** -2;
  const secondValue = computePxPerMetre(second) ** -2;
  const horizontal =
    ((firstValue * (1 - secondShare) - secondValue * (1 - firstShare)) / difference) ** -0.5;
  const vertical = ((secondValue * firstShare - firstValue * secondShare) / difference) ** -0.5;
  const scales = { horizontal, vertical };
  // NaN, from a negative square, fails this comparison too.
  return computeStretchFactor(scales) <= MAX_STRETCH_FACTOR ? scales : 'inconsistent';
}
