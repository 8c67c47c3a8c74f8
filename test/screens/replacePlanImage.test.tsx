import { screen, waitFor } from '@testing-library/react-native';
import { findCanvas } from '../support/drivers/canvasDriver';
import { createCamera, createPlanDocument } from '../support/data/factories';
import {
  choosePlanAction,
  choosePlanFile,
  loadPlans,
  openProject,
  waitForCalibration,
} from '../support/drivers/planScreens';
import { fillField, pressButton } from '../support/drivers/renderApp';
import { createImage } from '../support/data/testImages';

const OLD_PATH = 'images/old.png';
const CAMERAS = [createCamera({ x: 500, y: 300 })];

async function chooseNewImage({ isFileMissing = false, cameras = CAMERAS, heightPx = 400 } = {}) {
  const plan = {
    name: 'Yard',
    source: 'image',
    imageUri: OLD_PATH,
    widthPx: 1200,
    heightPx: 800,
    pxPerMetre: 40,
  };
  const files = isFileMissing ? {} : { [OLD_PATH]: await createImage() };
  const app = await openProject({ plans: [createPlanDocument({ plan, cameras })], files });
  await choosePlanAction('Yard', 'Replace image');
  await choosePlanFile(app, {
    name: 'Revision B.png',
    bytes: await createImage({ widthPx: 600, heightPx }),
  });
  await pressButton('Continue');
  return app;
}

async function openAlignment(options = {}) {
  const app = await chooseNewImage(options);
  await screen.findByText(/Step 1 of 2/);
  return app;
}

async function tapPoints(...points) {
  const canvas = await findCanvas();
  for (const point of points) await canvas.tap(point);
}

async function confirmReplacement(app) {
  await pressButton('Replace image');
  await screen.findByText('Image replaced');
  return (await loadPlans(app))[0];
}

describe('replacing an image', () => {
  it('moves the cameras and the scale by the two matching points', async () => {
    const app = await openAlignment();

    await tapPoints({ x: 100, y: 700 }, { x: 900, y: 100 });
    await pressButton('Next');
    await tapPoints({ x: 300, y: 250 }, { x: 500, y: 100 });
    const { plan, cameras } = await confirmReplacement(app);

    expect(plan).toMatchObject({ name: 'Yard', widthPx: 600, pxPerMetre: expect.closeTo(10) });
    expect(cameras[0]).toMatchObject({ x: expect.closeTo(400), y: expect.closeTo(150) });
  });

  it('lines up the same sheet without moving a point, also when the old file is missing', async () => {
    const app = await openAlignment({ isFileMissing: true });

    await pressButton('Next');
    const { cameras } = await confirmReplacement(app);

    expect(cameras[0]).toMatchObject({ x: expect.closeTo(250), y: expect.closeTo(150) });
  });

  it('does not guess the points on an image of another shape', async () => {
    await openAlignment({ heightPx: 600 });

    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Replace image' })).toBeDisabled();
  });

  it('asks for a new scale when nothing is drawn', async () => {
    const app = await chooseNewImage({ cameras: [] });

    await waitForCalibration();

    expect((await loadPlans(app))[0].plan.pxPerMetre).toBeUndefined();
  });

  it('leaves only the new file', async () => {
    const app = await openAlignment();

    await pressButton('Next');
    const { plan } = await confirmReplacement(app);

    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([plan.imageUri]));
  });

  it('keeps the old image when the write fails', async () => {
    const app = await openAlignment();
    await pressButton('Next');
    await app.services.databaseSource.failWrites();

    await pressButton('Replace image');

    expect(await screen.findByText('Could not replace the image')).toBeOnTheScreen();
    expect((await loadPlans(app))[0].plan.imageUri).toBe(OLD_PATH);
    expect(await app.services.fileStore.listFiles('images')).toEqual([OLD_PATH]);
  });

  it('leaves only the old file when the user goes back', async () => {
    const app = await openAlignment();

    await pressButton('Back');
    await pressButton('Back');

    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([OLD_PATH]));
  });
});

describe('resizing a grid', () => {
  async function openResizeSheet() {
    const app = await openProject({
      plans: [createPlanDocument({ plan: { name: 'Yard' }, cameras: CAMERAS })],
    });
    await choosePlanAction('Yard', 'Resize grid');
    return app;
  }

  it('keeps the scale and the cameras', async () => {
    const app = await openResizeSheet();

    await fillField('Width', '50');
    await pressButton('Resize');

    await waitFor(async () =>
      expect((await loadPlans(app))[0]).toMatchObject({
        plan: { widthPx: 2000, heightPx: 800, pxPerMetre: 40 },
        cameras: [{ x: 500, y: 300 }],
      }),
    );
  });

  it('warns when a camera would be outside', async () => {
    await openResizeSheet();

    await fillField('Width', '5');

    expect(screen.getByText(/1 item will reach past the edge/)).toBeOnTheScreen();
  });
});
