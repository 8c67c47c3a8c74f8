import { withBrowserApp, type BrowserApp } from './BrowserApp';
import { createPdfPlan, PDF_SCALE } from './generatedPlans';
import {
  calibrateFromDrawingScale,
  placeCameras,
  placeRecorder,
  shareReport,
  startProjectWithFile,
  tapPosition,
} from './jobSteps';

const CENTRE = { x: 10, y: 10 };
/** Its cable runs 7 m down and 7 m across to the centre. */
const CORNER_CAMERA = { position: { x: 3, y: 3 }, target: CENTRE };

async function addTwoFloors(app: BrowserApp) {
  await startProjectWithFile(app, 'Bäckerei Müller', await createPdfPlan('Pläne.pdf', 3));
  await app.tap(app.getByRole('checkbox', 'Page 2'));
  await app.tap(app.getByRole('checkbox', 'Page 3'));
  await app.tap('Add 2 plans');
  await app.getByRole('switch', /^Also use for/).check();
  await calibrateFromDrawingScale(app, '1:100');
}

async function planGroundFloor(app: BrowserApp) {
  await placeCameras(app, [CORNER_CAMERA], PDF_SCALE);
  await app.tap('Details');
  await app.fill('Focal length', '2,8');
  await app.fill('PoE power', '7,25');
  await app.tap('Close');
  await placeRecorder(app, CENTRE, PDF_SCALE);
  await app.tap('Connect all');
  await app.tap('Back');
}

async function planUpperFloor(app: BrowserApp) {
  await app.tap(/^Page 3/);
  await placeCameras(app, [CORNER_CAMERA], PDF_SCALE);
  await app.tap('Cable');
  await app.tap('Add riser');
  await tapPosition(app, CENTRE, PDF_SCALE);
  await app.tap('Details');
  await app.fill('Riser length', '4,5');
  await app.tap('Close');
  await app.tap('Connect all');
  await app.tap('Back');
}

it('takes a two-floor shop from a multi-page PDF to a report, with decimal commas', () =>
  withBrowserApp({ locale: 'de-DE' }, async (app) => {
    await addTwoFloors(app);
    await planGroundFloor(app);
    await planUpperFloor(app);

    const { name, text } = await shareReport(app);

    expect(name).toBe('Bäckerei Müller.pdf');
    expect(text).toContain('14,5 W PoE load');
    expect(text).toMatch(/C02 2,8 mm/);
    expect(text).toContain('C02 NVR1 Cat6 14,0 m 3,0 m 1,0 m 4,5 m 2,3 m 24,8 m');
    expect(text).toContain('Project total 44,6 m');
  }));
