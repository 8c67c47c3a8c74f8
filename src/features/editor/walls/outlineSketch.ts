import { computeBounds } from '../../../core/geometry/bounds';
import { computeDistance, isSamePoint, type Point } from '../../../core/geometry/point';
import { listBoundsCorners } from '../../../core/geometry/rectangle';
import { getSnapRadiusPx, type SnapTarget } from '../document/snapping';
import { advanceSketch, type PolylineSketch, type SketchStep } from '../tools/polylineSketch';
import type { ToolContext, ToolEvent } from '../tools/tool';
import { listOutlineSnapSources } from './outlineSnapping';

/** Reaching the first point closes an outline, also with snapping switched off. */
function findClosingTarget(points: readonly Point[], point: Point, scale: number) {
  const [first] = points;
  const isClosing =
    first && points.length >= 3 && computeDistance(first, point) <= getSnapRadiusPx(scale);
  return isClosing ? ({ point: first, key: 'first point' } satisfies SnapTarget) : undefined;
}

export function advanceOutline(
  sketch: PolylineSketch,
  event: ToolEvent,
  context: ToolContext,
): SketchStep {
  return advanceSketch(
    sketch,
    event,
    (point) =>
      findClosingTarget(sketch.points, point, context.scale) ??
      context.snapPoint(point, listOutlineSnapSources(sketch.points)),
  );
}

export function isOutlineClosed({ points }: PolylineSketch): boolean {
  return points.length > 3 && isSamePoint(points[0]!, points[points.length - 1]!);
}

/** A rectangle's sketch holds two opposite corners. */
export function advanceRectangle(
  sketch: PolylineSketch,
  event: ToolEvent,
  context: ToolContext,
): SketchStep {
  return advanceSketch(sketch, event, (point) =>
    context.snapPoint(point, listOutlineSnapSources([])),
  );
}

/** Undefined while the corners share a row or a column. */
export function createRectangleRing(corners: readonly Point[]): Point[] | undefined {
  const bounds = computeBounds(corners);
  const hasExtent = bounds.minX < bounds.maxX && bounds.minY < bounds.maxY;
  return hasExtent ? listBoundsCorners(bounds) : undefined;
}
