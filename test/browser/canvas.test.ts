import { createPlanDocument, createProjectDocument } from '../support/data/factories';
import { withBrowserApp, type BrowserApp } from './BrowserApp';

const CENTRE = { x: 195, y: 380 };

function withCalibrationCanvas(runScenario: (app: BrowserApp) => Promise<void>) {
  const plan = {
    name: 'Yard',
    source: 'image',
    imageUri: 'images/yard.png',
    pxPerMetre: undefined,
  };
  const projects = [
    createProjectDocument({ project: { name: 'Depot' }, plans: [createPlanDocument({ plan })] }),
  ];
  return withBrowserApp({ projects }, async (app) => {
    await app.tap(/^Depot/);
    await app.tap('Actions for Yard');
    await app.tap(app.getByRole('menuitem', 'Calibrate scale'));
    await app.page.getByTestId('plan-sheet').waitFor();
    await runScenario(app);
  });
}

/** Waits two frames first, so that a committed viewport has been drawn. */
async function measureSheet(app: BrowserApp) {
  await app.page.evaluate(
    'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
  );
  return (await app.page.getByTestId('plan-sheet').boundingBox())!;
}

it('zooms by the factor of a pinch', () =>
  withCalibrationCanvas(async (app) => {
    const before = await measureSheet(app);

    await app.touch.pinch(CENTRE, 2);

    expect((await measureSheet(app)).width / before.width).toBeCloseTo(2, 1);
  }));

it('keeps the overlay in place when a pinch is committed', () =>
  withCalibrationCanvas(async (app) => {
    const measureHandleX = async () => {
      await measureSheet(app);
      const { x, width } = (await app.page
        .getByTestId('canvas')
        .locator('circle')
        .first()
        .boundingBox())!;
      return x + width / 2;
    };
    const createFingers = (offset: number) =>
      [-offset, offset].map((y, id) => ({ id, x: CENTRE.x, y: CENTRE.y + y }));
    await app.session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: createFingers(60),
    });
    await app.touch.moveFingers(createFingers(60), createFingers(90));
    const expectedX = await measureHandleX();

    await app.touch.release();

    expect(await measureHandleX()).toBeCloseTo(expectedX, 0);
  }));

it('pans with the mouse and zooms with its wheel in the preview', () =>
  withCalibrationCanvas(async (app) => {
    const before = await measureSheet(app);

    await app.page.mouse.move(CENTRE.x, 200);
    await app.page.mouse.down();
    await app.page.mouse.move(CENTRE.x + 40, 200, { steps: 4 });
    await app.page.mouse.up();
    const panned = await measureSheet(app);
    await app.page.mouse.wheel(0, -200);

    expect(panned.x - before.x).toBeCloseTo(40, 0);
    expect((await measureSheet(app)).width).toBeGreaterThan(before.width * 1.2);
  }));
