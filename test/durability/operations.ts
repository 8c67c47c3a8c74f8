import { readProjectDocument } from '../../src/core/database/projectQueries';
import { openRepositories, type Repositories } from '../../src/core/database/repositories';
import { TABLE_NAMES } from '../../src/core/database/schema';
import {
  createProjectDocument,
  listFilePaths,
  updatePlanDocument,
} from '../../src/core/model/projectDocument';
import { writeBytes } from '../../src/core/services/fileBytes';
import type { Services } from '../../src/core/services/services';
import { prepareExport, writeBackup } from '../../src/features/backup/exportBackup';
import { importBackup } from '../../src/features/backup/importBackup';
import { addPlans } from '../../src/features/plan-import/addPlans';
import { storePreparedImages } from '../../src/features/plan-import/files/storePreparedImages';
import { replacePlanImage } from '../../src/features/plan-import/replacement/alignment';
import { anonymizeDocument } from '../support/data/anonymizeDocument';
import { createPngBytes } from '../support/data/pngBytes';
import { createPopulatedProject, storeProjectFiles } from './populatedProject';

type Operation = (services: Services, repositories: Repositories) => Promise<unknown>;

async function createPreparedImage({ fileStore }: Services, name: string) {
  const path = `temporary/${name}.png`;
  await writeBytes(fileStore, path, createPngBytes({ body: Buffer.from(name) }));
  return { path, name, source: 'image', widthPx: 8, heightPx: 6 } as const;
}

async function exportProject({ fileStore }: Services, { projects }: Repositories) {
  const prepared = await prepareExport(await projects.loadProject('project-1'), fileStore);
  return writeBackup(prepared, fileStore);
}

/** Every operation that writes more than one row or file, applied to `createPopulatedProject`. */
export const OPERATIONS: Record<string, Operation> = {
  create: (_, { projects }) => projects.createProject(createProjectDocument({ name: 'Depot' })),
  async addPlans(services, { sessions }) {
    const images = [
      await createPreparedImage(services, 'Basement'),
      await createPreparedImage(services, 'Roof'),
    ];
    await sessions.runWithSession('project-1', (session) =>
      storePreparedImages(services.fileStore, images, (storedImages) =>
        addPlans(
          session,
          storedImages.map((image) => ({ ...image, coneLevel: 'R' })),
        ),
      ),
    );
  },
  async replaceImage(services, { sessions }) {
    const image = await createPreparedImage(services, 'Revision B');
    await sessions.runWithSession('project-1', (session) =>
      storePreparedImages(services.fileStore, [image], ([storedImage]) =>
        session.commit((document) =>
          updatePlanDocument(document, 'plan-1', (plan) => replacePlanImage(plan, storedImage)),
        ),
      ),
    );
  },
  duplicate: (_, { projects }) => projects.duplicateProject('project-1'),
  delete: (_, { projects }) => projects.deleteProject('project-1'),
  export: exportProject,
  async import(services, repositories) {
    const path = await exportProject(services, repositories);
    const file = { path, name: 'backup', sizeBytes: await services.fileStore.getSizeBytes(path) };
    await importBackup(file, { services, projects: repositories.projects });
  },
};

export async function seedProject(services: Services): Promise<Repositories> {
  const repositories = await openRepositories(services);
  const document = createPopulatedProject();
  await storeProjectFiles(document, services.fileStore);
  await repositories.projects.createProject(document);
  return repositories;
}

/** Launches again and describes every row and file, leaving out ids and timestamps. */
export async function readStateAfterRestart(services: Services) {
  const { fileStore } = services;
  const { database, projects } = await openRepositories(services);
  const documents = [];
  for (const { id } of await projects.listProjects()) {
    const document = await readProjectDocument(database, id);
    const paths = listFilePaths(document.plans);
    documents.push({
      name: document.project.name,
      plans: anonymizeDocument(document).plans,
      images: await Promise.all(paths.map((path) => fileStore.readBase64(path))),
    });
  }
  return {
    documents: documents.sort((first, second) => first.name.localeCompare(second.name)),
    rowCounts: await Promise.all(TABLE_NAMES.map((table) => database.countRows(table))),
    imageCount: (await fileStore.listFiles('images')).length,
  };
}
