import { computeBounds } from '../../core/geometry/bounds';
import { clampNumber } from '../../core/geometry/clamp';
import type { Point } from '../../core/geometry/point';
import { computeSignedArea } from '../../core/geometry/polygon';
import type { CoverageArea } from '../../core/model/coverageArea';
import { findAreaError } from './areaValidation';
import { filterCamerasReaching, getCone } from './coverageCache';
import type { CoverageCamera } from './coverageCamera';
import {
  computeCellAreaPx2,
  createCellGrid,
  createCells,
  fillRing,
  type CellGrid,
} from './grid/cellGrid';
import type { CoverageScene } from './scene';

export const DEFAULT_MIN_COVERAGE_FRACTION = 0.95;
const FRACTION_TOLERANCE = 1e-9;

/** Each area has its own grid, so a doorway is measured as finely as a car park. */
const AREA_CELL_COUNT = 12_000;
const MAX_GRID_CELL_COUNT = 200_000;
const MIN_CELL_SIZE_M = 0.005;
/** Applies until the grid reaches `MAX_GRID_CELL_COUNT`. */
const MAX_CELL_SIZE_M = 0.25;

export type AreaRequirement = Pick<CoverageArea, 'points' | 'requiredLevel'>;

export interface AreaCoverage {
  readonly areaM2: number;
  /** The share at the required level or better; 0 for an area with no extent. */
  readonly coveredFraction: number;
}

/** The cells inside an outline. */
interface AreaRaster {
  readonly pxPerMetre: number;
  readonly grid: CellGrid;
  readonly mask: Uint8Array;
  readonly cellCount: number;
  readonly areaPx2: number;
}

const rastersByOutline = new WeakMap<readonly Point[], AreaRaster>();

/** An outline that crosses itself is measured by the even-odd rule. */
function getAreaRaster(points: readonly Point[], pxPerMetre: number): AreaRaster {
  const cached = rastersByOutline.get(points);
  if (cached?.pxPerMetre === pxPerMetre) return cached;

  const exactAreaPx2 = findAreaError(points) ? undefined : Math.abs(computeSignedArea(points));
  const cellSizePx = Math.sqrt((exactAreaPx2 ?? 0) / AREA_CELL_COUNT);
  const minCellSizePx = clampNumber(
    cellSizePx,
    MIN_CELL_SIZE_M * pxPerMetre,
    MAX_CELL_SIZE_M * pxPerMetre,
  );
  const grid = createCellGrid(computeBounds(points), minCellSizePx, MAX_GRID_CELL_COUNT);
  const mask = createCells(grid);
  fillRing(grid, mask, points, 1);
  const cellCount = countMaskedCells(mask);
  const areaPx2 = exactAreaPx2 ?? cellCount * computeCellAreaPx2(grid);
  const raster = { pxPerMetre, grid, mask, cellCount, areaPx2 };
  rastersByOutline.set(points, raster);
  return raster;
}

export function computeAreaPx2(points: readonly Point[], pxPerMetre: number): number {
  return points.length < 3 ? 0 : getAreaRaster(points, pxPerMetre).areaPx2;
}

/** The grid on which `computeAreaCoverage` measures an outline of at least three `points`. */
export function getAreaGrid(points: readonly Point[], pxPerMetre: number): CellGrid {
  return getAreaRaster(points, pxPerMetre).grid;
}

export function computeAreaCoverage(
  { points, requiredLevel }: AreaRequirement,
  cameras: readonly CoverageCamera[],
  scene: CoverageScene,
): AreaCoverage {
  const { pxPerMetre } = scene;
  if (computeAreaPx2(points, pxPerMetre) === 0) return { areaM2: 0, coveredFraction: 0 };
  const { grid, mask, cellCount, areaPx2 } = getAreaRaster(points, pxPerMetre);
  const uncoveredMask = mask.slice();
  for (const camera of filterCamerasReaching(cameras, scene, computeBounds(points))) {
    for (const ring of getCone(camera, scene, requiredLevel)) {
      fillRing(grid, uncoveredMask, ring, 0);
    }
  }
  return {
    areaM2: areaPx2 / pxPerMetre ** 2,
    coveredFraction: cellCount === 0 ? 0 : 1 - countMaskedCells(uncoveredMask) / cellCount,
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
