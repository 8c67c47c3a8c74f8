import { cameraSpecificationSchema, type CameraSpecification } from '../../../core/model/camera';
import { MAX_RECTILINEAR_ANGLE_DEG } from '../../optics/fieldOfView';
import { buildSpecification, isPtzType } from './buildSpecification';
import { readAngles, type LensOption } from './cells/angleCell';
import type { Axis } from './cells/angleTokens';
import { readFocalLengths } from './cells/lensCell';
import { readPowerW } from './cells/powerCell';
import { readResolution, type Resolution } from './cells/resolutionCell';
import { readSensor, readSensorWidth } from './cells/sensorCell';
import type { FieldName } from './columns';
import { combineLensOptions } from './lensOptions';
import { memoizeByValues } from './memoizeByValues';
import type { SkipReason } from './skipReasons';

export type TechnicalCells = Readonly<Record<Exclude<FieldName, 'name' | 'brand'>, string>>;

export type CameraReading =
  { readonly specifications: readonly CameraSpecification[] } | { readonly skipReason: SkipReason };

const MIN_PAN_RANGE_DEG = 270;
const MIN_PANORAMA_PIXEL_COUNT = 6_000_000;
const PER_SENSOR = /\b(?:per|each) (?:sensor|imager|lens|channel|head|module)/i;
/** A resolution above this, beside an angle per sensor, is the sum over all sensors. */
const MAX_SINGLE_SENSOR_PIXEL_COUNT = 8_500_000;

/** A stitched panorama spans all sensors; a narrower or zoom lens covers one. A tall view is portrait. */
function getLensResolution(resolution: Resolution, lens: LensOption): Resolution {
  const { min: teleDeg, max: wideDeg } = lens.horizontalDeg ?? { min: 0, max: 0 };
  if (teleDeg > MAX_RECTILINEAR_ANGLE_DEG) return resolution;
  const { resW, resH, isEstimated } = resolution.perSensor ?? resolution;
  const isPortrait = isEstimated && (lens.verticalDeg?.max ?? 0) > wideDeg;
  return isPortrait ? { resW: resH, resH: resW, isEstimated } : { resW, resH, isEstimated };
}

function isCombinedResolution({ resW, resH, perSensor }: Resolution, angleCell: string): boolean {
  return !perSensor && resW * resH > MAX_SINGLE_SENSOR_PIXEL_COUNT && PER_SENSOR.test(angleCell);
}

/**
 * Lists put a PTZ camera's range of movement in the angle column, too. A real view that wide takes
 * several sensors.
 */
function isPanRange(
  { horizontalDeg, verticalDeg }: LensOption,
  { resW, resH }: Resolution,
  typeText: string,
): boolean {
  const isPanorama = verticalDeg !== undefined && resW * resH > MIN_PANORAMA_PIXEL_COUNT;
  return !isPanorama && (horizontalDeg?.max ?? 0) >= MIN_PAN_RANGE_DEG && isPtzType(typeText);
}

function addVerticalAngles(options: readonly LensOption[], cell: string, resolution: Resolution) {
  if (cell === '') return options;
  const verticals = readAngles(cell.replace(/vertical|\bv\b/gi, ''), resolution).lensOptions;
  if (verticals.length !== options.length) return options;
  return options.map((option, index) => ({
    ...option,
    verticalDeg: verticals[index]?.horizontalDeg,
  }));
}

function findRangeProblem(specification: CameraSpecification): SkipReason | undefined {
  const field = cameraSpecificationSchema.safeParse(specification).error?.issues[0]?.path[0];
  if (field === undefined) return undefined;
  if (field === 'resW' || field === 'resH') return 'resolutionOutOfRange';
  return field === 'poeW' ? 'powerOutOfRange' : 'opticsOutOfRange';
}

/**
 * Returns a function that reads one row into one valid specification per lens option, or says why
 * the row is not usable. Lists repeat a few cell texts many times, so each is parsed only once.
 */
export function createCameraReader(angleAxis: Axis): (cells: TechnicalCells) => CameraReading {
  const getResolution = memoizeByValues(readResolution);
  const getSensor = memoizeByValues(readSensor);
  const getSensorWidth = memoizeByValues(readSensorWidth);
  const getFocalLengths = memoizeByValues(readFocalLengths);
  const getPowerW = memoizeByValues(readPowerW);
  const getAngles = memoizeByValues((cell: string, resW: number, resH: number) =>
    readAngles(cell, { resW, resH }, angleAxis),
  );

  return (cells) => {
    const resolution =
      getResolution(`${cells.widthPx}x${cells.heightPx}`) ??
      getResolution(cells.resolution) ??
      getResolution(cells.megapixels);
    if (!resolution) return { skipReason: 'noResolution' };
    if (isCombinedResolution(resolution, cells.angle)) return { skipReason: 'combinedResolution' };

    const sensor =
      getSensorWidth(cells.sensorWidth) ??
      getSensor(cells.sensor, resolution.resW / resolution.resH);
    const angles = getAngles(cells.angle, resolution.resW, resolution.resH);
    const lenses = combineLensOptions(
      addVerticalAngles(angles.lensOptions, cells.verticalAngle, resolution),
      getFocalLengths(cells.focalLength),
      sensor !== undefined,
    );
    if (lenses.length === 0) return { skipReason: angles.problem ?? 'noOptics' };
    if (lenses.some((lens) => isPanRange(lens, resolution, cells.type)))
      return { skipReason: 'panRange' };

    const powerW = getPowerW(cells.power);
    const specifications = lenses.map((lens) =>
      buildSpecification({
        resolution: getLensResolution(resolution, lens),
        lens,
        sensor,
        powerW,
        typeText: cells.type,
        angleText: cells.angle,
      }),
    );
    const skipReason = specifications.map(findRangeProblem).find(Boolean);
    return skipReason ? { skipReason } : { specifications };
  };
}
