import { computeBounds } from '../../core/geometry/bounds';
import { findIntersection } from '../../core/geometry/intersection';
import { isSamePoint, type Point } from '../../core/geometry/point';
import { computeSignedArea, listRingEdges } from '../../core/geometry/polygon';
import { createSegmentSearch } from '../../core/geometry/spatialSearch';

const MIN_AREA_PX2 = 4;

/** Says why `points` cannot be an area's outline, in the user's words. */
export function findAreaError(points: readonly Point[]): string | undefined {
  const edges = listRingEdges(points)
    .filter(({ start, end }) => !isSamePoint(start, end))
    .map((edge, index) => ({ ...edge, index }));
  if (edges.length < 3) return 'An area needs at least three corners.';

  const searchEdges = createSegmentSearch(edges);
  const isSelfIntersecting = edges.some((edge) =>
    searchEdges(computeBounds([edge.start, edge.end])).some((other) => {
      const indexGap = other.index - edge.index;
      return indexGap > 1 && indexGap < edges.length - 1 && findIntersection(edge, other);
    }),
  );
  if (isSelfIntersecting) return 'The outline crosses itself. Keep its corners in order.';
  if (Math.abs(computeSignedArea(points)) < MIN_AREA_PX2) {
    return 'The outline encloses nothing. Spread its corners apart.';
  }
  return undefined;
}
