import { screen, waitFor } from '@testing-library/react-native';
import ExifReader from 'exifreader';
import { LIMITS } from '../../src/core/model/limits';
import { DiskFullError } from '../../src/core/services/fileStore';
import { findCanvas } from '../support/drivers/canvasDriver';
import { LOCALES } from '../support/services/createTestServices';
import {
  adjustSlider,
  choosePlanFile,
  createPlans,
  loadPlans,
  openAddPlan,
  PDF_FILE,
  waitForCalibration,
} from '../support/drivers/planScreens';
import { fillField, pressButton, pressControl } from '../support/drivers/renderApp';
import {
  addExif,
  createImage,
  createPngHeader,
  decodeImage,
  DOT_COLORS,
} from '../support/data/testImages';

const createImageFile = async () => ({
  name: 'Ground floor.png',
  bytes: await createImage({ widthPx: 800, heightPx: 600 }, (painter) =>
    painter.drawDot({ x: 300, y: 200 }, 'red'),
  ),
});

describe('an image', () => {
  it('becomes an uncalibrated plan named after its file with one tap', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());

    await pressButton('Continue');
    await waitForCalibration();

    const [{ plan }] = await loadPlans(app);
    expect(plan).toMatchObject({
      name: 'Ground floor',
      source: 'image',
      widthPx: 800,
      heightPx: 600,
    });
    expect(plan.pxPerMetre).toBeUndefined();
  });

  it('leaves only the plan image in the file store', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());

    await pressButton('Continue');
    await waitForCalibration();

    const [{ plan }] = await loadPlans(app);
    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([plan.imageUri]));
  });

  it('is stored cropped and turned', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());
    await (await findCanvas()).drag({ x: 0, y: 0 }, { x: 200, y: 150 });

    await pressButton('Rotate');
    await pressButton('Continue');
    await waitForCalibration();

    const [{ plan }] = await loadPlans(app);
    const stored = await decodeImage(app.services.fileStore.getBytes(plan.imageUri));
    expect(plan).toMatchObject({ widthPx: 450, heightPx: 600 });
    expect(stored.findDot(DOT_COLORS.red)).toEqual({
      x: expect.closeTo(400, 0),
      y: expect.closeTo(100, 0),
    });
  });

  it('cannot be confirmed with crossed corners', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());
    await pressControl('radio', 'Straighten');

    await (await findCanvas()).drag({ x: 0, y: 0 }, { x: 700, y: 500 });

    expect(screen.getByText(/corners are crossed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('is cropped with a screen reader', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());

    await adjustSlider('Top left corner, from the left', 'increment');
    await pressButton('Continue');
    await waitForCalibration();

    expect((await loadPlans(app))[0].plan).toMatchObject({ widthPx: 796, heightPx: 600 });
  });

  it('asks before going back discards a crop', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());
    await (await findCanvas()).drag({ x: 0, y: 0 }, { x: 200, y: 150 });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
  });

  it('is not named after a file name that a camera generated', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, { ...(await createImageFile()), name: 'IMG_0042.png' });

    await pressButton('Continue');
    await waitForCalibration();

    expect((await loadPlans(app))[0].plan.name).toBe('Plan 1');
  });

  it('leaves no file when the user goes back', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());
    await screen.findByRole('heading', { name: 'Prepare plan' });

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Add plan' })).toBeOnTheScreen();
    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([]));
  });

  it('leaves no plan and no stored file when the database write fails', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());
    await app.services.databaseSource.failWrites();

    await pressButton('Continue');

    expect(await screen.findByText('Could not use this plan')).toBeOnTheScreen();
    expect(await loadPlans(app)).toEqual([]);
    expect(await app.services.fileStore.listFiles('images')).toEqual([]);
  });

  it('can be added on a second attempt after the disk was full', async () => {
    const app = await openAddPlan();
    await choosePlanFile(app, await createImageFile());
    await screen.findByRole('heading', { name: 'Prepare plan' });
    app.services.fileStore.injectFailure({
      operation: 'copyFile',
      error: new DiskFullError('images'),
    });
    await pressButton('Continue');
    await screen.findByText(/out of storage/);

    await pressButton('OK');
    await pressButton('Continue');
    await waitForCalibration();

    expect(await loadPlans(app)).toHaveLength(1);
  });
});

