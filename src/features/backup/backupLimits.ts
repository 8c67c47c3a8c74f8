import { LIMITS, MEGABYTE } from '../../core/model/limits';
import { createLimitError } from './backupError';

const LIMIT_MESSAGES = {
  backupBytes: `A backup can be up to ${LIMITS.backupBytes / MEGABYTE} MB.`,
  backupJsonBytes: `A backup's project data, without images, can be up to ${LIMITS.backupJsonBytes / MEGABYTE} MB.`,
  planCount: `A project can have up to ${LIMITS.planCount} plans.`,
  cameraCount: `A project can have up to ${LIMITS.cameraCount} cameras.`,
};

export function assertWithinLimit(limitName: keyof typeof LIMIT_MESSAGES, value: number): void {
  if (value <= LIMITS[limitName]) return;
  throw createLimitError(
    `${limitName} is ${value}, above the limit of ${LIMITS[limitName]}`,
    LIMIT_MESSAGES[limitName],
  );
}
