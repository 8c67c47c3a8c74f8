import { convertToRadians } from '../../core/geometry/angle';
import type { DoriLevel } from '../../core/model/fields';
import type { CoverageScene } from '../coverage/scene';
import { createLineOfSight } from '../coverage/visibility/lineOfSight';
import type { SampleBlock } from './areaSamples';
import { findDistanceBin, type LensProfile } from './lensProfile';
import type { WallMount } from './wallMount';

export type LensProfiles = Readonly<Partial<Record<DoriLevel, LensProfile>>>;

export interface VisibleSample {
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

/** The samples in `openMasks` that are within reach of `mount` and not behind a wall. */
export function listVisibleBlocks(
  mount: WallMount,
  blocks: readonly SampleBlock[],
  openMasks: Int32Array,
  profiles: LensProfiles,
  scene: CoverageScene,
): VisibleBlock[] {
  const { pxPerMetre } = scene;
  const maxReachM = Math.max(...Object.values(profiles).map(({ reachM }) => reachM));
  const lineOfSight = createLineOfSight(scene.wallGrid, mount, maxReachM * pxPerMetre);
  const sinBearing = Math.sin(convertToRadians(mount.bearingDeg)) / pxPerMetre;
  const cosBearing = Math.cos(convertToRadians(mount.bearingDeg)) / pxPerMetre;
  const { x: mountX, y: mountY } = mount;

  const visibleBlocks: VisibleBlock[] = [];
  for (let blockIndex = 0; blockIndex < blocks.length; blockIndex += 1) {
    const { level, points, bounds } = blocks[blockIndex]!;
    const openMask = openMasks[blockIndex]!;
    const profile = profiles[level];
    if (!profile || openMask === 0 || !lineOfSight.canSeeBounds(bounds)) continue;

    const { reachM } = profile;
    const samples: VisibleSample[] = [];
    let visibleMask = 0;
    for (let index = 0; index < points.length; index += 1) {
      const bit = 1 << index;
      if ((openMask & bit) === 0) continue;
      const point = points[index]!;
      const forwardM = (point.x - mountX) * sinBearing - (point.y - mountY) * cosBearing;
      const rightM = (point.x - mountX) * cosBearing + (point.y - mountY) * sinBearing;
      const distanceM = Math.sqrt(forwardM * forwardM + rightM * rightM);
      if (distanceM > reachM || !lineOfSight.canSeePoint(point)) continue;
      const distanceBin = findDistanceBin(distanceM, reachM);
      samples.push({ bit, angleRad: Math.atan2(rightM, forwardM), distanceM, distanceBin });
      visibleMask |= bit;
    }
    if (samples.length > 0) visibleBlocks.push({ blockIndex, profile, samples, visibleMask });
  }
  return visibleBlocks;
}
