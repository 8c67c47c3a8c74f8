import type { Point } from '../geometry/point';
import {
  convertToPlan,
  createConstrainedViewport,
  type Viewport,
  type ViewportLimits,
} from './viewport';

// These functions run on the UI thread. A worklet must be declared after those that it calls.

/** Android's touch slop. */
const TAP_TOLERANCE_DP = 8;

/** A finger, in screen dp. */
export interface Touch extends Point {
  readonly id: number;
}

/** Where the fingers and the viewport were when a finger last landed or lifted. */
export interface GestureAnchor {
  readonly touches: readonly Touch[];
  readonly viewport: Viewport;
}

export function removeTouches(touches: readonly Touch[], removed: readonly Touch[]): Touch[] {
  'worklet';
  return touches.filter((touch) => !removed.some(({ id }) => id === touch.id));
}

function computeCentroid(touches: readonly Touch[]): Point {
  'worklet';
  return {
    x: touches.reduce((sum, { x }) => sum + x, 0) / touches.length,
    y: touches.reduce((sum, { y }) => sum + y, 0) / touches.length,
  };
}

function computeSpanDp(touches: readonly Touch[]): number {
  'worklet';
  const centroid = computeCentroid(touches);
  const spanDp = touches.reduce(
    (sum, { x, y }) => sum + Math.hypot(x - centroid.x, y - centroid.y),
    0,
  );
  return Math.max(1, spanDp);
}

export function hasLeftTapTolerance(anchor: GestureAnchor, touches: readonly Touch[]): boolean {
  'worklet';
  const start = computeCentroid(anchor.touches);
  const end = computeCentroid(touches);
  return Math.hypot(end.x - start.x, end.y - start.y) > TAP_TOLERANCE_DP;
}

/** The viewport that keeps the anchored plan position under the fingers. */
export function computeGestureViewport(
  anchor: GestureAnchor,
  touches: readonly Touch[],
  limits: ViewportLimits,
): Viewport {
  'worklet';
  return createConstrainedViewport(
    convertToPlan(computeCentroid(anchor.touches), anchor.viewport),
    computeCentroid(touches),
    (anchor.viewport.scale * computeSpanDp(touches)) / computeSpanDp(anchor.touches),
    limits,
  );
}
