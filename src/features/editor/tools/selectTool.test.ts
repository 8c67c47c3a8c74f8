import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import {
  createArea,
  createCamera,
  createHeadEnd,
  createLabel,
  createRectangle,
  createRoute,
  createWall,
} from '../../../../test/support/data/factories';
import { collectIds } from '../../../core/collections/collectIds';
import { removeSelectedVertex, selectTool } from './selectTool';

const START = { x: 100, y: 100 };
const CORNER = { x: 500, y: 100 };
const END = { x: 500, y: 500 };
const ON_FIRST_SEGMENT = { x: 200, y: 104 };
const FIRST_MIDPOINT = { x: 300, y: 100 };
const camera = createCamera(START);
const recorder = createHeadEnd(END);
const route = createRoute({
  cameraId: camera.id,
  headEndId: recorder.id,
  points: [START, CORNER, END],
});
const cabledCamera = { cameras: [camera], headEnds: [recorder], routes: [route] };

describe('tapping', () => {
  it.each([
    ['cameras', camera, START],
    ['headEnds', recorder, END],
    ['labels', createLabel(START), START],
    ['routes', route, ON_FIRST_SEGMENT],
    ['walls', createWall({ points: [START, CORNER] }), ON_FIRST_SEGMENT],
    ['areas', createArea(), START],
  ])('selects one of the %s', (collectionName, entity, point) => {
    const driver = createEditorDriver({ [collectionName]: [entity] });

    driver.tap(point);

    expect(driver.getSelectedIds()).toEqual([entity.id]);
  });

  it('prefers a camera to the route that starts under it', () => {
    const driver = createEditorDriver(cabledCamera);

    driver.tap(START);

    expect(driver.getSelectedIds()).toEqual([camera.id]);
  });

  it('reaches 22 dp from a camera at any zoom', () => {
    const driver = createEditorDriver({ cameras: [camera] }, { scale: 0.1 });

    driver.tap({ x: 310, y: 100 });

    expect(driver.getSelectedIds()).toEqual([camera.id]);
  });

  it('selects the closest camera of a cluster that holds the selected one', () => {
    const cameras = [100, 118, 138].map((x) => createCamera({ x, y: 100 }));
    const driver = createEditorDriver({ cameras });

    driver.tap(cameras[0], cameras[1]);

    expect(driver.getSelectedIds()).toEqual([cameras[1].id]);
  });

  it('deselects on empty canvas', () => {
    const driver = createEditorDriver(cabledCamera);

    driver.tap(START, { x: 900, y: 700 });

    expect(driver.getSelectedIds()).toEqual([]);
  });

  it('ignores a hidden layer', () => {
    const driver = createEditorDriver({ cameras: [camera], plan: { hiddenLayers: ['cameras'] } });

    driver.tap(START);

    expect(driver.getSelectedIds()).toEqual([]);
  });

  it('steps through the routes that share a path', () => {
    const routes = [
      route,
      createRoute({ points: route.points }),
      createRoute({ points: route.points }),
    ];
    const driver = createEditorDriver({ routes });

    const selectedIds = routes.flatMap(() => {
      driver.tap(FIRST_MIDPOINT);
      return driver.getSelectedIds();
    });

    expect(selectedIds).toEqual(routes.map(({ id }) => id));
  });
});

describe('dragging', () => {
  it.each([
    ['empty canvas', { x: 900, y: 700 }],
    ['an unselected route', ON_FIRST_SEGMENT],
  ])('pans from %s', (_, point) => {
    const driver = createEditorDriver(cabledCamera);

    expect(driver.press(point)).toBe('pan');
  });

  it('moves the end of a route with its camera', () => {
    const driver = createEditorDriver(cabledCamera);

    driver.drag(START, { x: 100, y: 300 });

    expect(driver.getDocument().routes[0].points).toEqual([{ x: 100, y: 300 }, CORNER, END]);
  });

  it('moves the end of a route with its head-end', () => {
    const driver = createEditorDriver(cabledCamera);

    driver.drag(END, { x: 700, y: 500 });

    expect(driver.getDocument().routes[0].points).toEqual([START, CORNER, { x: 700, y: 500 }]);
  });

  it('keeps the attached ends in position when only the route is moved', () => {
    const driver = createEditorDriver(cabledCamera);
    driver.tap(ON_FIRST_SEGMENT);

    driver.drag({ x: 400, y: 100 }, { x: 400, y: 200 });

    expect(driver.getDocument().routes[0].points).toEqual([START, { x: 500, y: 200 }, END]);
  });

  it('moves a whole selection as one history entry', () => {
    const label = createLabel(CORNER);
    const driver = createEditorDriver({ cameras: [camera], labels: [label] });
    driver.editor.selectEntities(collectIds([camera, label]));

    driver.drag(START, { x: 100, y: 150 }, { x: 100, y: 200 });

    expect(driver.getDocument()).toMatchObject({ cameras: [{ y: 200 }], labels: [{ y: 200 }] });
    expect(driver.editor.getState().history.past).toHaveLength(1);
  });

  it('drafts only the dragged camera and its route', () => {
    const otherContent = {
      cameras: [camera, createCamera({ x: 900 })],
      routes: [route, createRoute()],
    };
    const driver = createEditorDriver({ ...cabledCamera, ...otherContent });
    driver.press(START);

    driver.moveTo({ x: 100, y: 300 });

    expect(driver.editor.getState().draft?.changedIds).toEqual(collectIds([camera, route]));
  });

  it('rolls back when it is cancelled', () => {
    const driver = createEditorDriver(cabledCamera);
    const initialDocument = driver.getDocument();
    driver.press(START);
    driver.moveTo({ x: 100, y: 300 });

    driver.cancel();

    expect(driver.getDocument()).toBe(initialDocument);
    expect(driver.editor.getState().draft).toBeUndefined();
  });
});

