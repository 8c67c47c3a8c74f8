import { FOCAL_LENGTH_RANGE_MM, type CameraSpecification } from '../../../core/model/camera';
import { getZoomRange } from '../../optics/lens';
import { computeRequiredFocalLengthMm } from '../../optics/lensSizing';
import { computeMaxDistanceM } from '../../optics/pixelDensity';
import type { CameraEdit } from '../cameraEdit';
import { roundUpFocalLengthMm, zoomToRequirement, type Requirement } from './templateMatches';

/**
 * The lens that makes `camera` meet `requirement`: its own zoom where that reaches, else a fixed
 * lens. Undefined when no valid lens is long enough.
 */
export function createLensEdit(
  camera: CameraSpecification,
  requirement: Requirement,
): (CameraEdit & { fMm: number }) | undefined {
  const { lineOfSightM, densityPxPerM } = requirement;
  const cameraType = camera.cameraType === 'fisheye' ? 'standard' : camera.cameraType;
  if (getZoomRange(camera)) {
    const zoomed = zoomToRequirement({ ...camera, cameraType }, requirement);
    if (computeMaxDistanceM(zoomed, densityPxPerM) >= lineOfSightM)
      return { cameraType, fMm: zoomed.fMm };
  }
  const requiredMm = computeRequiredFocalLengthMm(camera, lineOfSightM, densityPxPerM);
  const fMm = Math.max(FOCAL_LENGTH_RANGE_MM.min, roundUpFocalLengthMm(requiredMm));
  return fMm <= FOCAL_LENGTH_RANGE_MM.max
    ? { cameraType, lensType: 'fixed', fMm, statedHfovDeg: undefined, statedVfovDeg: undefined }
    : undefined;
}
