import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Camera } from '../../src/core/model/camera';
import type { Plan } from '../../src/core/model/plan';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
  createRoute,
} from '../support/data/factories';
import {
  fillField,
  pressButton,
  renderApp,
  type RenderAppOptions,
} from '../support/drivers/renderApp';
import { loadSkia } from '../support/services/skia';
import { createImage } from '../support/data/testImages';

async function openCameraList(
  firstCamera: Partial<Camera> = {},
  { plan, ...options }: RenderAppOptions & { plan?: Partial<Plan> } = {},
) {
  const cameras = [
    createCamera({ id: 'camera-1', label: 'C01', retentionDays: 14, ...firstCamera }),
    createCamera({
      id: 'camera-2',
      label: 'C02',
      purpose: 'Loading bay',
      fMm: 8,
      retentionDays: 30,
    }),
  ];
  const plans = [
    createPlanDocument({ plan, cameras, routes: [createRoute({ cameraId: 'camera-1' })] }),
  ];
  const app = await renderApp({
    ...options,
    projects: [createProjectDocument({ project: { name: 'Depot' }, plans })],
  });
  await pressButton(/^Depot/);
  await pressButton('Camera list');

  const loadPlan = async () => (await app.loadStoredProject()).plans[0]!;
  const loadCamera = async (id = 'camera-1') =>
    (await loadPlan()).cameras.find((camera) => camera.id === id)!;
  const expectStored = (fields: Partial<Camera>, id?: string) =>
    waitFor(async () => expect(await loadCamera(id)).toMatchObject(fields));
  return { ...app, loadPlan, loadCamera, expectStored };
}

/** Types over a field's text key by key, as a user does after tapping it. */
async function typeOver(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await fireEventAsync(field, 'focus');
  for (let length = 1; length <= text.length; length += 1) {
    await fireEventAsync.changeText(field, text.slice(0, length));
  }
  await fireEventAsync(field, 'blur');
}

describe('the list', () => {
  it('finds a camera by its purpose', async () => {
    await openCameraList();

    await fillField('Search cameras', 'loading');

    expect(screen.getAllByRole('button', { name: /show on plan/ })).toHaveLength(1);
    expect(screen.getByText('C02 · Loading bay')).toBeOnTheScreen();
  });

  it('opens the plan with the camera selected', async () => {
    await openCameraList();

    await pressButton(/^C02.*show on plan/);

    expect(await screen.findByLabelText('Recognition up to 21.9 m')).toBeOnTheScreen();
  });
});

describe("a camera's details", () => {
  it('stores the purpose', async () => {
    const app = await openCameraList();
    await pressButton('Edit C01');

    await userEvent.type(screen.getByLabelText('Purpose'), 'Front door ');

    await app.expectStored({ purpose: 'Front door' });
  });

  it('stores the direction without the canvas', async () => {
    const app = await openCameraList();
    await pressButton('Edit C01');

    await fillField('Direction', '135');

    await app.expectStored({ bearingDeg: 135 });
  });

  it('refuses a position outside the plan', async () => {
    await openCameraList();
    await pressButton('Edit C01');

    await fillField('From the top', '200');

    expect(screen.getByRole('alert')).toHaveTextContent(/20 m/);
  });

  it('moves the start of the cable with the camera', async () => {
    const app = await openCameraList();
    await pressButton('Edit C01');

    await fillField('From the top', '2');

    await app.expectStored({ y: 80 });
    expect((await app.loadPlan()).routes[0]?.points[0]).toEqual({ x: 0, y: 80 });
  });

  it('keeps the lens and its datasheet angle when a refused focal length is typed', async () => {
    const app = await openCameraList({ fMm: 2.8, statedHfovDeg: 104 });
    await pressButton('Edit C01');

    await typeOver('Focal length', '400');
    await fillField('PoE power', '9');

    await app.expectStored({ poeW: 9, fMm: 2.8, statedHfovDeg: 104 });
  });

  it('stores no part of a wide end that passes the tele end', async () => {
    const app = await openCameraList({ lensType: 'varifocal', fMinMm: 2.8, fMaxMm: 12 });
    await pressButton('Edit C01');

    await typeOver('Wide end', '15');
    await fillField('PoE power', '9');

    await app.expectStored({ poeW: 9, fMinMm: 2.8 });
  });

  it('keeps the label when its field is emptied', async () => {
    const app = await openCameraList();
    await pressButton('Edit C01');

    await fillField('Label', '');
    await fillField('PoE power', '9');

    await app.expectStored({ poeW: 9, label: 'C01' });
  });
});

