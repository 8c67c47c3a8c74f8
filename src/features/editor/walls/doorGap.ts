import { clampNumber } from '../../../core/geometry/clamp';
import {
  computeDistance,
  interpolatePoint,
  isSamePoint,
  type Point,
} from '../../../core/geometry/point';
import {
  findClosestPointOnSegment,
  listSegments,
  type Segment,
} from '../../../core/geometry/polyline';
import { createId } from '../../../core/model/createId';
import type { PlanDocument } from '../../../core/model/planDocument';
import type { Wall } from '../../../core/model/wall';
import { TOUCH_RADIUS_DP } from '../document/hitTest';
import { filterNearbyShapes, findClosestPoint } from '../document/proximity';

export const DOOR_WIDTH_M = 0.9;
/** Walls within this of the gap's line are cut together, as where two rooms share a wall. */
const OVERLAP_TOLERANCE_PX = 0.5;
const MIN_REMAINDER_PX = 0.001;

export function findNearestWallSegment(
  { walls }: Pick<PlanDocument, 'walls'>,
  point: Point,
  scale: number,
): Segment | undefined {
  const radiusPx = TOUCH_RADIUS_DP / scale;
  const projections = filterNearbyShapes(walls, point, radiusPx)
    .flatMap(({ points }) => listSegments(points))
    .filter(({ start, end }) => !isSamePoint(start, end))
    .map((segment) => ({ ...findClosestPointOnSegment(point, segment), segment }));
  return findClosestPoint(projections, point, radiusPx)?.segment;
}

/** A gap of `widthPx` around `point`, moved as far as needed to stay within `segment`. */
export function centreGap(segment: Segment, point: Point, widthPx: number): Segment {
  const { start, end } = segment;
  const lengthPx = computeDistance(start, end);
  const halfFraction = Math.min(0.5, widthPx / 2 / lengthPx);
  const fraction = computeDistance(start, findClosestPointOnSegment(point, segment)) / lengthPx;
  const centreFraction = clampNumber(fraction, halfFraction, 1 - halfFraction);
  return {
    start: interpolatePoint(start, end, centreFraction - halfFraction),
    end: interpolatePoint(start, end, centreFraction + halfFraction),
  };
}

/** Removes `gap` from every wall that runs along it. Returns `document` if none does. */
export function cutGap(document: PlanDocument, gap: Segment): PlanDocument {
  const walls = document.walls.flatMap((wall) => cutWall(wall, gap));
  const isUnchanged =
    walls.length === document.walls.length &&
    walls.every((wall, index) => wall === document.walls[index]);
  return isUnchanged ? document : { ...document, walls };
}

function cutWall(wall: Wall, gap: Segment): Wall[] {
  const pieces: Point[][] = [[wall.points[0]!]];
  const extendPiece = (point: Point) => {
    const piece = pieces[pieces.length - 1]!;
    if (computeDistance(piece[piece.length - 1]!, point) > MIN_REMAINDER_PX) piece.push(point);
  };
  for (const segment of listSegments(wall.points)) {
    const overlap = findOverlap(segment, gap);
    if (overlap) {
      extendPiece(overlap.start);
      pieces.push([overlap.end]);
    }
    extendPiece(segment.end);
  }
  if (pieces.length === 1) return [wall];

  // The two ends of a closed wall still meet, so they remain one piece.
  if (isSamePoint(wall.points[0]!, wall.points[wall.points.length - 1]!)) {
    pieces[0] = [...pieces.pop()!, ...pieces[0]!.slice(1)];
  }
  return pieces
    .filter((points) => points.length > 1)
    .map((points, index) => ({ ...wall, id: index === 0 ? wall.id : createId(), points }));
}

/** The part of `segment` that lies along `gap`, in the direction of `segment`. */
function findOverlap(segment: Segment, gap: Segment): Segment | undefined {
  const [start, end] = [gap.start, gap.end]
    .map((point) => findClosestPointOnSegment(point, segment))
    .sort(
      (first, second) =>
        computeDistance(segment.start, first) - computeDistance(segment.start, second),
    ) as [Point, Point];
  const isOnGap = (point: Point) =>
    computeDistance(point, findClosestPointOnSegment(point, gap)) <= OVERLAP_TOLERANCE_PX;
  const isOverlap =
    computeDistance(start, end) > OVERLAP_TOLERANCE_PX && isOnGap(start) && isOnGap(end);
  return isOverlap ? { start, end } : undefined;
}
