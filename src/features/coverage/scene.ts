import type { Point } from '../../core/geometry/point';
import type { Segment } from '../../core/geometry/polyline';
import { createWallGrid, type WallGrid } from './visibility/wallGrid';
import { appendWallSegments, type WallSegment } from './visibility/wallSegments';

export interface CoverageSceneOptions {
  readonly walls: readonly { readonly points: readonly Point[] }[];
  readonly pxPerMetre: number;
  readonly targetHeightM: number;
}

/** What all cameras of a plan share: the indexed walls, the scale and the target plane. */
export interface CoverageScene {
  readonly segments: readonly Segment[];
  readonly wallGrid: WallGrid;
  readonly pxPerMetre: number;
  readonly targetHeightM: number;
}

export function createCoverageScene({
  walls,
  pxPerMetre,
  targetHeightM,
}: CoverageSceneOptions): CoverageScene {
  if (!(pxPerMetre > 0 && Number.isFinite(pxPerMetre))) {
    throw new RangeError(`pxPerMetre must be a positive number, received ${pxPerMetre}`);
  }
  const segments: WallSegment[] = [];
  for (const { points } of walls) appendWallSegments(segments, points);
  return { segments, wallGrid: createWallGrid(segments), pxPerMetre, targetHeightM };
}