describe('the Floor switch', () => {
  async function showFloor() {
    await openCameraList({ tiltDeg: 30 });
    await pressButton('Edit C01');
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Floor' }));
  }

  it('says that the plan keeps its height', async () => {
    await showFloor();

    expect(screen.getByText(/plan and report stay at face height 1\.6 m/)).toBeOnTheScreen();
  });

  it("leaves the tilt hint at the plan's height", async () => {
    await showFloor();

    expect(screen.getByText(/cuts the view short at 9\.4 m/)).toBeOnTheScreen();
  });
});

describe('deleting a camera', () => {
  async function startDeleting(label: string) {
    const app = await openCameraList();
    await pressButton(`Edit ${label}`);
    await pressButton('Delete camera');
    return app;
  }

  it('removes it from the list after a confirmation', async () => {
    await startDeleting('C02');

    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Edit C02' })).toBeNull());
    expect(screen.getByRole('button', { name: 'Edit C01' })).toBeOnTheScreen();
  });

  it.each([
    { answer: 'Delete cable too', expectedRoutes: [] },
    { answer: 'Keep cable', expectedRoutes: [{ cameraId: null }] },
  ])('follows the answer "$answer"', async ({ answer, expectedRoutes }) => {
    const app = await startDeleting('C01');

    await pressButton(answer);

    await waitFor(async () =>
      expect(await app.loadPlan()).toMatchObject({
        cameras: [{ label: 'C02' }],
        routes: expectedRoutes,
      }),
    );
  });

  it('says so when the write fails', async () => {
    const app = await startDeleting('C02');
    await app.services.databaseSource.failWrites();

    await pressButton('Delete');

    expect(await screen.findByText('Camera not deleted')).toBeOnTheScreen();
  });

  it('is not offered while the cameras are locked', async () => {
    await openCameraList(
      {},
      { plan: { layerLocks: { cameras: true, cables: false, labels: false } } },
    );

    await pressButton('Edit C01');

    expect(screen.getByText(/Cameras are locked/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete camera' })).toBeNull();
  });
});

describe('site photos', () => {
  async function addPhoto(bytes: Uint8Array) {
    const app = await openCameraList({}, { skia: await loadSkia() });
    app.services.photoSource.enqueue({ name: 'site.jpg', bytes });
    await pressButton('Edit C01');
    await pressButton('Note and site photos');
    await pressButton('Take photo');
    return app;
  }

  const createPhoto = () => createImage({ widthPx: 64, heightPx: 48, format: 'jpeg' });

  it('stores a photo and its path', async () => {
    const app = await addPhoto(await createPhoto());

    await screen.findByRole('button', { name: 'Site photo 1' });

    expect((await app.loadCamera()).photoUris).toEqual(app.services.fileStore.listPaths());
  });

  it('deletes the file with the photo', async () => {
    const app = await addPhoto(await createPhoto());
    await pressButton('Site photo 1');

    await pressButton('Delete photo');
    await pressButton('Delete');

    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([]));
  });

  it('refuses a file that is not an image', async () => {
    const app = await addPhoto(new Uint8Array(100));

    expect(await screen.findByText('Photo not added')).toBeOnTheScreen();
    expect((await app.loadCamera()).photoUris).toBeUndefined();
  });

  it('offers the photo library when the camera is denied', async () => {
    const app = await openCameraList();
    app.services.photoSource.cameraStatus = 'denied';
    await pressButton('Edit C01');
    await pressButton('Note and site photos');

    await pressButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Choose photo' })).toBeOnTheScreen();
  });
});

describe('several cameras', () => {
  it('changes their retention with one chip and keeps their lenses', async () => {
    const app = await openCameraList();
    await pressButton('Edit 2 cameras');

    await fireEventAsync.press(screen.getByRole('radio', { name: '90' }));

    await app.expectStored({ retentionDays: 90, fMm: 4 });
    await app.expectStored({ retentionDays: 90, fMm: 8 }, 'camera-2');
  });

  it('keeps their differing values when a refused number is typed', async () => {
    const app = await openCameraList();
    await pressButton('Edit 2 cameras');

    await typeOver('Retention', '9999');
    await typeOver('PoE power', '9');

    await app.expectStored({ poeW: 9, retentionDays: 14 });
    await app.expectStored({ poeW: 9, retentionDays: 30 }, 'camera-2');
  });

  it('applies a typed number when the sheet is closed from its field', async () => {
    const app = await openCameraList();
    await pressButton('Edit 2 cameras');

    await fillField('Retention', '45');
    await pressButton('Close');

    await app.expectStored({ retentionDays: 45 }, 'camera-2');
  });
});
