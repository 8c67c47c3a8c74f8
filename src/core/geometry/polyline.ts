import { clampNumber } from './clamp';
import { computeDistance, interpolatePoint, type Point } from './point';

export interface Segment {
  readonly start: Point;
  readonly end: Point;
}

export function listSegments(points: readonly Point[]): Segment[] {
  const segments: Segment[] = [];
  let start: Point | undefined;
  for (const end of points) {
    if (start) segments.push({ start, end });
    start = end;
  }
  return segments;
}

export function computePolylineLength(points: readonly Point[]): number {
  return listSegments(points).reduce((sum, { start, end }) => sum + computeDistance(start, end), 0);
}

export function findClosestPointOnSegment(point: Point, { start, end }: Segment): Point {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return start;
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return interpolatePoint(start, end, clampNumber(fraction, 0, 1));
}
