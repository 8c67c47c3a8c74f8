/*
 * Documents are immutable, so a reference identifies its content. These caches are WeakMaps on
 * those references: an edit recomputes only what it touched, and nothing needs invalidating.
 */
import {
  computeBounds,
  expandBounds,
  hasBoundsOverlap,
  type Bounds,
} from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import { computeSignedArea } from '../../core/geometry/polygon';
import type { DoriLevel } from '../../core/model/fields';
import type { Plan } from '../../core/model/plan';
import { DORI_LEVELS } from '../optics/doriLevels';
import { computeCameraView, isWithinRadius, type CameraView } from './cameraView';
import { traceBlindZone, traceCone } from './cone';
import type { CoverageCamera } from './coverageCamera';
import { computeFootprint, computeReachM, limitFootprint, type Footprint } from './footprint';
import { createCoverageScene, type CoverageScene, type CoverageSceneOptions } from './scene';

const DETECTION_PX_PER_M = DORI_LEVELS.D.densityPxPerM;
/** A smaller cone is a rounding artefact, as from a camera that faces into a wall. */
const MIN_CONE_AREA_M2 = 0.01;
/** Covers the gap between a cone's chords and its true arcs. */
const VIEW_MARGIN_M = 0.25;

interface CameraEntry {
  /** Both are computed for Detection, which contains every other level. */
  readonly footprint: Footprint | undefined;
  readonly view: CameraView | undefined;
  readonly cones: Partial<Record<DoriLevel, Point[][]>>;
  blindZone?: Point[][];
  bounds?: Bounds;
  viewBounds?: Bounds;
}

export interface SceneSource {
  readonly walls: CoverageSceneOptions['walls'];
  readonly plan: Pick<Plan, 'pxPerMetre'>;
  readonly cameras: readonly CoverageCamera[];
}

interface SceneEntry {
  readonly walls: SceneSource['walls'];
  readonly scene: CoverageScene;
}

const scenesByWalls = new WeakMap<object, CoverageScene>();
const latestScenesByPlan = new WeakMap<object, SceneEntry>();
const cameraEntriesByScene = new WeakMap<CoverageScene, WeakMap<CoverageCamera, CameraEntry>>();

/** Returns undefined for an uncalibrated plan. */
export function getCoverageScene(
  { walls, plan, cameras }: SceneSource,
  targetHeightM: number,
): CoverageScene | undefined {
  const { pxPerMetre } = plan;
  if (!pxPerMetre) return undefined;
  const cached = scenesByWalls.get(walls);
  if (cached?.pxPerMetre === pxPerMetre && cached.targetHeightM === targetHeightM) return cached;

  const scene = createCoverageScene({ walls, pxPerMetre, targetHeightM });
  const previous = latestScenesByPlan.get(plan);
  if (previous?.scene.targetHeightM === targetHeightM) {
    reuseUnaffectedCones(cameras, previous, { walls, scene });
  }
  scenesByWalls.set(walls, scene);
  latestScenesByPlan.set(plan, { walls, scene });
  return scene;
}

/** After a wall edit, a camera keeps its cones unless its view touches an added or removed wall. */
function reuseUnaffectedCones(
  cameras: readonly CoverageCamera[],
  previous: SceneEntry,
  next: SceneEntry,
): void {
  const changedWalls = new Set(previous.walls);
  for (const wall of next.walls) if (!changedWalls.delete(wall)) changedWalls.add(wall);
  const changedBounds = expandBounds(
    computeBounds([...changedWalls].flatMap(({ points }) => points)),
    VIEW_MARGIN_M * next.scene.pxPerMetre,
  );

  const previousEntries = cameraEntriesByScene.get(previous.scene);
  const entries = new WeakMap<CoverageCamera, CameraEntry>();
  for (const camera of cameras) {
    const entry = previousEntries?.get(camera);
    if (!entry) continue;
    entry.viewBounds ??= computeBounds([
      camera,
      ...getBlindZone(camera, previous.scene).flat(),
      ...getCone(camera, previous.scene, 'D').flat(),
    ]);
    if (!hasBoundsOverlap(entry.viewBounds, changedBounds)) entries.set(camera, entry);
  }
  cameraEntriesByScene.set(next.scene, entries);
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
      footprint,
      view: footprint && computeCameraView(camera, scene, footprint),
      cones: {},
    };
    entries.set(camera, entry);
  }
  return entry;
}

export function isConeCached(camera: CoverageCamera, scene: CoverageScene): boolean {
  return cameraEntriesByScene.get(scene)?.has(camera) ?? false;
}

/** Cones that walls make equal are one array. */
export function getCone(camera: CoverageCamera, scene: CoverageScene, level: DoriLevel): Point[][] {
  const entry = getCameraEntry(camera, scene);
  return (entry.cones[level] ??= traceLevel(entry, camera, scene, level));
}

function traceLevel(
  { view, footprint }: CameraEntry,
  camera: CoverageCamera,
  scene: CoverageScene,
  level: DoriLevel,
): Point[][] {
  if (!view || !footprint) return [];
  if (level === 'D') return traceCone(view, footprint, scene.pxPerMetre);
  const reachM = computeReachM(camera, scene.targetHeightM, DORI_LEVELS[level].densityPxPerM);
  if (isWithinRadius(view, reachM * scene.pxPerMetre)) return getCone(camera, scene, 'D');
  const limited = limitFootprint(footprint, reachM);
  return limited ? traceCone(view, limited, scene.pxPerMetre) : [];
}

/** The region between `camera` and the near edge of its cone. */
export function getBlindZone(camera: CoverageCamera, scene: CoverageScene): Point[][] {
  const entry = getCameraEntry(camera, scene);
  const { view, footprint } = entry;
  return (entry.blindZone ??=
    view && footprint ? traceBlindZone(view, footprint, scene.pxPerMetre) : []);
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
