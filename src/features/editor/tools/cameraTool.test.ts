import { createEditorDriver } from '../../../../test/support/drivers/editorDriver';
import { createCamera, createCameraSpecification } from '../../../../test/support/data/factories';
import { editCameras } from '../store/commands';
import { cameraTool } from './cameraTool';

const POSITION = { x: 200, y: 200 };
const HANDLE_POSITION = { x: 200, y: 144 };
const EAST = { x: 300, y: 200 };

const createDriver = (content = {}) => createEditorDriver(content, { tool: cameraTool });

it('places and aims a camera with one drag, as one history entry', () => {
  const driver = createDriver();

  driver.drag(POSITION, { x: 250, y: 250 }, EAST);

  expect(driver.getDocument().cameras).toMatchObject([{ ...POSITION, bearingDeg: 90 }]);
  expect(driver.editor.getState().history.past).toHaveLength(1);
});

it('records a tap and a drag of the handle as two history entries', () => {
  const driver = createDriver();

  driver.tap(POSITION);
  driver.drag(HANDLE_POSITION, EAST);

  expect(driver.getDocument().cameras).toMatchObject([{ ...POSITION, bearingDeg: 90 }]);
  expect(driver.editor.getState().history.past).toHaveLength(2);
});

it('takes no bearing from a tap that slipped', () => {
  const driver = createDriver();

  driver.drag(POSITION, { x: 209, y: 205 });

  expect(driver.getDocument().cameras).toMatchObject([{ bearingDeg: 0 }]);
});

it.each([
  ['snaps a bearing within 3° of a multiple of 45°', { x: 300, y: 204 }, true, 90],
  ['stores a bearing that snaps to 360° as 0', { x: 197, y: 100 }, true, 0],
  ['keeps a bearing that is further off', { x: 300, y: 210 }, true, 95.7],
  ['keeps every bearing while snapping is off', { x: 300, y: 204 }, false, 92.3],
])('%s', (_, target, isSnappingEnabled, bearingDeg) => {
  const driver = createDriver();
  driver.editor.store.setState({ isSnappingEnabled });

  driver.drag(POSITION, target);

  expect(driver.getDocument().cameras).toMatchObject([{ bearingDeg }]);
});

it('places nothing when a second finger cancels the drag', () => {
  const driver = createDriver();
  driver.press(POSITION);
  driver.moveTo(EAST);

  driver.cancel();

  expect(driver.editor.getState()).toMatchObject({ document: { cameras: [] }, draft: undefined });
});

it('copies the last camera placed, as edited since, under the next label', () => {
  const driver = createDriver();
  driver.tap(POSITION);
  editCameras(driver.editor, driver.editor.getState().selection, { fMm: 12 });

  driver.tap({ x: 400, y: 400 });

  expect(driver.getDocument().cameras[1]).toMatchObject({ label: 'C02', fMm: 12 });
});

it('uses a chosen template instead of the last camera', () => {
  const driver = createDriver({ cameras: [createCamera()] });
  const specification = createCameraSpecification({ model: 'Turret' });
  driver.editor.updateTool(cameraTool, () => ({
    state: { source: { kind: 'template', specification } },
  }));

  driver.tap(POSITION);

  expect(driver.getDocument().cameras[1].model).toBe('Turret');
});

it('selects a tapped camera instead of placing another on it', () => {
  const camera = createCamera(POSITION);
  const driver = createDriver({ cameras: [camera] });

  driver.tap({ x: 205, y: 205 });

  expect(driver.getDocument().cameras).toEqual([camera]);
  expect(driver.getSelectedIds()).toEqual([camera.id]);
});
