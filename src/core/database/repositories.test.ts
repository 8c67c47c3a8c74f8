import { createTestServices } from '../../../test/support/services/createTestServices';
import {
  createPopulatedProject,
  storeProjectFiles,
} from '../../../test/durability/populatedProject';
import { createPngBytes } from '../../../test/support/data/pngBytes';
import { createStorage } from '../../../test/support/drivers/storage';
import { MissingDatabaseError, NewerDatabaseError, openRepositories } from './repositories';

describe('openRepositories', () => {
  it('deletes temporary and unreferenced files, and keeps images, photos and the logo', async () => {
    const { services, fileStore, projects, settings } = await createStorage();
    const document = createPopulatedProject();
    await storeProjectFiles(document, fileStore);
    await projects.createProject(document);
    await settings.saveSettings({ logoUri: 'images/logo.png' });
    for (const path of ['images/logo.png', 'images/orphan.png', 'temporary/1/Shop.pdf']) {
      fileStore.files.set(path, createPngBytes());
    }

    await openRepositories(services);

    expect(fileStore.listPaths()).toEqual([
      'images/entrance.png',
      'images/ground-floor.png',
      'images/logo.png',
    ]);
  });

  it('does not open a database of a newer version', async () => {
    const services = createTestServices();
    services.databaseSource.storedVersion = 2;
    const openAdapter = jest.spyOn(services.databaseSource, 'openAdapter');

    await expect(openRepositories(services)).rejects.toBeInstanceOf(NewerDatabaseError);

    expect(openAdapter).not.toHaveBeenCalled();
  });

  it('deletes no image when the database is missing, at any later launch', async () => {
    const services = createTestServices();
    services.fileStore.files.set('images/plan.png', createPngBytes());
    await openRepositories(services).catch(() => {});

    await expect(openRepositories(services)).rejects.toBeInstanceOf(MissingDatabaseError);

    expect(services.fileStore.listPaths()).toEqual(['images/plan.png']);
  });

  it('deletes no file when the database cannot be opened', async () => {
    const services = createTestServices();
    services.databaseSource.storedVersion = 1;
    services.fileStore.files.set('images/plan.png', createPngBytes());
    jest.spyOn(services.databaseSource, 'openAdapter').mockRejectedValue(new Error('malformed'));

    await expect(openRepositories(services)).rejects.toThrow('malformed');

    expect(services.fileStore.listPaths()).toEqual(['images/plan.png']);
  });
});

it('keeps saved settings after a restart', async () => {
  const { services, settings } = await createStorage();

  await Promise.all([
    settings.saveSettings({ companyName: 'Example Security' }),
    settings.saveSettings({ units: 'imperial' }),
  ]);

  expect((await openRepositories(services)).settings.store.getState()).toMatchObject({
    companyName: 'Example Security',
    units: 'imperial',
  });
});

it('does not seed again after the seeded entities were deleted', async () => {
  const { database, sensorPresets } = await createStorage();
  const preset = { id: 'preset', name: '1/3"', widthMm: 5, heightMm: 3, approximate: true };
  const seedPresets = () =>
    database.seedOnce('presets', () => [sensorPresets.prepareCreate(preset)]);
  await seedPresets();
  await sensorPresets.deleteEntity(preset.id);

  await seedPresets();

  expect(await sensorPresets.listEntities()).toEqual([]);
});
