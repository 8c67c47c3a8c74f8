import { convertToRadians, normalizeBearing } from '../../core/geometry/angle';
import { clampNumber } from '../../core/geometry/clamp';
import type { VisibleBlock } from './visibleSamples';
import type { WallMount } from './wallMount';

/** How far the edge of the view may turn past the wall that the camera is mounted on. */
const MAX_OVERTURN_DEG = 10;
const BEARINGS_PER_VIEW = 12;
const MIN_BEARING_STEP_DEG = 1;
const MAX_BEARING_STEP_DEG = 7.5;
/** The second tilt gives up the furthest samples for a smaller blind zone. */
const SHORT_REACH_FRACTION = 0.6;

/** One way to aim a camera from a position. */
export interface Candidate {
  readonly position: Position;
  readonly bearingDeg: number;
  readonly tiltDeg: number;
  /** The covered samples, one mask per entry of `position.blockIndices`. */
  readonly masks: Int32Array;
}

export interface Position {
  readonly mount: WallMount;
  readonly blockIndices: readonly number[];
  /** The samples that at least one candidate covers, aligned with `blockIndices`. */
  readonly coverableMasks: Int32Array;
  readonly visibleCount: number;
  readonly candidates: readonly Candidate[];
}

/** `bearingCount` bearings, `stepDeg` apart and centred on the mount's own bearing. */
interface BearingFan {
  readonly stepDeg: number;
  readonly bearingCount: number;
}

export function createPosition(
  mount: WallMount,
  visibleBlocks: readonly VisibleBlock[],
  horizontalDeg: number,
): Position {
  const candidates: Candidate[] = [];
  const coverableMasks = new Int32Array(visibleBlocks.length);
  const blockIndices = visibleBlocks.map(({ blockIndex }) => blockIndex);
  const visibleCount = visibleBlocks.reduce((count, { samples }) => count + samples.length, 0);
  const position = { mount, blockIndices, coverableMasks, visibleCount, candidates };
  const fan = createBearingFan(mount, horizontalDeg);

  for (const tiltDeg of listTilts(visibleBlocks)) {
    const masksByBearing = computeMasks(visibleBlocks, fan, tiltDeg, coverableMasks);
    // From the middle outwards, so that of equal candidates the one facing the room wins.
    for (let order = 0; order < fan.bearingCount; order += 1) {
      const stepCount = order % 2 === 0 ? order / 2 : -(order + 1) / 2;
      const masks = masksByBearing[stepCount + (fan.bearingCount - 1) / 2]!;
      const bearingDeg = normalizeBearing(mount.bearingDeg + stepCount * fan.stepDeg);
      candidates.push({ position, bearingDeg, tiltDeg, masks });
    }
  }
  return position;
}

function createBearingFan({ openAngleDeg }: WallMount, horizontalDeg: number): BearingFan {
  const stepDeg = clampNumber(
    horizontalDeg / BEARINGS_PER_VIEW,
    MIN_BEARING_STEP_DEG,
    MAX_BEARING_STEP_DEG,
  );
  const maxTurnDeg = Math.max(0, openAngleDeg - horizontalDeg) / 2 + MAX_OVERTURN_DEG;
  return { stepDeg, bearingCount: 2 * Math.floor(maxTurnDeg / stepDeg) + 1 };
}

function listTilts(visibleBlocks: readonly VisibleBlock[]): number[] {
  let furthestM = -1;
  let furthestProfile = visibleBlocks[0]!.profile;
  for (const { samples, profile } of visibleBlocks) {
    for (let index = 0; index < samples.length; index += 1) {
      if (samples[index]!.distanceM <= furthestM) continue;
      furthestM = samples[index]!.distanceM;
      furthestProfile = profile;
    }
  }
  const longTiltDeg = furthestProfile.chooseTiltDeg(furthestM);
  const shortTiltDeg = furthestProfile.chooseTiltDeg(furthestM * SHORT_REACH_FRACTION);
  return longTiltDeg === shortTiltDeg ? [longTiltDeg] : [longTiltDeg, shortTiltDeg];
}

/**
 * A sample is covered by a run of consecutive bearings. Its bit is toggled where that run starts
 * and where it ends, and a running XOR over the bearings then gives every bearing's mask at once.
 */
function computeMasks(
  visibleBlocks: readonly VisibleBlock[],
  { stepDeg, bearingCount }: BearingFan,
  tiltDeg: number,
  coverableMasks: Int32Array,
): Int32Array[] {
  const masksByBearing = Array.from(
    { length: bearingCount },
    () => new Int32Array(visibleBlocks.length),
  );
  const stepRad = convertToRadians(stepDeg);
  const middle = (bearingCount + 1) / 2;
  const toggles = new Int32Array(bearingCount + 1);
  const toggleRun = (centre: number, halfWidth: number, bit: number) => {
    const start = centre - halfWidth;
    const end = centre + halfWidth;
    if (end < 0 || start > bearingCount) return;
    toggles[start < 0 ? 0 : start | 0]! ^= bit;
    toggles[end > bearingCount ? bearingCount : end | 0]! ^= bit;
  };

  visibleBlocks.forEach(({ samples, profile }, slot) => {
    const { minAnglesRad, maxAnglesRad } = profile.getAngleTable(tiltDeg);
    toggles.fill(0);
    for (let index = 0; index < samples.length; index += 1) {
      const { bit, angleRad, distanceBin } = samples[index]!;
      const minAngleRad = minAnglesRad[distanceBin]!;
      const maxAngleRad = maxAnglesRad[distanceBin]!;
      if (maxAngleRad <= minAngleRad) continue;
      const centre = angleRad / stepRad + middle;
      toggleRun(centre, maxAngleRad / stepRad, bit);
      // Beyond the far edge, the bearings that point straight at the sample miss it.
      if (minAngleRad > 0) toggleRun(centre, minAngleRad / stepRad, bit);
    }
    let mask = 0;
    let coverableMask = 0;
    for (let bearingIndex = 0; bearingIndex < bearingCount; bearingIndex += 1) {
      mask ^= toggles[bearingIndex]!;
      coverableMask |= mask;
      masksByBearing[bearingIndex]![slot] = mask;
    }
    coverableMasks[slot]! |= coverableMask;
  });
  return masksByBearing;
}
