import { convertToDegrees, normalizeBearing, offsetByBearing } from '../../core/geometry/angle';
import { computeBounds, expandBounds } from '../../core/geometry/bounds';
import { computeDistance, type Point } from '../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../core/geometry/polyline';
import {
  computeHeadingRad,
  createWallNode,
  listContactPoints,
  type WallNode,
} from '../coverage/rooms/wallGraph';
import type { CoverageScene } from '../coverage/scene';
import { listSegmentsNear } from '../coverage/visibility/wallGrid';

export const WALL_OFFSET_M = 0.1;
/** Two walls within this of a straight line are one wall, not a corner. */
const MIN_CORNER_DEVIATION_DEG = 20;
/** A sharper corner has no room for a camera. */
const MIN_CORNER_ANGLE_DEG = 20;

/** A position just off a wall, and the bearing that faces into the room. */
export interface WallMount extends Point {
  readonly kind: 'wall' | 'corner';
  readonly bearingDeg: number;
  /** The angle between the walls on either side: 180° on a wall, 90° inside a square corner. */
  readonly openAngleDeg: number;
}

/** The mount on the right of `segment`, seen from its start, at `point` on that segment. */
export function createWallMount(point: Point, segment: Segment, pxPerMetre: number): WallMount {
  const facingDeg = convertToDegrees(computeHeadingRad(segment.start, segment.end)) + 90;
  return {
    ...offsetByBearing(point, facingDeg, WALL_OFFSET_M * pxPerMetre),
    kind: 'wall',
    bearingDeg: normalizeBearing(facingDeg),
    openAngleDeg: 180,
  };
}

/** The mount between the wall to the neighbour at `index` and the next wall clockwise. */
export function createCornerMount(
  node: WallNode,
  index: number,
  pxPerMetre: number,
): WallMount | undefined {
  const { neighbours } = node;
  const computeHeadingDeg = (neighbourIndex: number) =>
    convertToDegrees(computeHeadingRad(node, neighbours[neighbourIndex % neighbours.length]!));
  const startDeg = computeHeadingDeg(index);
  const openAngleDeg = (computeHeadingDeg(index + 1) - startDeg + 360) % 360;
  const isStraight = Math.abs(openAngleDeg - 180) < MIN_CORNER_DEVIATION_DEG;
  if (isStraight || openAngleDeg < MIN_CORNER_ANGLE_DEG) return undefined;

  // Along the bisector, an inside corner's mount is the offset away from both walls.
  const halfAngleSine = Math.sin((Math.min(openAngleDeg, 180) * Math.PI) / 360);
  const facingDeg = startDeg + openAngleDeg / 2;
  return {
    ...offsetByBearing(node, facingDeg, (WALL_OFFSET_M * pxPerMetre) / halfAngleSine),
    kind: 'corner',
    bearingDeg: normalizeBearing(facingDeg),
    openAngleDeg,
  };
}

/** The mount within `snapRadiusPx` of `point`, on its side of the wall. Corners come first. */
export function findWallMount(
  point: Point,
  { wallGrid, pxPerMetre }: CoverageScene,
  snapRadiusPx: number,
): WallMount | undefined {
  // A finger that aims at the mount itself must snap at any zoom.
  const radiusPx = snapRadiusPx + WALL_OFFSET_M * pxPerMetre;
  const nearbyWalls = listSegmentsNear(wallGrid, expandBounds(computeBounds([point]), radiusPx));
  const wall = findNearestWall(point, nearbyWalls, radiusPx);
  if (!wall) return undefined;

  const foot = findClosestPointOnSegment(point, wall);
  const junctions = nearbyWalls
    .flatMap((other) => (other === wall ? [] : listContactPoints(wall, other)))
    .filter((junction) => computeDistance(foot, junction) <= radiusPx)
    .sort((first, second) => computeDistance(foot, first) - computeDistance(foot, second));
  for (const junction of junctions) {
    const node = createWallNode(junction, nearbyWalls);
    const mount = createCornerMount(node, findWedgeIndex(node, point), pxPerMetre);
    if (mount) return mount;
  }

  const { start, end } = wall;
  const cross = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return createWallMount(foot, cross >= 0 ? wall : { start: end, end: start }, pxPerMetre);
}

function findNearestWall(point: Point, walls: readonly Segment[], radiusPx: number) {
  let nearest: Segment | undefined;
  let nearestDistancePx = radiusPx;
  for (const wall of walls) {
    const distancePx = computeDistance(point, findClosestPointOnSegment(point, wall));
    if (distancePx > nearestDistancePx) continue;
    nearest = wall;
    nearestDistancePx = distancePx;
  }
  return nearest;
}

/** The index of the last wall of `node` before the direction to `point`, clockwise. */
function findWedgeIndex(node: WallNode, point: Point): number {
  const { neighbours } = node;
  const headingRad = computeHeadingRad(node, point);
  const passedWalls = neighbours.filter((other) => computeHeadingRad(node, other) <= headingRad);
  return (passedWalls.length + neighbours.length - 1) % neighbours.length;
}