describe('vertices', () => {
  function createDriverWithSelectedRoute() {
    const driver = createEditorDriver(cabledCamera);
    driver.tap(ON_FIRST_SEGMENT);
    return driver;
  }

  it('moves one by its handle', () => {
    const driver = createDriverWithSelectedRoute();

    driver.drag(CORNER, { x: 600, y: 200 });

    expect(driver.getDocument().routes[0].points).toEqual([START, { x: 600, y: 200 }, END]);
  });

  it('adds one by dragging the middle of a segment', () => {
    const driver = createDriverWithSelectedRoute();

    driver.drag(FIRST_MIDPOINT, { x: 300, y: 200 });

    expect(driver.getDocument().routes[0].points).toEqual([START, { x: 300, y: 200 }, CORNER, END]);
  });

  it('removes the one that was tapped', () => {
    const driver = createDriverWithSelectedRoute();
    driver.tap(CORNER);

    driver.editor.updateTool(selectTool, removeSelectedVertex);

    expect(driver.getDocument().routes[0].points).toEqual([START, END]);
  });

  it('keeps the last two of a route', () => {
    const driver = createEditorDriver({ routes: [createRoute({ points: [START, CORNER] })] });
    driver.tap(ON_FIRST_SEGMENT, CORNER);

    driver.editor.updateTool(selectTool, removeSelectedVertex);

    expect(driver.getDocument().routes[0].points).toEqual([START, CORNER]);
  });

  it('assigns a loose end to the head-end that it is dropped on', () => {
    const driver = createEditorDriver({
      headEnds: [recorder],
      routes: [createRoute({ points: [START, CORNER] })],
    });
    driver.tap(ON_FIRST_SEGMENT);

    driver.drag(CORNER, { x: 505, y: 495 });

    expect(driver.getDocument().routes).toMatchObject([
      { headEndId: recorder.id, points: [START, END] },
    ]);
  });

  it('keeps a closed wall closed when its first vertex is moved', () => {
    const corners = createRectangle(START);
    const driver = createEditorDriver({ walls: [createWall({ points: [...corners, START] })] });
    driver.tap(ON_FIRST_SEGMENT);

    driver.drag(START, { x: 40, y: 40 });

    const { points } = driver.getDocument().walls[0];
    expect([points[0], points[4]]).toEqual([
      { x: 40, y: 40 },
      { x: 40, y: 40 },
    ]);
  });

  it('refuses to collapse a route to one point', () => {
    const driver = createEditorDriver({ routes: [createRoute({ points: [START, CORNER] })] });
    driver.tap(ON_FIRST_SEGMENT);

    driver.drag(CORNER, START);

    expect(driver.getDocument().routes[0].points).toEqual([START, CORNER]);
  });
});

it('drops a vertex drag when another finger undoes an edit of the same route', () => {
  const driver = createEditorDriver(cabledCamera);
  driver.tap(ON_FIRST_SEGMENT);
  driver.drag(FIRST_MIDPOINT, { x: 300, y: 200 });
  driver.press(CORNER);
  driver.moveTo({ x: 600, y: 100 });

  driver.editor.undo();
  driver.release({ x: 600, y: 100 });

  expect(driver.getDocument().routes).toEqual([route]);
});

describe('in a crowd of cameras', () => {
  const cameras = [100, 110, 120, 130].map((x) => createCamera({ x, y: 100 }));

  it('a drag pans', () => {
    const driver = createEditorDriver({ cameras });

    expect(driver.press(START)).toBe('pan');
  });

  it('a drag moves the selected camera', () => {
    const driver = createEditorDriver({ cameras });
    driver.tap(START);

    driver.drag(START, END);

    expect(driver.getDocument().cameras[0]).toMatchObject(END);
  });
});
