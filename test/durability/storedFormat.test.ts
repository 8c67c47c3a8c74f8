import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrations } from '../../src/core/database/migrations';
import { openRepositories } from '../../src/core/database/repositories';
import { SCHEMA_VERSION } from '../../src/core/model/project';
import { listFilePaths } from '../../src/core/model/projectDocument';
import { anonymizeDocument } from '../support/data/anonymizeDocument';
import { createStorage } from '../support/drivers/storage';
import { createDiskServices } from './diskServices';
import { describeStoredFormat, getFixtureDirectory } from './storedFormat';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);

function readFixture(version: number, name: string): Buffer {
  return readFileSync(join(getFixtureDirectory(version), name));
}

it('has the tables and entity schemas that were recorded for SCHEMA_VERSION', () => {
  const recordedFormat = JSON.parse(readFixture(SCHEMA_VERSION, 'format.json').toString());

  expect(describeStoredFormat()).toEqual(recordedFormat);
});

it('has migrations from version 1 to SCHEMA_VERSION', () => {
  expect(migrations).toMatchObject({ minVersion: 1, maxVersion: SCHEMA_VERSION });
});

describe.each(VERSIONS)('what version %d stored', (version) => {
  const content = JSON.parse(readFixture(version, 'content.json').toString());
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'sightcone-'));
    cpSync(getFixtureDirectory(version), directory, { recursive: true });
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it('opens whole from its database', async () => {
    const repositories = await openRepositories(createDiskServices(directory));

    expect({
      document: await repositories.projects.loadProject(content.document.project.id),
      settings: repositories.settings.store.getState(),
      preset: (await repositories.sensorPresets.listEntities())[0],
      templateImport: (await repositories.templateImports.listEntities())[0],
      template: (await repositories.cameraTemplates.listEntities())[0],
    }).toMatchObject(content);
  });

  it('keeps its images at launch', async () => {
    const services = createDiskServices(directory);

    await openRepositories(services);

    expect((await services.fileStore.listFiles('images')).sort()).toEqual(
      listFilePaths(content.document.plans).sort(),
    );
  });

  it('imports whole from its backup', async () => {
    const storage = await createStorage();

    const imported = await storage.importDocument(readFixture(version, 'backup.zip'));

    expect(imported.repairs).toEqual([]);
    expect(anonymizeDocument(imported)).toMatchObject(anonymizeDocument(content.document));
  });
});
