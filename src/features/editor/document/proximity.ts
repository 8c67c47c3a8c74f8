import { computeBounds, expandBounds } from '../../../core/geometry/bounds';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../../core/geometry/polyline';
import { filterShapesInBounds } from '../../../core/geometry/shapeIndex';

/**
 * Keeps, in order, the shapes whose bounding box comes within `radiusPx` of `point`.
 * `shapes` should be a collection of the document itself, not a filtered copy.
 */
export function filterNearbyShapes<Shape extends { readonly points: readonly Point[] }>(
  shapes: readonly Shape[],
  point: Point,
  radiusPx: number,
): Shape[] {
  return filterShapesInBounds(shapes, expandBounds(computeBounds([point]), radiusPx));
}

export function findClosestPoint<Candidate extends Point>(
  candidates: readonly Candidate[],
  point: Point,
  radiusPx = Infinity,
): Candidate | undefined {
  let closest: Candidate | undefined;
  let closestDistancePx = radiusPx;
  for (const candidate of candidates) {
    const distancePx = computeDistance(candidate, point);
    if (distancePx <= closestDistancePx) {
      closest = candidate;
      closestDistancePx = distancePx;
    }
  }
  return closest;
}

export function findClosestPointOnSegments(
  segments: readonly Segment[],
  point: Point,
  radiusPx: number,
): Point | undefined {
  const projections = segments.map((segment) => findClosestPointOnSegment(point, segment));
  return findClosestPoint(projections, point, radiusPx);
}
