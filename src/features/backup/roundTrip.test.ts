import fc from 'fast-check';
import { strFromU8, Unzip, unzipSync } from 'fflate';
import { anonymizeDocument } from '../../../test/support/data/anonymizeDocument';
import {
  createPopulatedProject,
  storeProjectFiles,
} from '../../../test/durability/populatedProject';
import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
} from '../../../test/support/data/factories';
import { createPngBytes } from '../../../test/support/data/pngBytes';
import { projectDocumentArbitrary } from '../../../test/support/data/projectArbitrary';
import { createStorage, type Storage } from '../../../test/support/drivers/storage';
import { listFilePaths } from '../../core/model/projectDocument';
import { prepareExport, writeBackup } from './exportBackup';
import { computeZipBytes } from './zip/writeZip';

const document = createPopulatedProject();
let storage: Storage;

beforeEach(async () => {
  storage = await createStorage();
  await storeProjectFiles(document, storage.fileStore);
});

function readImages({ plans }) {
  return listFilePaths(plans).map((path) => storage.fileStore.getBytes(path));
}

it('restores every entity, field and image of any project', async () => {
  await fc.assert(
    fc.asyncProperty(projectDocumentArbitrary, async (original) => {
      await storeProjectFiles(original, storage.fileStore);

      const imported = await storage.importDocument(await storage.exportBytes(original));

      expect(imported.repairs).toEqual([]);
      expect(anonymizeDocument(imported)).toEqual(anonymizeDocument(original));
      expect(readImages(imported)).toEqual(readImages(original));
      await storage.projects.deleteProject(imported.project.id);
    }),
    { numRuns: 30 },
  );
});

it('restores an image of several chunks that contains a data descriptor signature', async () => {
  const image = createPngBytes({ body: Buffer.alloc(2_000_000, 'PK\x07\x08') });
  storage.fileStore.files.set('images/ground-floor.png', image);

  const imported = await storage.importDocument(await storage.exportBytes(document));

  expect(Buffer.compare(readImages(imported)[0], image)).toBe(0);
});

it('writes a zip that another reader opens, with imageUri as the entry name', async () => {
  const entries = unzipSync(await storage.exportBytes(document));

  expect(Object.keys(entries)).toEqual(['project.json', 'images/plan-1.png', 'images/photo-1.png']);
  expect(JSON.parse(strFromU8(entries['project.json'])).plans[0].imageUri).toBe(
    'images/plan-1.png',
  );
});

it('keeps the project id and gives every child a new one', async () => {
  const { project, plans } = await storage.importDocument(await storage.exportBytes(document));

  expect(project.id).toBe('project-1');
  expect(JSON.stringify(plans)).not.toMatch(/Id":"(plan-1|camera|recorder)"|"id":"[a-z]+"/);
});

it('adds a copy when the project id is taken', async () => {
  await storage.projects.createProject(document);

  await storage.importBytes(await storage.exportBytes(document));

  const projects = await storage.projects.listProjects();
  expect(projects.map(({ name }) => name).sort()).toEqual(['Shop', 'Shop (copy)']);
});

it('names a missing image before exporting', async () => {
  storage.fileStore.files.delete('images/ground-floor.png');

  const { warnings } = await prepareExport(document, storage.fileStore);

  expect(warnings).toEqual([expect.stringContaining('“Ground floor”')]);
});

it('leaves no file when an export is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  const prepared = await prepareExport(document, storage.fileStore);

  await expect(writeBackup(prepared, storage.fileStore, options)).rejects.toThrow('aborted');

  expect(storage.fileStore.listPaths()).toEqual(listFilePaths(document.plans).sort());
});

it('names a value that an import would refuse before exporting', async () => {
  const plans = [createPlanDocument({ cameras: [createCamera({ label: 'C07', tiltDeg: 91 })] })];

  const { warnings } = await prepareExport({ ...document, plans }, storage.fileStore);

  expect(warnings).toEqual([expect.stringMatching(/“C07” .*tiltDeg/)]);
});

it('writes local headers that are complete without a data descriptor', async () => {
  const zip = await storage.exportBytes(document);
  const sizes = {};
  const streamingReader = new Unzip(({ name, originalSize }) => (sizes[name] = originalSize));

  streamingReader.push(zip, true);

  expect(sizes['images/plan-1.png']).toBe(readImages(document)[0].length);
});

it('checks the size limit against the size of the file that it writes', async () => {
  const { sources } = await prepareExport(document, storage.fileStore);

  expect(computeZipBytes(sources)).toBe((await storage.exportBytes(document)).length);
});

it('adds no project when the import is cancelled after its last read', async () => {
  const zip = await storage.exportBytes(createProjectDocument());
  const controller = new AbortController();
  jest.spyOn(storage.projects, 'listProjects').mockImplementation(async () => {
    controller.abort();
    return [];
  });

  await expect(storage.importBytes(zip, controller.signal)).rejects.toThrow('aborted');

  expect(await storage.database.countRows('projects')).toBe(0);
});
