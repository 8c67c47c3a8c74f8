import { convertToRadians } from '../../../core/geometry/angle';
import { clampNumber } from '../../../core/geometry/clamp';
import {
  focalLengthSchema,
  sensorSideSchema,
  type CameraSpecification,
} from '../../../core/model/camera';
import { computeDefaultTiltDeg } from '../../optics/defaultTilt';
import { estimateFocalLengthMm, MAX_RECTILINEAR_ANGLE_DEG } from '../../optics/fieldOfView';
import { DEFAULT_SENSOR_FORMAT } from '../../optics/sensorFormats';
import { computeSquarePixelHeightMm, hasSquarePixels } from '../../optics/squarePixels';
import { DEFAULT_SPECIFICATION, getSeededPresetId } from '../specification';
import type { LensOption } from './cells/angleCell';
import { createRange, isSingleValue, type ValueRange } from './cells/cellText';
import type { Resolution } from './cells/resolutionCell';
import type { Sensor } from './cells/sensorCell';

/** What one row states about one of its lenses. `lens` has an angle, or a focal length and `sensor`. */
export interface StatedCamera {
  readonly resolution: Resolution;
  readonly lens: LensOption;
  readonly sensor: Sensor | undefined;
  readonly powerW: number | undefined;
  readonly typeText: string;
  readonly angleText: string;
}

const MIN_FISHEYE_ANGLE_DEG = 170;
const ESTIMATED_PTZ_POWER_W = 25;
const MIN_ESTIMATED_BITRATE_MBPS = 3;
const MAX_ESTIMATED_BITRATE_MBPS = 32;

/** Rounds an estimate to 0.01 mm and keeps it within what `schema` accepts. */
function fitEstimate(valueMm: number, schema: typeof sensorSideSchema): number {
  return clampNumber(
    Math.round(valueMm * 100) / 100,
    schema.minValue ?? 0,
    schema.maxValue ?? Infinity,
  );
}

export function isPtzType(typeText: string): boolean {
  return /ptz|speed.?dome/i.test(typeText);
}

function getCameraType({
  lens,
  typeText,
  angleText,
}: StatedCamera): CameraSpecification['cameraType'] {
  const isHemispheric = (angleDeg: ValueRange) => angleDeg.min >= MIN_FISHEYE_ANGLE_DEG;
  const isRound = lens.verticalDeg
    ? isHemispheric(lens.verticalDeg)
    : /fish.?eye/i.test(`${typeText} ${angleText}`);
  if (isRound && (!lens.horizontalDeg || isHemispheric(lens.horizontalDeg))) return 'fisheye';
  return isPtzType(typeText) ? 'ptz' : undefined;
}

/** Without a stated sensor, its width is the one that agrees with the focal length and the angle. */
function getSensorWidthMm({
  sensor,
  lens: { focalLengthMm, horizontalDeg },
}: StatedCamera): number {
  if (sensor)
    return sensor.isEstimated ? fitEstimate(sensor.widthMm, sensorSideSchema) : sensor.widthMm;
  if (!focalLengthMm || !horizontalDeg) return DEFAULT_SENSOR_FORMAT.widthMm;
  return fitEstimate(focalLengthMm.min * convertToRadians(horizontalDeg.max), sensorSideSchema);
}

function buildSensor(camera: StatedCamera) {
  const { resW, resH } = camera.resolution;
  const format = camera.sensor?.format;
  const size = { resW, resH, sensorWidthMm: getSensorWidthMm(camera) };
  const isPresetHeight = format && hasSquarePixels({ ...size, sensorHeightMm: format.heightMm });
  return {
    ...size,
    sensorPresetId: format && getSeededPresetId(format),
    sensorHeightMm: isPresetHeight
      ? format.heightMm
      : fitEstimate(computeSquarePixelHeightMm(size), sensorSideSchema),
  };
}

function estimateFocalRange(horizontalDeg: ValueRange, sensorWidthMm: number): ValueRange {
  const estimateAt = (angleDeg: number) =>
    fitEstimate(estimateFocalLengthMm(sensorWidthMm, angleDeg), focalLengthSchema);
  return createRange(estimateAt(horizontalDeg.max), estimateAt(horizontalDeg.min));
}

function buildLens({ horizontalDeg, verticalDeg }: LensOption, focalLengthMm: ValueRange) {
  const limitVertical = (angleDeg: number) => Math.min(angleDeg, MAX_RECTILINEAR_ANGLE_DEG);
  const wideEnd = {
    fMm: focalLengthMm.min,
    statedHfovDeg: horizontalDeg?.max,
    statedVfovDeg: verticalDeg && limitVertical(verticalDeg.max),
  };
  if (isSingleValue(focalLengthMm)) return { ...wideEnd, lensType: 'fixed' } as const;

  const getTeleDeg = (angleDeg: ValueRange | undefined) =>
    angleDeg && !isSingleValue(angleDeg) ? angleDeg.min : undefined;
  const teleVerticalDeg = getTeleDeg(verticalDeg);
  return {
    ...wideEnd,
    lensType: 'varifocal',
    fMinMm: focalLengthMm.min,
    fMaxMm: focalLengthMm.max,
    statedTeleHfovDeg: getTeleDeg(horizontalDeg),
    statedTeleVfovDeg: teleVerticalDeg && limitVertical(teleVerticalDeg),
  } as const;
}

/** Fills in, and marks, what the row does not state. Stated values may still be out of range. */
export function buildSpecification(camera: StatedCamera): CameraSpecification {
  const { resolution, lens, sensor, powerW } = camera;
  const cameraType = getCameraType(camera);
  const sensorFields = buildSensor(camera);
  const focalLengthMm =
    lens.focalLengthMm ??
    (lens.horizontalDeg && estimateFocalRange(lens.horizontalDeg, sensorFields.sensorWidthMm));
  if (!focalLengthMm) throw new Error('lens has neither focalLengthMm nor horizontalDeg');

  const estimatedValues: CameraSpecification['estimatedValues'] = [];
  if (!sensor || sensor.isEstimated) estimatedValues.push('sensor');
  if (resolution.isEstimated) estimatedValues.push('resolution');
  if (!lens.focalLengthMm) estimatedValues.push('focalLength');
  if (powerW === undefined) estimatedValues.push('power');
  estimatedValues.push('bitrate');

  const megapixels = Math.round((resolution.resW * resolution.resH) / 1e6);
  const specification = {
    ...DEFAULT_SPECIFICATION,
    ...sensorFields,
    ...buildLens(cameraType === 'fisheye' ? {} : lens, focalLengthMm),
    cameraType,
    estimatedValues,
    poeW: powerW ?? (cameraType === 'ptz' ? ESTIMATED_PTZ_POWER_W : DEFAULT_SPECIFICATION.poeW),
    bitrateMbps: clampNumber(megapixels, MIN_ESTIMATED_BITRATE_MBPS, MAX_ESTIMATED_BITRATE_MBPS),
  };
  specification.tiltDeg = computeDefaultTiltDeg(specification);
  return specification;
}
