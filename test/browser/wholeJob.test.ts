import { withBrowserApp } from './BrowserApp';
import { createImagePlan, createPdfPlan, IMAGE_SCALE, PDF_SCALE } from './generatedPlans';
import {
  calibrateFromDrawingScale,
  calibrateFromLength,
  createProjectFromFile,
  drawCable,
  placeCameras,
  placeRecorder,
  shareReport,
} from './jobSteps';

const CENTRE = { x: 10, y: 10 };

it('takes a plan image to a PDF with cones and cable totals, across a restart', () =>
  withBrowserApp({}, async (app) => {
    await createProjectFromFile(app, 'Corner shop', await createImagePlan());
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
    expect(pages[1].largestImageWidthPx).toBeGreaterThan(500);
    expect(text).toMatch(/Ground floor 2 cameras · Recognition \(125 px\/m\) at face height/);
    expect(text).toMatch(/C01 NVR1 Cat6 16\.0 m .* C02 NVR1 Cat6 16\.0 m/);
    expect(text).toContain('Project total 44.0 m');
    expect(text).toMatch(/Cat6, 305 m box .* 1 box/);
    expect(text).toContain('Notes Install before opening.');
  }));

it('takes a six-camera house from an empty app to a shared PDF in at most 45 gestures', () =>
  withBrowserApp({}, async (app) => {
    const positions = [3, 10, 17].flatMap((x) => [3, 17].map((y) => ({ x, y })));

    await createProjectFromFile(app, 'House', await createPdfPlan('House.pdf'));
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
  }));
