import type { DoriLevel } from '../../core/model/fields';
import type { FootprintCamera } from '../coverage/coverageCamera';
import { computeFootprint, computeReachM, type Footprint } from '../coverage/footprint';
import { DORI_LEVELS } from '../optics/doriLevels';

const MAX_TILT_DEG = 90;
const DISTANCE_BIN_COUNT = 128;

/**
 * At each distance from the camera, the covered angles to the centre line are those between
 * `minAnglesRad` and `maxAnglesRad`. Both are indexed by `findDistanceBin`.
 */
interface AngleTable {
  readonly minAnglesRad: Float64Array;
  readonly maxAnglesRad: Float64Array;
}

/** What one template covers at one level, for every whole-degree tilt. */
export interface LensProfile {
  readonly reachM: number;
  /** The tilt with the smallest blind zone that still reaches `distanceM`, or comes closest. */
  chooseTiltDeg(distanceM: number): number;
  getAngleTable(tiltDeg: number): AngleTable;
}

/** Bins are finer near the camera, where the covered angle changes fastest. */
export function findDistanceBin(distanceM: number, reachM: number): number {
  return (Math.sqrt(distanceM / reachM) * (DISTANCE_BIN_COUNT - 1) + 0.5) | 0;
}

/** Returns undefined when `template` reaches `level` at no tilt. */
export function createLensProfile(
  template: FootprintCamera,
  targetHeightM: number,
  level: DoriLevel,
): LensProfile | undefined {
  const { densityPxPerM } = DORI_LEVELS[level];
  const footprints = Array.from({ length: MAX_TILT_DEG + 1 }, (_, tiltDeg) =>
    computeFootprint({ ...template, tiltDeg }, targetHeightM, densityPxPerM),
  );
  const options = footprints
    .flatMap((footprint, tiltDeg) => (footprint ? [{ ...footprint, tiltDeg }] : []))
    .sort((first, second) => first.nearM - second.nearM);
  if (options.length === 0) return undefined;

  const reachM = computeReachM(template, targetHeightM, densityPxPerM);
  const furthestM = Math.max(...options.map(({ farM }) => farM));
  const tables: AngleTable[] = [];
  return {
    reachM,
    chooseTiltDeg: (distanceM) =>
      options.find(({ farM }) => farM >= distanceM || farM === furthestM)!.tiltDeg,
    getAngleTable: (tiltDeg) => (tables[tiltDeg] ??= createAngleTable(footprints[tiltDeg], reachM)),
  };
}

function createAngleTable(footprint: Footprint | undefined, reachM: number): AngleTable {
  const minAnglesRad = new Float64Array(DISTANCE_BIN_COUNT);
  const maxAnglesRad = new Float64Array(DISTANCE_BIN_COUNT);
  for (let bin = 1; footprint && bin < DISTANCE_BIN_COUNT; bin += 1) {
    const distanceM = reachM * (bin / (DISTANCE_BIN_COUNT - 1)) ** 2;
    minAnglesRad[bin] = Math.acos(Math.min(1, footprint.farM / distanceM));
    maxAnglesRad[bin] = computeMaxAngleRad(footprint, distanceM);
  }
  return { minAnglesRad, maxAnglesRad };
}

/** Where a circle of `distanceM` around the camera leaves the footprint's side or near edge. */
function computeMaxAngleRad(footprint: Footprint, distanceM: number): number {
  if (distanceM < footprint.nearM) return 0;
  if (footprint.shape === 'ringSector') {
    return distanceM <= footprint.farM ? footprint.halfAngleRad : 0;
  }
  const { nearM, halfWidthAtCameraM, halfWidthPerMetre } = footprint;
  const nearEdgeRad = Math.acos(Math.max(-1, nearM / distanceM));
  const sideSine = halfWidthAtCameraM / (distanceM * Math.hypot(1, halfWidthPerMetre));
  if (sideSine >= 1) return nearEdgeRad;
  return Math.min(nearEdgeRad, Math.atan(halfWidthPerMetre) + Math.asin(Math.max(-1, sideSine)));
}
