import Flatbush from 'flatbush';
import { computeBounds, type Bounds } from './bounds';
import type { Point } from './point';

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
 * Keeps, in order, the shapes whose bounding box overlaps `bounds`.
 * `shapes` should be a collection of the document itself, not a filtered copy.
 */
export function filterShapesInBounds<Item extends Shape>(
  shapes: readonly Item[],
  { minX, minY, maxX, maxY }: Bounds,
): Item[] {
  if (shapes.length === 0) return [];
  return getIndex(shapes)
    .search(minX, minY, maxX, maxY)
    .sort((first, second) => first - second)
    .flatMap((index) => shapes[index] ?? []);
}
