import { convertToRadians } from '../../core/geometry/angle';
import { computeBounds, expandBounds } from '../../core/geometry/bounds';
import { createSpatialSearch } from '../../core/geometry/spatialSearch';
import type { DoriLevel } from '../../core/model/fields';
import type { CoverageScene } from '../coverage/scene';
import { createLineOfSight, type LineOfSight } from '../coverage/visibility/lineOfSight';
import type { SampleBlock } from './areaSamples';
import { findDistanceBin, type LensProfile } from './lensProfile';
import type { WallMount } from './wallMount';

export type LensProfiles = Readonly<Partial<Record<DoriLevel, LensProfile>>>;

interface VisibleSample {
  /** The sample's bit in its block's mask. */
  readonly bit: number;
  /** Clockwise from the mount's own bearing, from -π to π. */
  readonly angleRad: number;
  readonly distanceM: number;
  readonly distanceBin: number;
}

export interface VisibleBlock {
  readonly blockIndex: number;
  readonly profile: LensProfile;
  readonly samples: readonly VisibleSample[];
  readonly visibleMask: number;
}

/** Returns a function that lists the samples of `openMasks` in reach and sight of a mount. */
export function createSampleFinder(
  blocks: readonly SampleBlock[],
  openMasks: Int32Array,
  profiles: LensProfiles,
  scene: CoverageScene,
): (mount: WallMount) => VisibleBlock[] {
  const { pxPerMetre, wallGrid } = scene;
  const maxReachPx =
    Math.max(0, ...Object.values(profiles).map(({ reachM }) => reachM)) * pxPerMetre;
  const openBlocks = blocks.flatMap(({ level, points, bounds }, blockIndex) => {
    const profile = profiles[level];
    const openMask = openMasks[blockIndex]!;
    return profile && openMask !== 0 ? [{ blockIndex, points, bounds, profile, openMask }] : [];
  });
  const searchBlocks = createSpatialSearch(openBlocks, ({ bounds }) => bounds);

  return (mount) => {
    const nearbyBlocks = searchBlocks(expandBounds(computeBounds([mount]), maxReachPx));
    if (nearbyBlocks.length === 0) return [];
    const lineOfSight = createLineOfSight(wallGrid, mount, maxReachPx);
    return nearbyBlocks
      .filter(({ bounds }) => lineOfSight.canSeeBounds(bounds))
      .map((block) => findVisibleSamples(block, mount, lineOfSight, pxPerMetre))
      .filter(({ visibleMask }) => visibleMask !== 0);
  };
}

interface OpenBlock extends Pick<SampleBlock, 'points'> {
  readonly blockIndex: number;
  readonly profile: LensProfile;
  readonly openMask: number;
}

function findVisibleSamples(
  { blockIndex, points, profile, openMask }: OpenBlock,
  { x: mountX, y: mountY, bearingDeg }: WallMount,
  lineOfSight: LineOfSight,
  pxPerMetre: number,
): VisibleBlock {
  const { reachM } = profile;
  const reachPx2 = (reachM * pxPerMetre) ** 2;
  const sinBearing = Math.sin(convertToRadians(bearingDeg));
  const cosBearing = Math.cos(convertToRadians(bearingDeg));
  const samples: VisibleSample[] = [];
  let visibleMask = 0;
  for (let index = 0; index < points.length; index += 1) {
    const bit = 1 << index;
    const point = points[index]!;
    if ((openMask & bit) === 0) continue;
    const deltaX = point.x - mountX;
    const deltaY = point.y - mountY;
    const distancePx2 = deltaX * deltaX + deltaY * deltaY;
    if (distancePx2 > reachPx2 || !lineOfSight.canSeeOffset(deltaX, deltaY)) continue;
    const distanceM = Math.sqrt(distancePx2) / pxPerMetre;
    const angleRad = Math.atan2(
      deltaX * cosBearing + deltaY * sinBearing,
      deltaX * sinBearing - deltaY * cosBearing,
    );
    samples.push({ bit, angleRad, distanceM, distanceBin: findDistanceBin(distanceM, reachM) });
    visibleMask |= bit;
  }
  return { blockIndex, profile, samples, visibleMask };
}
