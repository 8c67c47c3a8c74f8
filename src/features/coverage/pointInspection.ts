import { convertToRadians } from '../../core/geometry/angle';
import { computeBounds } from '../../core/geometry/bounds';
import { findIntersection } from '../../core/geometry/intersection';
import { computeDistance, type Point } from '../../core/geometry/point';
import type { DoriLevel } from '../../core/model/fields';
import { DORI_LEVELS, findDoriLevel } from '../optics/doriLevels';
import { computeDensityPxPerM } from '../optics/pixelDensity';
import { computeEyePoint } from './cameraView';
import type { CoverageCamera } from './coverageCamera';
import { computeFootprint, computeHalfAngleRad, isInFootprint } from './footprint';
import type { CoverageScene } from './scene';
import { listSegmentsNear } from './visibility/wallGrid';

/** Keeps the density finite at the lens itself. */
const MIN_LINE_OF_SIGHT_M = 0.1;

export type MissReason = 'wall' | 'tooFar' | 'underCamera' | 'outsideView';

interface Sighting<Camera> {
  readonly camera: Camera;
  readonly distanceM: number;
  readonly densityPxPerM: number;
  readonly level: DoriLevel;
}

interface Miss<Camera> {
  readonly camera: Camera;
  readonly distanceM: number;
  readonly reason: MissReason;
}

export interface PointInspection<Camera> {
  /** Highest density first. */
  readonly sightings: readonly Sighting<Camera>[];
  /** Nearest camera first. */
  readonly misses: readonly Miss<Camera>[];
}

/** Which of `cameras` see `point` on the target plane, and why the others do not. */
export function inspectPoint<Camera extends CoverageCamera>(
  point: Point,
  cameras: readonly Camera[],
  scene: CoverageScene,
): PointInspection<Camera> {
  const sightings: Sighting<Camera>[] = [];
  const misses: Miss<Camera>[] = [];
  for (const camera of cameras) {
    const distanceM = computeDistance(camera, point) / scene.pxPerMetre;
    const lineOfSightM = Math.hypot(distanceM, camera.mountHeightM - scene.targetHeightM);
    const densityPxPerM = computeDensityPxPerM(camera, Math.max(lineOfSightM, MIN_LINE_OF_SIGHT_M));
    const level = findDoriLevel(densityPxPerM);
    const reason =
      level && (findViewMiss(point, camera, scene) ?? findWallMiss(point, camera, scene));
    if (level && !reason) sightings.push({ camera, distanceM, densityPxPerM, level });
    else misses.push({ camera, distanceM, reason: reason ?? 'tooFar' });
  }
  sightings.sort((first, second) => second.densityPxPerM - first.densityPxPerM);
  misses.sort((first, second) => first.distanceM - second.distanceM);
  return { sightings, misses };
}

function findViewMiss(
  point: Point,
  camera: CoverageCamera,
  { pxPerMetre, targetHeightM }: CoverageScene,
): MissReason | undefined {
  const footprint = computeFootprint(camera, targetHeightM, DORI_LEVELS.D.densityPxPerM);
  if (!footprint) return 'outsideView';
  const bearingRad = convertToRadians(camera.bearingDeg);
  const eastM = (point.x - camera.x) / pxPerMetre;
  const northM = (camera.y - point.y) / pxPerMetre;
  const forwardM = eastM * Math.sin(bearingRad) + northM * Math.cos(bearingRad);
  const rightM = eastM * Math.cos(bearingRad) - northM * Math.sin(bearingRad);
  if (isInFootprint(footprint, forwardM, rightM)) return undefined;

  const isAhead = Math.abs(Math.atan2(rightM, forwardM)) <= computeHalfAngleRad(footprint);
  const nearDistanceM = footprint.shape === 'trapezoid' ? forwardM : Math.hypot(forwardM, rightM);
  const isUnder = isAhead && footprint.nearM > 0 && nearDistanceM < footprint.nearM;
  return isUnder ? 'underCamera' : 'outsideView';
}

function findWallMiss(
  point: Point,
  camera: CoverageCamera,
  scene: CoverageScene,
): MissReason | undefined {
  const lineOfSight = { start: computeEyePoint(camera, scene), end: point };
  const walls = listSegmentsNear(scene.wallGrid, computeBounds([lineOfSight.start, point]));
  return walls.some((wall) => findIntersection(lineOfSight, wall)) ? 'wall' : undefined;
}
