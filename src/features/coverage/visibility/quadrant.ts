/*
 * The geometry of visibility.
 *
 * The view around an origin is split into four quadrants of 90°, centred on up, right, down and
 * left. Within a quadrant, a point has a `depth` along the quadrant's axis and a `lateral` offset
 * to the right of it. The ray through the point has the slope `lateral / depth`, from -1 to 1.
 * As in a perspective image, `1 / depth` along a straight wall is a linear function of that slope.
 * Finding the nearest wall on every ray is therefore comparing straight lines: it needs no
 * trigonometry and no sampling, and crossing walls need no preparation.
 *
 * A `direction` numbers the rays of all quadrants clockwise: `2 * quadrant + slope`. It is 0 for
 * up and 2 for right, and keeps counting past a full turn, so that a view never wraps around.
 */
import type { Point } from '../../../core/geometry/point';

const QUARTER_TURN_RAD = Math.PI / 2;

/** The depth axis of each quadrant on the plan. Its lateral axis is `(-y, x)`. */
export const QUADRANT_AXES: readonly Point[] = [
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
];

/** `quadrant` is any integer; the bit mask is a modulo that is also correct below zero. */
export function getQuadrantAxis(quadrant: number): Point {
  return QUADRANT_AXES[quadrant & 3]!;
}

export function findQuadrant(direction: number): number {
  return Math.round(direction / 2);
}

export function convertToDirection(bearingRad: number): number {
  const quadrant = Math.round(bearingRad / QUARTER_TURN_RAD);
  return 2 * quadrant + Math.tan(bearingRad - quadrant * QUARTER_TURN_RAD);
}

export function convertToBearingRad(direction: number): number {
  const quadrant = findQuadrant(direction);
  return quadrant * QUARTER_TURN_RAD + Math.atan(direction - 2 * quadrant);
}
