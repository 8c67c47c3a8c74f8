import { computeFieldOfView } from './fieldOfView';
import type { Optics } from './lens';

const MAX_DEFAULT_TILT_DEG = 20;
const CEILING_TILT_DEG = 90;

/**
 * Keeps the horizon in view, so zooming in never shortens a cone. A fisheye points straight down,
 * as it does on a ceiling.
 */
export function computeDefaultTiltDeg(camera: Optics): number {
  if (camera.cameraType === 'fisheye') return CEILING_TILT_DEG;
  return Math.min(MAX_DEFAULT_TILT_DEG, Math.floor(computeFieldOfView(camera).verticalDeg / 2));
}
