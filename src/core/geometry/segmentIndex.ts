import Flatbush from 'flatbush';
import { computeBounds, type Bounds } from './bounds';
import type { Segment } from './polyline';

/** Returns a function that lists the segments whose bounds overlap the given bounds. */
export function createSegmentSearch<Item extends Segment>(
  segments: readonly Item[],
): (bounds: Bounds) => Item[] {
  if (segments.length === 0) return () => [];
  const index = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    const { minX, minY, maxX, maxY } = computeBounds([start, end]);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ minX, minY, maxX, maxY }) =>
    index.search(minX, minY, maxX, maxY).map((itemIndex) => segments[itemIndex]!);
}
