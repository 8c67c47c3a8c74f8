import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CanvasViewProvider } from '../../../src/core/canvas/CanvasViewProvider';
import { convertToScreen, type Viewport } from '../../../src/core/canvas/viewport';
import type { Point } from '../../../src/core/geometry/point';

export const CANVAS_SIZE = { width: 390, height: 600 };

/** Lays out the topmost canvas and returns touch actions on it. Points are in plan pixels. */
export async function findCanvas() {
  const element = (await screen.findAllByTestId('canvas')).at(-1)!;
  await act(async () => {
    fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...CANVAS_SIZE } } });
  });

  const getView = () => element.findAllByType(CanvasViewProvider)[0].props;
  const getViewport = (): Viewport => getView().viewport;

  const sendTouches = (callbackName: string, screenPoints: Point[], firstId = 0) =>
    act(async () => {
      const changedTouches = screenPoints.map((point, index) => ({
        id: firstId + index,
        ...point,
      }));
      getByGestureTestId('canvas').config[callbackName]({ changedTouches });
      await Promise.resolve();
      await new Promise((resolve) => requestAnimationFrame(resolve));
    });

  let fingerPoint = { x: 0, y: 0 };
  const sendFinger = (callbackName: string, planPoint: Point) => {
    fingerPoint = convertToScreen(planPoint, getView().liveViewport.get());
    return sendTouches(callbackName, [fingerPoint]);
  };

  const press = (point: Point) => sendFinger('onTouchesDown', point);
  const moveTo = (point: Point) => sendFinger('onTouchesMove', point);
  const release = () => sendTouches('onTouchesUp', [fingerPoint]);

  /** Fixes the clock, so that the speed of the test decides nothing about double taps. */
  const tapAtTime = async (point: Point, timeMs: number) => {
    await press(point);
    await act(async () => {
      const clock = jest.spyOn(Date, 'now').mockReturnValue(timeMs);
      getByGestureTestId('canvas').config.onTouchesUp({ changedTouches: [{ id: 0 }] });
      clock.mockRestore();
    });
  };
  let clockMs = 0;

  return {
    getViewport,
    sendTouches,
    press,
    moveTo,
    release,
    tap: (point: Point) => tapAtTime(point, (clockMs += 1000)),
    async doubleTap(point: Point) {
      await tapAtTime(point, (clockMs += 1000));
      await tapAtTime(point, (clockMs += 100));
    },
    async drag(start: Point, ...points: Point[]) {
      await press(start);
      for (const point of points) await moveTo(point);
      await release();
    },
    /** Zooms by `factor` around the centre of the canvas. */
    async pinch(factor: number) {
      const createFingers = (offsetDp: number) =>
        [-offsetDp, offsetDp].map((x) => ({
          x: CANVAS_SIZE.width / 2 + x,
          y: CANVAS_SIZE.height / 2,
        }));
      await sendTouches('onTouchesDown', createFingers(40));
      await sendTouches('onTouchesMove', createFingers(40 * factor));
      await sendTouches('onTouchesUp', createFingers(40 * factor));
    },
  };
}
