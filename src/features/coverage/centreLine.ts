import type { FootprintCamera } from './coverageCamera';
import { computeFootprint } from './footprint';

const MAX_TILT_DEG = 90;
const REACH_TOLERANCE_M = 0.001;

/** Distances along the bearing. `nearM` is negative when the camera sees behind itself. */
export interface CentreLineRange {
  readonly nearM: number;
  readonly farM: number;
}

export function computeCentreLineRange(
  camera: FootprintCamera,
  targetHeightM: number,
  densityPxPerM: number,
): CentreLineRange | undefined {
  const footprint = computeFootprint(camera, targetHeightM, densityPxPerM);
  if (!footprint) return undefined;
  const { shape, nearM, farM } = footprint;
  const isOpenBehind = shape === 'ringSector' && footprint.halfAngleRad < Math.PI;
  return { nearM: isOpenBehind ? Math.max(0, nearM) : nearM, farM };
}

/**
 * The whole-degree tilt that reaches furthest and, among those, leaves the smallest blind zone.
 * Returns undefined when no tilt covers anything.
 */
export function computeFurthestTiltDeg(
  camera: FootprintCamera,
  targetHeightM: number,
  densityPxPerM: number,
): number | undefined {
  let best: (CentreLineRange & { tiltDeg: number }) | undefined;
  for (let tiltDeg = 0; tiltDeg <= MAX_TILT_DEG; tiltDeg += 1) {
    const range = computeCentreLineRange({ ...camera, tiltDeg }, targetHeightM, densityPxPerM);
    if (range && (!best || isBetterRange(range, best))) best = { ...range, tiltDeg };
  }
  return best?.tiltDeg;
}

function isBetterRange(range: CentreLineRange, other: CentreLineRange): boolean {
  const gainM = range.farM - other.farM;
  return Math.abs(gainM) > REACH_TOLERANCE_M ? gainM > 0 : range.nearM < other.nearM;
}
