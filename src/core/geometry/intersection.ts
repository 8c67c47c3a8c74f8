import { interpolatePoint, type Point } from './point';
import type { Segment } from './polyline';

/** Where two segments cross or touch. Parallel segments have no such point. */
export function findIntersection(first: Segment, second: Segment): Point | undefined {
  const firstX = first.end.x - first.start.x;
  const firstY = first.end.y - first.start.y;
  const secondX = second.end.x - second.start.x;
  const secondY = second.end.y - second.start.y;
  const cross = firstX * secondY - firstY * secondX;
  if (cross === 0) return undefined;
  const offsetX = second.start.x - first.start.x;
  const offsetY = second.start.y - first.start.y;
  const firstFraction = (offsetX * secondY - offsetY * secondX) / cross;
  const secondFraction = (offsetX * firstY - offsetY * firstX) / cross;
  if (firstFraction < 0 || firstFraction > 1 || secondFraction < 0 || secondFraction > 1) {
    return undefined;
  }
  return interpolatePoint(first.start, first.end, firstFraction);
}
