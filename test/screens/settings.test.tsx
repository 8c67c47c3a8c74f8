import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, renderApp } from '../support/drivers/renderApp';
import { loadSkia } from '../support/services/skia';
import { createImage } from '../support/data/testImages';

async function openSettings(options) {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
}

async function loadStoredSettings(app) {
  return (await app.openStorage()).settings.store.getState();
}

function waitForStored(app, expected) {
  return waitFor(async () => expect(await loadStoredSettings(app)).toMatchObject(expected));
}

it('stores an edit without a Save button', async () => {
  const app = await openSettings();

  await fillField('Company name', 'Acme Security ');

  await waitForStored(app, { companyName: 'Acme Security' });
});

it('shows lengths in feet after a switch to imperial, and keeps the stored metres', async () => {
  const app = await openSettings();

  await pressControl('radio', 'Imperial');

  await waitForStored(app, { units: 'imperial', boxLengthM: 305 });
  expect(screen.getByLabelText('Cable box length')).toHaveDisplayValue('1000.7');
});

it('removes an emptied PoE budget while another field is invalid', async () => {
  const app = await openSettings({ settings: { poeBudgetW: 60 } });

  await fillField('Default slack', 'ten');
  await fillField('PoE budget', '');

  await waitFor(async () => expect((await loadStoredSettings(app)).poeBudgetW).toBeUndefined());
});

it('asks before an invalid value is left behind', async () => {
  await openSettings();
  await fillField('Default slack', '150');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('stores a failed edit on Retry', async () => {
  const app = await openSettings();
  await app.services.databaseSource.failWrites();
  await fillField('Company name', 'Acme');
  await screen.findByText('Not saved');
  await app.services.databaseSource.restoreWrites();

  await pressButton(/Retry$/);

  await waitForStored(app, { companyName: 'Acme' });
});

describe('the logo', () => {
  async function addLogo() {
    const app = await openSettings({ skia: await loadSkia() });
    const bytes = await createImage({ widthPx: 120, heightPx: 60, format: 'png' });
    app.services.photoSource.enqueue({ name: 'logo.png', bytes });
    await pressButton('Add logo');
    await screen.findByRole('img', { name: 'Company logo' });
    return app;
  }

  it('is stored as the only file', async () => {
    const app = await addLogo();

    expect(app.services.fileStore.listPaths()).toEqual([(await loadStoredSettings(app)).logoUri]);
  });

  it('loses its file when removed', async () => {
    const app = await addLogo();

    await pressButton('Remove logo');
    await pressButton('Remove');

    await waitFor(() => expect(app.services.fileStore.listPaths()).toEqual([]));
  });

  it('refuses a file that is not an image', async () => {
    const app = await openSettings();
    app.services.photoSource.enqueue({ name: 'logo.png', bytes: new Uint8Array(64) });

    await pressButton('Add logo');

    expect(await screen.findByText('Could not use this image')).toBeOnTheScreen();
    expect(app.services.fileStore.listPaths()).toEqual([]);
  });
});
