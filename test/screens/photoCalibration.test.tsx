import { screen } from '@testing-library/react-native';
import { computeDistance } from '../../src/core/geometry/point';
import { findCanvas } from '../support/drivers/canvasDriver';
import { createPlanPhoto } from '../support/data/planPhoto';
import {
  enterKnownLength,
  loadPlans,
  openAddPlan,
  submitScale,
} from '../support/drivers/planScreens';
import { pressButton } from '../support/drivers/renderApp';
import { addExif, decodeImage, DOT_COLORS } from '../support/data/testImages';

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
