import { findIntersection } from '../../../core/geometry/intersection';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { listSegments } from '../../../core/geometry/polyline';
import { filterNearbyShapes, findClosestPoint } from '../document/proximity';
import {
  createVertexSnapSource,
  getSnapRadiusPx,
  snapToGrid,
  snapToWall,
  type SnapContext,
  type SnapSource,
} from '../document/snapping';

/** A line through `origin` along the unit vector `direction`. */
interface Guide {
  readonly origin: Point;
  readonly direction: Point;
}

const snapToCorner = createVertexSnapSource(['walls', 'areas']);

/** On a plan image, an outline follows the drawing, which the grid knows nothing of. */
const snapToBlankGrid: SnapSource = (point, context) =>
  context.document.plan.imageUri === undefined ? snapToGrid(point, context) : undefined;

function moveAlongGuide({ origin, direction }: Guide, distancePx: number): Point {
  return { x: origin.x + direction.x * distancePx, y: origin.y + direction.y * distancePx };
}

function measureAlongGuide({ origin, direction }: Guide, point: Point): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

function projectOntoGuide(guide: Guide, point: Point): Point {
  return moveAlongGuide(guide, measureAlongGuide(guide, point));
}

/** The plan's axes and, for a building drawn at an angle, those of the previous segment. */
function listGuides(origin: Point, previous: Point | undefined): Guide[] {
  const directions = [{ x: 1, y: 0 }];
  if (previous) {
    const lengthPx = computeDistance(previous, origin);
    directions.unshift({
      x: (origin.x - previous.x) / lengthPx,
      y: (origin.y - previous.y) / lengthPx,
    });
  }
  return directions
    .flatMap((direction) => [direction, { x: -direction.y, y: direction.x }])
    .map((direction) => ({ origin, direction }));
}

/** Where `guide` meets a wall within the snap radius of `point`. */
function findWallCrossing(guide: Guide, point: Point, { document, scale }: SnapContext) {
  const radiusPx = getSnapRadiusPx(scale);
  const distancePx = measureAlongGuide(guide, point);
  const stretch = {
    start: moveAlongGuide(guide, distancePx - radiusPx),
    end: moveAlongGuide(guide, distancePx + radiusPx),
  };
  const crossings = filterNearbyShapes(document.walls, point, 2 * radiusPx)
    .flatMap(({ points }) => listSegments(points))
    .flatMap((wall) => findIntersection(stretch, wall) ?? []);
  return findClosestPoint(crossings, point);
}

/** Keeps the next segment square, and ends it on a wall or level with the first point if near. */
function createRightAngleSource(points: readonly Point[]): SnapSource {
  return (point, context) => {
    const [first] = points;
    const last = points[points.length - 1];
    if (!first || !last) return undefined;
    const radiusPx = getSnapRadiusPx(context.scale);
    const guides = listGuides(last, points[points.length - 2]);
    const guideIndex = guides.findIndex(
      (guide) => computeDistance(point, projectOntoGuide(guide, point)) <= radiusPx,
    );
    const guide = guides[guideIndex];
    if (!guide) return undefined;

    const levelWithFirst = projectOntoGuide(guide, first);
    const stop =
      findWallCrossing(guide, point, context) ??
      findClosestPoint([levelWithFirst], projectOntoGuide(guide, point), radiusPx);
    if (stop) return { point: stop, key: `guide stop ${stop.x} ${stop.y}` };
    const gridPoint = snapToBlankGrid(point, context)?.point;
    return { point: projectOntoGuide(guide, gridPoint ?? point), key: `guide ${guideIndex}` };
  };
}

/** The snap sources for the next vertex of a wall or area whose vertices so far are `points`. */
export function listOutlineSnapSources(points: readonly Point[]): SnapSource[] {
  return [snapToCorner, createRightAngleSource(points), snapToWall, snapToBlankGrid];
}
