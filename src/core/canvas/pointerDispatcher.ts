import { computeDistance, type Point } from '../geometry/point';
import type { CanvasPointerEvent, CanvasPointerHandler } from './canvasPointer';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_TOLERANCE_DP = 24;

/** What the UI thread reports about a one-finger stroke. `tap` is a release without travel. */
export interface StrokeEvent extends CanvasPointerEvent {
  readonly type: 'down' | 'move' | 'up' | 'tap' | 'cancel';
  readonly timeMs: number;
}

/**
 * Turns stroke events into the sequences of `CanvasPointerEvent`. Moves are delivered once per
 * frame, so that a slow handler skips positions instead of lagging behind the finger.
 */
export class PointerDispatcher {
  private handler: CanvasPointerHandler | undefined;
  private isPanning = false;
  private downPoint: Point = { x: 0, y: 0 };
  private pendingMove: StrokeEvent | undefined;
  private previousTap: StrokeEvent | undefined;

  setHandler(handler: CanvasPointerHandler | undefined) {
    this.handler = handler;
  }

  /** Returns whether the stroke pans the canvas. */
  dispatchStrokeEvent(event: StrokeEvent): boolean {
    if (event.type === 'move') {
      this.scheduleMove(event);
      return this.isPanning;
    }
    this.flushMove();
    if (event.type === 'down') {
      this.downPoint = event.point;
      this.isPanning = !this.handler || this.emitEvent('down', event) === 'pan';
    } else if (event.type === 'tap') {
      this.dispatchTap({ ...event, point: this.downPoint });
    } else {
      this.previousTap = undefined;
      this.emitEvent(this.isPanning ? 'cancel' : event.type, event);
    }
    return this.isPanning;
  }

  private scheduleMove(event: StrokeEvent) {
    if (this.isPanning) return;
    if (!this.pendingMove) requestAnimationFrame(() => this.flushMove());
    this.pendingMove = event;
  }

  private flushMove() {
    const move = this.pendingMove;
    this.pendingMove = undefined;
    if (move) this.emitEvent('move', move);
  }

  private dispatchTap(tap: StrokeEvent) {
    const isDoubleTap =
      this.previousTap !== undefined &&
      tap.timeMs - this.previousTap.timeMs <= DOUBLE_TAP_INTERVAL_MS &&
      computeDistance(tap.point, this.previousTap.point) * tap.scale <= DOUBLE_TAP_TOLERANCE_DP;
    this.previousTap = isDoubleTap ? undefined : tap;
    if (!this.isPanning) this.emitEvent('up', tap);
    this.emitEvent(isDoubleTap ? 'doubleTap' : 'tap', tap);
  }

  private emitEvent(type: CanvasPointerEvent['type'], { point, scale }: StrokeEvent) {
    return this.handler?.({ type, point, scale });
  }
}
