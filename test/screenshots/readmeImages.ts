import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { withBrowserApp, type BrowserApp } from '../browser/BrowserApp';
import { shareReport } from '../browser/jobSteps';
import { runSteps, tapButton, tapRadio, type Step } from './scenario';
import { OPEN_SHOP_PLAN, SELECT_CAMERA } from './scenarios/editor';
import { applyVariant, BASE_VARIANT, type Variant } from './variants';

const IMAGE_DIRECTORY = 'docs/images';
const BACKGROUND = '#DDE2EB';
const GAP_PX = 56;
const DEVICE_CORNER_RADIUS_PX = 72;
/** Tall enough for the report's preview to render all its pages at once. */
const REPORT_VIEWPORT = { width: 480, height: 4400 };

/** Writes `images`, which have one size, in a row as a PNG with a palette. */
async function writeRow(fileName: string, images: Buffer[], cornerRadiusPx: number) {
  const { width, height } = await sharp(images[0]).metadata();
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${cornerRadiusPx}"/></svg>`,
  );
  const tiles = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image)
        .resize(width, height)
        .composite([{ input: mask, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP_PX + index * (width + GAP_PX),
      top: GAP_PX,
    })),
  );
  const size = { width: GAP_PX + images.length * (width + GAP_PX), height: height + 2 * GAP_PX };
  const path = `${IMAGE_DIRECTORY}/${fileName}`;
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND } })
    .composite(tiles)
    .png({ palette: true, dither: 0, effort: 10, compressionLevel: 9 })
    .toFile(path);
  console.log(path);
}

async function captureScreen(app: BrowserApp, steps: Step[], variant: Partial<Variant> = {}) {
  await applyVariant(app, BASE_VARIANT);
  await runSteps(app, steps);
  await applyVariant(app, { ...BASE_VARIANT, ...variant });
  await app.page.waitForTimeout(1000);
  return app.page.screenshot();
}

/** The cover, the first plan and the bill of materials. */
async function captureReportPages(app: BrowserApp) {
  const { pages } = await shareReport(app);
  await app.page.setViewportSize(REPORT_VIEWPORT);
  const materialsIndex = pages.findIndex(({ text }) => text.includes('Bill of materials'));
  const images: Buffer[] = [];
  for (const pageIndex of [0, 1, materialsIndex]) {
    const tile = app.getByRole('button', `Enlarge page ${pageIndex + 1} of ${pages.length}`);
    await tile.locator('img').waitFor({ state: 'attached' });
    await app.page.waitForTimeout(500);
    images.push(await tile.screenshot());
  }
  return images;
}

export async function writeReadmeImages(): Promise<void> {
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  const settings = { companyName: 'Example Security' };
  await withBrowserApp({ samples: 'shop', settings, deviceScaleFactor: 2 }, async (app) => {
    const [openProject, openPlan] = OPEN_SHOP_PLAN;
    const overview = await captureScreen(app, [openProject]);
    const editor = await captureScreen(app, [openPlan, SELECT_CAMERA]);
    const coverage = await captureScreen(app, [tapButton('Area'), tapButton('Fit to screen')], {
      colorScheme: 'dark',
    });
    const calculator = await captureScreen(app, [
      tapButton('Back'),
      tapButton('Camera calculator'),
      tapRadio('Varifocal'),
    ]);
    await writeRow(
      'screens.png',
      [overview, editor, coverage, calculator],
      DEVICE_CORNER_RADIUS_PX,
    );

    await app.tap('Back');
    await writeRow('report.png', await captureReportPages(app), 0);
  });
}
