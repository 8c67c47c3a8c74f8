import type { Point } from './point';
import { listSegments, type Segment } from './polyline';

/** A ring does not repeat its first point; the closing edge is included here. */
export function listRingEdges(ring: readonly Point[]): Segment[] {
  return listSegments([...ring, ...ring.slice(0, 1)]);
}

/** Positive when `ring` runs clockwise on the plan (y down). */
export function computeSignedArea(ring: readonly Point[]): number {
  const edges = listRingEdges(ring);
  return edges.reduce((sum, { start, end }) => sum + start.x * end.y - end.x * start.y, 0) / 2;
}

/** Applies the even-odd rule. */
export function isPointInRing(point: Point, ring: readonly Point[]): boolean {
  let start = ring[ring.length - 1];
  if (!start) return false;
  let isInside = false;
  for (const end of ring) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}
