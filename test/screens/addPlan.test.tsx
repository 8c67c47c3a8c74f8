import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '../../src/core/model/limits';
import { DiskFullError } from '../../src/core/services/fileStore';
import { findCanvas } from '../canvasDriver';
import { LOCALES } from '../createTestServices';
import { createPlanDocument } from '../factories';
import { choosePlanFile, loadPlans, openAddPlan, PDF_FILE, pressRadio } from '../planScreens';
import { fillField, pressButton } from '../renderApp';
import { createImage, createPngHeader, decodeImage, DOT_COLORS } from '../testImages';

/** 4096 × 512 px when rendered, which keeps the tests quick. */
const PAGE_SIZE = { widthPt: 2880, heightPt: 360 };

const createImageFile = async () => ({
  name: 'Ground floor.png',
  bytes: await createImage({ widthPx: 800, heightPx: 600 }, (painter) =>
    painter.drawDot({ x: 300, y: 200 }, 'red'),
  ),
});

const createPlans = (count: number) =>
  Array.from({ length: count }, (_, order) =>
    createPlanDocument({ plan: { id: `plan-${order}`, order } }),
  );

const pressPage = async (name: string) =>
  fireEventAsync.press(await screen.findByRole('checkbox', { name }));

const waitForCalibration = () => screen.findByRole('heading', { name: 'Calibrate scale' });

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
    await pressRadio('Straighten');

    await (await findCanvas()).drag({ x: 0, y: 0 }, { x: 700, y: 500 });

    expect(screen.getByText(/corners are crossed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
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

    expect(await screen.findByText('Couldn’t use this plan')).toBeOnTheScreen();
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

describe('a PDF with several pages', () => {
  async function openPages(options = {}) {
    const app = await openAddPlan(options);
    app.services.pdfRasterizer.pageSizes = [PAGE_SIZE, PAGE_SIZE, PAGE_SIZE];
    await choosePlanFile(app, PDF_FILE);
    return app;
  }

  it('becomes one plan per chosen page, in page order', async () => {
    const app = await openPages();

    await pressPage('Page 3');
    await pressPage('Page 1');
    await pressButton('Add 2 plans');
    await waitForCalibration();

    expect((await loadPlans(app)).map(({ plan }) => plan)).toMatchObject([
      { name: 'Page 1 · Floors', pdfPage: 1, widthPx: 4096 },
      { name: 'Page 3 · Floors', pdfPage: 3, widthPx: 4096 },
    ]);
  });

  it('is closed, and its thumbnails deleted, when the user goes back', async () => {
    const app = await openPages();
    await pressPage('Page 1');

    await pressButton('Back');

    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([]));
    expect(app.services.pdfRasterizer.openDocumentCount).toBe(0);
  });

  it('adds no plan when cancelled midway', async () => {
    const app = await openPages();
    await pressButton('Select all');
    let resumeRendering;
    const pause = new Promise((resolve) => (resumeRendering = resolve));
    const renderPage = app.services.pdfRasterizer.renderPage.bind(app.services.pdfRasterizer);
    app.services.pdfRasterizer.renderPage = (...parameters) =>
      pause.then(() => renderPage(...parameters));

    await pressButton('Add 3 plans');
    await pressButton('Cancel');
    await act(async () => resumeRendering());

    await waitFor(() => expect(screen.queryByText('Adding 3 plans')).toBeNull());
    expect(await loadPlans(app)).toEqual([]);
  });

  it('refuses more pages than the project has room for', async () => {
    await openPages({ plans: createPlans(LIMITS.planCount - 2) });

    await pressButton('Select all');

    expect(screen.getByText(/room for 2 more plans/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 3 plans' })).toBeDisabled();
  });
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
