import { IMAGE_DIRECTORY, TEMPORARY_DIRECTORY, type FileStore } from '../services/fileStore';
import type { EntityDatabase } from './entityDatabase';

/** Never rejects: a file that cannot be deleted is unreferenced, so the next launch deletes it. */
export async function discardFiles(fileStore: FileStore, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deletePath(path)));
}

export function excludePaths(paths: readonly string[], excludedPaths: Iterable<string>): string[] {
  const excluded = new Set(excludedPaths);
  return paths.filter((path) => !excluded.has(path));
}

/** Runs at launch, before anything can create a file that is not referenced yet. */
export async function discardUnreferencedFiles(
  database: EntityDatabase,
  fileStore: FileStore,
): Promise<void> {
  const [storedPaths, referencedPaths] = await Promise.all([
    fileStore.listFiles(IMAGE_DIRECTORY),
    database.readReferencedFilePaths(),
  ]);
  await discardFiles(fileStore, [
    TEMPORARY_DIRECTORY,
    ...excludePaths(storedPaths, referencedPaths),
  ]);
}
