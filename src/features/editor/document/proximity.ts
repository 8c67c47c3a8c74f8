import {
  computeBounds,
  hasBoundsOverlap,
  expandBounds,
  type Bounds,
} from '../../../core/geometry/bounds';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../../core/geometry/polyline';

const boundsCache = new WeakMap<readonly Point[], Bounds>();

function getBounds(points: readonly Point[]): Bounds {
  let bounds = boundsCache.get(points);
  if (!bounds) {
    bounds = computeBounds(points);
    boundsCache.set(points, bounds);
  }
  return bounds;
}

/** Keeps the shapes whose bounding box comes within `radiusPx` of `point`. */
export function filterNearbyShapes<Shape extends { readonly points: readonly Point[] }>(
  shapes: readonly Shape[],
  point: Point,
  radiusPx: number,
): Shape[] {
  const searchBounds = expandBounds(computeBounds([point]), radiusPx);
  return shapes.filter(({ points }) => hasBoundsOverlap(getBounds(points), searchBounds));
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
