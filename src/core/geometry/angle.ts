import type { Point } from './point';

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Rounds `bearingDeg` to 0.1° and wraps it into the stored range, 0 to 359.9. */
export function normalizeBearing(bearingDeg: number): number {
  const tenthCount = Math.round(bearingDeg * 10);
  return (((tenthCount % 3600) + 3600) % 3600) / 10;
}

/** Bearing 0 is up on the plan (negative y) and increases clockwise. */
export function computeBearingDeg(origin: Point, target: Point): number {
  return normalizeBearing(convertToDegrees(Math.atan2(target.x - origin.x, origin.y - target.y)));
}

export function offsetByBearing(origin: Point, bearingDeg: number, distance: number): Point {
  const bearingRad = convertToRadians(bearingDeg);
  return {
    x: origin.x + distance * Math.sin(bearingRad),
    y: origin.y - distance * Math.cos(bearingRad),
  };
}
