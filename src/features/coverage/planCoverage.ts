import type { CoverageArea } from '../../core/model/coverageArea';
import type { PlanDocument } from '../../core/model/planDocument';
import { computeAreaCoverage, type AreaCoverage } from './areaCoverage';
import { getCoverageScene } from './coverageCache';
import { computeCoverageMap, type CoverageMap, type MapRegion } from './coverageMap';
import { getEnclosedSpaces } from './rooms/roomOutline';
import type { CoverageScene } from './scene';

type CoverageSource = Pick<PlanDocument, 'plan' | 'walls' | 'cameras' | 'areas'>;

export interface AreaResult extends AreaCoverage {
  readonly area: CoverageArea;
}

/** The latest result for a cache key, with the other inputs that it was computed from. */
type ResultCache<Result> = WeakMap<object, { inputs: readonly unknown[]; result: Result }>;

const resultsByAreas: ResultCache<AreaResult[]> = new WeakMap();
const resultsByArea: ResultCache<AreaResult> = new WeakMap();
const mapsByCameras: ResultCache<CoverageMap> = new WeakMap();

function getCachedResult<Result>(
  cache: ResultCache<Result>,
  key: object,
  inputs: readonly unknown[],
  computeResult: () => Result,
): Result {
  const entry = cache.get(key);
  if (entry?.inputs.every((input, index) => input === inputs[index])) return entry.result;
  const result = computeResult();
  cache.set(key, { inputs, result });
  return result;
}

/** Empty for an uncalibrated plan. */
export function getAreaResults(document: CoverageSource, targetHeightM: number): AreaResult[] {
  const { areas, cameras } = document;
  const scene = areas.length > 0 ? getCoverageScene(document, targetHeightM) : undefined;
  return getCachedResult(resultsByAreas, areas, [scene, cameras], () => {
    if (!scene) return [];
    return areas.map((area) =>
      getCachedResult(resultsByArea, area, [scene, cameras], () => ({
        area,
        ...computeAreaCoverage(area, cameras, scene),
      })),
    );
  });
}

/** Undefined for an uncalibrated plan. */
export function getCoverageMap(
  document: CoverageSource,
  targetHeightM: number,
): CoverageMap | undefined {
  const { plan, cameras, areas } = document;
  const scene = getCoverageScene(document, targetHeightM);
  if (!scene) return undefined;
  return getCachedResult(mapsByCameras, cameras, [scene, areas, plan.widthPx, plan.heightPx], () =>
    computeCoverageMap(cameras, scene, findMapRegion(document, scene)),
  );
}

function findMapRegion({ plan, areas }: CoverageSource, scene: CoverageScene): MapRegion {
  if (areas.length > 0) {
    return { basis: 'areas', rings: areas.map(({ points }) => points), holes: [] };
  }
  const { rooms, columns } = getEnclosedSpaces(scene);
  if (rooms.length > 0) return { basis: 'walls', rings: rooms, holes: columns };
  const outline = [
    { x: 0, y: 0 },
    { x: plan.widthPx, y: 0 },
    { x: plan.widthPx, y: plan.heightPx },
    { x: 0, y: plan.heightPx },
  ];
  return { basis: 'plan', rings: [outline], holes: [] };
}

export { computeFractionAtLevel, type CoverageMap } from './coverageMap';
export { convertToCoveredPct, DEFAULT_MIN_COVERAGE_FRACTION, isAreaMet } from './areaCoverage';
