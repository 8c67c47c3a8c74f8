import { computeDistance, type Point } from '../../../core/geometry/point';
import { computeSignedArea, isPointInRing } from '../../../core/geometry/polygon';
import { findClosestPointOnSegment } from '../../../core/geometry/polyline';
import type { CoverageScene } from '../scene';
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

const spacesByScene = new WeakMap<CoverageScene, EnclosedSpaces>();

export function getEnclosedSpaces(scene: CoverageScene): EnclosedSpaces {
  let spaces = spacesByScene.get(scene);
  if (!spaces) {
    spaces = findEnclosedSpaces(scene);
    spacesByScene.set(scene, spaces);
  }
  return spaces;
}

/** The outline of the room around `point`, or undefined where no walls enclose it. */
export function findRoomOutline(point: Point, scene: CoverageScene): Point[] | undefined {
  return getEnclosedSpaces(scene).rooms.find((room) => isPointInRing(point, room));
}

function findEnclosedSpaces(scene: CoverageScene): EnclosedSpaces {
  const nodes = createWallGraph([...scene.segments, ...listDoorways(scene)]);
  // The face around a group of walls runs anticlockwise, so its area is negative.
  const faces = traceFaces(nodes)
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
function traceFaces(nodes: readonly WallNode[]): WallNode[][] {
  const walkedTargets = new Map(nodes.map((node) => [node, new Set<WallNode>()]));
  const faces: WallNode[][] = [];
  for (const start of nodes) {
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
