import type { DoriLevel } from '../../../core/model/fields';
import { DORI_LEVELS_FAR_TO_NEAR } from '../../optics/doriLevels';
import { getCone } from '../coverageCache';
import type { CoverageCamera } from '../coverageCamera';
import type { CoverageScene } from '../scene';
import { createCells, fillRing, type CellGrid } from './cellGrid';

export const BLIND_RANK = 0;
export const LEVEL_RANKS: Readonly<Record<DoriLevel, number>> = { D: 1, O: 2, R: 3, I: 4 };

/** The rank of the best level at each cell's centre, over all `cameras`. */
export function computeCoverageGrid(
  grid: CellGrid,
  cameras: readonly CoverageCamera[],
  scene: CoverageScene,
): Uint8Array {
  const ranks = createCells(grid);
  const conesByCamera = cameras.map((camera) =>
    DORI_LEVELS_FAR_TO_NEAR.map((level) => getCone(camera, scene, level)),
  );
  // Better levels are painted later, so no cell needs a comparison.
  DORI_LEVELS_FAR_TO_NEAR.forEach((level, index) => {
    for (const cones of conesByCamera) {
      const cone = cones[index]!;
      if (cone === cones[index + 1]) continue;
      for (const ring of cone) fillRing(grid, ranks, ring, LEVEL_RANKS[level]);
    }
  });
  return ranks;
}
