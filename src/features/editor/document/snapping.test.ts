import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import { createCamera, createRoute, createWall } from '../../../../test/support/data/factories';
import { VERTEX_SNAP_SOURCES } from '../tools/snapSources';

const POINT = { x: 105, y: 105 };
const cameras = [createCamera({ x: 115, y: 105 })];
const routes = [
  createRoute({
    points: [
      { x: 105, y: 111 },
      { x: 500, y: 500 },
    ],
  }),
];
const walls = [
  createWall({
    points: [
      { x: 103, y: 0 },
      { x: 103, y: 400 },
    ],
  }),
];

function snapPoint(...driverArguments: Parameters<typeof createEditorDriver>) {
  const { editor } = createEditorDriver(...driverArguments);
  editor.setScale(driverArguments[1]?.scale ?? 1);
  return editor.getContext().snapPoint(POINT, VERTEX_SNAP_SOURCES)?.point;
}

it.each([
  ['a camera to a closer vertex', { cameras, routes, walls }, { x: 115, y: 105 }],
  ['a vertex to a closer wall', { routes, walls }, { x: 105, y: 111 }],
  ['a wall to the grid', { walls }, { x: 103, y: 105 }],
  ['the 0.5 m grid to nothing', {}, { x: 100, y: 100 }],
])('prefers %s', (_, content, expectedPoint) => {
  expect(snapPoint(content)).toEqual(expectedPoint);
});

it('measures the 12 dp radius on the screen', () => {
  expect(snapPoint({ cameras }, { scale: 2 })).toEqual({ x: 100, y: 100 });
});

it('uses a 1 ft grid in imperial', () => {
  expect(snapPoint({}, { settings: { units: 'imperial' } })?.x).toBeCloseTo(9 * 0.3048 * 40);
});

it('has no grid on an uncalibrated plan', () => {
  expect(snapPoint({ plan: { pxPerMetre: undefined } })).toBeUndefined();
});

it('ignores a hidden layer', () => {
  expect(snapPoint({ walls, plan: { hiddenLayers: ['walls'] } })).toEqual({ x: 100, y: 100 });
});

it('leaves a dragged camera under the finger when it is switched off', () => {
  const driver = createEditorDriver({ cameras });
  driver.editor.store.setState({ isSnappingEnabled: false });

  driver.drag(cameras[0], { x: 203, y: 207 });

  expect(driver.getDocument().cameras).toMatchObject([{ x: 203, y: 207 }]);
});

it('plays the haptic tap only when the target changes', () => {
  const driver = createEditorDriver({ cameras });

  driver.drag(cameras[0], ...[198, 200, 203, 218, 221].map((x) => ({ x, y: 100 })));

  expect(driver.feedback.snapCount).toBe(2);
});
