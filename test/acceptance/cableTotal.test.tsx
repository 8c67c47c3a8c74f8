import { screen } from '@testing-library/react-native';
import { createOnePlanProject } from '../support/data/cablingFactories';
import { findCanvas } from '../support/drivers/canvasDriver';
import { createLine, createRoute } from '../support/data/factories';
import { fillField, pressButton, renderApp } from '../support/drivers/renderApp';

it('acceptance check 6: a 5 m route with 3 m drop, 2 loops of 1 m and 10% slack totals 11.0 m', async () => {
  const route = createRoute({ points: createLine({ lengthPx: 200, start: { x: 400, y: 400 } }) });
  await renderApp({ projects: [createOnePlanProject({ routes: [route] })] });
  await pressButton(/^Corner shop/);
  await pressButton(/^Ground floor/);
  await (await findCanvas()).tap({ x: 500, y: 400 });
  await pressButton('Details');

  await fillField('Vertical drop', '3');
  await fillField('Service loops', '2');
  await fillField('Loop length', '1');
  await fillField('Slack', '10');

  expect(screen.getByLabelText('Horizontal 5.0 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total 11.0 m')).toBeOnTheScreen();
});
