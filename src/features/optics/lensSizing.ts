import { clampNumber } from '../../core/geometry/clamp';
import { computeFaceAngleDeg } from './faceAngle';
import type { Optics } from './lens';

export interface SizingTarget {
  /** Distance along the ground. */
  readonly forwardM: number;
  /** Mounting height minus target height. */
  readonly heightDifferenceM: number;
  readonly densityPxPerM: number;
}

export interface LensSizing {
  /** The shortest focal length that gives the density at the target. */
  readonly fMm: number;
  /** Centres the target in the image. */
  readonly tiltDeg: number;
  /** The width of the view at the target. */
  readonly sceneWidthM: number;
  readonly lineOfSightM: number;
}

type Sensor = Pick<Optics, 'sensorWidthMm' | 'resW'>;

export function computeRequiredFocalLengthMm(
  { sensorWidthMm, resW }: Sensor,
  lineOfSightM: number,
  densityPxPerM: number,
): number {
  return (densityPxPerM * lineOfSightM * sensorWidthMm) / resW;
}

export function computeLensSizing(
  sensor: Sensor & Pick<Optics, 'resH' | 'isCorridorMode'>,
  { forwardM, heightDifferenceM, densityPxPerM }: SizingTarget,
): LensSizing {
  const lineOfSightM = Math.hypot(forwardM, heightDifferenceM);
  return {
    fMm: computeRequiredFocalLengthMm(sensor, lineOfSightM, densityPxPerM),
    tiltDeg: clampNumber(computeFaceAngleDeg(heightDifferenceM, forwardM), 0, 90),
    sceneWidthM: (sensor.isCorridorMode ? sensor.resH : sensor.resW) / densityPxPerM,
    lineOfSightM,
  };
}
