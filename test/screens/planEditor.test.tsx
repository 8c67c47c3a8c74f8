import { act, fireEventAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { BackHandler, Platform } from 'react-native';
import { App } from '../../src/App';
import { createCamera, createHeadEnd, createRoute } from '../support/data/factories';
import { navigateToEditor, openEditor } from '../support/drivers/openEditor';
import { fillField, pressButton } from '../support/drivers/renderApp';

const CAMERA_POSITION = { x: 200, y: 200 };
const RECORDER_POSITION = { x: 1000, y: 200 };
const camera = createCamera(CAMERA_POSITION);
const recorder = createHeadEnd(RECORDER_POSITION);
const route = createRoute({
  cameraId: camera.id,
  headEndId: recorder.id,
  points: [CAMERA_POSITION, RECORDER_POSITION],
});
const cabledCamera = { cameras: [camera], headEnds: [recorder], routes: [route] };

async function chooseFromMore(name: string) {
  await pressButton('More');
  await fireEventAsync.press(await screen.findByRole('menuitem', { name }));
}

afterEach(() => jest.restoreAllMocks());

it('updates the totals in the header when a camera is moved', async () => {
  const { canvas } = await openEditor(cabledCamera);

  await canvas.drag(CAMERA_POSITION, { x: 600, y: 200 });

  expect(screen.getByText('1 camera · 10.0 m cable')).toBeOnTheScreen();
});

it("shows a tapped camera's distances", async () => {
  const { canvas } = await openEditor(cabledCamera);

  await canvas.tap(CAMERA_POSITION);

  expect(screen.getByText('11.0 m')).toBeOnTheScreen();
});

it('undoes an edit made in the details', async () => {
  const { canvas } = await openEditor(cabledCamera);
  await canvas.tap(CAMERA_POSITION);
  await pressButton('Details');
  await fillField('Label', 'Gate');
  await pressButton('Close');
  expect(screen.getByRole('heading', { name: 'Gate' })).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('heading', { name: 'C01' })).toBeOnTheScreen();
});

it('clears the history when the editor is left', async () => {
  const { canvas } = await openEditor(cabledCamera);
  await canvas.drag(CAMERA_POSITION, { x: 600, y: 200 });

  await pressButton('Back');
  await pressButton(/^Ground floor/);

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeDisabled();
});

it('asks what to do with the cable of a deleted camera', async () => {
  const { canvas, loadStoredPlan } = await openEditor(cabledCamera);
  await canvas.tap(CAMERA_POSITION);

  await pressButton('Delete');
  await pressButton('Keep cable');

  await waitFor(async () =>
    expect(await loadStoredPlan()).toMatchObject({ cameras: [], routes: [{ cameraId: null }] }),
  );
});

it('extends a cable drawn in free space to the camera that is chosen', async () => {
  const { canvas } = await openEditor({ cameras: [camera] });
  await pressButton('Cable');
  await canvas.tap({ x: 600, y: 200 });
  await canvas.doubleTap({ x: 800, y: 200 });

  await fireEventAsync.press(screen.getByRole('radio', { name: 'C01 · 10.0 m away' }));
  expect(screen.getByText('5.0 m drawn, 15.0 m once connected')).toBeOnTheScreen();
  await pressButton('Add cable');

  expect(await screen.findByLabelText('Horizontal 15.0 m')).toBeOnTheScreen();
});

it('draws an edit made in the details once they are closed', async () => {
  const { canvas } = await openEditor({ cameras: [camera] });
  await canvas.tap(CAMERA_POSITION);
  await pressButton('Details');
  await fillField('Label', 'Gate');

  await pressButton('Close');

  expect(screen.getByTestId('canvas').findAllByProps({ content: 'Gate' })).not.toHaveLength(0);
});

it('offers Connect all for a switch without an uplink', async () => {
  const networkSwitch = createHeadEnd({ kind: 'switch', label: 'SW1', x: 600, y: 600 });
  await openEditor({ headEnds: [recorder, networkSwitch] });

  await pressButton('Cable');

  expect(screen.getByRole('button', { name: 'Connect all' })).toBeOnTheScreen();
});

it('zooms in on a double tap on empty canvas', async () => {
  const { canvas } = await openEditor();
  const { scale } = canvas.getViewport();

  await canvas.doubleTap({ x: 600, y: 400 });

  expect(canvas.getViewport().scale).toBeCloseTo(2 * scale);
});

it('places a camera from My cameras', async () => {
  const { canvas } = await openEditor();
  await pressButton('Camera');
  await pressButton(/^Next camera/);
  await pressButton(/^4 MP turret, 2.8 mm/);

  await canvas.tap(CAMERA_POSITION);

  expect(screen.getByText(/^4 MP · 2.8 mm .* high$/)).toBeOnTheScreen();
});

