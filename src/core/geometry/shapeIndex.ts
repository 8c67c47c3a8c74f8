import { computeBounds, type Bounds } from './bounds';
import type { Point } from './point';
import { createSpatialSearch, type SpatialSearch } from './spatialSearch';

interface Shape {
  readonly points: readonly Point[];
}

/** A collection keeps its reference until it is edited, so its index is built once per edit. */
const searchesByShapes = new WeakMap<readonly Shape[], SpatialSearch<Shape>>();

/**
 * Keeps, in order, the shapes whose bounding box overlaps `bounds`.
 * `shapes` should be a collection of the document itself, not a filtered copy.
 */
export function filterShapesInBounds<Item extends Shape>(
  shapes: readonly Item[],
  bounds: Bounds,
): Item[] {
  let searchShapes = searchesByShapes.get(shapes);
  if (!searchShapes) {
    searchShapes = createSpatialSearch(shapes, ({ points }) => computeBounds(points));
    searchesByShapes.set(shapes, searchShapes);
  }
  return searchShapes(bounds) as Item[];
}
