import { computeBounds, hasBoundsOverlap, type Bounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import { formatPolyline, formatRings, type Rings } from './pathData';

interface CacheEntry {
  readonly bounds: Bounds;
  /** Formatted when the geometry first becomes visible. */
  pathData?: string;
}

/**
 * Returns a function that gives the path data of an immutable geometry, or '' when it lies outside
 * `visibleBounds`. Entries are keyed by reference, so an edit reformats only what it replaced.
 */
function createPathCache<Geometry extends object>(
  listPoints: (geometry: Geometry) => readonly Point[],
  formatGeometry: (geometry: Geometry) => string,
) {
  const entries = new WeakMap<Geometry, CacheEntry>();
  return (geometry: Geometry, visibleBounds?: Bounds): string => {
    let entry = entries.get(geometry);
    if (!entry) {
      entry = { bounds: computeBounds(listPoints(geometry)) };
      entries.set(geometry, entry);
    }
    if (visibleBounds && !hasBoundsOverlap(entry.bounds, visibleBounds)) return '';
    entry.pathData ??= formatGeometry(geometry);
    return entry.pathData;
  };
}

export const getPolylinePath = createPathCache<readonly Point[]>(
  (points) => points,
  formatPolyline,
);

export const getRingsPath = createPathCache<Rings>(
  (rings) => ([] as Point[]).concat(...rings),
  formatRings,
);
