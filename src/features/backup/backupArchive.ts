import type { FileStore } from '../../core/services/fileStore';
import type { PickedFile } from '../../core/services/services';
import { createInvalidBackupError } from './backupError';
import { PROJECT_ENTRY_NAME } from './backupFormat';
import { assertWithinLimit } from './backupLimits';
import type { ArchiveFile } from './zip/byteReader';
import { normalizeEntryName, readCentralDirectory, type ZipEntry } from './zip/centralDirectory';
import { verifyLocalHeader } from './zip/readEntry';

/** Matches `project.json` at the root or in one enclosing directory. */
const PROJECT_ENTRY_PATTERN = /^([^/]+\/)?project\.json$/;

export interface BackupArchive {
  readonly file: ArchiveFile;
  readonly projectEntry: ZipEntry;
  /** The sum of the entries' uncompressed sizes. */
  readonly contentBytes: number;
  /** `name` is relative to `project.json`. */
  findEntry(name: string): ZipEntry | undefined;
}

function findProjectEntry(entries: readonly ZipEntry[]): ZipEntry {
  const candidates = entries.filter(
    ({ name }) => PROJECT_ENTRY_PATTERN.test(name) && !name.startsWith('__MACOSX/'),
  );
  const [entry] = candidates;
  if (entry && candidates.length === 1) return entry;
  throw createInvalidBackupError(
    `The archive has ${candidates.length} entries named ${PROJECT_ENTRY_NAME}`,
    entry
      ? 'This zip file holds more than one project. Import them one at a time.'
      : 'This zip file holds no project. Choose a file made with Export in Sightcone.',
  );
}

/** Checks the archive's structure and declared sizes, before any entry's data is read. */
export async function openBackupArchive(
  { path, sizeBytes }: PickedFile,
  fileStore: FileStore,
): Promise<BackupArchive> {
  assertWithinLimit('backupBytes', sizeBytes);
  const file = { fileStore, path, sizeBytes };
  const entries = await readCentralDirectory(file);
  const projectEntry = findProjectEntry(entries);
  const contentBytes = entries.reduce((sum, entry) => sum + entry.uncompressedBytes, 0);
  assertWithinLimit('backupJsonBytes', projectEntry.uncompressedBytes);
  assertWithinLimit('backupBytes', contentBytes);
  // Names have no checksum: without this, a damaged name would pass as a missing image.
  for (const entry of entries) await verifyLocalHeader(file, entry);

  const directory = projectEntry.name.slice(0, -PROJECT_ENTRY_NAME.length);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  return {
    file,
    projectEntry,
    contentBytes,
    findEntry: (name) => entriesByName.get(directory + normalizeEntryName(name)),
  };
}
