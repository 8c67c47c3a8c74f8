import { createWallGrid, type WallGrid } from './visibility/wallGrid';
import type { Polyline } from './visibility/wallSegments';

export interface CoverageSceneOptions {
  readonly walls: readonly Polyline[];
  readonly pxPerMetre: number;
  readonly targetHeightM: number;
}

/** What all cameras of a plan share: the indexed walls, the scale and the target plane. */
export interface CoverageScene {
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
  return { wallGrid: createWallGrid(walls), pxPerMetre, targetHeightM };
}
