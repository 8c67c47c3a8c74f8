import type { Point } from '../geometry/point';

/**
 * A drag is `down`, `move`…, `up`. A tap is `down`, `up`, then `tap` or `doubleTap`.
 * A second finger or a system interruption ends the stroke with `cancel`.
 */
export interface CanvasPointerEvent {
  readonly type: 'down' | 'move' | 'up' | 'cancel' | 'tap' | 'doubleTap';
  /** In plan pixels. */
  readonly point: Point;
  /** Screen dp per plan pixel. */
  readonly scale: number;
}

/**
 * Returning 'pan' for a `down` lets that finger pan the canvas. The stroke then reports only its
 * outcome: `tap` or `doubleTap` if the finger stayed in place, otherwise `cancel`.
 */
export type CanvasPointerHandler = (event: CanvasPointerEvent) => 'pan' | void;
