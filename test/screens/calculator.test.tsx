import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '../support/drivers/renderApp';
import { loadSkia } from '../support/services/skia';

async function openCalculator(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Camera calculator');
  await screen.findByRole('button', { name: 'Sensor preset, 1/2.8"' });
  return app;
}

describe('invalid input', () => {
  it('blanks the results while the focal length is out of range', async () => {
    await openCalculator();

    await fillField('Focal length', '400');

    expect(screen.getByLabelText('Recognition: —')).toBeOnTheScreen();
  });

  it('keeps the results while only the bitrate is invalid', async () => {
    await openCalculator();

    await fillField('Bitrate', '4abc');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recognition: 11.0 m')).toBeOnTheScreen();
  });

  it('refuses a focal length outside the zoom range', async () => {
    await openCalculator();
    await pressControl('radio', 'Varifocal');

    await fillField('Focal length', '16');

    expect(screen.getByRole('alert')).toHaveTextContent('Must be between wide and tele');
  });

  it('accepts a whole new zoom range that is entered field by field', async () => {
    await openCalculator();
    await pressControl('radio', 'Varifocal');

    await fillField('Wide end', '20');
    await fillField('Tele end', '80');
    await fillField('Focal length', '40');

    expect(
      screen.getByLabelText('Recognition: Wide 55.2 m, Current 110.3 m, Tele 220.6 m'),
    ).toBeOnTheScreen();
  });
});

describe('datasheet angles', () => {
  it('refuses a tele angle that is wider than the wide one', async () => {
    await openCalculator();
    await pressControl('radio', 'Varifocal');
    await pressButton('Datasheet and camera type');
    await fillField('Horizontal, wide', '30');

    await fillField('Horizontal, tele', '100');

    expect(screen.getByRole('alert')).toHaveTextContent('Tele must be narrower than wide');
  });

  it('empties their fields when the lens changes', async () => {
    await openCalculator();
    await pressButton('Datasheet and camera type');
    await fillField('Horizontal angle', '86');

    await fillField('Focal length', '6');

    expect(screen.getByLabelText('Horizontal angle')).toHaveDisplayValue('');
  });
});

describe('the inputs', () => {
  it('are kept when the calculator is closed', async () => {
    await openCalculator();
    await fillField('Focal length', '8');
    await pressButton('Back');

    await pressButton('Camera calculator');

    expect(await screen.findByLabelText('Focal length')).toHaveDisplayValue('8');
  });

  it('start from the defaults when the stored ones are unreadable', async () => {
    await openCalculator({ flags: { calculatorCamera: '{"fMm":8}' } });

    expect(screen.getByLabelText('Focal length')).toHaveDisplayValue('4');
  });

  it('return to the defaults on reset', async () => {
    await openCalculator();
    await fillField('Focal length', '8');

    await pressButton('Reset calculator');

    expect(screen.getByLabelText('Focal length')).toHaveDisplayValue('4');
  });
});

describe('sensor', () => {
  it('takes the dimensions of a chosen preset', async () => {
    await openCalculator();

    await pressButton(/Sensor preset/);
    await fireEventAsync.press(await screen.findByRole('menuitem', { name: '1/1.8"' }));

    expect(screen.getByLabelText('Sensor width')).toHaveDisplayValue('7.68');
  });

  it("says when a preset's height was fitted to the resolution", async () => {
    await openCalculator();

    await pressControl('radio', '5 MP');

    expect(screen.getByLabelText('Sensor height')).toHaveDisplayValue('4.18');
    expect(screen.getByText(/Height fitted to 2592 × 1944 px/)).toBeOnTheScreen();
  });

  it('drops that note when the preset fits the resolution again', async () => {
    await openCalculator();
    await pressControl('radio', '5 MP');

    await pressControl('radio', '2 MP');

    expect(screen.queryByText(/Height fitted/)).toBeNull();
  });

  it('offers the square-pixel height for a custom sensor', async () => {
    await openCalculator();
    await fillField('Sensor width', '8');

    await pressButton(/Use 4.5 mm/);

    expect(screen.getByLabelText('Sensor height')).toHaveDisplayValue('4.5');
  });
});

describe('mounting', () => {
  it('lets the tilt follow the lens until it is typed', async () => {
    await openCalculator();

    await fillField('Focal length', '12');

    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('7');
  });

  it('states the range that the height and tilt cover', async () => {
    await openCalculator();

    await fillField('Tilt', '30');

    expect(screen.getByText('Covers 1.1 to 9.2 m at face height 1.6 m')).toBeOnTheScreen();
  });

  it('offers the tilt that reaches furthest when the view is cut short', async () => {
    await openCalculator();
    await fillField('Tilt', '30');

    await pressButton(/cuts the view short at 9\.2 m/);

    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('22');
  });
});

it('shows the density and face angle of a person at a typed distance', async () => {
  await openCalculator({ skia: await loadSkia() });
  await pressButton('Show picture');

  await fillField("Person's distance", '2');

  expect(screen.getByRole('img', { name: 'Face, 564 px/m' })).toBeOnTheScreen();
  expect(screen.getByText('Face angle 35°: faces will be hard to identify')).toBeOnTheScreen();
});

it('shows a sharper picture of the same person at a higher resolution', async () => {
  await openCalculator({ skia: await loadSkia() });
  await pressButton('Show picture');

  await pressControl('radio', '4K');

  expect(screen.getByRole('img', { name: 'Face, 286 px/m' })).toBeOnTheScreen();
});

it('says when the floor is in view and the face is not', async () => {
  await openCalculator({ skia: await loadSkia() });
  await fillField('Tilt', '45');
  await pressControl('radio', 'Floor');
  await pressButton('Show picture');

  await fillField("Person's distance", '5');

  expect(screen.getByText('The face is out of view here')).toBeOnTheScreen();
});

it('lists the seven levels of the 2025 edition', async () => {
  await openCalculator();

  await pressButton('IEC 62676-4:2025 levels');

  expect(screen.getByLabelText('Scrutinize: 0.9 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overview: 68.9 m')).toBeOnTheScreen();
});

it('shows distances in feet with imperial units', async () => {
  await openCalculator({ settings: { units: 'imperial' } });

  expect(screen.getByLabelText('Recognition: 36.2 ft')).toBeOnTheScreen();
});

describe('Size a lens', () => {
  it('applies the lens, height and tilt with one tap', async () => {
    await openCalculator();
    await pressButton('Size a lens');
    await fillField('Camera height', '1.6');

    await pressButton('Use 7.3 mm on this camera');

    expect(screen.getByLabelText('Identification: 10.1 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mounting height')).toHaveDisplayValue('1.6');
    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('0');
  });

  it('applies a matching template with one tap', async () => {
    await openCalculator();
    await pressButton('Size a lens');

    await pressButton(/^4 MP bullet, 6 mm/);

    expect(screen.getByLabelText('Horizontal view: 52.0°')).toBeOnTheScreen();
  });
});
