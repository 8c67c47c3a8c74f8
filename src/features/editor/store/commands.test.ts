import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import { createCamera, createHeadEnd, createRoute } from '../../../../test/support/data/factories';
import { collectIds } from '../../../core/collections/collectIds';
import { cableTool } from '../tools/cableTool';
import { headEndTool } from '../tools/headEndTool';
import { selectTool } from '../tools/selectTool';
import {
  connectAllCameras,
  copySettings,
  duplicateSelection,
  editCameras,
  editRoute,
  handleBackPress,
  pasteSettings,
  selectAllCameras,
} from './commands';

const first = createCamera({ label: 'C01', x: 100, y: 100 });
const second = createCamera({ label: 'C02', x: 300, y: 100, fMm: 8 });
const recorder = createHeadEnd({ label: 'NVR1', x: 200, y: 400 });
const route = createRoute({
  cameraId: first.id,
  headEndId: recorder.id,
  points: [
    { x: 100, y: 100 },
    { x: 200, y: 400 },
  ],
});

describe('duplicateSelection', () => {
  it('gives the copies the next labels and selects them', () => {
    const driver = createEditorDriver({ cameras: [second, first] });
    selectAllCameras(driver.editor);

    duplicateSelection(driver.editor);

    const copies = driver.getDocument().cameras.slice(2);
    expect(copies).toMatchObject([
      { label: 'C03', x: 132, y: 132, fMm: 4 },
      { label: 'C04', x: 332, y: 132, fMm: 8 },
    ]);
    expect(driver.getSelectedIds()).toEqual(copies.map(({ id }) => id));
  });

  it('connects a copied route to the copied camera and the original head-end', () => {
    const driver = createEditorDriver({ cameras: [first], routes: [route], headEnds: [recorder] });
    driver.editor.selectEntities(collectIds([first, route]));

    duplicateSelection(driver.editor);

    const { cameras, routes } = driver.getDocument();
    expect(routes[1]).toMatchObject({
      cameraId: cameras[1].id,
      headEndId: recorder.id,
      points: [
        { x: 132, y: 132 },
        { x: 200, y: 400 },
      ],
    });
  });

  it('gives each copied head-end its own label', () => {
    const headEnds = [recorder, createHeadEnd({ label: 'NVR2' })];
    const driver = createEditorDriver({ headEnds });
    driver.editor.selectEntities(collectIds(headEnds));

    duplicateSelection(driver.editor);

    expect(driver.getDocument().headEnds.map(({ label }) => label)).toEqual([
      'NVR1',
      'NVR2',
      'NVR3',
      'NVR4',
    ]);
  });
});

it('pastes settings without changing the label or position', () => {
  const driver = createEditorDriver({ cameras: [first, second] });
  copySettings(driver.editor, second);
  driver.editor.selectEntities(collectIds([first]));

  pasteSettings(driver.editor);

  expect(driver.getDocument().cameras[0]).toEqual({ ...first, fMm: 8 });
});

describe('editCameras', () => {
  const ids = collectIds([first, second]);

  it('changes only the edited field of each camera', () => {
    const driver = createEditorDriver({ cameras: [first, second] });

    editCameras(driver.editor, ids, { retentionDays: 60 });

    expect(driver.getDocument().cameras).toEqual([
      { ...first, retentionDays: 60 },
      { ...second, retentionDays: 60 },
    ]);
  });

  it('merges the keystrokes of one field into one history entry', () => {
    const driver = createEditorDriver({ cameras: [first, second] });
    editCameras(driver.editor, ids, { retentionDays: 6 });
    editCameras(driver.editor, ids, { retentionDays: 60 });

    driver.editor.undo();

    expect(driver.getDocument().cameras).toEqual([first, second]);
  });
});

it('moves an attached route end to the camera that the route is reassigned to', () => {
  const driver = createEditorDriver({
    cameras: [first, second],
    routes: [route],
    headEnds: [recorder],
  });

  editRoute(driver.editor, route.id, { cameraId: second.id });

  expect(driver.getDocument().routes[0].points[0]).toEqual({ x: 300, y: 100 });
});

it('extends a loose route end to the camera that the route is assigned to', () => {
  const looseRoute = { ...route, cameraId: null };
  const driver = createEditorDriver({ cameras: [second], routes: [looseRoute] });

  editRoute(driver.editor, route.id, { cameraId: second.id });

  expect(driver.getDocument().routes[0].points).toEqual([{ x: 300, y: 100 }, ...route.points]);
});

describe('connectAllCameras', () => {
  it('adds every route as one history entry', () => {
    const driver = createEditorDriver({ cameras: [first, second], headEnds: [recorder] });

    connectAllCameras(driver.editor);

    expect(driver.getDocument().routes).toHaveLength(2);
    expect(driver.editor.getState().history.past).toHaveLength(1);
  });

  it('returns to Select, so that the next tap places no second recorder', () => {
    const driver = createEditorDriver(
      { cameras: [first], headEnds: [recorder] },
      { tool: headEndTool },
    );

    connectAllCameras(driver.editor);

    expect(driver.editor.getState().tool).toBe(selectTool);
  });

  it('switches to the head-end tool when the plan has no head-end', () => {
    const driver = createEditorDriver({ cameras: [first] });

    connectAllCameras(driver.editor);

    expect(driver.editor.getState().tool).toBe(headEndTool);
  });
});

describe('handleBackPress', () => {
  it('closes the details before it deselects', () => {
    const driver = createEditorDriver({ cameras: [first] });
    driver.tap(first);
    driver.editor.setDetailsOpen(true);

    handleBackPress(driver.editor);

    expect(driver.editor.getState()).toMatchObject({
      isDetailsOpen: false,
      selection: new Set([first.id]),
    });
  });

  it('discards a sketch, then leaves the tool, then lets the screen close', () => {
    const driver = createEditorDriver({}, { tool: cableTool });
    driver.tap({ x: 100, y: 100 });

    const results = [1, 2, 3].map(() => [
      handleBackPress(driver.editor),
      driver.editor.getState().tool,
    ]);

    expect(results).toEqual([
      [true, cableTool],
      [true, selectTool],
      [false, selectTool],
    ]);
  });
});
