import { convertToRadians } from '../../core/geometry/angle';
import { computeSensorFieldOfView } from './fieldOfView';
import type { Optics } from './lens';

/** The line-of-sight distance at which the image still holds `densityPxPerM`. */
export function computeMaxDistanceM(camera: Optics, densityPxPerM: number): number {
  return computePxPerRadian(camera) / densityPxPerM;
}

export function computeDensityPxPerM(camera: Optics, lineOfSightM: number): number {
  return computePxPerRadian(camera) / lineOfSightM;
}

/**
 * The lower of the density at the image centre and the mean density over the horizontal angle.
 * Without a stated angle the centre is always the lower one.
 */
function computePxPerRadian(camera: Optics): number {
  const { resW, resH, fMm, sensorWidthMm } = camera;
  if (camera.cameraType === 'fisheye') return Math.min(resW, resH) / Math.PI;
  const hfovRad = convertToRadians(computeSensorFieldOfView(camera).horizontalDeg);
  return Math.min((resW * fMm) / sensorWidthMm, resW / hfovRad);
}
