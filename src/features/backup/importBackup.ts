import { discardFiles } from '../../core/database/fileCleanup';
import type { ProjectRepository } from '../../core/database/projectRepository';
import type { ImageServices } from '../../core/images/imageSource';
import { createId } from '../../core/model/createId';
import type { Project } from '../../core/model/project';
import { createProjectCopy } from '../../core/model/projectCopy';
import {
  listFilePaths,
  mapFilePaths,
  type ProjectDocument,
} from '../../core/model/projectDocument';
import { reassignIds } from '../../core/model/reassignIds';
import type { PickedFile } from '../../core/services/services';
import { throwIfAborted, type TaskOptions } from '../../core/services/timeSlicing';
import { openBackupArchive, type BackupArchive } from './backupArchive';
import { convertToDocument } from './backupFormat';
import { extractImage } from './extractImage';
import { convertImagelessPlansToGrids, describeMissingImages } from './missingImages';
import { parseBackup } from './parseBackup';
import { repairReferences, type Repaired } from './repairReferences';
import { readWholeEntry } from './zip/readEntry';

/** The ids that WatermelonDB documents as safe. */
const SAFE_ID_PATTERN = /^[\w.-]{1,64}$/;

export interface ImportDependencies {
  readonly services: ImageServices;
  readonly projects: Pick<ProjectRepository, 'listProjects' | 'createProject'>;
}

function assignIds(document: ProjectDocument, existingProjects: readonly Project[]) {
  const { id } = document.project;
  if (existingProjects.some((project) => project.id === id)) {
    const existingNames = existingProjects.map(({ name }) => name);
    return createProjectCopy(document, existingNames);
  }
  return reassignIds(document, SAFE_ID_PATTERN.test(id) ? id : createId());
}

/** Resolves to the stored path per entry name. A failure or an abort leaves no file. */
async function extractImages(
  archive: BackupArchive,
  entryNames: ReadonlySet<string>,
  services: ImageServices,
  onBytesRead: (byteCount: number) => void,
  signal: AbortSignal | undefined,
): Promise<Map<string, string>> {
  const storedPaths = new Map<string, string>();
  try {
    for (const name of entryNames) {
      const entry = archive.findEntry(name);
      const path = entry && (await extractImage(archive.file, entry, services, onBytesRead));
      if (path !== undefined) storedPaths.set(name, path);
    }
    throwIfAborted(signal);
    return storedPaths;
  } catch (error) {
    await discardFiles(services.fileStore, [...storedPaths.values()]);
    throw error;
  }
}

/** Writes the images first and then the project in one batch, so it is added whole or not at all. */
export async function importBackup(
  file: PickedFile,
  { services, projects }: ImportDependencies,
  { signal, onProgress }: TaskOptions = {},
): Promise<Repaired<Project>> {
  const archive = await openBackupArchive(file, services.fileStore);
  let readByteCount = 0;
  function reportBytesRead(byteCount: number) {
    throwIfAborted(signal);
    readByteCount += byteCount;
    onProgress?.(readByteCount / archive.contentBytes);
  }

  const json = await readWholeEntry(archive.file, archive.projectEntry, reportBytesRead);
  const backup = repairReferences(parseBackup(json));
  const document = assignIds(convertToDocument(backup.value), await projects.listProjects());

  const entryNames = new Set(listFilePaths(document.plans));
  const storedPaths = await extractImages(archive, entryNames, services, reportBytesRead, signal);
  await projects.createProject(
    convertImagelessPlansToGrids(mapFilePaths(document, (name) => storedPaths.get(name))),
  );

  const missingImages = describeMissingImages(document, (name) => storedPaths.has(name));
  return { value: document.project, repairs: [...missingImages, ...backup.repairs] };
}
