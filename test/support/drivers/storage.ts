import { strToU8, zipSync, type Zippable } from 'fflate';
import { readProjectDocument } from '../../../src/core/database/projectQueries';
import { openRepositories } from '../../../src/core/database/repositories';
import type { ProjectDocument } from '../../../src/core/model/projectDocument';
import { prepareExport, writeBackup } from '../../../src/features/backup/exportBackup';
import { importBackup } from '../../../src/features/backup/importBackup';
import { createTestServices, type TestServiceOptions } from '../services/createTestServices';

export const BACKUP_PATH = 'temporary/picked/backup';

/** The repositories on in-memory SQLite and fake files, without any screen. */
export async function createStorage(options: TestServiceOptions = {}) {
  const services = createTestServices(options);
  const repositories = await openRepositories(services);
  const { fileStore } = services;

  function importBytes(bytes: Uint8Array, signal?: AbortSignal) {
    fileStore.files.set(BACKUP_PATH, bytes);
    const file = { path: BACKUP_PATH, name: 'backup', sizeBytes: bytes.length };
    return importBackup(file, { services, projects: repositories.projects }, { signal });
  }

  return {
    ...repositories,
    services,
    fileStore,
    importBytes,
    /** Reads SQLite directly, without the edits that an open session holds. */
    readStoredProject: (projectId = 'project-1') =>
      readProjectDocument(repositories.database, projectId),
    async openSession(document: ProjectDocument) {
      await repositories.projects.createProject(document);
      return repositories.sessions.acquireSession(document.project.id).loading;
    },
    async exportBytes(document: ProjectDocument) {
      const path = await writeBackup(await prepareExport(document, fileStore), fileStore);
      return fileStore.getBytes(path);
    },
    async importDocument(bytes: Uint8Array) {
      const { value, repairs } = await importBytes(bytes);
      return { repairs, ...(await readProjectDocument(repositories.database, value.id)) };
    },
  };
}

export type Storage = Awaited<ReturnType<typeof createStorage>>;

export function createBackupZip(json: unknown, otherEntries: Zippable = {}): Uint8Array {
  return zipSync({ 'project.json': strToU8(JSON.stringify(json)), ...otherEntries });
}
