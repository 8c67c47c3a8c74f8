import fc from 'fast-check';
import { anonymizeDocument } from '../../../test/support/data/anonymizeDocument';
import {
  createPopulatedProject,
  storeProjectFiles,
} from '../../../test/durability/populatedProject';
import { createProjectDocument } from '../../../test/support/data/factories';
import { projectDocumentArbitrary } from '../../../test/support/data/projectArbitrary';
import { createStorage } from '../../../test/support/drivers/storage';
import { listFilePaths } from '../model/projectDocument';
import { TABLE_NAMES } from './schema';

async function createPopulatedStorage() {
  const storage = await createStorage();
  const document = createPopulatedProject();
  await storeProjectFiles(document, storage.fileStore);
  await storage.projects.createProject(document);
  return { ...storage, document };
}

it('reads back every field of any project', async () => {
  const { projects, readStoredProject } = await createStorage();

  await fc.assert(
    fc.asyncProperty(projectDocumentArbitrary, async (document) => {
      await projects.createProject(document);

      expect(await readStoredProject()).toEqual(document);

      await projects.deleteProject(document.project.id);
    }),
    { numRuns: 30 },
  );
});

it('lists the most recently updated project first', async () => {
  const { projects } = await createStorage();
  const createProject = (id: string, updatedAt: string) =>
    projects.createProject(createProjectDocument({ project: { id, updatedAt } }));
  await createProject('older', '2027-01-02T12:00:00+05:00');
  await createProject('newer', '2027-01-02T09:00:00Z');

  expect(await projects.listProjects()).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
});

it('deletes every row and file of a project', async () => {
  const { projects, database, fileStore } = await createPopulatedStorage();

  await projects.deleteProject('project-1');

  const rowCounts = await Promise.all(TABLE_NAMES.map((table) => database.countRows(table)));
  expect(Math.max(...rowCounts)).toBe(0);
  expect(fileStore.listPaths()).toEqual([]);
});

describe('duplicateProject', () => {
  it('copies every plan with its references', async () => {
    const { projects, document, readStoredProject } = await createPopulatedStorage();

    const copy = await readStoredProject((await projects.duplicateProject('project-1')).id);

    expect(anonymizeDocument(copy).plans).toEqual(anonymizeDocument(document).plans);
  });

  it('gives the copy images that outlive the original', async () => {
    const { projects, fileStore, readStoredProject } = await createPopulatedStorage();
    const copy = await readStoredProject((await projects.duplicateProject('project-1')).id);

    await projects.deleteProject('project-1');

    expect(fileStore.listPaths()).toHaveLength(2);
    expect(fileStore.listPaths()).toEqual(listFilePaths(copy.plans).sort());
  });

  it('numbers the names of further copies', async () => {
    const { projects } = await createPopulatedStorage();

    const first = await projects.duplicateProject('project-1');
    const second = await projects.duplicateProject('project-1');

    expect([first.name, second.name]).toEqual(['Shop (copy)', 'Shop (copy 2)']);
  });
});
