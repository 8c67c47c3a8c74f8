import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../support/drivers/renderApp';

const LIST = 'Model,Resolution,FOV\nXC-1,4MP,103\nXC-2,8MP,94-31\nXC-3,4MP,130 diagonal';

async function openMyCameras() {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton(/^My cameras/);
  return app;
}

async function pickList(app, text) {
  app.services.documentPicker.enqueue({ name: 'supplier.csv', bytes: Buffer.from(text) });
  await pressButton(/^Import/);
}

async function countStoredRows(app) {
  const { cameraTemplates, templateImports } = await app.openStorage();
  const templates = await cameraTemplates.listEntities();
  return {
    templateCount: templates.filter(({ importId }) => importId).length,
    importCount: await templateImports.countEntities(),
  };
}

describe('importing a camera list', () => {
  it('stores the usable rows with their import', async () => {
    const app = await openMyCameras();
    await pickList(app, LIST);

    await pressButton('Import 2 cameras');

    await screen.findByText('Added 2 cameras to My cameras');
    expect(await countStoredRows(app)).toEqual({ templateCount: 2, importCount: 1 });
  });

  it('lists a skipped row under its reason', async () => {
    await pickList(await openMyCameras(), LIST);

    await pressButton(/^Only a diagonal angle/);

    expect(await screen.findByText('Row 4')).toBeOnTheScreen();
  });

  it('finds nothing to add the second time', async () => {
    const app = await openMyCameras();
    await pickList(app, LIST);
    await pressButton('Import 2 cameras');
    await screen.findByText('Added 2 cameras to My cameras');

    await pickList(app, LIST);

    await screen.findByRole('button', { name: 'Already in My cameras, 2' });
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('reads the rows once the user maps an unknown column', async () => {
    await pickList(await openMyCameras(), LIST.replace('FOV', 'Apertura'));
    await screen.findByText(/^Choose the column that holds the angle/);

    await pressButton('Angle of view, Not used');
    await pressControl('radio', /^Apertura/);

    expect(await screen.findByRole('button', { name: 'Import 2 cameras' })).toBeOnTheScreen();
  });

  it('names the cause of a malformed file and stores nothing', async () => {
    const app = await openMyCameras();

    await pickList(app, `${LIST}\n"XC-4,4MP,90`);

    await screen.findByText(/^Row 5 has a misplaced or unclosed quotation mark/);
    expect(await countStoredRows(app)).toEqual({ templateCount: 0, importCount: 0 });
  });

  it('says so and stores nothing when the write fails', async () => {
    const app = await openMyCameras();
    await pickList(app, LIST);
    await app.services.databaseSource.failWrites();

    await pressButton('Import 2 cameras');

    await screen.findByText('Nothing was imported');
    expect(await countStoredRows(app)).toEqual({ templateCount: 0, importCount: 0 });
  });
});
