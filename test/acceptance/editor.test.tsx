import { screen, waitFor } from '@testing-library/react-native';
import { ROTATION_HANDLE_DISTANCE_DP } from '../../src/features/drawing/markerSizes';
import { createCamera } from '../support/data/factories';
import { openEditor } from '../support/drivers/openEditor';
import { pressButton } from '../support/drivers/renderApp';

const POSITION = { x: 600, y: 400 };

it('acceptance check 7: place, rotate, two undos and a redo leave the original bearing', async () => {
  const { canvas, loadStoredPlan } = await openEditor();
  const loadBearings = async () =>
    (await loadStoredPlan()).cameras.map(({ bearingDeg }) => bearingDeg);
  await pressButton('Camera');
  await canvas.tap(POSITION);
  const handle = { x: 600, y: 400 - ROTATION_HANDLE_DISTANCE_DP / canvas.getViewport().scale };
  await canvas.drag(handle, { x: 900, y: 400 });
  await waitFor(async () => expect(await loadBearings()).toEqual([90]));

  await pressButton('Undo');
  await pressButton('Undo');
  await pressButton('Redo');

  await waitFor(async () => expect(await loadBearings()).toEqual([0]));
});

it('acceptance check 8: a camera on a locked layer cannot be selected', async () => {
  const { canvas } = await openEditor({ cameras: [createCamera(POSITION)] });
  await canvas.tap(POSITION);
  expect(screen.getByRole('button', { name: 'Details' })).toBeOnTheScreen();
  await pressButton('Layers');
  await pressButton('Lock cameras');
  await pressButton('Close');

  await canvas.tap(POSITION);

  expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
});
