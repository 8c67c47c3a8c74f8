import { computeBounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import type { DoriLevel } from '../../core/model/fields';
import { DORI_LEVELS_NEAR_TO_FAR } from '../optics/doriLevels';
import { convertToCoveredPct } from './areaCoverage';
import { getCone } from './coverageCache';
import type { CoverageCamera } from './coverageCamera';
import {
  computeCellAreaPx2,
  createCellGrid,
  createCells,
  fillRing,
  type CellGrid,
} from './grid/cellGrid';
import { traceCellOutlines } from './grid/cellOutlines';
import { BLIND_RANK, computeCoverageGrid, LEVEL_RANKS } from './grid/coverageGrid';
import type { CoverageScene } from './scene';

const MIN_CELL_SIZE_M = 0.04;
/** A floor of 100 m by 60 m gets cells of 0.25 m. */
const MAX_CELL_COUNT = 96_000;
/** Marks the cells outside the region. */
const OUTSIDE_RANK = 5;

type Ring = readonly Point[];

/** The part of a plan that percentages refer to. */
export interface MapRegion {
  readonly basis: 'areas' | 'walls' | 'plan';
  /** At least one. */
  readonly rings: readonly Ring[];
  readonly holes: readonly Ring[];
  /** Replaces the map's own grid for the percentages. */
  readonly grid?: CellGrid;
}

export interface CoverageMap {
  readonly basis: MapRegion['basis'];
  readonly areaM2: number;
  /** The share of the region whose best level is that level. */
  readonly levelFractions: Readonly<Record<DoriLevel, number>>;
  readonly blindFraction: number;
  /** Each camera's cone at a level. Their union is that level or better. */
  readonly levelCones: Readonly<Record<DoriLevel, readonly Point[][][]>>;
  readonly blindOutlines: Point[][];
}

/** `rooms` adds the blind spots outside the region, which count in no percentage. */
export function computeCoverageMap(
  cameras: readonly CoverageCamera[],
  scene: CoverageScene,
  region: MapRegion,
  rooms?: Omit<MapRegion, 'basis'>,
): CoverageMap {
  const raster = rasterizeRegion(cameras, scene, region);
  const cellCounts = countCellsByRank(raster.ranks);
  const regionCellCount = raster.ranks.length - cellCounts[OUTSIDE_RANK]!;
  const computeFraction = (rank: number) => cellCounts[rank]! / Math.max(1, regionCellCount);
  const { grid, ranks } =
    rooms || region.grid
      ? rasterizeRegion(cameras, scene, {
          rings: [...region.rings, ...(rooms?.rings ?? [])],
          holes: rooms?.holes ?? region.holes,
        })
      : raster;

  return {
    basis: region.basis,
    areaM2: (regionCellCount * computeCellAreaPx2(raster.grid)) / scene.pxPerMetre ** 2,
    levelFractions: mapLevels((level) => computeFraction(LEVEL_RANKS[level])),
    blindFraction: computeFraction(BLIND_RANK),
    levelCones: mapLevels((level) => cameras.map((camera) => getCone(camera, scene, level))),
    blindOutlines: traceCellOutlines(grid, ranks, BLIND_RANK),
  };
}

function rasterizeRegion(
  cameras: readonly CoverageCamera[],
  scene: CoverageScene,
  region: Omit<MapRegion, 'basis'>,
) {
  const { rings, holes } = region;
  const grid =
    region.grid ??
    createCellGrid(computeBounds(rings.flat()), MIN_CELL_SIZE_M * scene.pxPerMetre, MAX_CELL_COUNT);
  const mask = createCells(grid);
  for (const ring of rings) fillRing(grid, mask, ring, 1);
  for (const hole of holes) fillRing(grid, mask, hole, 0);

  const ranks = computeCoverageGrid(grid, cameras, scene);
  for (let runStart = 0; runStart >= 0;) {
    const runEnd = mask.indexOf(1, runStart);
    ranks.fill(OUTSIDE_RANK, runStart, runEnd < 0 ? mask.length : runEnd);
    runStart = runEnd < 0 ? -1 : mask.indexOf(0, runEnd);
  }
  return { grid, ranks };
}

function countCellsByRank(ranks: Uint8Array): number[] {
  const cellCounts = new Array<number>(OUTSIDE_RANK + 1).fill(0);
  for (let index = ranks.length - 1; index >= 0; index -= 1) cellCounts[ranks[index]!]! += 1;
  return cellCounts;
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
