import type { Point } from '../../src/core/geometry/point';
import type { BrowserApp } from './BrowserApp';
import { readPdfPages } from './readPdf';

/** What the steps need to turn a position in metres into a touch. */
export interface PlanScale {
  readonly widthPx: number;
  readonly pxPerMetre: number;
}

function locatePosition(app: BrowserApp, { x, y }: Point, { widthPx, pxPerMetre }: PlanScale) {
  return app.convertPlanPoint({ x: x * pxPerMetre, y: y * pxPerMetre }, widthPx);
}

export async function tapPosition(app: BrowserApp, positionM: Point, scale: PlanScale) {
  await app.tap(await locatePosition(app, positionM, scale));
}

/** Ends on the screen that previews the file. */
export async function startProjectWithFile(
  app: BrowserApp,
  name: string,
  file: Parameters<BrowserApp['chooseFile']>[1],
) {
  await app.tap('Create project');
  await app.fill('Name', name);
  await app.tap('Create project');
  await app.tap('Add plan');
  await app.chooseFile(/^PDF or image file/, file);
}

/** Ends on the calibration screen. */
export async function createProjectFromFile(
  app: BrowserApp,
  name: string,
  file: Parameters<BrowserApp['chooseFile']>[1],
) {
  await startProjectWithFile(app, name, file);
  await app.tap('Continue');
  await app.getByRole('heading', 'Calibrate scale').waitFor();
}

async function submitScale(app: BrowserApp) {
  await app.tap('Set scale');
  await app.getByRole('button', 'Undo').waitFor();
}

export async function calibrateFromDrawingScale(app: BrowserApp, label: string) {
  await app.tap(app.getByRole('radio', label));
  await submitScale(app);
}

/** `start` and `end` are in plan pixels. */
export async function calibrateFromLength(
  app: BrowserApp,
  { start, end, lengthText }: { start: Point; end: Point; lengthText: string },
  widthPx: number,
) {
  await app.tap(await app.convertPlanPoint(start, widthPx));
  await app.tap(await app.convertPlanPoint(end, widthPx));
  await app.fill('Real length', lengthText);
  await submitScale(app);
}

/** Places and aims each camera with one drag. Positions are in metres. */
export async function placeCameras(
  app: BrowserApp,
  cameras: readonly { position: Point; target: Point }[],
  scale: PlanScale,
) {
  await app.tap('Camera');
  for (const { position, target } of cameras) {
    await app.touch.drag(
      await locatePosition(app, position, scale),
      await locatePosition(app, target, scale),
    );
  }
}

export async function placeRecorder(app: BrowserApp, positionM: Point, scale: PlanScale) {
  await app.tap('Cable');
  await app.tap('Add recorder');
  await tapPosition(app, positionM, scale);
}

/** Taps each vertex, from a camera to a head-end. */
export async function drawCable(app: BrowserApp, positionsM: readonly Point[], scale: PlanScale) {
  await app.tap('Cable');
  for (const positionM of positionsM) await tapPosition(app, positionM, scale);
}

/** Starts on the project overview, and returns the shared PDF once its preview has been shown. */
export async function shareReport(app: BrowserApp, notes?: string) {
  await app.tap('Report');
  if (notes) await app.fill('Report notes', notes);
  await app.tap('Generate PDF');
  await app.page.getByTestId('report-page').first().waitFor();
  const { name, buffer } = await app.captureSharedFile('Share');
  const pages = readPdfPages(buffer);
  return {
    name,
    buffer,
    pages,
    text: pages
      .map((page) => page.text)
      .join(' ')
      .replace(/\s+/g, ' '),
  };
}