describe('a photo from the library', () => {
  async function openPhoto(orientation = 1) {
    const app = await openAddPlan();
    const jpeg = await createImage({ widthPx: 800, heightPx: 600, format: 'jpeg' });
    const bytes = addExif(jpeg, { orientation, focalLength35Mm: 26 });
    app.services.photoSource.enqueue({ name: 'photo.jpg', bytes });
    const decodeSpy = jest.spyOn(app.services.skia.Image, 'MakeImageFromEncoded');
    await pressButton(/^Photo library/);
    await findCanvas();
    return { app, decodeSpy };
  }

  afterEach(() => jest.restoreAllMocks());

  it('opens on Straighten', async () => {
    await openPhoto();

    expect(screen.getByRole('radio', { name: 'Straighten' })).toBeChecked();
  });

  it.each([6, 7])('is previewed upright with EXIF orientation %d', async (orientation) => {
    await openPhoto(orientation);

    const { width, height } = screen.getByTestId('canvas-image').props.style;
    expect(width / height).toBeCloseTo(600 / 800);
  });

  it('is decoded once when it is edited', async () => {
    const { decodeSpy } = await openPhoto();

    await pressButton('Rotate');
    await pressButton('Continue');
    await waitForCalibration();

    expect(decodeSpy).toHaveBeenCalledTimes(1);
  });

  it('is stored without its GPS position when it is not edited', async () => {
    const { app } = await openPhoto();

    await pressButton('Continue');
    await waitForCalibration();

    const [{ plan }] = await loadPlans(app);
    const stored = Buffer.from(app.services.fileStore.getBytes(plan.imageUri));
    expect(ExifReader.load(stored, { expanded: true }).exif).toBeUndefined();
  });
});

describe('a file that cannot be used', () => {
  it.each([
    ['text with an image extension', async () => Buffer.from('hello'), /isn’t a PDF or a picture/],
    ['a truncated image', async () => (await createImage()).slice(0, -40), /image is damaged/],
    ['an image over the limit', () => createPngHeader(12_000, 10_000), /120 megapixels/],
  ])('%s is explained and leaves nothing', async (_description, createBytes, message) => {
    const app = await openAddPlan();

    await choosePlanFile(app, { name: 'plan.png', bytes: await createBytes() });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await loadPlans(app)).toEqual([]);
    expect(app.services.fileStore.listPaths()).toEqual([]);
  });

  it.each([
    ['locked', /needs a password/],
    ['corrupt', /PDF is damaged/],
  ])('a %s PDF is explained and leaves nothing', async (status, message) => {
    const app = await openAddPlan();
    app.services.pdfRasterizer.status = status;

    await choosePlanFile(app, PDF_FILE);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(app.services.fileStore.listPaths()).toEqual([]);
  });

  it('a PDF over 200 MB is refused before it is opened', async () => {
    const app = await openAddPlan();
    const file = { path: 'temporary/large.pdf', name: 'Large.pdf', sizeBytes: LIMITS.pdfBytes + 1 };
    app.services.fileStore.files.set(file.path, PDF_FILE.bytes);
    jest
      .spyOn(app.services.documentPicker, 'pickDocument')
      .mockResolvedValue({ status: 'picked', file });
    const openPdf = jest.spyOn(app.services.pdfRasterizer, 'openPdf');

    await pressButton(/^PDF or image file/);

    expect(await screen.findByText(/the limit is 200 MB/)).toBeOnTheScreen();
    expect(openPdf).not.toHaveBeenCalled();
  });
});

it('says that a project with 200 plans is full', async () => {
  await openAddPlan({ plans: createPlans(LIMITS.planCount) });

  expect(await screen.findByText('This project is full')).toBeOnTheScreen();
});

it('says nothing when the picker is cancelled', async () => {
  await openAddPlan();

  await pressButton(/^PDF or image file/);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('explains a denied camera and offers a file instead', async () => {
  const app = await openAddPlan();
  app.services.photoSource.cameraStatus = 'denied';
  app.services.documentPicker.enqueue(await createImageFile());

  await pressButton(/^Take a photo/);
  await screen.findByText('Camera access is off');
  await pressButton('Choose a file');

  expect(await screen.findByRole('heading', { name: 'Prepare plan' })).toBeOnTheScreen();
});

describe('a blank grid', () => {
  it('is calibrated at 100 px per metre', async () => {
    const app = await openAddPlan();
    await pressButton(/^Blank grid/);

    await fillField('Width', '12,5');
    await fillField('Height', '8');
    await pressButton('Create grid');
    await findCanvas();

    expect((await loadPlans(app))[0].plan).toMatchObject({
      source: 'grid',
      widthPx: 1250,
      heightPx: 800,
      pxPerMetre: 100,
    });
  });

  it('takes its size in feet in imperial', async () => {
    const app = await openAddPlan({ locale: LOCALES.us });
    await pressButton(/^Blank grid/);

    await fillField('Width', `12'6"`);
    await pressButton('Create grid');
    await findCanvas();

    expect((await loadPlans(app))[0].plan.gridWidthM).toBeCloseTo(3.81);
  });

  it('refuses a side over 2,000 m', async () => {
    const app = await openAddPlan();
    await pressButton(/^Blank grid/);

    await fillField('Width', '2001');
    await pressButton('Create grid');

    expect(await screen.findByRole('alert')).toHaveTextContent(/1 to 2,?000 m/);
    expect(await loadPlans(app)).toEqual([]);
  });
});
