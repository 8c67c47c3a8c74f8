import { convertToRadians } from '../../../core/geometry/angle';
import { computeDistance, type Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';

/** Coordinates in metres whose axes are parallel to the plan's main walls. */
export interface RoutingFrame {
  convertToFrame(planPoint: Point): Point;
  convertToPlan(framePoint: Point): Point;
}

/** Smaller angles come from imprecise drawing, not from a rotated building. */
const MIN_ROTATION_RAD = convertToRadians(3);
const MIN_ALIGNMENT = 0.6;

/** The length-weighted mean wall direction modulo 90°, or 0 when the walls have no common one. */
function computeDominantAngleRad(walls: readonly Segment[]): number {
  let cosineSum = 0;
  let sineSum = 0;
  let totalLength = 0;
  for (const { start, end } of walls) {
    const length = computeDistance(start, end);
    const quadrupleAngleRad = 4 * Math.atan2(end.y - start.y, end.x - start.x);
    cosineSum += length * Math.cos(quadrupleAngleRad);
    sineSum += length * Math.sin(quadrupleAngleRad);
    totalLength += length;
  }
  const angleRad = Math.atan2(sineSum, cosineSum) / 4;
  const isAligned = Math.hypot(cosineSum, sineSum) > MIN_ALIGNMENT * totalLength;
  return isAligned && Math.abs(angleRad) >= MIN_ROTATION_RAD ? angleRad : 0;
}

export function createRoutingFrame(walls: readonly Segment[], pxPerMetre: number): RoutingFrame {
  const angleRad = computeDominantAngleRad(walls);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return {
    convertToFrame: ({ x, y }) => ({
      x: (x * cosine + y * sine) / pxPerMetre,
      y: (y * cosine - x * sine) / pxPerMetre,
    }),
    convertToPlan: ({ x, y }) => ({
      x: (x * cosine - y * sine) * pxPerMetre,
      y: (y * cosine + x * sine) * pxPerMetre,
    }),
  };
}
