import { PDFDocument, rgb } from 'pdf-lib';
import { withBrowserApp } from './BrowserApp';
import {
  calibrateFromDrawingScale,
  calibrateFromLength,
  createProjectFromFile,
  drawCable,
  placeCameras,
  placeRecorder,
  shareReport,
} from './jobSteps';

/** A 20 × 20 m site, drawn at 1:100. */
const SITE_SIDE_M = 20;
const POINTS_PER_METRE = 72 / 2.54;
const PDF_SCALE = { widthPx: 4096, pxPerMetre: 4096 / SITE_SIDE_M };
const IMAGE_SCALE = { widthPx: 800, pxPerMetre: 40 };
const CENTRE = { x: 10, y: 10 };

async function createPdfPlan() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([SITE_SIDE_M * POINTS_PER_METRE, SITE_SIDE_M * POINTS_PER_METRE]);
  const [offset, side] = [2 * POINTS_PER_METRE, 16 * POINTS_PER_METRE];
  page.drawRectangle({
    x: offset,
    y: offset,
    width: side,
    height: side,
    borderColor: rgb(0, 0, 0),
  });
  return { name: 'House.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

async function createImagePlan(app) {
  const dataUri = await app.page.evaluate((sidePx) => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: sidePx,
      height: sidePx,
    });
    canvas.getContext('2d').strokeRect(80, 80, sidePx - 160, sidePx - 160);
    return canvas.toDataURL();
  }, IMAGE_SCALE.widthPx);
  return {
    name: 'Ground floor.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUri.split(',')[1], 'base64'),
  };
}

it(
  'takes a plan image to a PDF with cones and cable totals, across a restart',
  () =>
    withBrowserApp({}, async (app) => {
      await createProjectFromFile(app, 'Corner shop', await createImagePlan(app));
      const knownLength = { start: { x: 80, y: 80 }, end: { x: 720, y: 80 }, lengthText: '16' };
      await calibrateFromLength(app, knownLength, IMAGE_SCALE.widthPx);
      const cameras = [
        { x: 3, y: 3 },
        { x: 17, y: 3 },
      ].map((position) => ({ position, target: CENTRE }));
      await placeCameras(app, cameras, IMAGE_SCALE);
      await placeRecorder(app, { x: 10, y: 12 }, IMAGE_SCALE);
      await drawCable(
        app,
        [
          { x: 3, y: 3 },
          { x: 3, y: 12 },
          { x: 10, y: 12 },
        ],
        IMAGE_SCALE,
      );
      await drawCable(
        app,
        [
          { x: 17, y: 3 },
          { x: 10, y: 3 },
          { x: 10, y: 12 },
        ],
        IMAGE_SCALE,
      );
      await app.tap('Back');
      await app.reload();
      await app.tap(/^Corner shop/);

      const { name, pages, text } = await shareReport(app, 'Install before opening.');

      expect(name).toBe('Corner shop.pdf');
      expect(pages[1].imageCount).toBe(1);
      expect(text).toMatch(/Ground floor 2 cameras · Recognition \(125 px\/m\) at face height/);
      expect(text).toMatch(/C01 NVR1 Cat6 16\.0 m .* C02 NVR1 Cat6 16\.0 m/);
      expect(text).toContain('Project total 44.0 m');
      expect(text).toMatch(/Cat6, 305 m box .* 1 box/);
      expect(text).toContain('Notes Install before opening.');
    }),
  240_000,
);

it(
  'takes a six-camera house from an empty app to a shared PDF in at most 45 gestures',
  () =>
    withBrowserApp({}, async (app) => {
      const positions = [3, 10, 17].flatMap((x) => [3, 17].map((y) => ({ x, y })));

      await createProjectFromFile(app, 'House', await createPdfPlan());
      await calibrateFromDrawingScale(app, '1:100');
      await placeCameras(
        app,
        positions.map((position) => ({ position, target: CENTRE })),
        PDF_SCALE,
      );
      await placeRecorder(app, CENTRE, PDF_SCALE);
      await app.tap('Connect all');
      await app.tap('Back');
      const { text } = await shareReport(app);

      expect(text).toMatch(/6 Cameras .* 6 cables/);
      expect(app.touch.gestureCount).toBeLessThanOrEqual(45);
    }),
  240_000,
);
