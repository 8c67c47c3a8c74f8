import { computeBounds } from '../../core/geometry/bounds';
import { listBoundsCorners } from '../../core/geometry/rectangle';
import type { CoverageArea } from '../../core/model/coverageArea';
import type { PlanDocument } from '../../core/model/planDocument';
import { computeAreaCoverage, getAreaGrid, type AreaCoverage } from './areaCoverage';
import { filterCamerasReaching, getCone, getCoverageScene } from './coverageCache';
import { computeCoverageMap, type CoverageMap } from './coverageMap';
import { getEnclosedSpaces } from './rooms/roomOutline';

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
  const isCurrent =
    entry?.inputs.length === inputs.length &&
    entry.inputs.every((input, index) => input === inputs[index]);
  if (isCurrent) return entry.result;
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
    return areas.map((area) => {
      const nearbyCameras = filterCamerasReaching(cameras, scene, computeBounds(area.points));
      const cones = nearbyCameras.map((camera) => getCone(camera, scene, area.requiredLevel));
      return getCachedResult(resultsByArea, area, [scene.pxPerMetre, ...cones], () => ({
        area,
        ...computeAreaCoverage(area, nearbyCameras, scene),
      }));
    });
  });
}

/**
 * Percentages refer to the areas, else to the rooms, else to the whole plan. Undefined for an
 * uncalibrated plan.
 */
export function getCoverageMap(
  document: CoverageSource,
  targetHeightM: number,
): CoverageMap | undefined {
  const { plan, cameras, areas } = document;
  const scene = getCoverageScene(document, targetHeightM);
  if (!scene) return undefined;
  return getCachedResult(
    mapsByCameras,
    cameras,
    [scene, areas, plan.widthPx, plan.heightPx],
    () => {
      const { rooms, columns } = getEnclosedSpaces(scene);
      const enclosed = rooms.length > 0 ? { rings: rooms, holes: columns } : undefined;
      if (areas.length > 0) {
        const rings = areas.map(({ points }) => points);
        // On a grid of its own, the map could round a sole area's share to another percentage.
        const grid = rings.length === 1 ? getAreaGrid(rings[0]!, scene.pxPerMetre) : undefined;
        const region = { basis: 'areas', rings, holes: [], grid } as const;
        return computeCoverageMap(cameras, scene, region, enclosed);
      }
      if (enclosed) return computeCoverageMap(cameras, scene, { basis: 'walls', ...enclosed });
      const rings = [
        listBoundsCorners({ minX: 0, minY: 0, maxX: plan.widthPx, maxY: plan.heightPx }),
      ];
      return computeCoverageMap(cameras, scene, { basis: 'plan', rings, holes: [] });
    },
  );
}
