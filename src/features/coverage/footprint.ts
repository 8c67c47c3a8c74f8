import { convertToRadians } from '../../core/geometry/angle';
import { computeFieldOfView, MAX_RECTILINEAR_ANGLE_DEG } from '../optics/fieldOfView';
import { computeMaxDistanceM } from '../optics/pixelDensity';
import type { FootprintCamera } from './coverageCamera';

/** Keeps the tangent of the vertical half angle finite and positive. */
const MAX_VFOV_DEG = 179;
/** Shorter lengths are floating-point noise and count as zero. */
const LENGTH_TOLERANCE_M = 1e-6;
/** An edge of the view that is level to within this never meets the target plane. */
const GRADIENT_TOLERANCE = 1e-12;

interface FootprintLimits {
  /** Limits on the centre line. `nearM` is negative behind the camera. */
  readonly nearM: number;
  readonly farM: number;
  /** Nothing further from the camera on the plan is covered. */
  readonly radiusM: number;
}

/** The view pyramid meets the target plane in a trapezoid, symmetric about the centre line. */
export interface TrapezoidFootprint extends FootprintLimits {
  readonly shape: 'trapezoid';
  readonly halfWidthAtCameraM: number;
  readonly halfWidthPerMetre: number;
}

export interface RingSectorFootprint extends FootprintLimits {
  readonly shape: 'ringSector';
  readonly halfAngleRad: number;
}

/**
 * What height, tilt and lens let a camera see on the target plane, before walls. Coordinates are
 * metres from the point below the camera: forward along its bearing, and to the right.
 */
export type Footprint = TrapezoidFootprint | RingSectorFootprint;

/** The condition `gradient * forwardM + offsetM >= 0`. */
interface ForwardConstraint {
  readonly gradient: number;
  readonly offsetM: number;
}

function removeNoise(lengthM: number): number {
  return Math.abs(lengthM) < LENGTH_TOLERANCE_M ? 0 : lengthM;
}

/** The distance on the plan at which the line of sight is too long for `densityPxPerM`. */
export function computeReachM(
  camera: FootprintCamera,
  targetHeightM: number,
  densityPxPerM: number,
): number {
  const maxDistanceM = computeMaxDistanceM(camera, densityPxPerM);
  const heightDifferenceM = camera.mountHeightM - targetHeightM;
  return Math.sqrt(Math.max(0, maxDistanceM ** 2 - heightDifferenceM ** 2));
}

function solveConstraints(constraints: readonly ForwardConstraint[], reachM: number) {
  let nearM = -reachM;
  let farM = reachM;
  for (const { gradient, offsetM } of constraints) {
    if (gradient > GRADIENT_TOLERANCE) nearM = Math.max(nearM, -offsetM / gradient);
    else if (gradient < -GRADIENT_TOLERANCE) farM = Math.min(farM, -offsetM / gradient);
    else if (offsetM < 0) return undefined;
  }
  return farM - nearM > LENGTH_TOLERANCE_M ? { nearM: removeNoise(nearM), farM } : undefined;
}

/**
 * A point at `forwardM` has depth `forwardM * cos(tilt) + heightDifferenceM * sin(tilt)` along the
 * optical axis, and lies `heightDifferenceM * cos(tilt) - forwardM * sin(tilt)` below that axis. It
 * is in the image when its offsets from the axis are within depth times the tangent of the half
 * angle. Returns undefined when the camera covers nothing.
 */
