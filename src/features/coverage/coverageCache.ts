/*
 * Documents are immutable, so a reference identifies its content. These caches are WeakMaps on
 * those references: an edit recomputes only what it touched, and nothing needs invalidating.
 */
import { computeBounds, hasBoundsOverlap, type Bounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import { computeSignedArea } from '../../core/geometry/polygon';
import type { DoriLevel } from '../../core/model/fields';
import type { Plan } from '../../core/model/plan';
import { DORI_LEVELS } from '../optics/doriLevels';
import { computeCameraView, isWithinRadius, type CameraView } from './cameraView';
import { traceBlindZone, traceCone } from './cone';
import type { CoverageCamera } from './coverageCamera';
import { computeFootprint } from './footprint';
import { createCoverageScene, type CoverageScene, type CoverageSceneOptions } from './scene';

const DETECTION_PX_PER_M = DORI_LEVELS.D.densityPxPerM;
/** A smaller cone is a rounding artefact, as from a camera that faces into a wall. */
const MIN_CONE_AREA_M2 = 0.01;

interface CameraEntry {
  /** Computed for Detection, which contains every other level. */
  readonly view: CameraView | undefined;
  readonly conesByDensity: Map<number, Point[][]>;
  blindZone?: Point[][];
  bounds?: Bounds;
}

const scenesByWalls = new WeakMap<object, CoverageScene>();
const cameraEntriesByScene = new WeakMap<CoverageScene, WeakMap<CoverageCamera, CameraEntry>>();

export interface SceneSource {
  readonly walls: CoverageSceneOptions['walls'];
  readonly plan: Pick<Plan, 'pxPerMetre'>;
}

/** Returns undefined for an uncalibrated plan. */
export function getCoverageScene(
  { walls, plan: { pxPerMetre } }: SceneSource,
  targetHeightM: number,
): CoverageScene | undefined {
  if (!pxPerMetre) return undefined;
  const cached = scenesByWalls.get(walls);
  if (cached?.pxPerMetre === pxPerMetre && cached.targetHeightM === targetHeightM) return cached;
  const scene = createCoverageScene({ walls, pxPerMetre, targetHeightM });
  scenesByWalls.set(walls, scene);
  return scene;
}

function getCameraEntry(camera: CoverageCamera, scene: CoverageScene): CameraEntry {
  let entries = cameraEntriesByScene.get(scene);
  if (!entries) {
    entries = new WeakMap();
    cameraEntriesByScene.set(scene, entries);
  }
  let entry = entries.get(camera);
  if (!entry) {
    const footprint = computeFootprint(camera, scene.targetHeightM, DETECTION_PX_PER_M);
    entry = {
      view: footprint && computeCameraView(camera, scene, footprint),
      conesByDensity: new Map(),
    };
    entries.set(camera, entry);
  }
  return entry;
}

export function getCone(camera: CoverageCamera, scene: CoverageScene, level: DoriLevel): Point[][] {
  return getConeAtDensity(camera, scene, DORI_LEVELS[level].densityPxPerM);
}

/** `densityPxPerM` is at least that of Detection. Cones that walls make equal are one array. */
export function getConeAtDensity(
  camera: CoverageCamera,
  scene: CoverageScene,
  densityPxPerM: number,
): Point[][] {
  const { view, conesByDensity } = getCameraEntry(camera, scene);
  let cone = conesByDensity.get(densityPxPerM);
  if (!cone) {
    const footprint = computeFootprint(camera, scene.targetHeightM, densityPxPerM);
    if (!view || !footprint) cone = [];
    else if (
      densityPxPerM > DETECTION_PX_PER_M &&
      isWithinRadius(view, footprint.radiusM * scene.pxPerMetre)
    ) {
      cone = getCone(camera, scene, 'D');
    } else cone = traceCone(view, footprint, scene.pxPerMetre);
    conesByDensity.set(densityPxPerM, cone);
  }
  return cone;
}

/** The region between `camera` and the near edge of its cone. */
export function getBlindZone(camera: CoverageCamera, scene: CoverageScene): Point[][] {
  const entry = getCameraEntry(camera, scene);
  if (!entry.blindZone) {
    const footprint = computeFootprint(camera, scene.targetHeightM, DETECTION_PX_PER_M);
    entry.blindZone =
      entry.view && footprint ? traceBlindZone(entry.view, footprint, scene.pxPerMetre) : [];
  }
  return entry.blindZone;
}

/** The cameras whose cone may reach into `bounds`. */
export function filterCamerasReaching<Camera extends CoverageCamera>(
  cameras: readonly Camera[],
  scene: CoverageScene,
  bounds: Bounds,
): Camera[] {
  return cameras.filter((camera) => {
    const entry = getCameraEntry(camera, scene);
    entry.bounds ??= computeBounds(getCone(camera, scene, 'D').flat());
    return hasBoundsOverlap(entry.bounds, bounds);
  });
}

export function hasCoverage(
  camera: CoverageCamera,
  scene: CoverageScene,
  level: DoriLevel = 'D',
): boolean {
  const minAreaPx2 = MIN_CONE_AREA_M2 * scene.pxPerMetre ** 2;
  return getCone(camera, scene, level).some((ring) => computeSignedArea(ring) >= minAreaPx2);
}
