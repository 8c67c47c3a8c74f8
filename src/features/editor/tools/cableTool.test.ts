import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import { createCamera, createHeadEnd, createRoute } from '../../../../test/support/data/factories';
import { getToolState } from '../store/editorState';
import { cableTool, completeCable, finishCable, type RouteEndsAnswer } from './cableTool';
import { suggestRouteEnds } from './routeEndsSuggestion';

const CAMERA_POSITION = { x: 103, y: 107 };
const CORNER = { x: 400, y: 100 };
const RECORDER_POSITION = { x: 403, y: 407 };
const FREE_POSITION = { x: 800, y: 100 };
const camera = createCamera(CAMERA_POSITION);
const recorder = createHeadEnd(RECORDER_POSITION);

function createDriver(content = {}) {
  const driver = createEditorDriver(
    { cameras: [camera], headEnds: [recorder], ...content },
    { tool: cableTool },
  );
  return { ...driver, getToolState: () => getToolState(driver.editor.getState(), cableTool) };
}

const expectedRoute = {
  cameraId: camera.id,
  headEndId: recorder.id,
  points: [CAMERA_POSITION, CORNER, RECORDER_POSITION],
};

it('needs no question for a cable from a camera to a head-end', () => {
  const driver = createDriver();

  driver.tap({ x: 110, y: 110 }, CORNER, { x: 410, y: 410 });

  expect(driver.getDocument().routes).toMatchObject([expectedRoute]);
});

it('stores a cable drawn from the head-end as running from the camera', () => {
  const driver = createDriver();

  driver.tap(recorder, CORNER, camera);

  expect(driver.getDocument().routes).toMatchObject([expectedRoute]);
});

it('draws a straight cable with one drag', () => {
  const driver = createDriver();

  driver.drag(camera, CORNER, recorder);

  expect(driver.getDocument().routes).toMatchObject([
    { points: [CAMERA_POSITION, RECORDER_POSITION] },
  ]);
});

it('attaches the ends while snapping is switched off', () => {
  const driver = createDriver();
  driver.editor.store.setState({ isSnappingEnabled: false });

  driver.tap({ x: 110, y: 110 }, CORNER, { x: 410, y: 410 });

  expect(driver.getDocument().routes).toMatchObject([expectedRoute]);
});

it('asks only for the head-end after a double tap on free space', () => {
  const driver = createDriver();
  driver.tap(camera);

  driver.doubleTap(FREE_POSITION);

  expect(driver.getToolState().drawnRoute).toMatchObject({
    points: [CAMERA_POSITION, FREE_POSITION],
    cameraId: camera.id,
    headEndId: undefined,
  });
});

it('creates the head-end at the last vertex, in the same history entry as the route', () => {
  const driver = createDriver({ headEnds: [] });
  driver.tap(camera);
  driver.doubleTap(FREE_POSITION);

  driver.editor.updateTool(cableTool, (state, context) =>
    completeCable(state, context, suggestRouteEnds(state.drawnRoute!, context)),
  );

  const { headEnds, routes } = driver.getDocument();
  expect(headEnds).toMatchObject([{ kind: 'recorder', ...FREE_POSITION }]);
  expect(routes).toMatchObject([{ cameraId: camera.id, headEndId: headEnds[0].id }]);
  expect(driver.editor.getState().history.past).toHaveLength(1);
});

it('needs no question for a cable to a head-end on a plan without cameras', () => {
  const driver = createDriver({ cameras: [] });

  driver.tap(FREE_POSITION, recorder);

  expect(driver.getDocument().routes).toMatchObject([{ cameraId: null, headEndId: recorder.id }]);
});

describe('drawn in free space', () => {
  const NEAR_CAMERA = { x: 140, y: 100 };
  const NEAR_RECORDER = { x: 400, y: 360 };
  const bothEnds: RouteEndsAnswer = { cameraId: camera.id, headEndId: recorder.id };

  it.each([
    ['from the camera', NEAR_CAMERA, NEAR_RECORDER],
    ['from the head-end', NEAR_RECORDER, NEAR_CAMERA],
  ])('extends to the chosen camera and head-end when drawn %s', (_, first, last) => {
    const driver = createDriver();
    driver.tap(first);
    driver.doubleTap(last);

    driver.editor.updateTool(cableTool, (state, context) =>
      completeCable(state, context, bothEnds),
    );

    expect(driver.getDocument().routes).toMatchObject([
      { points: [CAMERA_POSITION, NEAR_CAMERA, NEAR_RECORDER, RECORDER_POSITION] },
    ]);
  });

  it.each([
    ['a camera that it just missed', NEAR_CAMERA, camera.id],
    ['no camera that is far away', CORNER, null],
  ])('suggests %s', (_, first, expectedCameraId) => {
    const driver = createDriver();
    driver.tap(first);
    driver.doubleTap(FREE_POSITION);

    const answer = suggestRouteEnds(driver.getToolState().drawnRoute!, driver.editor.getContext());

    expect(answer.cameraId).toBe(expectedCameraId);
  });
});

it('does not finish a cable of one vertex', () => {
  const driver = createDriver();
  driver.tap(camera);

  driver.editor.updateTool(cableTool, finishCable);

  expect(driver.getToolState()).toEqual({ sketch: { points: [CAMERA_POSITION] } });
});

it('keeps the vertices when a second finger starts to pan', () => {
  const driver = createDriver();
  driver.tap(camera, CORNER);
  driver.press(FREE_POSITION);
  driver.moveTo({ x: 820, y: 100 });

  driver.cancel();

  expect(driver.getToolState().sketch).toEqual({ points: [CAMERA_POSITION, CORNER] });
});

describe('between two head-ends', () => {
  const networkSwitch = createHeadEnd({ kind: 'switch', label: 'SW1', ...FREE_POSITION });
  const uplink = { cameraId: null, sourceHeadEndId: networkSwitch.id, headEndId: recorder.id };

  it.each([
    ['from the switch', [networkSwitch, recorder]],
    ['from the recorder', [recorder, networkSwitch]],
  ])('makes the uplink of the switch when drawn %s', (_, points) => {
    const driver = createDriver({ headEnds: [recorder, networkSwitch] });

    driver.tap(...points);

    expect(driver.getDocument().routes).toMatchObject([uplink]);
  });

  it('refuses a second uplink, and says why', () => {
    const driver = createDriver({
      headEnds: [recorder, networkSwitch],
      routes: [createRoute(uplink)],
    });

    driver.tap(networkSwitch, recorder);

    expect(driver.getDocument().routes).toHaveLength(1);
    expect(driver.feedback.notices).toEqual(['SW1 already has an uplink.']);
  });
});
