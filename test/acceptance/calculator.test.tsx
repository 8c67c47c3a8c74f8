import { fireEventAsync, screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/drivers/renderApp';

async function openCalculator() {
  await renderApp();
  await pressButton('Camera calculator');
  await fillField('Sensor width', '5.6');
}

async function selectVarifocal() {
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Varifocal' }));
}

it('acceptance check 2: 5.6 mm, 1920 px and 4 mm give the DORI distances and the angle', async () => {
  await openCalculator();

  await fireEventAsync.press(screen.getByRole('radio', { name: '2 MP' }));
  await fillField('Focal length', '4');

  expect(screen.getByLabelText('Identification: 5.5 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recognition: 11.0 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Observation: 21.9 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Detection: 54.9 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Horizontal view: 70.0°')).toBeOnTheScreen();
});

it('acceptance check 3: a 2.8–12 mm lens at 6 mm gives three columns that scale with f', async () => {
  await openCalculator();

  await selectVarifocal();
  await fillField('Wide end', '2.8');
  await fillField('Tele end', '12');
  await fillField('Focal length', '6');

  expect(
    screen.getByLabelText('Recognition: Wide 7.7 m, Current 16.5 m, Tele 32.9 m'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Detection: Wide 38.4 m, Current 82.3 m, Tele 164.6 m'),
  ).toBeOnTheScreen();
});

it('acceptance check 4: a range of 12 to 2.8 mm shows an inline error and no results', async () => {
  await openCalculator();

  await selectVarifocal();
  await fillField('Wide end', '12');
  await fillField('Tele end', '2.8');

  expect(screen.getByRole('alert')).toHaveTextContent('Tele must be longer than wide');
  expect(screen.getAllByLabelText(/: Wide —, Current —, Tele —$/)).toHaveLength(6);
});
