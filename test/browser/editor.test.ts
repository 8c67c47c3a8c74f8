import { strFromU8, unzipSync } from 'fflate';
import type { Point } from '../../src/core/geometry/point';
import { createCamera, createPlanDocument, createProjectDocument } from '../support/data/factories';
import { withBrowserApp, type BrowserApp, type BrowserAppOptions } from './BrowserApp';

const PLAN_SIZE = { widthPx: 1200, heightPx: 1400 };
const PAN_TIMEOUT_MS = 1000;
/** Two rows of five, far enough apart for a finger. */
const POSITIONS = [300, 900].flatMap((y) => [120, 360, 600, 840, 1080].map((x) => ({ x, y })));

function withEditor(
  content: Parameters<typeof createPlanDocument>[0],
  runScenario: (app: BrowserApp) => Promise<void>,
  device: BrowserAppOptions['device'] = 'phone',
) {
  const plans = [createPlanDocument({ plan: PLAN_SIZE, ...content })];
  return withBrowserApp({ device, projects: [createProjectDocument({ plans })] }, async (app) => {
    await app.tap(/^Corner shop/);
    await app.tap(/^Ground floor/);
    app.touch.gestureCount = 0;
    await runScenario(app);
  });
}

const locatePoint = (app: BrowserApp, point: Point) =>
  app.convertPlanPoint(point, PLAN_SIZE.widthPx);

it('places and aims 10 identical cameras in at most 13 gestures', () =>
  withEditor({}, async (app) => {
    await app.tap('Camera');
    await app.tap(/^Next camera/);
    await app.tap(/^4 MP turret, 2.8 mm/);
    await app.getByRole('dialog', 'My cameras').waitFor({ state: 'detached' });
    for (const { x, y } of POSITIONS) {
      await app.touch.drag(
        await locatePoint(app, { x, y }),
        await locatePoint(app, { x, y: y + 250 }),
      );
    }

    expect(app.touch.gestureCount).toBeLessThanOrEqual(13);
    const { cameras } = await loadExportedProject(app);
    expect(cameras).toEqual(
      POSITIONS.map(() => expect.objectContaining({ fMm: 2.8, bearingDeg: 180 })),
    );
  }));

it('changes the retention of 10 cameras in at most 8 gestures', () => {
  const cameras = POSITIONS.map((position, index) =>
    createCamera({ ...position, label: `C${index + 1}`, retentionDays: 30 }),
  );
  return withEditor({ cameras }, async (app) => {
    await app.tap('All cameras');
    await app.tap('Edit all');
    await app.tap(app.getByRole('radio', '60'));
    await app.tap('Close');

    expect(app.touch.gestureCount).toBeLessThanOrEqual(8);
    const exported = await loadExportedProject(app);
    expect(exported.cameras).toEqual(
      cameras.map(() => expect.objectContaining({ retentionDays: 60 })),
    );
  });
});

it('opens the details when the collapsed sheet is swiped up', () =>
  withEditor({ cameras: [createCamera(POSITIONS[0])] }, async (app) => {
    await app.tap(await locatePoint(app, POSITIONS[0]));

    await app.touch.drag(app.getByRole('heading', 'C01'), { x: 60, y: 400 });

    expect(await app.getByRole('textbox', 'Label').inputValue()).toBe('C01');
  }));

it('takes a button press straight after a fast drag', () =>
  withEditor({}, async (app) => {
    await app.tap('Camera');
    const start = await app.touch.press(await locatePoint(app, POSITIONS[0]));
    await app.touch.moveFingers([start], [await locatePoint(app, POSITIONS[9])]);
    await app.touch.release();

    await app.tap('Undo');

    expect(await app.getByText(/^0 cameras$/).isVisible()).toBe(true);
  }));

describe('on a tablet', () => {
  const position = POSITIONS[4];

  /** The camera's window x coordinate once the canvas has stopped moving. */
  async function locateCameraX(app: BrowserApp): Promise<number> {
    await app.page.waitForTimeout(PAN_TIMEOUT_MS);
    return (await locatePoint(app, position)).x;
  }

  it('pans a camera clear of the details, and back when they close', () =>
    withEditor(
      { cameras: [createCamera(position)] },
      async (app) => {
        await app.tap(await locatePoint(app, position));
        const initialX = await locateCameraX(app);
        await app.tap('Details');
        expect(await locateCameraX(app)).toBeLessThan(initialX - 200);

        await app.tap('Close');

        expect(await locateCameraX(app)).toBeCloseTo(initialX, 0);
      },
      'tablet',
    ));
});

/** Reads the project back the way a user would get it out of the app. */
async function loadExportedProject(app: BrowserApp) {
  await app.tap('Back');
  const { buffer } = await app.captureSharedFile('Export');
  return JSON.parse(strFromU8(unzipSync(buffer)['project.json']));
}
