import ExifReader from 'exifreader';
import { unzipSync } from 'fflate';
import { join } from 'node:path';
import { withBrowserApp, type BrowserApp } from '../browser/BrowserApp';
import { createProjectDocument } from '../support/data/factories';

const SAMPLES_DIRECTORY = process.env.SAMPLES_DIRECTORY!;

/** Chooses a sample file, runs `runSteps`, and returns the plans and images of the exported project. */
function importSample(relativePath: string, runSteps: (app: BrowserApp) => Promise<void>) {
  const projects = [createProjectDocument({ project: { name: 'Samples' }, plans: [] })];
  return withBrowserApp({ projects }, async (app) => {
    await app.tap(/^Samples/);
    await app.tap('Add plan');
    await app.chooseFile(/^PDF or image file/, join(SAMPLES_DIRECTORY, relativePath));
    await runSteps(app);
    await app.getByRole('button', 'Undo').waitFor();
    await app.tap('Back');

    const entries = unzipSync((await app.captureSharedFile('Export')).buffer);
    const { plans } = JSON.parse(Buffer.from(entries['project.json']).toString());
    const image = Buffer.from(entries[plans[0].imageUri]);
    return { plans, plan: plans[0], image, luminances: await readLuminances(app, image) };
  });
}

/** The image reduced to 64 × 64 values from 0 to 255. Transparent pixels count as black. */
function readLuminances(app: BrowserApp, image: Buffer): Promise<number[]> {
  return app.page.evaluate(`(async () => {
    const bytes = Uint8Array.from(atob('${image.toString('base64')}'), (text) => text.charCodeAt(0));
    const options = { resizeWidth: 64, resizeHeight: 64, resizeQuality: 'high' };
    const context = new OffscreenCanvas(64, 64).getContext('2d');
    context.drawImage(await createImageBitmap(new Blob([bytes]), options), 0, 0);
    return [...context.getImageData(0, 0, 64, 64).data].filter((_, index) => index % 4 === 1);
  })()`);
}

async function skipCalibration(app: BrowserApp) {
  await app.tap('Continue');
  await app.tap('Later');
}

async function setDrawingScale(app: BrowserApp, label: string) {
  await app.tap('Continue');
  await app.tap(app.getByRole('radio', label));
  await app.tap('Set scale');
}

/** The mean luminance of a quarter of the image; `column` and `row` are 0 or 1. */
function computeQuadrantMean(luminances: number[], column: number, row: number): number {
  const values = luminances.filter(
    (_, index) => Math.floor((index % 64) / 32) === column && Math.floor(index / 64 / 32) === row,
  );
  return values.reduce((sum, value) => sum + value) / values.length;
}

it('gives 68.9 px/m for an A0 sheet at 1:50', async () => {
  const { plan } = await importSample('plans/sixty5_ground_floor_a0.pdf', (app) =>
    setDrawingScale(app, '1:50'),
  );

  expect(Math.max(plan.widthPx, plan.heightPx)).toBe(4096);
  expect(plan.pxPerMetre).toBeCloseTo(68.9, 1);
});

it('shows an A1 sheet with /Rotate 270 in landscape, with its drawing at the bottom right', async () => {
  const { plan, luminances } = await importSample(
    'plans/sixty5_access_control_a1_rotate270.pdf',
    (app) => setDrawingScale(app, '1:50'),
  );

  expect(plan.widthPx).toBeGreaterThan(plan.heightPx);
  expect(plan.pxPerMetre).toBeCloseTo(4096 / (0.841 * 50), 0);
  expect(computeQuadrantMean(luminances, 0, 0)).toBeGreaterThan(253);
  expect(computeQuadrantMean(luminances, 1, 1)).toBeLessThan(250);
});

it('offers 14 pages, and makes a plan of each chosen one', async () => {
  const { plans } = await importSample('plans/sixty5_facade_plans_14_pages.pdf', async (app) => {
    await app.waitForText(/^14 pages/);
    await app.tap(app.getByRole('checkbox', 'Page 2'));
    await app.tap(app.getByRole('checkbox', 'Page 3'));
    await app.tap('Add 2 plans');
    await app.tap('Later');
  });

  expect(plans.map(({ pdfPage }) => pdfPage)).toEqual([2, 3]);
});

describe('a 36 × 24 in sheet at 1/4" = 1\'', () => {
  const PATH = 'plans/porterville_adu_arch_d.pdf';

  it('gives 93.3 px/m', async () => {
    const { plan } = await importSample(PATH, (app) => setDrawingScale(app, `1/4" = 1'`));

    expect(plan.pxPerMetre).toBeCloseTo(93.3, 1);
  });

  it('is sharper and still to scale when cropped to the plan', async () => {
    const { plan } = await importSample(PATH, async (app) => {
      const { x, y, width, height } = (await app.page.getByTestId('canvas-image').boundingBox())!;
      await app.touch.drag(
        { x: x + width, y: y + height },
        { x: x + width * 0.4, y: y + height * 0.4 },
      );
      await setDrawingScale(app, `1/4" = 1'`);
    });

    expect(plan.pxPerMetre).toBeGreaterThan(93.3 * 1.4);
    expect(plan.widthPx / plan.pxPerMetre).toBeCloseTo(0.4 * 0.9144 * 48, 0);
  });
});

it('gives 118.1 px/m for a scan with one known length', async () => {
  const { plan } = await importSample('plans/rmf_office.png', async (app) => {
    await app.tap('Continue');
    await app.waitForText('Calibrate scale');
    await app.tap(await app.convertPlanPoint({ x: 259, y: 1427 }, 3047));
    await app.tap(await app.convertPlanPoint({ x: 2624, y: 1625 }, 3047));
    await app.fill('Real length', '20.089');
    await app.tap('Set scale');
  });

  expect(plan).toMatchObject({ widthPx: 3047, heightPx: 1717 });
  expect(plan.pxPerMetre).toBeCloseTo(118.1, 1);
});

it('stores a transparent 9500 × 6714 image at 4096 × 2895 on white', async () => {
  const { plan, luminances } = await importSample('plans/mlstruct_floor_302.png', skipCalibration);

  expect(plan).toMatchObject({ widthPx: 4096, heightPx: 2895 });
  // The drawing is hairlines in pale colours, in a band across the middle.
  expect(Math.min(...luminances.slice(0, 16 * 64))).toBe(255);
  expect(luminances.filter((value) => value < 254).length).toBeGreaterThan(luminances.length / 10);
});

describe.each([1, 3, 6, 7])('a photo with EXIF orientation %d', (orientation) => {
  let stored: Awaited<ReturnType<typeof importSample>>;
  beforeAll(async () => {
    stored = await importSample(`exif/Landscape_${orientation}.jpg`, skipCalibration);
  });

  it('is upright at 1800 × 1200, with the sky at the top left', () => {
    const computeMean = (column: number, row: number) =>
      computeQuadrantMean(stored.luminances, column, row);

    expect(stored.plan).toMatchObject({ widthPx: 1800, heightPx: 1200 });
    expect(computeMean(0, 0)).toBeGreaterThan(
      Math.max(computeMean(1, 0), computeMean(0, 1), computeMean(1, 1)),
    );
  });

  it('has no EXIF data, and so no GPS position', () => {
    expect(ExifReader.load(stored.image, { expanded: true }).exif).toBeUndefined();
  });
});
