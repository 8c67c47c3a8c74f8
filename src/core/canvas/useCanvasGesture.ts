import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { CanvasPointerHandler } from './canvasPointer';
import { PointerDispatcher, type StrokeEvent } from './pointerDispatcher';
import {
  computeGestureViewport,
  hasLeftTapTolerance,
  removeTouches,
  type GestureAnchor,
  type Touch,
} from './touchTracking';
import { convertToPlan, type Viewport, type ViewportLimits } from './viewport';

interface GestureState {
  readonly strokeId: number;
  /** `navigating` lasts from a second finger until every finger has lifted. */
  readonly phase: 'idle' | 'pressed' | 'dragging' | 'navigating';
  readonly touches: readonly Touch[];
  readonly anchor: GestureAnchor;
}

interface CanvasGestureOptions {
  readonly liveViewport: SharedValue<Viewport>;
  readonly initialViewport: Viewport;
  readonly limits: ViewportLimits;
  readonly onPointerEvent: CanvasPointerHandler | undefined;
  readonly onViewportCommit: (viewport: Viewport) => void;
}

/**
 * Pans and zooms `liveViewport` on the UI thread, and reports one-finger strokes to JavaScript.
 * Only the raw touch callbacks are used: a recognizer's threshold would discard the first movement.
 */
export function useCanvasGesture({
  liveViewport,
  initialViewport,
  limits,
  onPointerEvent,
  onViewportCommit,
}: CanvasGestureOptions) {
  const [dispatcher] = useState(() => new PointerDispatcher());
  useLayoutEffect(() => dispatcher.setHandler(onPointerEvent), [dispatcher, onPointerEvent]);

  const gestureState = useSharedValue<GestureState>({
    strokeId: 0,
    phase: 'idle',
    touches: [],
    anchor: { touches: [], viewport: initialViewport },
  });
  // An id, not a flag: the handler's answer may arrive after the next stroke has begun.
  const panningStrokeId = useSharedValue(-1);

  const receiveStrokeEvent = useCallback(
    (strokeId: number, event: StrokeEvent) => {
      const isPanning = dispatcher.dispatchStrokeEvent(event);
      if (isPanning && event.type === 'down') panningStrokeId.set(strokeId);
    },
    [dispatcher, panningStrokeId],
  );

  const config = useMemo(() => {
    const reportStroke = (type: StrokeEvent['type'], strokeId: number, touch?: Touch) => {
      'worklet';
      if (!touch) return;
      const viewport = liveViewport.get();
      const point = convertToPlan(touch, viewport);
      const event = { type, point, scale: viewport.scale, timeMs: Date.now() };
      scheduleOnRN(receiveStrokeEvent, strokeId, event);
    };

    const anchorTouches = (
      strokeId: number,
      phase: GestureState['phase'],
      touches: readonly Touch[],
    ) => {
      'worklet';
      const anchor = { touches, viewport: liveViewport.get() };
      gestureState.set({ strokeId, phase, touches, anchor });
    };

    const onTouchesDown = ({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      const { strokeId, phase, touches } = gestureState.get();
      const nextTouches = removeTouches(touches, changedTouches).concat(changedTouches);
      if (phase === 'pressed' || phase === 'dragging') reportStroke('cancel', strokeId, touches[0]);
      const isSingleTouch = nextTouches.length === 1;
      anchorTouches(strokeId + 1, isSingleTouch ? 'pressed' : 'navigating', nextTouches);
      if (isSingleTouch) reportStroke('down', strokeId + 1, nextTouches[0]);
    };

    const onTouchesMove = ({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      const { strokeId, phase, touches, anchor } = gestureState.get();
      if (phase === 'idle') return;
      const nextTouches = touches.map(
        (touch) => changedTouches.find(({ id }) => id === touch.id) ?? touch,
      );
      if (phase === 'pressed' && !hasLeftTapTolerance(anchor, nextTouches)) return;
      const nextPhase = phase === 'pressed' ? 'dragging' : phase;
      gestureState.set({ strokeId, phase: nextPhase, touches: nextTouches, anchor });
      if (phase === 'navigating' || panningStrokeId.get() === strokeId) {
        liveViewport.set(computeGestureViewport(anchor, nextTouches, limits));
      } else {
        reportStroke('move', strokeId, nextTouches[0]);
      }
    };

    const endGesture = () => {
      'worklet';
      const { strokeId, phase } = gestureState.get();
      const hasNavigated =
        phase === 'navigating' || (phase === 'dragging' && panningStrokeId.get() === strokeId);
      if (hasNavigated) scheduleOnRN(onViewportCommit, liveViewport.get());
      anchorTouches(strokeId, 'idle', []);
    };

    const onTouchesUp = ({ changedTouches }: GestureTouchEvent) => {
      'worklet';
      const { strokeId, phase, touches } = gestureState.get();
      const remainingTouches = removeTouches(touches, changedTouches);
      if (remainingTouches.length > 0) return anchorTouches(strokeId, phase, remainingTouches);
      endGesture();
      if (phase === 'pressed') reportStroke('tap', strokeId, touches[0]);
      if (phase === 'dragging') reportStroke('up', strokeId, touches[0]);
    };

    const onTouchesCancel = () => {
      'worklet';
      const { strokeId, phase, touches } = gestureState.get();
      endGesture();
      if (phase === 'pressed' || phase === 'dragging') reportStroke('cancel', strokeId, touches[0]);
    };

    return {
      testID: 'canvas',
      minDistance: 0,
      onTouchesDown,
      onTouchesMove,
      onTouchesUp,
      onTouchesCancel,
    };
  }, [gestureState, limits, liveViewport, onViewportCommit, panningStrokeId, receiveStrokeEvent]);

  return usePanGesture(config);
}
