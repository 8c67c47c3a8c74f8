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
  /** The width that the sensor's long side spans at the target. */
  readonly sceneWidthM: number;
  readonly lineOfSightM: number;
}

export function computeLensSizing(
  { sensorWidthMm, resW }: Pick<Optics, 'sensorWidthMm' | 'resW'>,
  { forwardM, heightDifferenceM, densityPxPerM }: SizingTarget,
): LensSizing {
  const lineOfSightM = Math.hypot(forwardM, heightDifferenceM);
  return {
    fMm: (densityPxPerM * lineOfSightM * sensorWidthMm) / resW,
    tiltDeg: clampNumber(computeFaceAngleDeg(heightDifferenceM, forwardM), 0, 90),
    sceneWidthM: resW / densityPxPerM,
    lineOfSightM,
  };
}
