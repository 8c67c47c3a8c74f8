// Records the current format. Never run it for a version that has been released.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SHOP } from '../../dev/samples/shop';
import { createSampleProject } from '../../dev/samples/siteLayout';
import { openRepositories } from '../../src/core/database/repositories';
import { SCHEMA_VERSION } from '../../src/core/model/project';
import { prepareExport, writeBackup } from '../../src/features/backup/exportBackup';
import {
  createCameraTemplate,
  createProjectDocument,
  createSettings,
} from '../support/data/factories';
import { createDiskServices } from './diskServices';
import { createPopulatedProject, storeProjectFiles } from './populatedProject';
import { describeStoredFormat, getFixtureDirectory } from './storedFormat';

const directory = getFixtureDirectory(SCHEMA_VERSION);
const document = createProjectDocument({
  project: {
    id: 'shop',
    name: 'Müller & Sons',
    client: 'Example Retail',
    notes: 'Key at the back',
  },
  plans: [...createSampleProject(SHOP).plans, ...createPopulatedProject().plans],
  reportOptions: { reference: 'Q-104', notes: 'Valid for 30 days', includePrices: true },
  pricing: {
    currencyCode: 'EUR',
    taxPct: 19,
    customLines: [{ id: 'labour', description: 'Labour', quantity: 7.5, unitPriceCents: 6500 }],
  },
});
const settings = createSettings({ companyName: 'Example Security', poeBudgetW: 60 });
const preset = { id: 'preset', name: '2/3"', widthMm: 8.8, heightMm: 6.6, approximate: false };
const templateImport = { id: 'list', fileName: 'list.csv', importedAt: '2027-01-11T09:00:00.000Z' };
const template = createCameraTemplate({ id: 'template', importId: templateImport.id });

rmSync(directory, { recursive: true, force: true });
mkdirSync(directory, { recursive: true });
const services = createDiskServices(directory);
const { fileStore } = services;
const repositories = await openRepositories(services);
await storeProjectFiles(document, fileStore);
await repositories.projects.createProject(document);
await repositories.settings.saveSettings(settings);
await repositories.sensorPresets.saveEntity(preset);
await repositories.templateImports.saveEntity(templateImport);
await repositories.cameraTemplates.saveEntity(template);

const backupPath = await writeBackup(await prepareExport(document, fileStore), fileStore);
copyFileSync(join(directory, backupPath), join(directory, 'backup.zip'));
await fileStore.deletePath('temporary');

const content = { document, settings, preset, templateImport, template };
writeFileSync(join(directory, 'content.json'), JSON.stringify(content));
writeFileSync(join(directory, 'format.json'), JSON.stringify(describeStoredFormat(), null, 1));
