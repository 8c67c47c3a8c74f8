import { computeBounds } from '../../core/geometry/bounds';
import { computeSignedArea } from '../../core/geometry/polygon';
import type { CoverageArea } from '../../core/model/coverageArea';
import { findAreaError } from './areaValidation';
import { filterCamerasReaching, getCone } from './coverageCache';
import type { CoverageCamera } from './coverageCamera';
import { createCellGrid, createCells, fillRing } from './grid/cellGrid';
import type { CoverageScene } from './scene';

export const DEFAULT_MIN_COVERAGE_FRACTION = 0.95;
const FRACTION_TOLERANCE = 1e-9;

/** Each area has its own grid, so a doorway is measured as finely as a car park. */
const AREA_CELL_COUNT = 12_000;
const MAX_GRID_CELL_COUNT = 200_000;
const MIN_CELL_SIZE_M = 0.005;

export type AreaRequirement = Pick<CoverageArea, 'points' | 'requiredLevel'>;

export interface AreaCoverage {
  readonly areaM2: number;
  /** The share at the required level or better; 0 for an area with no extent. */
  readonly coveredFraction: number;
}

/** An outline that crosses itself is measured by the even-odd rule. */
export function computeAreaCoverage(
  { points, requiredLevel }: AreaRequirement,
  cameras: readonly CoverageCamera[],
  scene: CoverageScene,
): AreaCoverage {
  const { pxPerMetre } = scene;
  const bounds = computeBounds(points);
  const areaPx2 = Math.abs(computeSignedArea(points));
  const cellSizePx = Math.sqrt(areaPx2 / AREA_CELL_COUNT);
  const minCellSizePx = Math.max(cellSizePx, MIN_CELL_SIZE_M * pxPerMetre);
  const grid = createCellGrid(bounds, minCellSizePx, MAX_GRID_CELL_COUNT);
  const uncoveredMask = createCells(grid);
  fillRing(grid, uncoveredMask, points, 1);
  const areaCellCount = countMaskedCells(uncoveredMask);

  for (const camera of filterCamerasReaching(cameras, scene, bounds)) {
    for (const ring of getCone(camera, scene, requiredLevel)) {
      fillRing(grid, uncoveredMask, ring, 0);
    }
  }
  return {
    areaM2:
      (findAreaError(points) ? areaCellCount * grid.cellSizePx ** 2 : areaPx2) / pxPerMetre ** 2,
    coveredFraction: areaCellCount === 0 ? 0 : 1 - countMaskedCells(uncoveredMask) / areaCellCount,
  };
}

/** Adds up whole runs, which the grid's border always terminates. */
function countMaskedCells(mask: Uint8Array): number {
  let cellCount = 0;
  for (let runStart = mask.indexOf(1); runStart >= 0;) {
    const runEnd = mask.indexOf(0, runStart);
    cellCount += runEnd - runStart;
    runStart = mask.indexOf(1, runEnd);
  }
  return cellCount;
}

export function isAreaMet(
  { coveredFraction }: Pick<AreaCoverage, 'coveredFraction'>,
  minCoverageFraction = DEFAULT_MIN_COVERAGE_FRACTION,
): boolean {
  return coveredFraction + FRACTION_TOLERANCE >= minCoverageFraction;
}

/** Rounds down, so that a share below a target never reads as the target. */
export function convertToCoveredPct(fraction: number): number {
  return Math.floor((fraction + FRACTION_TOLERANCE) * 100);
}

/** The covered share of all `coverages` together, weighted by size. With none, nothing is missing. */
export function computeOverallFraction(coverages: readonly AreaCoverage[]): number {
  if (coverages.length === 0) return 1;
  let totalM2 = 0;
  let coveredM2 = 0;
  for (const { areaM2, coveredFraction } of coverages) {
    totalM2 += areaM2;
    coveredM2 += areaM2 * coveredFraction;
  }
  return totalM2 === 0 ? 0 : coveredM2 / totalM2;
}
