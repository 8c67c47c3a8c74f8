import type { Optics } from './lens';

type Sensor = Pick<Optics, 'sensorWidthMm' | 'sensorHeightMm' | 'resW' | 'resH'>;

const ASPECT_TOLERANCE_FRACTION = 0.02;

export function computeSquarePixelHeightMm({
  sensorWidthMm,
  resW,
  resH,
}: Omit<Sensor, 'sensorHeightMm'>): number {
  return (sensorWidthMm * resH) / resW;
}

/** True when the sensor's aspect ratio is within 2% of the resolution's. */
export function hasSquarePixels({ sensorWidthMm, sensorHeightMm, resW, resH }: Sensor): boolean {
  return Math.abs(sensorWidthMm / sensorHeightMm / (resW / resH) - 1) <= ASPECT_TOLERANCE_FRACTION;
}
