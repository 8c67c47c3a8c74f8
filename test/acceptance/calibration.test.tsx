import { fireEventAsync, screen } from '@testing-library/react-native';
import { findCanvas } from '../support/drivers/canvasDriver';
import {
  choosePlanFile,
  enterKnownLength,
  loadPlans,
  openAddPlan,
} from '../support/drivers/planScreens';
import { pressButton } from '../support/drivers/renderApp';
import { createImage } from '../support/data/testImages';

it('acceptance check 5: 400 px calibrated as 10 m gives 40 px/m, and a 200 px route shows 5.0 m', async () => {
  const app = await openAddPlan();
  await choosePlanFile(app, { name: 'Shop.png', bytes: await createImage() });
  await pressButton('Continue');
  await screen.findByRole('heading', { name: 'Calibrate scale' });

  await enterKnownLength({ x: 100, y: 100 }, { x: 500, y: 100 }, '10');
  await pressButton('Set scale');
  await fireEventAsync.press(await screen.findByLabelText('Cable'));
  const canvas = await findCanvas();
  await canvas.tap({ x: 200, y: 200 });
  await canvas.doubleTap({ x: 400, y: 200 });
  await pressButton('Add cable');

  expect((await loadPlans(app))[0].plan.pxPerMetre).toBeCloseTo(40, 10);
  expect(await screen.findByLabelText(/^Horizontal,? 5\.0 m/)).toBeOnTheScreen();
});
