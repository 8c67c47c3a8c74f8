import { mapQuad, createRectangleQuad } from '../../src/core/geometry/homography';
import { METRES_PER_FOOT } from '../../src/core/units/length';
import { createPlanPhoto, SHEET_DOTS, SHEET_SIZE_M } from '../support/data/planPhoto';
import { withBrowserApp, type BrowserApp } from './BrowserApp';
import { drawCable, placeCameras, placeRecorder, shareReport } from './jobSteps';

const { red, lime, blue } = SHEET_DOTS;
/** The straightened plan is the sheet, so a position in metres is a fraction of its width. */
const SHEET_SCALE = { widthPx: SHEET_SIZE_M.width, pxPerMetre: 1 };

async function straightenPhoto(app: BrowserApp) {
  // Without EXIF data the app assumes 26 mm, so the second length has an error to correct.
  const photo = await createPlanPhoto({ yawDeg: 35, pitchDeg: 10, focalLength35Mm: 35 });
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(photo.bytes) };
  await app.chooseFile(/^Take a photo/, file);
  const box = (await app.page.getByTestId('canvas-image').boundingBox())!;
  const scale = box.width / photo.widthPx;
  const locatePoint = ({ x, y }) => ({ x: box.x + x * scale, y: box.y + y * scale });
  const handles = mapQuad(createRectangleQuad(photo.widthPx, photo.heightPx), locatePoint);
  for (const [index, handle] of handles.entries()) {
    await app.touch.drag(handle, locatePoint(photo.corners[index]));
  }
  await app.tap('Continue');
}

/** `ends` are in metres on the sheet, whose aspect ratio on screen is still an estimate. */
async function enterLength(app: BrowserApp, stepText: string, ends, lengthText: string) {
  await app.waitForText(stepText);
  const box = (await app.page.getByTestId('plan-sheet').boundingBox())!;
  for (const { x, y } of ends) {
    await app.tap({
      x: box.x + (x / SHEET_SIZE_M.width) * box.width,
      y: box.y + (y / SHEET_SIZE_M.height) * box.height,
    });
  }
  await app.fill('Real length', lengthText);
}

it(
  'takes a skewed photo of a US house to a PDF whose cable is within 2% in feet',
  () =>
    withBrowserApp({ locale: 'en-US' }, async (app) => {
      await app.tap('Create project');
      await app.fill('Name', 'Maple Street');
      await app.tap('Create project');
      await app.tap('Add plan');
      await straightenPhoto(app);
      await enterLength(app, 'Length 1 of 2', [red, lime], `45'-11"`);
      await app.tap('Next');
      await enterLength(app, 'Length 2 of 2', [red, blue], '29 ft 6 in');
      await app.tap('Set scale');
      await placeCameras(app, [{ position: { x: 4, y: 4 }, target: { x: 10, y: 8 } }], SHEET_SCALE);
      await placeRecorder(app, { x: 10, y: 12 }, SHEET_SCALE);
      await drawCable(
        app,
        [
          { x: 4, y: 4 },
          { x: 4, y: 12 },
          { x: 10, y: 12 },
        ],
        SHEET_SCALE,
      );
      await app.tap('Back');

      const { pages, text } = await shareReport(app);

      const drawnLengthFt = Number(/C01 NVR1 Cat6 ([\d.]+) ft/.exec(text)?.[1]);
      expect(Math.abs((drawnLengthFt * METRES_PER_FOOT) / 14 - 1)).toBeLessThan(0.02);
      expect(pages[1].largestImageWidthPx).toBeGreaterThan(500);
      expect(text).not.toMatch(/\d m\b(?!m)/);
    }),
  240_000,
);
