import { computeBounds, type Bounds } from '../../../core/geometry/bounds';
import { isSamePoint, type Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';

export interface WallSegment extends Segment {
  /**
   * Present on the sides of a column, which run clockwise around it. From outside these bounds,
   * the sides that face away are hidden by the others and need not be drawn.
   */
  readonly columnBounds?: Bounds;
  /** The latest scan that drew this segment. One that spans several cells is drawn only once. */
  scanId: number;
}

/** Appends the segments of the polyline `points`, leaving out those of zero length. */
export function appendWallSegments(segments: WallSegment[], points: readonly Point[]): void {
  const winding = points.length === 5 ? findColumnWinding(points) : 0;
  const columnBounds = winding === 0 ? undefined : computeBounds(points);
  for (let index = 1; index < points.length; index += 1) {
    const start = points[winding < 0 ? index : index - 1]!;
    const end = points[winding < 0 ? index - 1 : index]!;
    if (start.x === end.x && start.y === end.y) continue;
    segments.push({ start, end, columnBounds, scanId: 0 });
  }
}

/** Of five points: 1 for a closed convex quadrilateral that runs clockwise, -1 for anticlockwise, otherwise 0. */
function findColumnWinding(points: readonly Point[]): number {
  if (!isSamePoint(points[0]!, points[4]!)) return 0;
  let turnSum = 0;
  for (let index = 0; index < 4; index += 1) {
    const start = points[index]!;
    const corner = points[index + 1]!;
    const end = points[(index + 2) % 4]!;
    turnSum += Math.sign(
      (corner.x - start.x) * (end.y - corner.y) - (corner.y - start.y) * (end.x - corner.x),
    );
  }
  return Math.trunc(turnSum / 4);
}
