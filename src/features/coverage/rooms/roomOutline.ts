import { computeDistance, type Point } from '../../../core/geometry/point';
import { computeSignedArea, isPointInRing } from '../../../core/geometry/polygon';
import { findClosestPointOnSegment } from '../../../core/geometry/polyline';
import type { CoverageScene } from '../scene';
import { SharedTask } from '../sharedTask';
import { createWallGrid } from '../visibility/wallGrid';
import { listAllSegments } from '../visibility/wallSegments';
import { listDoorways } from './doorways';
import { createWallGraph, type WallNode } from './wallGraph';

const MIN_ROOM_AREA_M2 = 1;
const COLLINEAR_TOLERANCE_PX = 0.01;

/** What the walls enclose once door gaps are closed, as clockwise rings. */
export interface EnclosedSpaces {
  /** Smallest first. A free-standing room lies within the outline of the room around it. */
  readonly rooms: readonly Point[][];
  /** Spaces too small to stand in. */
  readonly columns: readonly Point[][];
}

const tasksByScene = new WeakMap<CoverageScene, SharedTask<EnclosedSpaces>>();

export function getEnclosedSpacesTask(scene: CoverageScene): SharedTask<EnclosedSpaces> {
  let task = tasksByScene.get(scene);
  if (!task) {
    task = new SharedTask(findEnclosedSpaces(scene));
    tasksByScene.set(scene, task);
  }
  return task;
}

export function getEnclosedSpaces(scene: CoverageScene): EnclosedSpaces {
  return getEnclosedSpacesTask(scene).finish();
}

/** The outline of the room around `point`, or undefined where no walls enclose it. */
export function findRoomOutline(point: Point, scene: CoverageScene): Point[] | undefined {
  return getEnclosedSpaces(scene).rooms.find((room) => isPointInRing(point, room));
}

function* findEnclosedSpaces(scene: CoverageScene): Generator<number, EnclosedSpaces> {
  const segments = [...listAllSegments(scene.wallGrid.segments), ...(yield* listDoorways(scene))];
  const grid = createWallGrid(segments.map(({ start, end }) => ({ points: [start, end] })));
  const nodes = yield* createWallGraph(grid);
  // The face around a group of walls runs anticlockwise, so its area is negative.
  const faces = (yield* traceFaces(nodes))
    .flatMap(splitIntoLoops)
    .map((ring) => ({ ring, areaM2: computeSignedArea(ring) / scene.pxPerMetre ** 2 }))
    .filter(({ areaM2 }) => areaM2 > 0)
    .sort((first, second) => first.areaM2 - second.areaM2);
  const listRings = (isRoom: boolean) =>
    faces
      .filter(({ areaM2 }) => areaM2 >= MIN_ROOM_AREA_M2 === isRoom)
      .map(({ ring }) => removeCollinearPoints(ring));
  return { rooms: listRings(true), columns: listRings(false) };
}

/** Walks each side of each wall once, always taking the sharpest right turn. */
function* traceFaces(nodes: readonly WallNode[]): Generator<number, WallNode[][]> {
  const walkedTargets = new Map(nodes.map((node) => [node, new Set<WallNode>()]));
  const faces: WallNode[][] = [];
  for (const start of nodes) {
    yield 0;
    for (const second of start.neighbours) {
      const face: WallNode[] = [];
      let node = start;
      let target = second;
      while (!walkedTargets.get(node)!.has(target)) {
        walkedTargets.get(node)!.add(target);
        face.push(node);
        const { neighbours } = target;
        const nextIndex = (neighbours.indexOf(node) + neighbours.length - 1) % neighbours.length;
        node = target;
        target = neighbours[nextIndex]!;
      }
      if (face.length > 0) faces.push(face);
    }
  }
  return faces;
}

/** A face visits a node twice where a wall juts into it. Cutting there leaves simple rings. */
function splitIntoLoops(face: readonly WallNode[]): WallNode[][] {
  const loops: WallNode[][] = [];
  const path: WallNode[] = [];
  const pathIndices = new Map<WallNode, number>();
  for (const node of face) {
    const earlierIndex = pathIndices.get(node);
    if (earlierIndex !== undefined && path[earlierIndex] === node) {
      loops.push(path.splice(earlierIndex));
    }
    pathIndices.set(node, path.length);
    path.push(node);
  }
  return [...loops, path].filter((loop) => loop.length >= 3);
}

function removeCollinearPoints(ring: readonly Point[]): Point[] {
  return ring
    .filter((point, index) => {
      const start = ring[(index + ring.length - 1) % ring.length]!;
      const end = ring[(index + 1) % ring.length]!;
      const closest = findClosestPointOnSegment(point, { start, end });
      return computeDistance(point, closest) > COLLINEAR_TOLERANCE_PX;
    })
    .map(({ x, y }) => ({ x, y }));
}
