import type { Point } from '../../core/geometry/point';
import type { Camera } from '../../core/model/camera';
import { getBlindZone, getCone, isConeCached } from '../coverage/coverageCache';
import type { CoverageScene } from '../coverage/scene';
import { DORI_LEVELS_FAR_TO_NEAR } from '../optics/doriLevels';
import { getRingsPath } from './pathCache';

/** Keyed by the Detection cone, which is replaced whenever any cone of its camera changes. */
const preparedCones = new WeakSet<Point[][]>();

export function listUnpreparedCameras(cameras: readonly Camera[], scene: CoverageScene): Camera[] {
  return cameras.filter(
    (camera) => !isConeCached(camera, scene) || !preparedCones.has(getCone(camera, scene, 'D')),
  );
}

/** Computes and formats the cones of `camera`, so that drawing them only joins paths. */
export function prepareCones(camera: Camera, scene: CoverageScene): void {
  for (const level of DORI_LEVELS_FAR_TO_NEAR) getRingsPath(getCone(camera, scene, level));
  getRingsPath(getBlindZone(camera, scene));
  preparedCones.add(getCone(camera, scene, 'D'));
}
