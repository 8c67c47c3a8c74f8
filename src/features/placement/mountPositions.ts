import { computeDistance, interpolatePoint, type Point } from '../../core/geometry/point';
import { isPointInRing } from '../../core/geometry/polygon';
import { createWallGraph, type WallNode } from '../coverage/rooms/wallGraph';
import type { CoverageScene } from '../coverage/scene';
import { createWallGrid } from '../coverage/visibility/wallGrid';
import type { SearchTask } from './searchTask';
import { createCornerMount, createWallMount, findWallMount, type WallMount } from './wallMount';

/** Beyond this many, mounts along walls are spread further apart. */
const MAX_WALL_MOUNT_COUNT = 3000;
/** An outline this near a wall follows it. */
const MAX_WALL_DISTANCE_M = 0.5;

/** Every corner of the walls, then points along both sides of them, about `spacingPx` apart. */
export function listWallMounts(
  nodes: readonly WallNode[],
  spacingPx: number,
  pxPerMetre: number,
): WallMount[] {
  const corners = nodes.flatMap((node) =>
    node.neighbours.flatMap((_, index) => createCornerMount(node, index, pxPerMetre) ?? []),
  );
  const sides = nodes.flatMap((start) => start.neighbours.map((end) => ({ start, end })));
  const totalLengthPx = sides.reduce((sum, { start, end }) => sum + computeDistance(start, end), 0);
  const stepPx = Math.max(spacingPx, totalLengthPx / MAX_WALL_MOUNT_COUNT);

  const flatMounts = sides.flatMap((side) => {
    const mountCount = Math.round(computeDistance(side.start, side.end) / stepPx);
    return Array.from({ length: mountCount }, (_, index) => {
      const point = interpolatePoint(side.start, side.end, (index + 0.5) / mountCount);
      return createWallMount(point, side, pxPerMetre);
    });
  });
  return [...corners, ...flatMounts];
}

/**
 * Positions just inside `outline`, for posts around an open area such as a yard. An outline that
 * mostly follows walls is a room, and gets none.
 */
export function* listOutlineMounts(
  outline: readonly Point[],
  spacingPx: number,
  scene: CoverageScene,
): SearchTask<WallMount[]> {
  const nodes = yield* createWallGraph(createWallGrid([{ points: [...outline, outline[0]!] }]));
  const mounts = listWallMounts(nodes, spacingPx, scene.pxPerMetre).filter((mount) =>
    isPointInRing(mount, outline),
  );
  const openMounts = mounts.filter(
    (mount) => !findWallMount(mount, scene, MAX_WALL_DISTANCE_M * scene.pxPerMetre),
  );
  return openMounts.length > mounts.length / 2 ? openMounts : [];
}
