import Flatbush from 'flatbush';
import { computeBounds } from '../../../core/geometry/bounds';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../../core/geometry/polyline';

interface Shape {
  readonly points: readonly Point[];
}

/** A collection keeps its reference until it is edited, so its index is built once per edit. */
const indexCache = new WeakMap<readonly Shape[], Flatbush>();

function getIndex(shapes: readonly Shape[]): Flatbush {
  let index = indexCache.get(shapes);
  if (!index) {
    index = new Flatbush(shapes.length);
    for (const { points } of shapes) {
      const { minX, minY, maxX, maxY } = computeBounds(points);
      index.add(minX, minY, maxX, maxY);
    }
    index.finish();
    indexCache.set(shapes, index);
  }
  return index;
}

/**
 * Keeps, in order, the shapes whose bounding box comes within `radiusPx` of `point`.
 * `shapes` should be a collection of the document itself, not a filtered copy.
 */
export function filterNearbyShapes<Item extends Shape>(
  shapes: readonly Item[],
  { x, y }: Point,
  radiusPx: number,
): Item[] {
  if (shapes.length === 0) return [];
  return getIndex(shapes)
    .search(x - radiusPx, y - radiusPx, x + radiusPx, y + radiusPx)
    .sort((first, second) => first - second)
    .flatMap((index) => shapes[index] ?? []);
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
