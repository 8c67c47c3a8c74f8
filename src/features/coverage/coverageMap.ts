import { computeBounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import type { DoriLevel } from '../../core/model/fields';
import { DORI_LEVELS_NEAR_TO_FAR } from '../optics/doriLevels';
import { convertToCoveredPct } from './areaCoverage';
import { getCone } from './coverageCache';
import type { CoverageCamera } from './coverageCamera';
import { createCellGrid, createCells, fillRing } from './grid/cellGrid';
import { traceCellOutlines } from './grid/cellOutlines';
import { BLIND_RANK, computeCoverageGrid, LEVEL_RANKS } from './grid/coverageGrid';
import type { CoverageScene } from './scene';

const MIN_CELL_SIZE_M = 0.04;
/** A floor of 100 m by 60 m gets cells of 0.25 m. */
const MAX_CELL_COUNT = 96_000;

type Ring = readonly Point[];

/** The part of a plan that percentages and blind spots refer to. */
export interface MapRegion {
  readonly basis: 'areas' | 'walls' | 'plan';
  /** At least one. */
  readonly rings: readonly Ring[];
  readonly holes: readonly Ring[];
}

export interface CoverageMap {
  readonly basis: MapRegion['basis'];
  readonly areaM2: number;
  /** The share of the region whose best level is that level. */
  readonly levelFractions: Readonly<Record<DoriLevel, number>>;
  readonly blindFraction: number;
  /** That level or better, as the rings of one path with the nonzero fill rule. */
  readonly levelOutlines: Readonly<Record<DoriLevel, Point[][]>>;
  readonly blindOutlines: Point[][];
}

export function computeCoverageMap(
  cameras: readonly CoverageCamera[],
  scene: CoverageScene,
  { basis, rings, holes }: MapRegion,
): CoverageMap {
  const bounds = computeBounds(rings.flat());
  const grid = createCellGrid(bounds, MIN_CELL_SIZE_M * scene.pxPerMetre, MAX_CELL_COUNT);
  const ranks = computeCoverageGrid(grid, cameras, scene);
  const mask = createCells(grid);
  for (const ring of rings) fillRing(grid, mask, ring, 1);
  for (const hole of holes) fillRing(grid, mask, hole, 0);

  // Counts the region's cells by rank, and leaves only the blind ones in the mask.
  const cellCounts = [0, 0, 0, 0, 0];
  for (let index = 0, cellCount = mask.length; index < cellCount; index += 1) {
    if (mask[index] === 0) continue;
    const rank = ranks[index]!;
    cellCounts[rank]! += 1;
    if (rank !== BLIND_RANK) mask[index] = 0;
  }
  const regionCellCount = cellCounts.reduce((sum, count) => sum + count);
  const computeFraction = (rank: number) => cellCounts[rank]! / Math.max(1, regionCellCount);

  return {
    basis,
    areaM2: regionCellCount * (grid.cellSizePx / scene.pxPerMetre) ** 2,
    levelFractions: mapLevels((level) => computeFraction(LEVEL_RANKS[level])),
    blindFraction: computeFraction(BLIND_RANK),
    levelOutlines: mapLevels((level) => cameras.flatMap((camera) => getCone(camera, scene, level))),
    blindOutlines: traceCellOutlines(grid, mask),
  };
}

function mapLevels<Value>(getValue: (level: DoriLevel) => Value): Record<DoriLevel, Value> {
  return { D: getValue('D'), O: getValue('O'), R: getValue('R'), I: getValue('I') };
}

/** The share of the map's region at `level` or better. */
export function computeFractionAtLevel(
  { levelFractions }: Pick<CoverageMap, 'levelFractions'>,
  level: DoriLevel,
): number {
  return DORI_LEVELS_NEAR_TO_FAR.filter((other) => LEVEL_RANKS[other] >= LEVEL_RANKS[level]).reduce(
    (sum, other) => sum + levelFractions[other],
    0,
  );
}

/** Whole percentages that add up to 100, and to the rounded-down share of each level or better. */
export function computeMapPercentages(
  map: Pick<CoverageMap, 'levelFractions'>,
): Record<DoriLevel | 'blind', number> {
  const { I, R, O, D } = mapLevels((level) =>
    convertToCoveredPct(computeFractionAtLevel(map, level)),
  );
  return { I, R: R - I, O: O - R, D: D - O, blind: 100 - D };
}
