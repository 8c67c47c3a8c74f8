import { convertToDegrees, convertToRadians } from '../../core/geometry/angle';
import { getZoomRange, type Optics } from './lens';

export interface FieldOfView {
  readonly horizontalDeg: number;
  readonly verticalDeg: number;
}

/** The widest angle that is modelled as a flat image. A wider lens is panoramic. */
export const MAX_RECTILINEAR_ANGLE_DEG = 140;

const FISHEYE_FIELD_OF_VIEW: FieldOfView = { horizontalDeg: 180, verticalDeg: 180 };

/** The angles as mounted: corridor mode swaps them. */
export function computeFieldOfView(camera: Optics): FieldOfView {
  const { horizontalDeg, verticalDeg } = computeSensorFieldOfView(camera);
  return camera.isCorridorMode
    ? { horizontalDeg: verticalDeg, verticalDeg: horizontalDeg }
    : { horizontalDeg, verticalDeg };
}

/** The angles along the sensor's width and height, whatever the corridor mode. */
export function computeSensorFieldOfView(camera: Optics): FieldOfView {
  if (camera.cameraType === 'fisheye') return FISHEYE_FIELD_OF_VIEW;
  const { sensorWidthMm, sensorHeightMm, statedHfovDeg, statedTeleHfovDeg } = camera;
  return {
    horizontalDeg: computeAngleDeg(camera, sensorWidthMm, statedHfovDeg, statedTeleHfovDeg),
    verticalDeg: computeAngleDeg(
      camera,
      sensorHeightMm,
      camera.statedVfovDeg ?? deriveVerticalDeg(camera, statedHfovDeg),
      camera.statedTeleVfovDeg ?? deriveVerticalDeg(camera, statedTeleHfovDeg),
    ),
  };
}

/** The focal length to assume when a datasheet states only the horizontal angle. */
export function estimateFocalLengthMm(sensorWidthMm: number, hfovDeg: number): number {
  return sensorWidthMm / convertToRadians(hfovDeg);
}

type StatedAngleDeg = number | null | undefined;

function deriveVerticalDeg({ resW, resH }: Optics, horizontalDeg: StatedAngleDeg) {
  if (!horizontalDeg) return undefined;
  return Math.min((horizontalDeg * resH) / resW, MAX_RECTILINEAR_ANGLE_DEG);
}

function computeRectilinearAngleDeg(sensorSideMm: number, fMm: number): number {
  return convertToDegrees(2 * Math.atan(sensorSideMm / (2 * fMm)));
}

/** On a varifocal lens with one stated end, the other end takes the rectilinear angle. */
function computeAngleDeg(
  camera: Optics,
  sensorSideMm: number,
  statedWideDeg: StatedAngleDeg,
  statedTeleDeg: StatedAngleDeg,
): number {
  const range = getZoomRange(camera);
  if (!range || (!statedWideDeg && !statedTeleDeg)) {
    return statedWideDeg ?? computeRectilinearAngleDeg(sensorSideMm, camera.fMm);
  }
  const { fMinMm, fMaxMm } = range;
  const wideDeg = statedWideDeg ?? computeRectilinearAngleDeg(sensorSideMm, fMinMm);
  const teleDeg =
    statedTeleDeg ?? Math.min(wideDeg, computeRectilinearAngleDeg(sensorSideMm, fMaxMm));
  const wideFraction = (1 / camera.fMm - 1 / fMaxMm) / (1 / fMinMm - 1 / fMaxMm);
  return wideDeg * wideFraction + teleDeg * (1 - wideFraction);
}
