import { isSamePoint, type Point } from '../../../core/geometry/point';
import type { SnapTarget } from '../document/snapping';
import type { ToolEffects, ToolEvent } from './tool';

/** A polyline that is being drawn. */
export interface PolylineSketch {
  readonly points: readonly Point[];
  /** Where the next vertex would land, while a finger drags it. */
  readonly pendingPoint?: Point;
}

export const EMPTY_SKETCH: PolylineSketch = { points: [] };

export interface SketchStep extends Pick<ToolEffects, 'snap' | 'magnifiedPoint'> {
  readonly sketch: PolylineSketch;
}

export function listSketchPoints({ points, pendingPoint }: PolylineSketch): readonly Point[] {
  return pendingPoint ? [...points, pendingPoint] : points;
}

export function removeLastPoint({ points }: PolylineSketch): PolylineSketch {
  return { points: points.slice(0, -1) };
}

function appendPoint({ points }: PolylineSketch, point: Point): PolylineSketch {
  const lastPoint = points[points.length - 1];
  return { points: lastPoint && isSamePoint(lastPoint, point) ? points : [...points, point] };
}

/** Keeps `sketch` while the finger stays on one snap target, so that it is not drawn again. */
function movePendingPoint(sketch: PolylineSketch, point: Point): PolylineSketch {
  const { points, pendingPoint } = sketch;
  return pendingPoint && isSamePoint(pendingPoint, point)
    ? sketch
    : { points, pendingPoint: point };
}

/**
 * A tap adds a vertex. A drag adds one where it ends and, on an empty sketch, where it starts.
 * The second tap of a double tap adds nothing: the tool decides whether it finishes the sketch.
 */
export function advanceSketch(
  sketch: PolylineSketch,
  event: ToolEvent,
  findSnap: (point: Point) => SnapTarget | undefined,
): SketchStep {
  if (event.type === 'cancel') return { sketch: { points: sketch.points } };
  if (event.type === 'tap' && event.isDouble) return { sketch };
  if (event.type === 'dragStart') {
    if (sketch.points.length > 0) return { sketch };
    return { sketch: appendPoint(sketch, findSnap(event.origin)?.point ?? event.origin) };
  }

  const snap = findSnap(event.point);
  const point = snap?.point ?? event.point;
  return event.type === 'drag'
    ? { sketch: movePendingPoint(sketch, point), snap, magnifiedPoint: point }
    : { sketch: appendPoint(sketch, point), snap };
}
