import type { Bounds } from './bounds';
import type { Segment } from './polyline';

/** As `computeBounds`, without listing the end points first. */
export function computeSegmentBounds(segments: readonly Segment[]): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let index = 0; index < segments.length; index += 1) {
    const { x: startX, y: startY } = segments[index]!.start;
    const { x: endX, y: endY } = segments[index]!.end;
    if (startX < minX || endX < minX) minX = Math.min(startX, endX);
    if (startY < minY || endY < minY) minY = Math.min(startY, endY);
    if (startX > maxX || endX > maxX) maxX = Math.max(startX, endX);
    if (startY > maxY || endY > maxY) maxY = Math.max(startY, endY);
  }
  return { minX, minY, maxX, maxY };
}