export function computeFootprint(
  camera: FootprintCamera,
  targetHeightM: number,
  densityPxPerM: number,
): Footprint | undefined {
  const reachM = computeReachM(camera, targetHeightM, densityPxPerM);
  const heightDifferenceM = removeNoise(camera.mountHeightM - targetHeightM);
  const sinTilt = Math.sin(convertToRadians(camera.tiltDeg));
  // Unlike Math.cos, this is exactly 0 at a tilt of 90°.
  const cosTilt = Math.sin(convertToRadians(90 - camera.tiltDeg));
  const inFront = { gradient: cosTilt, offsetM: heightDifferenceM * sinTilt };

  if (camera.cameraType === 'fisheye') {
    const range = solveConstraints([inFront], reachM);
    return range && createTrapezoid(range, reachM, reachM, 0);
  }

  const { horizontalDeg, verticalDeg } = computeFieldOfView(camera);
  const verticalTangent = Math.tan(convertToRadians(Math.min(verticalDeg, MAX_VFOV_DEG)) / 2);
  const aboveBottomEdge = {
    gradient: inFront.gradient * verticalTangent + sinTilt,
    offsetM: inFront.offsetM * verticalTangent - heightDifferenceM * cosTilt,
  };
  const belowTopEdge = {
    gradient: inFront.gradient * verticalTangent - sinTilt,
    offsetM: inFront.offsetM * verticalTangent + heightDifferenceM * cosTilt,
  };
  const range = solveConstraints([aboveBottomEdge, belowTopEdge], reachM);
  if (!range) return undefined;

  const halfAngleRad = convertToRadians(horizontalDeg) / 2;
  if (horizontalDeg > MAX_RECTILINEAR_ANGLE_DEG) {
    const { nearM, farM } = range;
    return farM > 0 ? { shape: 'ringSector', nearM, farM, radiusM: farM, halfAngleRad } : undefined;
  }
  const tangent = Math.tan(halfAngleRad);
  return createTrapezoid(range, reachM, inFront.offsetM * tangent, inFront.gradient * tangent);
}

function createTrapezoid(
  { nearM, farM }: Pick<FootprintLimits, 'nearM' | 'farM'>,
  radiusM: number,
  halfWidthAtCameraM: number,
  halfWidthPerMetre: number,
): TrapezoidFootprint {
  return { shape: 'trapezoid', nearM, farM, radiusM, halfWidthAtCameraM, halfWidthPerMetre };
}

/** The part of `footprint` within `reachM`: the same camera's footprint at a higher density. */
export function limitFootprint(footprint: Footprint, reachM: number): Footprint | undefined {
  const nearM = Math.max(footprint.nearM, -reachM);
  const farM = Math.min(footprint.farM, reachM);
  if (farM - nearM <= LENGTH_TOLERANCE_M) return undefined;
  if (footprint.shape === 'ringSector') return { ...footprint, nearM, farM, radiusM: farM };
  const { halfWidthAtCameraM, halfWidthPerMetre } = footprint;
  return createTrapezoid({ nearM, farM }, reachM, halfWidthAtCameraM, halfWidthPerMetre);
}

export function computeHalfWidthM(footprint: TrapezoidFootprint, forwardM: number): number {
  return footprint.halfWidthAtCameraM + footprint.halfWidthPerMetre * forwardM;
}

/** The largest angle on the plan between the centre line and a point of the footprint. */
export function computeHalfAngleRad(footprint: Footprint): number {
  if (footprint.shape === 'ringSector') return footprint.halfAngleRad;
  const { nearM, farM } = footprint;
  if (nearM < 0) return Math.PI;
  return Math.max(
    Math.atan2(computeHalfWidthM(footprint, nearM), Math.abs(nearM)),
    Math.atan2(computeHalfWidthM(footprint, farM), farM),
  );
}

export function isInFootprint(footprint: Footprint, forwardM: number, rightM: number): boolean {
  const distanceM = Math.sqrt(forwardM * forwardM + rightM * rightM);
  if (distanceM > footprint.radiusM) return false;
  if (footprint.shape === 'ringSector') {
    const angleRad = Math.abs(Math.atan2(rightM, forwardM));
    return distanceM >= footprint.nearM && angleRad <= footprint.halfAngleRad;
  }
  return (
    forwardM >= footprint.nearM &&
    forwardM <= footprint.farM &&
    Math.abs(rightM) <= computeHalfWidthM(footprint, forwardM)
  );
}