it('adds a label with the text that is typed', async () => {
  const { canvas, loadStoredPlan } = await openEditor();
  await chooseFromMore('Label');
  await canvas.tap(CAMERA_POSITION);

  await fillField('Text', 'Loading bay');
  await pressButton('Add label');

  await waitFor(async () =>
    expect((await loadStoredPlan()).labels).toMatchObject([{ text: 'Loading bay' }]),
  );
});

it('erases a tapped item', async () => {
  const { canvas, loadStoredPlan } = await openEditor({ cameras: [camera] });
  await chooseFromMore('Erase');

  await canvas.tap(CAMERA_POSITION);

  await waitFor(async () => expect((await loadStoredPlan()).cameras).toEqual([]));
});

it('says why a tool does nothing on a locked layer', async () => {
  await openEditor();
  await pressButton('Layers');
  await pressButton('Lock cameras');
  await pressButton('Close');

  await pressButton('Camera');

  expect(screen.getByText('Unlock cameras in Layers to use this tool')).toBeOnTheScreen();
});

it('fades the background with the plan in view', async () => {
  const { loadStoredPlan } = await openEditor({
    plan: { source: 'image', imageUri: 'images/plan.png' },
  });
  await pressButton('Layers');
  await pressButton(/^Background fade/);

  await fireEventAsync(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await waitFor(async () => expect((await loadStoredPlan()).plan.backgroundOpacity).toBe(0.9));
});

it('offers calibration on a plan without a scale', async () => {
  await openEditor({ plan: { pxPerMetre: undefined } });

  expect(screen.getByRole('button', { name: /^Calibrate scale/ })).toBeOnTheScreen();
});

it('keeps an edit that could not be saved, and saves it on retry', async () => {
  const { app, canvas, loadStoredPlan } = await openEditor();
  await app.services.databaseSource.failWrites();
  await pressButton('Camera');
  await canvas.tap(CAMERA_POSITION);
  const retryButton = await screen.findByRole('button', { name: /^Not saved/ });
  await app.services.databaseSource.restoreWrites();

  await fireEventAsync.press(retryButton);

  await waitFor(async () => expect((await loadStoredPlan()).cameras).toHaveLength(1));
});

it("opens a camera's details from the camera list", async () => {
  await openEditor(cabledCamera);
  await chooseFromMore('Camera list');

  await pressButton('Edit C01');

  expect(await screen.findByDisplayValue('C01')).toBeOnTheScreen();
});

it("opens on the camera chosen in the project's camera list", async () => {
  await openEditor(cabledCamera);
  await pressButton('Back');
  await pressButton(/^Cameras/);

  await pressButton(/^C01.*show on plan$/);

  expect(await screen.findByRole('heading', { name: 'C01' })).toBeOnTheScreen();
});

it('shares the current view as a picture named after the plan', async () => {
  const { app } = await openEditor(cabledCamera);

  await chooseFromMore('Share picture');

  await waitFor(() =>
    expect(app.services.sharer.sharedFiles).toMatchObject([
      { name: 'Corner shop - Ground floor.png', mimeType: 'image/png' },
    ]),
  );
});

it("leaves the tool, not the screen, on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEditor();
  await pressButton('Camera');

  await act(async () => addListener.mock.lastCall![1]());

  expect(screen.getByRole('button', { name: 'Select' })).toBeSelected();
});

describe('React renders', () => {
  async function openProfiledEditor() {
    const { app } = await openEditor(cabledCamera);
    const onRender = jest.fn();
    screen.unmount();
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={app.services} />
      </Profiler>,
    );
    const canvas = await navigateToEditor();
    await canvas.tap({ x: 600, y: 700 });
    onRender.mockClear();
    return { canvas, onRender };
  }

  it('do not occur until a pan ends', async () => {
    const { canvas, onRender } = await openProfiledEditor();

    await canvas.press({ x: 600, y: 700 });
    await canvas.moveTo({ x: 700, y: 600 });
    await canvas.moveTo({ x: 800, y: 500 });
    expect(onRender).not.toHaveBeenCalled();

    await canvas.release();
    expect(onRender).toHaveBeenCalled();
  });

  it('do not occur until a pinch ends', async () => {
    const { canvas, onRender } = await openProfiledEditor();
    const createFingers = (offsetDp: number) =>
      [-offsetDp, offsetDp].map((x) => ({ x: 195 + x, y: 300 }));

    await canvas.sendTouches('onTouchesDown', createFingers(40));
    await canvas.sendTouches('onTouchesMove', createFingers(120));
    expect(onRender).not.toHaveBeenCalled();

    await canvas.sendTouches('onTouchesUp', createFingers(120));
    expect(onRender).toHaveBeenCalled();
  });
});
