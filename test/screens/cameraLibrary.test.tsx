import { screen, waitFor } from '@testing-library/react-native';
import { createCameraTemplate } from '../support/data/factories';
import { fillField, pressButton, renderApp } from '../support/drivers/renderApp';

async function openFromSettings(pageName: string) {
  await pressButton('Settings');
  await pressButton(pageName);
}

async function renderWithImport() {
  const app = await renderApp();
  const { database, cameraTemplates, templateImports } = await app.openStorage();
  await database.writeChanges([
    templateImports.prepareCreate({
      id: 'import-1',
      fileName: 'supplier.csv',
      importedAt: '2026-01-05T10:00:00Z',
    }),
    cameraTemplates.prepareCreate(createCameraTemplate({ name: 'XC-2140', importId: 'import-1' })),
  ]);
  await openFromSettings('My cameras');
  return app;
}

describe('sensor presets', () => {
  it('stores a new preset', async () => {
    await renderApp();
    await openFromSettings('Sensor presets');

    await pressButton('Add preset');
    await fillField('Name', 'Thermal');
    await fillField('Width', '10,88');
    await fillField('Height', '8.7');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Thermal, 10.88 × 8.70 mm' }),
    ).toBeOnTheScreen();
  });

  it('does not bring a deleted preset back after a restart', async () => {
    const app = await renderApp();
    await openFromSettings('Sensor presets');
    await pressButton(/^1\/4"/);
    await pressButton('Delete');
    await pressButton('Delete preset');
    await waitFor(() => expect(screen.queryByText('1/4"')).toBeNull());

    await app.restart();

    expect(await (await app.openStorage()).sensorPresets.countEntities()).toBe(10);
  });

  it('keeps the typed values when the write fails', async () => {
    const app = await renderApp();
    await openFromSettings('Sensor presets');
    await pressButton(/^1\/4"/);
    await fillField('Width', '3.6');
    await app.services.databaseSource.failWrites();

    await pressButton('Save');

    expect(await screen.findByText('Preset not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Width', { includeHiddenElements: true })).toHaveDisplayValue(
      '3.6',
    );
  });
});

describe('My cameras', () => {
  it("lists the calculator's camera once it is saved", async () => {
    await renderApp();
    await pressButton('Camera calculator');
    await fillField('Focal length', '8');

    await pressButton('Save to My cameras');
    await pressButton('Save');
    await pressButton('My cameras');

    expect(await screen.findByText('2 MP camera, 8 mm')).toBeOnTheScreen();
  });

  it('stores an edited template', async () => {
    await renderApp();
    await openFromSettings('My cameras');
    await pressButton(/^2 MP dome/);

    await fillField('PoE power', '9');
    await pressButton('Save');

    expect(await screen.findByText('2 MP · 2.8 mm · 106° · 9 W')).toBeOnTheScreen();
  });

  it('does not save a template with an invalid field', async () => {
    await renderApp();
    await openFromSettings('My cameras');
    await pressButton(/^2 MP dome/);

    await fillField('PoE power', '900');
    await pressButton('Save');

    expect(await screen.findByText('Correct the marked field first.')).toBeOnTheScreen();
  });

  it('deletes a template', async () => {
    await renderApp();
    await openFromSettings('My cameras');
    await pressButton(/^2 MP dome/);

    await pressButton('Delete');
    await pressButton('Delete camera');

    await waitFor(() => expect(screen.queryByText('2 MP dome, 2.8 mm')).toBeNull());
  });

  it('lists imported templates only when asked', async () => {
    await renderWithImport();

    await screen.findByRole('button', { name: 'Show 1 imported' });

    expect(screen.queryByText('XC-2140')).toBeNull();
  });

  it('finds an imported template by its model number', async () => {
    await renderWithImport();

    await fillField('Search cameras', 'xc2140');

    expect(await screen.findByText('XC-2140')).toBeOnTheScreen();
  });

  it('removes an import with its templates and keeps the starters', async () => {
    const app = await renderWithImport();

    await pressButton('Remove supplier.csv');
    await pressButton('Remove list');

    await waitFor(() => expect(screen.queryByText('supplier.csv')).toBeNull());
    expect(await (await app.openStorage()).cameraTemplates.countEntities()).toBe(10);
  });
});
