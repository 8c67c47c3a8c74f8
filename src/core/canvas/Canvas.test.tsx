import { act, render } from '@testing-library/react-native';
import { createRef, Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { findCanvas } from '../../../test/support/drivers/canvasDriver';
import { Canvas, type CanvasHandle } from './Canvas';
import { CanvasLayer } from './CanvasLayer';
import { convertToScreen, NO_INSETS } from './viewport';

const START = { x: 200, y: 200 };
const END = { x: 600, y: 400 };

async function renderCanvas({ downResult = undefined, insets = NO_INSETS } = {}) {
  const onPointerEvent = jest.fn((event) => (event.type === 'down' ? downResult : undefined));
  const onRender = jest.fn();
  const ref = createRef<CanvasHandle>();
  render(
    <GestureHandlerRootView>
      <Profiler id="canvas" onRender={onRender}>
        <Canvas
          ref={ref}
          contentSize={{ width: 1000, height: 800 }}
          insets={insets}
          accessibilityLabel="Plan"
          onPointerEvent={onPointerEvent}
        >
          <CanvasLayer>{null}</CanvasLayer>
        </Canvas>
      </Profiler>
    </GestureHandlerRootView>,
  );
  const canvas = await findCanvas();
  const listEventTypes = () => onPointerEvent.mock.calls.map(([event]) => event.type);
  return { canvas, ref, onPointerEvent, onRender, listEventTypes };
}

it('reports a drag as down, move and up', async () => {
  const { canvas, listEventTypes } = await renderCanvas();

  await canvas.drag(START, END);

  expect(listEventTypes()).toEqual(['down', 'move', 'up']);
});

it('reports the touch-down position in plan pixels after a zoom', async () => {
  const { canvas, onPointerEvent } = await renderCanvas();
  await canvas.pinch(2);

  await canvas.press(END);

  expect(onPointerEvent).toHaveBeenLastCalledWith({
    type: 'down',
    point: { x: expect.closeTo(END.x), y: expect.closeTo(END.y) },
    scale: canvas.getViewport().scale,
  });
});

it('reports a tap when the finger trembles', async () => {
  const { canvas, listEventTypes } = await renderCanvas();

  await canvas.drag(START, { x: START.x + 5, y: START.y });

  expect(listEventTypes()).toEqual(['down', 'up', 'tap']);
});

it('reports the second of two quick taps as a double tap', async () => {
  const { canvas, listEventTypes } = await renderCanvas();

  await canvas.doubleTap(START);

  expect(listEventTypes()).toEqual(['down', 'up', 'tap', 'down', 'up', 'doubleTap']);
});

it('cancels the stroke when a second finger lands', async () => {
  const { canvas, listEventTypes } = await renderCanvas();
  await canvas.press(START);

  await canvas.sendTouches('onTouchesDown', [{ x: 300, y: 300 }], 1);

  expect(listEventTypes()).toEqual(['down', 'cancel']);
});

it('pans with one finger when the handler asks for it', async () => {
  const { canvas } = await renderCanvas({ downResult: 'pan' });
  const expectedX = convertToScreen(END, canvas.getViewport()).x;

  await canvas.drag(START, END);

  expect(convertToScreen(START, canvas.getViewport()).x).toBeCloseTo(expectedX);
});

it('reports a tap by a finger that was left to pan', async () => {
  const { canvas, listEventTypes } = await renderCanvas({ downResult: 'pan' });

  await canvas.tap(START);

  expect(listEventTypes()).toEqual(['down', 'tap']);
});

it('renders nothing until a pinch ends', async () => {
  const { canvas, onRender } = await renderCanvas();
  const createFingers = (spanDp: number) => [100, 100 + spanDp].map((x) => ({ x, y: 300 }));
  onRender.mockClear();

  await canvas.sendTouches('onTouchesDown', createFingers(50));
  await canvas.sendTouches('onTouchesMove', createFingers(100));
  await canvas.sendTouches('onTouchesMove', createFingers(150));
  const renderCountDuringPinch = onRender.mock.calls.length;
  await canvas.sendTouches('onTouchesUp', createFingers(150));

  expect(renderCountDuringPinch).toBe(0);
  expect(onRender).toHaveBeenCalled();
});

it('centres a point in the area above the bottom inset', async () => {
  const { canvas, ref } = await renderCanvas({ insets: { ...NO_INSETS, bottom: 200 } });

  act(() => ref.current.centerOn(START));

  expect(convertToScreen(START, canvas.getViewport())).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(200),
  });
});
