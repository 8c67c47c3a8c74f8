import { strToU8 } from 'fflate';
import { discardFiles } from '../../core/database/fileCleanup';
import {
  listFilePaths,
  mapFilePaths,
  type ProjectDocument,
} from '../../core/model/projectDocument';
import { readBytes } from '../../core/services/fileBytes';
import {
  createTemporaryPath,
  getFileExtension,
  type FileStore,
} from '../../core/services/fileStore';
import type { TaskOptions } from '../../core/services/timeSlicing';
import { createFileName } from '../../core/units/fileName';
import { convertToBackup, PROJECT_ENTRY_NAME } from './backupFormat';
import { assertWithinLimit } from './backupLimits';
import { describeMissingImages } from './missingImages';
import { repairReferences } from './repairReferences';
import { writeZip, type ZipSource } from './zip/writeZip';

export interface PreparedExport {
  readonly fileName: string;
  readonly sources: readonly ZipSource[];
  /** Sentences about the referenced images that no longer exist, and so are not in `sources`. */
  readonly missingImages: readonly string[];
}

function createEntryNames({ plans }: ProjectDocument): Map<string, string> {
  const planImagePaths = plans.flatMap(({ plan }) => plan.imageUri ?? []);
  const photoPaths = listFilePaths(plans).filter((path) => !planImagePaths.includes(path));
  const nameEntries = (paths: string[], prefix: string) =>
    paths.map((path, index) => {
      return [path, `images/${prefix}-${index + 1}.${getFileExtension(path)}`] as const;
    });
  return new Map([...nameEntries(planImagePaths, 'plan'), ...nameEntries(photoPaths, 'photo')]);
}

function createJsonSource(document: ProjectDocument): ZipSource {
  const bytes = strToU8(JSON.stringify(repairReferences(convertToBackup(document)).value));
  assertWithinLimit('backupJsonBytes', bytes.length);
  return {
    name: PROJECT_ENTRY_NAME,
    sizeBytes: bytes.length,
    isCompressible: true,
    readChunk: async (offset, length) => bytes.subarray(offset, offset + length),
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
      isCompressible: false,
      readChunk: (offset, length) => readBytes(fileStore, path, { offset, length }),
    });
  }

  const jsonSource = createJsonSource(mapFilePaths(document, (path) => entryNames.get(path)));
  const sources = [jsonSource, ...imageSources.values()];
  const totalBytes = sources.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  assertWithinLimit('backupBytes', totalBytes);
  return {
    fileName: createFileName(document.project.name, 'sightcone.zip'),
    sources,
    missingImages: describeMissingImages(document, (path) => imageSources.has(path)),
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
