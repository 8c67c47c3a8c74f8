import { strToU8 } from 'fflate';
import { LIMITS, MEGABYTE } from '../model/limits';
import type { ProjectDocument } from '../model/projectDocument';
import { UserFacingError } from '../model/userFacingError';
import type { FileStore } from '../services/fileStore';

/** What remains of a backup when its project data is as large as it may be. */
const MAX_IMAGE_BYTES = LIMITS.backupBytes - LIMITS.backupJsonBytes;
/** Covers the keys that `project.json` puts around the entities. */
const JSON_ENVELOPE_BYTES = 1000;

/** An edit replaces only the parts that it changes, so only those are measured again. */
const jsonBytesByPart = new WeakMap<object, number>();

function measureJsonBytes(part: object): number {
  const sizeBytes = jsonBytesByPart.get(part) ?? strToU8(JSON.stringify(part)).length;
  jsonBytesByPart.set(part, sizeBytes);
  return sizeBytes;
}

export function assertDataFitsInBackup({ plans, ...projectParts }: ProjectDocument): void {
  const parts = [projectParts, ...plans].flatMap((owner): object[] => Object.values(owner));
  const totalBytes = parts.reduce((sum, part) => sum + measureJsonBytes(part), JSON_ENVELOPE_BYTES);
  if (totalBytes <= LIMITS.backupJsonBytes) return;
  throw new UserFacingError(
    `totalBytes ${totalBytes} of JSON is above the limit of ${LIMITS.backupJsonBytes}`,
    `A project can hold up to ${LIMITS.backupJsonBytes / MEGABYTE} MB of drawings and notes. Remove some, or continue in a second project.`,
  );
}

export async function assertImagesFitInBackup(
  paths: readonly string[],
  fileStore: FileStore,
): Promise<void> {
  const sizes = await Promise.all([...new Set(paths)].map((path) => fileStore.getSizeBytes(path)));
  const totalBytes = sizes.reduce((sum: number, sizeBytes) => sum + (sizeBytes ?? 0), 0);
  if (totalBytes <= MAX_IMAGE_BYTES) return;
  throw new UserFacingError(
    `totalBytes ${totalBytes} of images is above the limit of ${MAX_IMAGE_BYTES}`,
    `A project can hold up to ${MAX_IMAGE_BYTES / MEGABYTE} MB of plans and photos. Remove some, or continue in a second project.`,
  );
}
