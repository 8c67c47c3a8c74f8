import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { computeDistance } from '../../src/core/geometry/point';
import { findCanvas } from '../canvasDriver';
import { LOCALES } from '../createTestServices';
import { createCamera, createPlanDocument } from '../factories';
import { createPlanPhoto } from '../planPhoto';
import {
  adjustSlider,
  choosePlanAction,
  choosePlanFile,
  enterKnownLength,
  loadPlans,
  openAddPlan,
  openProject,
  PDF_FILE,
  pressRadio,
} from '../planScreens';
import { fillField, pressButton } from '../renderApp';
import { addExif, decodeImage, DOT_COLORS } from '../testImages';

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

const waitForExit = () =>
  waitFor(() => expect(screen.queryByRole('heading', { name: 'Calibrate scale' })).toBeNull());

async function submitScale(app, label = 'Set scale') {
  await pressButton(label);
  await waitForExit();
  return (await loadPlans(app))[0];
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

describe('the drawing scale', () => {
  const PDF_PLAN = { source: 'pdf', widthPx: 1200, paperWidthM: 0.6 };

  it('shows the resulting size', async () => {
    await openCalibration({ plan: PDF_PLAN });

    await pressRadio('1:50');

    expect(screen.getByText(/30\.0 × 20\.0 m/)).toBeOnTheScreen();
  });

  it('takes a custom ratio', async () => {
    const app = await openCalibration({ plan: PDF_PLAN });

    await pressRadio('Custom');
    await fillField('Scale, 1 to', '80');
    const { plan } = await submitScale(app);

    expect(plan.pxPerMetre).toBeCloseTo(25);
  });

  it.each([
    ['10', /the scale is right/],
    ['20', /50% off/],
  ])('is checked against a length of %s m', async (lengthText, message) => {
    await openCalibration({ plan: PDF_PLAN });
    await pressRadio('1:50');

    await pressButton('Check a length');
    await enterKnownLength(START, END, lengthText);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('is applied to the other uncalibrated pages on request', async () => {
    const otherPlan = {
      ...PDF_PLAN,
      id: 'plan-2',
      order: 1,
      paperWidthM: 0.3,
      pxPerMetre: undefined,
    };
    const app = await openCalibration({
      plan: PDF_PLAN,
      otherPlans: [createPlanDocument({ plan: otherPlan })],
    });

    await pressRadio('1:100');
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

    await pressRadio('1:100');
    const { plan } = await submitScale(app);

    expect(plan.widthPx).toBe(4096);
    expect(plan.widthPx / plan.pxPerMetre).toBeCloseTo(20 * 0.0254 * 100);
  });
});

describe('a plan photographed 35° off axis', () => {
  async function straightenPhoto({ focalLength35Mm, exifFocalLength35Mm, pitchDeg = 0 }) {
    const { bytes, corners, widthPx, heightPx } = await createPlanPhoto({
      yawDeg: 35,
      pitchDeg,
      focalLength35Mm,
    });
    const app = await openAddPlan();
    app.services.photoSource.enqueue({
      name: 'photo.jpg',
      bytes: addExif(bytes, { focalLength35Mm: exifFocalLength35Mm }),
    });
    await pressButton(/^Take a photo/);
    const canvas = await findCanvas();
    await canvas.drag({ x: 0, y: 0 }, corners[0]);
    await canvas.drag({ x: widthPx, y: 0 }, corners[1]);
    await canvas.drag({ x: widthPx, y: heightPx }, corners[2]);
    await canvas.drag({ x: 0, y: heightPx }, corners[3]);
    await pressButton('Continue');
    await screen.findByText('Length 1 of 2');
    return app;
  }

  async function enterSheetWidth(app) {
    const [{ plan }] = await loadPlans(app);
    await enterKnownLength({ x: 0, y: 20 }, { x: plan.widthPx, y: 20 }, '20');
    await pressButton('Next');
    await screen.findByText('Length 2 of 2');
    return plan;
  }

  /** The relative errors of the 14 m across and the 9 m down between the sheet's dots. */
  async function measureErrors(app, plan) {
    const { findDot } = await decodeImage(app.services.fileStore.getBytes(plan.imageUri));
    const measureM = (color) =>
      computeDistance(findDot(DOT_COLORS.red), findDot(color)) / plan.pxPerMetre;
    return [measureM(DOT_COLORS.green) / 14 - 1, measureM(DOT_COLORS.blue) / 9 - 1].map(Math.abs);
  }

  it('measures within 2% both ways after two lengths, though its focal length is unknown', async () => {
    const app = await straightenPhoto({
      focalLength35Mm: 60,
      exifFocalLength35Mm: 0,
      pitchDeg: 10,
    });
    const { heightPx } = await enterSheetWidth(app);

    await enterKnownLength({ x: 20, y: 0 }, { x: 20, y: heightPx }, '14');
    const { plan } = await submitScale(app);

    expect(Math.max(...(await measureErrors(app, plan)))).toBeLessThan(0.02);
  });

  it('measures within 2% both ways after one length when EXIF states the focal length', async () => {
    const app = await straightenPhoto({ focalLength35Mm: 60, exifFocalLength35Mm: 60 });
    await enterSheetWidth(app);

    const { plan } = await submitScale(app, 'Use one length');

    expect(Math.max(...(await measureErrors(app, plan)))).toBeLessThan(0.02);
  });

  it('keeps the first length when the user goes back to it', async () => {
    const app = await straightenPhoto({ focalLength35Mm: 26, exifFocalLength35Mm: 26 });
    await enterSheetWidth(app);

    await pressButton('Back');
    await pressButton('Next');

    expect(await screen.findByText('Length 2 of 2')).toBeOnTheScreen();
  });

  it('warns of a second length that is far from what the photo shows', async () => {
    const app = await straightenPhoto({ focalLength35Mm: 26, exifFocalLength35Mm: 26 });
    const { heightPx } = await enterSheetWidth(app);

    await enterKnownLength({ x: 20, y: 0 }, { x: 20, y: heightPx }, '21');

    expect(screen.getByText(/proportions by 50%/)).toBeOnTheScreen();
  });

  it('refuses a second length in the direction of the first', async () => {
    const app = await straightenPhoto({ focalLength35Mm: 26, exifFocalLength35Mm: 26 });
    const { widthPx } = await enterSheetWidth(app);

    await enterKnownLength({ x: 0, y: 300 }, { x: widthPx, y: 300 }, '20');
    await pressButton('Set scale');

    expect(await screen.findByText(/the other top to bottom/)).toBeOnTheScreen();
  });
});
