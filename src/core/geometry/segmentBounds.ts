import { computeBounds, type Bounds } from './bounds';
import type { Point } from './point';
import type { Segment } from './polyline';

export function computeSegmentBounds(segments: readonly Segment[]): Bounds {
  const points: Point[] = [];
  for (const { start, end } of segments) points.push(start, end);
  return computeBounds(points);
}
