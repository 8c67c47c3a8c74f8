import { computeBounds, expandBounds } from '../../../core/geometry/bounds';
import { findIntersection } from '../../../core/geometry/intersection';
import { computeDistance, interpolatePoint, type Point } from '../../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../../core/geometry/polyline';
import type { CoverageScene } from '../scene';
import { createWallGrid, listSegmentIndicesNear, listSegmentsNear } from '../visibility/wallGrid';
import { loadWallGraph, type WallNode } from './wallGraph';

/** Between two wall ends that face each other: a double door or a window. */
const MAX_OPENING_M = 3;
/** Between a wall end and the wall ahead of it: a door in a corner. */
const MAX_CORNER_DOOR_M = 1.5;
/** A wall that misses or overshoots another by less than this was meant to meet it. */
const DRAWING_ERROR_M = 0.3;
const MIN_FACING_COSINE = Math.cos(Math.PI / 6);

/** The segments that would close the door gaps of `scene`, so that its rooms have outlines. */
export function* listDoorways(scene: CoverageScene): Generator<number, Segment[]> {
  const { pxPerMetre, wallGrid } = scene;
  const wallEnds = (yield* loadWallGraph(scene)).filter(
    ({ neighbours }) => neighbours.length === 1,
  );
  // One segment per wall end, so the two share their indices.
  const endGrid = createWallGrid(wallEnds.map((end) => ({ points: [end.neighbours[0]!, end] })));

  const targetsByWallEnd = new Map<Point, Point>();
  for (const wallEnd of wallEnds) {
    const position = computeBounds([wallEnd]);
    const facingEnds = listSegmentIndicesNear(
      endGrid,
      expandBounds(position, MAX_OPENING_M * pxPerMetre),
    )
      .map((index) => wallEnds[index]!)
      .filter((other) => isOpening(wallEnd, other, pxPerMetre));
    const walls = listSegmentsNear(
      wallGrid,
      expandBounds(position, MAX_CORNER_DOOR_M * pxPerMetre),
    );
    const [nearest] = [...facingEnds, ...listWallTargets(wallEnd, walls, pxPerMetre)].sort(
      (first, second) => computeDistance(wallEnd, first) - computeDistance(wallEnd, second),
    );
    if (nearest && targetsByWallEnd.get(nearest) !== wallEnd)
      targetsByWallEnd.set(wallEnd, nearest);
    yield 0;
  }
  return Array.from(targetsByWallEnd, ([start, end]) => ({ start, end }));
}

function isOpening(wallEnd: WallNode, other: WallNode, pxPerMetre: number): boolean {
  const previous = wallEnd.neighbours[0]!;
  const dotProduct =
    (wallEnd.x - previous.x) * (other.x - wallEnd.x) +
    (wallEnd.y - previous.y) * (other.y - wallEnd.y);
  if (dotProduct <= 0) return false;
  const widthPx = computeDistance(wallEnd, other);
  const cosine = dotProduct / (widthPx * computeDistance(previous, wallEnd));
  return widthPx <= MAX_OPENING_M * pxPerMetre && cosine >= MIN_FACING_COSINE;
}

function listWallTargets(wallEnd: WallNode, walls: readonly Segment[], pxPerMetre: number) {
  const previous = wallEnd.neighbours[0]!;
  const lengthPx = computeDistance(previous, wallEnd);
  const errorPx = DRAWING_ERROR_M * pxPerMetre;
  if (lengthPx < errorPx) return [];

  const reachFraction = 1 + (MAX_CORNER_DOOR_M * pxPerMetre) / lengthPx;
  const extension = { start: wallEnd, end: interpolatePoint(previous, wallEnd, reachFraction) };
  const targets: Point[] = [];
  for (const wall of walls) {
    const closest = findClosestPointOnSegment(wallEnd, wall);
    const gapPx = computeDistance(wallEnd, closest);
    const isOwnWall = gapPx < errorPx / 1000;
    const target = gapPx <= errorPx ? closest : findIntersection(extension, wall);
    if (target && !isOwnWall) targets.push(target);
  }
  return targets;
}
