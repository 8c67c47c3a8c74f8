import { screen, waitFor } from '@testing-library/react-native';
import {
  createMeasuredRoute,
  createMeasuredRoutes,
  createOnePlanProject,
} from '../support/data/cablingFactories';
import { findCanvas } from '../support/drivers/canvasDriver';
import { createCamera, createHeadEnd, createRoute } from '../support/data/factories';
import { fillField, pressButton, pressControl, renderApp } from '../support/drivers/renderApp';

const camera = createCamera({ id: 'camera', x: 100, y: 100 });
const recorder = createHeadEnd({ id: 'recorder', label: 'NVR1', x: 500, y: 100 });
const cameraRoute = createMeasuredRoute(20, { cameraId: 'camera', headEndId: 'recorder' });
const CABLED_CAMERA = { cameras: [camera], headEnds: [recorder], routes: [cameraRoute] };

async function openPage(buttonName: RegExp, content) {
  const app = await renderApp({ projects: [createOnePlanProject(content)] });
  await pressButton(/^Corner shop/);
  await pressButton(buttonName);
  return app;
}

async function openDetails(rowName: RegExp) {
  await pressButton(rowName);
  await findCanvas();
  await pressButton('Details');
}

async function expectStored(app, expectedDocument) {
  await waitFor(async () => expect(await app.loadStoredProject()).toMatchObject(expectedDocument));
}

describe('the Cables page', () => {
  it('offers the plan while there are no cables', async () => {
    await openPage(/^Cable,/, { cameras: [camera] });

    expect(await screen.findByRole('button', { name: 'Open plan' })).toBeOnTheScreen();
  });

  it('says which cameras have no cable', async () => {
    await openPage(/^Cable,/, { cameras: [camera], routes: [createRoute()] });

    expect(await screen.findByRole('button', { name: 'C01, No cable' })).toBeOnTheScreen();
  });

  it('shows what is left in each box of the pull list', async () => {
    await openPage(/^Cable,/, { routes: createMeasuredRoutes(4, 80) });

    await pressControl('radio', 'Pull list');

    expect(screen.getAllByText(/ left$/).map(({ props }) => props.children)).toEqual([
      '240.0 m cut · 65.0 m left',
      '80.0 m cut · 225.0 m left',
    ]);
  });

  it('opens a cable on its plan', async () => {
    await openPage(/^Cable,/, CABLED_CAMERA);

    await pressButton(/^C01, Cat6 to NVR1/);
    await findCanvas();

    expect(await screen.findByLabelText('Total 20.0 m')).toBeOnTheScreen();
  });
});

describe('cable details', () => {
  it('stores no slack that is out of range', async () => {
    const app = await openPage(/^Cable,/, CABLED_CAMERA);
    await openDetails(/^C01, Cat6/);

    await fillField('Slack', '101');
    await fillField('Vertical drop', '2');

    await expectStored(app, { plans: [{ routes: [{ slackPct: 0, verticalDropM: 2 }] }] });
  });

  it('adds a cable type and selects it', async () => {
    const app = await openPage(/^Cable,/, CABLED_CAMERA);
    await openDetails(/^C01, Cat6/);

    await pressButton('Add type');
    await fillField('Name', 'Duct 4-core');
    await pressButton('Add');
    await pressButton('Fibre');

    await expectStored(app, { plans: [{ routes: [{ cableType: 'Duct 4-core' }] }] });
  });

  it('unassigns the camera', async () => {
    const app = await openPage(/^Cable,/, CABLED_CAMERA);
    await openDetails(/^C01, Cat6/);

    await pressButton('Camera, C01');
    await pressControl('radio', 'None');

    await expectStored(app, { plans: [{ routes: [{ cameraId: null }] }] });
  });
});

describe('the Equipment page', () => {
  it('marks a camera without recording values as excluded', async () => {
    await openPage(/^Storage,/, { cameras: [camera] });

    expect(
      await screen.findByRole('button', { name: /^C01, .*no bitrate.*Excluded$/ }),
    ).toBeOnTheScreen();
  });

  it('offers no upstream that would close a cycle', async () => {
    const poeSwitch = createHeadEnd({
      kind: 'switch',
      label: 'SW1',
      upstreamHeadEndId: 'recorder',
    });
    const spare = createHeadEnd({ kind: 'switch', label: 'SW2' });
    await openPage(/^Storage,/, { headEnds: [recorder, poeSwitch, spare] });
    await openDetails(/^NVR1/);

    await pressButton('Upstream, None');

    const options = screen.getAllByRole('radio', { name: /^(NVR|SW)\d/ });
    expect(options.map((option) => option.props.accessibilityLabel)).toEqual([
      'SW2, Switch · Ground floor',
    ]);
  });

  it('renames an automatic label when the kind changes', async () => {
    const app = await openPage(/^Storage,/, { headEnds: [recorder] });
    await openDetails(/^NVR1/);

    await pressControl('radio', 'Switch');

    await expectStored(app, { plans: [{ headEnds: [{ kind: 'switch', label: 'SW1' }] }] });
  });
});

describe('the Materials page', () => {
  async function addLabour() {
    await pressButton('Add item');
    await fillField('Description', 'Labour');
    await fillField('Quantity', '7,5');
    await fillField('Unit price', '65.50');
    await pressButton('Save');
  }

  it('totals prices with tax', async () => {
    await openPage(/^Materials/, CABLED_CAMERA);
    await pressControl('radio', 'Prices');

    await fillField('Unit price of RJ45 connector', '0.35');
    await fillField(/^Tax$/, '20');

    expect(screen.getByLabelText(/^Total.* £0\.84$/)).toBeOnTheScreen();
  });

  it('refuses a price with a fraction of a cent', async () => {
    await openPage(/^Materials/, CABLED_CAMERA);
    await pressControl('radio', 'Prices');

    await fillField('Unit price of RJ45 connector', '0.355');

    expect(await screen.findByText('Use at most 2 decimals')).toBeOnTheScreen();
  });

  it('stores an own line with the currency of the phone', async () => {
    const app = await openPage(/^Materials/, {});

    await addLabour();

    await expectStored(app, {
      pricing: {
        currencyCode: 'GBP',
        customLines: [{ description: 'Labour', quantity: 7.5, unitPriceCents: 6550 }],
      },
    });
  });

  it('restores a deleted line with Undo', async () => {
    await openPage(/^Materials/, {});
    await addLabour();
    await pressButton(/^Labour/);
    await pressButton('Delete item');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Labour, 7.5' })).toBeOnTheScreen();
  });
});
