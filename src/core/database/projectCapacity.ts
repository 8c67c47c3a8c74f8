import { LIMITS } from '../model/limits';
import { UserFacingError } from '../model/userFacingError';
import type { FileStore } from '../services/fileStore';

/** What remains of a backup when its project data is as large as it may be. */
const MAX_IMAGE_BYTES = LIMITS.backupBytes - LIMITS.backupJsonBytes;

export async function assertImagesFitInBackup(
  paths: readonly string[],
  fileStore: FileStore,
): Promise<void> {
  const sizes = await Promise.all(paths.map((path) => fileStore.getSizeBytes(path)));
  const totalBytes = sizes.reduce((sum: number, sizeBytes) => sum + (sizeBytes ?? 0), 0);
  if (totalBytes <= MAX_IMAGE_BYTES) return;
  throw new UserFacingError(
    `totalBytes ${totalBytes} of images is above the limit of ${MAX_IMAGE_BYTES}`,
    `A project can hold up to ${MAX_IMAGE_BYTES / 1_000_000} MB of plans and photos. Remove some, or continue in a second project.`,
  );
}
