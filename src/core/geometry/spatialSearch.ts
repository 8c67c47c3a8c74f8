import Flatbush from 'flatbush';
import { computeBounds, type Bounds } from './bounds';
import type { Segment } from './polyline';

/** Lists the items whose bounds overlap `bounds`, in their original order. */
export type SpatialSearch<Item> = (bounds: Bounds) => Item[];

export function createSpatialSearch<Item>(
  items: readonly Item[],
  getBounds: (item: Item) => Bounds,
): SpatialSearch<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length, 8);
  for (const item of items) {
    const { minX, minY, maxX, maxY } = getBounds(item);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ minX, minY, maxX, maxY }) =>
    index
      .search(minX, minY, maxX, maxY)
      .sort((first, second) => first - second)
      .map((itemIndex) => items[itemIndex]!);
}

export function createSegmentSearch<Item extends Segment>(
  segments: readonly Item[],
): SpatialSearch<Item> {
  return createSpatialSearch(segments, ({ start, end }) => computeBounds([start, end]));
}
