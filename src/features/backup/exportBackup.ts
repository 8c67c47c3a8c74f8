import { strToU8 } from 'fflate';
import { discardFiles, excludePaths } from '../../core/database/fileCleanup';
import {
  listFilePaths,
  mapFilePaths,
  type ProjectDocument,
} from '../../core/model/projectDocument';
import { convertToBinaryString, readBinaryString } from '../../core/services/fileBytes';
import {
  createTemporaryPath,
  getFileExtension,
  type FileStore,
} from '../../core/services/fileStore';
import type { TaskOptions } from '../../core/services/timeSlicing';
import { createFileName } from '../../core/units/fileName';
import { convertToBackup, PROJECT_ENTRY_NAME, type Backup } from './backupFormat';
import { assertWithinLimit } from './backupLimits';
import { describeInvalidFields } from './invalidFields';
import { describeMissingImages } from './missingImages';
import { repairReferences } from './repairReferences';
import { computeZipBytes, writeZip, type ZipSource } from './zip/writeZip';

export interface PreparedExport {
  readonly fileName: string;
  readonly sources: readonly ZipSource[];
  /** Sentences about whatever an import of this backup would not restore. */
  readonly warnings: readonly string[];
}

function createEntryNames({ plans }: ProjectDocument): Map<string, string> {
  const planImagePaths = plans.flatMap(({ plan }) => plan.imageUri ?? []);
  const photoPaths = excludePaths(listFilePaths(plans), planImagePaths);
  const nameEntries = (paths: string[], prefix: string) =>
    paths.map((path, index) => {
      return [path, `images/${prefix}-${index + 1}.${getFileExtension(path)}`] as const;
    });
  return new Map([...nameEntries(planImagePaths, 'plan'), ...nameEntries(photoPaths, 'photo')]);
}

function createJsonSource(backup: Backup): ZipSource {
  const bytes = strToU8(JSON.stringify(backup));
  assertWithinLimit('backupJsonBytes', bytes.length);
  return {
    name: PROJECT_ENTRY_NAME,
    sizeBytes: bytes.length,
    readChunk: async ({ offset, length }) =>
      convertToBinaryString(bytes.subarray(offset, offset + length)),
  };
}

/** Determines what the backup holds, without writing anything. */
export async function prepareExport(
  document: ProjectDocument,
  fileStore: FileStore,
): Promise<PreparedExport> {
  const entryNames = createEntryNames(document);
  const imageSources = new Map<string, ZipSource>();
  for (const [path, name] of entryNames) {
    const sizeBytes = await fileStore.getSizeBytes(path);
    if (sizeBytes === null) continue;
    imageSources.set(path, {
      name,
      sizeBytes,
      readChunk: (range) => readBinaryString(fileStore, path, range),
    });
  }

  const backup = repairReferences(
    convertToBackup(mapFilePaths(document, (path) => entryNames.get(path))),
  ).value;
  const sources = [createJsonSource(backup), ...imageSources.values()];
  assertWithinLimit('backupBytes', computeZipBytes(sources));
  return {
    fileName: createFileName(document.project.name, 'sightcone.zip'),
    sources,
    warnings: [
      ...describeInvalidFields(backup),
      ...describeMissingImages(document, (path) => imageSources.has(path)),
    ],
  };
}

/** Resolves to the path of a new temporary file. A failure or an abort leaves no file. */
export async function writeBackup(
  { fileName, sources }: PreparedExport,
  fileStore: FileStore,
  options: TaskOptions = {},
): Promise<string> {
  const outputPath = createTemporaryPath(fileName);
  try {
    await writeZip(fileStore, outputPath, sources, options);
  } catch (error) {
    await discardFiles(fileStore, [outputPath]);
    throw error;
  }
  return outputPath;
}
