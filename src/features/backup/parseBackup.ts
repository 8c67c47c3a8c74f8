import { z } from 'zod';
import { PLAN_COLLECTION_NAMES } from '../../core/model/planDocument';
import { SCHEMA_VERSION } from '../../core/model/project';
import { decodeUtf8, type BinaryString } from '../../core/services/fileBytes';
import { BackupError, createInvalidBackupError } from './backupError';
import { backupSchema, type Backup } from './backupFormat';
import { assertWithinLimit } from './backupLimits';
import { describeInvalidField } from './invalidFields';

const BYTE_ORDER_MARK = /^\ufeff/;

const envelopeSchema = z.looseObject({ schemaVersion: z.number() });

/** Other writers store an absent optional field as null. Returning undefined removes the key. */
function omitNull(_key: string, value: unknown): unknown {
  return value ?? undefined;
}

function parseJson(content: BinaryString): unknown {
  try {
    return JSON.parse(decodeUtf8(content).replace(BYTE_ORDER_MARK, ''), omitNull);
  } catch (error) {
    throw createInvalidBackupError(
      `project.json is not JSON: ${String(error)}`,
      'The project data in it, project.json, cannot be read. It must be JSON, saved as UTF-8.',
    );
  }
}

function parseFields<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue?.path.length ? issue.path : ['schemaVersion'];
  throw createInvalidBackupError(
    `project.json has an invalid ${path.join('.')}: ${issue?.message}`,
    describeInvalidField(json, path),
  );
}

function assertUniqueIds(backup: Backup): void {
  for (const name of ['plans', ...PLAN_COLLECTION_NAMES] as const) {
    const ids = backup[name].map(({ id }) => id);
    if (new Set(ids).size < ids.length) {
      throw createInvalidBackupError(
        `project.json repeats an id in ${name}`,
        `The project data uses the same id twice in ${name}.`,
      );
    }
  }
}

/** Checks the JSON, the version, the counts and then the fields, in that order. */
export function parseBackup(content: BinaryString): Backup {
  const envelope = parseFields(envelopeSchema, parseJson(content));
  if (envelope.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      `schemaVersion ${envelope.schemaVersion} is above the supported ${SCHEMA_VERSION}`,
      'Update the app to open this file',
      'This backup was made with a newer version of Sightcone.',
    );
  }
  if (Array.isArray(envelope.plans)) assertWithinLimit('planCount', envelope.plans.length);
  if (Array.isArray(envelope.cameras)) assertWithinLimit('cameraCount', envelope.cameras.length);

  const backup = parseFields(backupSchema, envelope);
  assertUniqueIds(backup);
  return backup;
}
