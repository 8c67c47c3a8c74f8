import { computeBounds, expandBounds } from '../../../core/geometry/bounds';
import { findIntersection } from '../../../core/geometry/intersection';
import { computeDistance, isSamePoint, type Point } from '../../../core/geometry/point';
import { findClosestPointOnSegment, type Segment } from '../../../core/geometry/polyline';
import type { CoverageScene } from '../scene';
import { SharedTask } from '../sharedTask';
import { listSegmentIndicesNear, type WallGrid } from '../visibility/wallGrid';
import { listAllSegments } from '../visibility/wallSegments';

/** Points that round to the same multiple of this are one node. */
const NODE_TOLERANCE_PX = 0.001;

/** A wall's end, corner or junction. Walls of the graph meet only at nodes. */
export interface WallNode extends Point {
  /** Sorted clockwise by `computeHeadingRad`. */
  readonly neighbours: WallNode[];
}

const tasksByScene = new WeakMap<CoverageScene, SharedTask<WallNode[]>>();

/** The graph of the scene's own walls, which is built once. */
export function loadWallGraph(scene: CoverageScene): Generator<number, readonly WallNode[]> {
  let task = tasksByScene.get(scene);
  if (!task) {
    task = new SharedTask(createWallGraph(scene.wallGrid));
    tasksByScene.set(scene, task);
  }
  return task.resume();
}

/** The bearing from `origin` to `target`, unrounded, from -π to π. */
export function computeHeadingRad(origin: Point, target: Point): number {
  return Math.atan2(target.x - origin.x, origin.y - target.y);
}

/** Splits the segments of `grid` wherever they cross, touch or overlap, and merges duplicates. */
export function* createWallGraph(grid: WallGrid): Generator<number, WallNode[]> {
  const nodesByKey = new Map<string, WallNode>();
  const getNode = ({ x, y }: Point) => {
    const key = `${Math.round(x / NODE_TOLERANCE_PX)} ${Math.round(y / NODE_TOLERANCE_PX)}`;
    let node = nodesByKey.get(key);
    if (!node) {
      node = { x, y, neighbours: [] };
      nodesByKey.set(key, node);
    }
    return node;
  };

  for (const points of yield* splitSegments(grid)) {
    yield 0;
    let previous: WallNode | undefined;
    for (const node of points.map(getNode)) {
      if (previous && previous !== node && !node.neighbours.includes(previous)) {
        node.neighbours.push(previous);
        previous.neighbours.push(node);
      }
      previous = node;
    }
  }

  const nodes = [...nodesByKey.values()];
  for (const node of nodes) if (node.neighbours.length > 1) sortNeighbours(node);
  return nodes;
}

function sortNeighbours(node: WallNode): void {
  node.neighbours.sort(
    (first, second) => computeHeadingRad(node, first) - computeHeadingRad(node, second),
  );
}

/** The node that a graph of `segments` would have at `point`, without building that graph. */
export function createWallNode(point: Point, segments: readonly Segment[]): WallNode {
  const neighbours = segments
    .filter((segment) => isOnSegment(point, segment))
    .flatMap(({ start, end }) => [start, end])
    .filter((end) => computeDistance(point, end) > NODE_TOLERANCE_PX)
    .map(({ x, y }) => ({ x, y, neighbours: [] }));
  const node = { x: point.x, y: point.y, neighbours };
  sortNeighbours(node);
  return node;
}

/** Each segment as a polyline through every point at which another segment meets it. */
function* splitSegments(grid: WallGrid): Generator<number, Point[][]> {
  const segments = listAllSegments(grid.segments);
  const polylines = segments.map(({ start, end }) => [start, end]);
  for (let index = 0; index < segments.length; index += 1) {
    const segment = segments[index]!;
    const { start, end } = segment;
    const bounds = expandBounds(computeBounds([start, end]), NODE_TOLERANCE_PX);
    for (const otherIndex of listSegmentIndicesNear(grid, bounds)) {
      if (otherIndex <= index) continue;
      const other = segments[otherIndex]!;
      for (const point of listContactPoints(segment, other)) {
        if (!isEndPoint(point, segment)) polylines[index]!.push(point);
        if (!isEndPoint(point, other)) polylines[otherIndex]!.push(point);
      }
    }
    if (polylines[index]!.length > 2) {
      polylines[index]!.sort(
        (first, second) => computeDistance(start, first) - computeDistance(start, second),
      );
    }
    yield 0;
  }
  return polylines;
}

function isEndPoint(point: Point, { start, end }: Segment): boolean {
  return isSamePoint(point, start) || isSamePoint(point, end);
}

export function listContactPoints(first: Segment, second: Segment): Point[] {
  if (!isNearBounds(first, second)) return [];
  const points: Point[] = [];
  if (isOnSegment(first.start, second)) points.push(first.start);
  if (isOnSegment(first.end, second)) points.push(first.end);
  if (isOnSegment(second.start, first)) points.push(second.start);
  if (isOnSegment(second.end, first)) points.push(second.end);
  if (points.length > 0) return points;
  const crossing = findIntersection(first, second);
  return crossing ? [crossing] : [];
}

function isOnSegment(point: Point, segment: Segment): boolean {
  if (isEndPoint(point, segment)) return true;
  return (
    isNearBounds({ start: point, end: point }, segment) &&
    computeDistance(point, findClosestPointOnSegment(point, segment)) <= NODE_TOLERANCE_PX
  );
}

/** A quick test that most pairs fail: whether the two bounding boxes touch. */
function isNearBounds(first: Segment, second: Segment): boolean {
  return (
    hasRangeOverlap(first.start.x, first.end.x, second.start.x, second.end.x) &&
    hasRangeOverlap(first.start.y, first.end.y, second.start.y, second.end.y)
  );
}

function hasRangeOverlap(
  firstStart: number,
  firstEnd: number,
  secondStart: number,
  secondEnd: number,
) {
  const min = (firstStart < firstEnd ? firstStart : firstEnd) - NODE_TOLERANCE_PX;
  const max = (firstStart < firstEnd ? firstEnd : firstStart) + NODE_TOLERANCE_PX;
  return (secondStart >= min || secondEnd >= min) && (secondStart <= max || secondEnd <= max);
}
