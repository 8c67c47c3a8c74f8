import { fireEventAsync, screen } from '@testing-library/react-native';
import { findCanvas } from '../support/drivers/canvasDriver';
import { LOCALES } from '../support/services/createTestServices';
import { createCamera, createPlanDocument } from '../support/data/factories';
import {
  adjustSlider,
  choosePlanAction,
  choosePlanFile,
  enterKnownLength,
  loadPlans,
  openAddPlan,
  openProject,
  PDF_FILE,
  submitScale,
} from '../support/drivers/planScreens';
import { fillField, pressButton, pressControl } from '../support/drivers/renderApp';

const PLAN = { name: 'Yard', source: 'image', imageUri: 'images/yard.png', pxPerMetre: 40 };
const START = { x: 100, y: 100 };
const END = { x: 500, y: 100 };

async function openCalibration({ plan = {}, otherPlans = [], ...options } = {}) {
  const planDocument = createPlanDocument({
    plan: { ...PLAN, ...plan },
    cameras: [createCamera({ x: 70, y: 90 })],
  });
  const app = await openProject({ plans: [planDocument, ...otherPlans], ...options });
  await choosePlanAction('Yard', 'Recalibrate');
  return app;
}

describe('one known length', () => {
  it('changes the scale and leaves cameras at their pixel positions', async () => {
    const app = await openCalibration();

    await enterKnownLength(START, END, '20');
    const { plan, cameras } = await submitScale(app);

    expect(plan.pxPerMetre).toBeCloseTo(20);
    expect(cameras[0]).toMatchObject({ x: 70, y: 90 });
  });

  it('is typed in feet and inches in imperial', async () => {
    const app = await openCalibration({ locale: LOCALES.us });

    await enterKnownLength(START, END, `12'6"`);
    const { plan } = await submitScale(app);

    expect(plan.pxPerMetre).toBeCloseTo(400 / 3.81);
  });

  it('shows the magnifier only while a handle is held', async () => {
    await openCalibration();
    const canvas = await findCanvas();
    await canvas.tap(START);

    await canvas.press(START);
    const magnifier = screen.queryByTestId('magnifier');
    await canvas.release();

    expect(magnifier).not.toBeNull();
    expect(screen.queryByTestId('magnifier')).toBeNull();
  });

  it('is refused with handles under 10 px apart', async () => {
    await openCalibration();
    await enterKnownLength(START, END, '10');
    await (await findCanvas()).drag(END, { x: 109, y: 100 });

    await pressButton('Set scale');

    expect(await screen.findByText(/handles are too close/)).toBeOnTheScreen();
  });

  it('is marked with a screen reader', async () => {
    const app = await openCalibration();

    await adjustSlider('First handle, from the left', 'decrement');
    await adjustSlider('Second handle, from the left', 'increment');
    await fillField('Real length', '10');
    const { plan } = await submitScale(app);

    expect(plan.pxPerMetre).toBeCloseTo((0.61 * plan.widthPx) / 10);
  });

  it('is refused while one handle is where it started', async () => {
    await openCalibration();
    await (await findCanvas()).tap(START);

    await fillField('Real length', '10');
    await pressButton('Set scale');

    expect(await screen.findByText(/Move both handles/)).toBeOnTheScreen();
  });

  it('keeps the old scale when the user goes back', async () => {
    const app = await openCalibration();
    await enterKnownLength(START, END, '20');

    const { plan } = await submitScale(app, 'Back');

    expect(plan.pxPerMetre).toBe(40);
  });
});

it('calibrates a straightened plan from two lengths although its image file is missing', async () => {
  const app = await openCalibration({ plan: { isStraightened: true } });
  await enterKnownLength(START, END, '10');
  await pressButton('Next');

  await enterKnownLength(START, { x: 100, y: 540 }, '10');
  const { plan } = await submitScale(app);

  expect(plan).toMatchObject({ heightPx: 727, pxPerMetre: expect.closeTo(40) });
});

describe('the drawing scale', () => {
  const PDF_PLAN = { source: 'pdf', widthPx: 1200, paperWidthM: 0.6 };

  it('shows the resulting size', async () => {
    await openCalibration({ plan: PDF_PLAN });

    await pressControl('radio', '1:50');

    expect(screen.getByText(/30\.0 × 20\.0 m/)).toBeOnTheScreen();
  });

  it('takes a custom ratio', async () => {
    const app = await openCalibration({ plan: PDF_PLAN });

    await pressControl('radio', 'Custom');
    await fillField('Scale, 1 to', '80');
    const { plan } = await submitScale(app);

    expect(plan.pxPerMetre).toBeCloseTo(25);
  });

  it.each([
    ['10', /the scale is right/],
    ['20', /50% off/],
  ])('is checked against a length of %s m', async (lengthText, message) => {
    await openCalibration({ plan: PDF_PLAN });
    await pressControl('radio', '1:50');

    await pressButton('Check a length');
    await enterKnownLength(START, END, lengthText);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  function openWithOtherPage() {
    const otherPlan = {
      ...PDF_PLAN,
      id: 'plan-2',
      order: 1,
      paperWidthM: 0.3,
      pxPerMetre: undefined,
    };
    return openCalibration({
      plan: PDF_PLAN,
      otherPlans: [createPlanDocument({ plan: otherPlan })],
    });
  }

  it('is derived from a known length for the other pages on request', async () => {
    const app = await openWithOtherPage();

    await pressControl('radio', 'Known length');
    await enterKnownLength(START, END, '20');
    await fireEventAsync.press(screen.getByRole('switch', { name: /1 other PDF plan/ }));
    await submitScale(app);

    const scales = (await loadPlans(app)).map(({ plan }) => plan.pxPerMetre);
    expect(scales).toEqual([expect.closeTo(20), expect.closeTo(40)]);
  });

  it('is applied to the other uncalibrated pages on request', async () => {
    const app = await openWithOtherPage();

    await pressControl('radio', '1:100');
    await fireEventAsync.press(screen.getByRole('switch', { name: /1 other PDF plan/ }));
    await submitScale(app);

    expect((await loadPlans(app)).map(({ plan }) => plan.pxPerMetre)).toEqual([20, 40]);
  });

  it('holds after a crop, which is rendered again at a higher resolution', async () => {
    const app = await openAddPlan();
    app.services.pdfRasterizer.pageSizes = [{ widthPt: 2880, heightPt: 360 }];
    await choosePlanFile(app, PDF_FILE);
    await (await findCanvas()).drag({ x: 4096, y: 512 }, { x: 2048, y: 512 });
    await pressButton('Continue');

    await pressControl('radio', '1:100');
    const { plan } = await submitScale(app);

    expect(plan.widthPx).toBe(4096);
    expect(plan.widthPx / plan.pxPerMetre).toBeCloseTo(20 * 0.0254 * 100);
  });
});
