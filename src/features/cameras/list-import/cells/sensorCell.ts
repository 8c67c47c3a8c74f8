import { SENSOR_FORMATS, type SensorFormat } from '../../../optics/sensorFormats';
import { NUMBER, normalizeCell, readBareNumber } from './cellText';

export interface Sensor {
  readonly widthMm: number;
  /** The preset that the cell names. */
  readonly format?: SensorFormat;
  readonly isEstimated: boolean;
}

const DIMENSIONS = new RegExp(`(${NUMBER}) ?(?:mm)? ?x ?${NUMBER} ?mm`);
const FRACTION = new RegExp(`(?:^|[^\\d.])([124]) ?/ ?(${NUMBER})`);
const WHOLE_INCHES = /(?:^|[^\d./])(1(?:\.\d)?)[ -]?(?:"|in\b|inch|type)/;

function readOpticalSizeInches(text: string): number | undefined {
  const fraction = FRACTION.exec(text);
  if (fraction) return Number(fraction[1]) / Number(fraction[2]);
  const wholeInches = WHOLE_INCHES.exec(text)?.[1];
  return wholeInches === undefined ? undefined : Number(wholeInches);
}

const SIZED_FORMATS = SENSOR_FORMATS.map((format) => ({
  format,
  sizeInches: readOpticalSizeInches(format.name) ?? NaN,
}));

/**
 * Reads `1/2.8" CMOS` or `5.6 x 3.15 mm`. A format without a preset is scaled from the nearest one.
 * `aspectRatio`, the resolution's, chooses between presets of one size.
 */
export function readSensor(cell: string, aspectRatio: number): Sensor | undefined {
  const text = normalizeCell(cell);
  const widthText = DIMENSIONS.exec(text)?.[1];
  if (widthText !== undefined) return { widthMm: Number(widthText), isEstimated: false };

  const sizeInches = readOpticalSizeInches(text);
  if (sizeInches === undefined || !Number.isFinite(sizeInches)) return undefined;

  const nearest = SIZED_FORMATS.reduce((best, candidate) => {
    const sizeGain =
      Math.abs(best.sizeInches - sizeInches) - Math.abs(candidate.sizeInches - sizeInches);
    if (sizeGain !== 0) return sizeGain > 0 ? candidate : best;
    const computeAspectError = ({ widthMm, heightMm }: SensorFormat) =>
      Math.abs(widthMm / heightMm - aspectRatio);
    return computeAspectError(candidate.format) < computeAspectError(best.format)
      ? candidate
      : best;
  });
  const { format } = nearest;
  return nearest.sizeInches === sizeInches
    ? { widthMm: format.widthMm, format, isEstimated: false }
    : { widthMm: (format.widthMm * sizeInches) / nearest.sizeInches, isEstimated: true };
}

/** Reads `5.376` or `5.376 mm` from a column that holds the sensor's width. */
export function readSensorWidth(cell: string): Sensor | undefined {
  const widthMm = readBareNumber(normalizeCell(cell).replace(/ ?mm$/, ''));
  return widthMm ? { widthMm, isEstimated: false } : undefined;
}
