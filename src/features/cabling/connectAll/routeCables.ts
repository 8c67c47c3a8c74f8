import { groupBy } from '../../../core/collections/groupBy';
import { computeBounds, expandBounds, hasBoundsOverlap } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import { listSegments } from '../../../core/geometry/polyline';
import { filterShapesInBounds } from '../../../core/geometry/shapeIndex';
import type { PlanContent } from '../../../core/model/planDocument';
import type { Assignment } from './assignHeadEnds';
import { CableRouter } from './CableRouter';
import { Courtyards } from './Courtyards';
import type { RoutingFrame } from './routingFrame';

/** Takes in the walls that devices are mounted on. */
const ROUTING_MARGIN_M = 1.5;

export interface RoutedCable extends Assignment {
  /** In plan pixels, from the source to the head-end. */
  readonly points: Point[];
}

/**
 * Routes `assignments` in order. Each head-end gets a router that holds only the walls and cables
 * around its own sources, so the cost per cable does not grow with the size of the site.
 */
export function routeCables(
  assignments: readonly Assignment[],
  { walls, routes }: Pick<PlanContent, 'walls' | 'routes'>,
  frame: RoutingFrame,
): RoutedCable[] {
  const convertShape = ({ points }: { points: readonly Point[] }) => ({
    points: points.map(frame.convertToFrame),
  });
  const frameWalls = walls.map(convertShape);
  const courtyards = new Courtyards(frameWalls.flatMap(({ points }) => listSegments(points)));
  const cables = routes
    .map(convertShape)
    .map(({ points }) => ({ points, bounds: computeBounds(points) }));

  return [...groupBy(assignments, ({ headEnd }) => headEnd)].flatMap(([headEnd, group]) => {
    const end = frame.convertToFrame(headEnd);
    const starts = group.map(({ source }) => frame.convertToFrame(source));
    const bounds = expandBounds(computeBounds([end, ...starts]), ROUTING_MARGIN_M);
    const router = new CableRouter(
      filterShapesInBounds(frameWalls, bounds).flatMap(({ points }) => listSegments(points)),
      courtyards,
    );
    for (const cable of cables) {
      if (hasBoundsOverlap(cable.bounds, bounds)) router.addCable(cable.points);
    }

    return group.map(({ source }, index) => {
      const path = router.findPath(starts[index]!, end);
      router.addCable(path);
      cables.push({ points: path, bounds: computeBounds(path) });
      const corners = path.slice(1, -1).map(frame.convertToPlan);
      const points = [source, ...corners, headEnd].map(({ x, y }) => ({ x, y }));
      return { source, headEnd, points };
    });
  });
}
