import { computeBounds, type Bounds } from '../../../core/geometry/bounds';
import { isSamePoint, type Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';

/** Parallel arrays, indexed by segment. An object per segment would double the cost of indexing. */
export interface WallSegments {
  readonly starts: readonly Point[];
  readonly ends: readonly Point[];
  /**
   * Present on the sides of a column, which run clockwise around it. From outside these bounds,
   * the sides that face away are hidden by the others and need not be drawn.
   */
  readonly columnBounds: readonly (Bounds | undefined)[];
  /** Contains every segment. */
  readonly bounds: Bounds;
}

export interface Polyline {
  readonly points: readonly Point[];
}

/** The segments of `walls`, leaving out those of zero length. */
export function collectWallSegments(walls: readonly Polyline[]): WallSegments {
  let maxCount = 0;
  for (let index = 0; index < walls.length; index += 1) maxCount += walls[index]!.points.length;
  const starts = new Array<Point>(maxCount);
  const ends = new Array<Point>(maxCount);
  const columnBounds = new Array<Bounds | undefined>(maxCount);
  let count = 0;
  let { minX, minY, maxX, maxY } = computeBounds([]);

  for (let wallIndex = 0; wallIndex < walls.length; wallIndex += 1) {
    let { points } = walls[wallIndex]!;
    const winding = points.length === 5 ? findColumnWinding(points) : 0;
    if (winding !== 0) columnBounds.fill(computeBounds(points), count, count + 4);
    if (winding < 0) points = [...points].reverse();

    let previousX = 0;
    let previousY = 0;
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index]!;
      const { x, y } = point;
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
      if (index > 0 && (x !== previousX || y !== previousY)) {
        starts[count] = points[index - 1]!;
        ends[count] = point;
        count += 1;
      }
      previousX = x;
      previousY = y;
    }
  }
  starts.length = count;
  ends.length = count;
  return { starts, ends, columnBounds, bounds: { minX, minY, maxX, maxY } };
}

export function getSegment({ starts, ends }: WallSegments, index: number): Segment {
  return { start: starts[index]!, end: ends[index]! };
}

export function listAllSegments(segments: WallSegments): Segment[] {
  return segments.starts.map((_, index) => getSegment(segments, index));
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
