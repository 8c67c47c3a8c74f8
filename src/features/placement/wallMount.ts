import { convertToDegrees, normalizeBearing, offsetByBearing } from '../../core/geometry/angle';
import { findIntersection } from '../../core/geometry/intersection';
import { computeDistance, interpolatePoint, type Point } from '../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../core/geometry/polyline';
import { computeHeadingRad, getWallGraph, type WallNode } from '../coverage/rooms/wallGraph';
import type { CoverageScene } from '../coverage/scene';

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
  scene: CoverageScene,
  snapRadiusPx: number,
): WallMount | undefined {
  // A finger that aims at the mount itself must snap at any zoom.
  const radiusPx = snapRadiusPx + WALL_OFFSET_M * scene.pxPerMetre;
  return (
    findCornerMount(point, scene, radiusPx * Math.SQRT2) ?? findFlatMount(point, scene, radiusPx)
  );
}

function findCornerMount(point: Point, scene: CoverageScene, radiusPx: number) {
  let nearest: WallMount | undefined;
  let nearestDistancePx = radiusPx;
  for (const node of getWallGraph(scene)) {
    const distancePx = computeDistance(point, node);
    if (distancePx > nearestDistancePx) continue;
    const headingRad = computeHeadingRad(node, point);
    const { neighbours } = node;
    const passedWalls = neighbours.filter((other) => computeHeadingRad(node, other) <= headingRad);
    const index = (passedWalls.length + neighbours.length - 1) % neighbours.length;
    const mount = createCornerMount(node, index, scene.pxPerMetre);
    if (mount && !isWallBetween(point, mount, scene)) {
      nearest = mount;
      nearestDistancePx = distancePx;
    }
  }
  return nearest;
}

/** A wall that `point` itself lies on does not count. */
function isWallBetween(point: Point, mount: Point, { segments }: CoverageScene): boolean {
  const path = { start: interpolatePoint(point, mount, 0.001), end: mount };
  return segments.some((wall) => findIntersection(path, wall));
}

function findFlatMount(point: Point, { segments, pxPerMetre }: CoverageScene, radiusPx: number) {
  let nearest: WallMount | undefined;
  let nearestDistancePx = radiusPx;
  for (const segment of segments) {
    const closest = findClosestPointOnSegment(point, segment);
    const distancePx = computeDistance(point, closest);
    if (distancePx > nearestDistancePx) continue;
    const { start, end } = segment;
    const cross = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
    nearest = createWallMount(
      closest,
      cross >= 0 ? segment : { start: end, end: start },
      pxPerMetre,
    );
    nearestDistancePx = distancePx;
  }
  return nearest;
}
