import { z } from 'zod';
import { LIMITS } from '../../core/model/limits';
import { backupSchema, type Backup } from './backupFormat';

const namedEntitySchema = z.union([
  z.object({ label: z.string().min(1) }).transform(({ label }) => label),
  z.object({ name: z.string().min(1) }).transform(({ name }) => name),
]);

function getProperty(value: unknown, key: PropertyKey): unknown {
  return Object(value)[key];
}

/** One sentence for the user about the value at `path`, with its entity's name where it has one. */
export function describeInvalidField(json: unknown, path: readonly PropertyKey[]): string {
  const entity = path.slice(0, 2).reduce<unknown>(getProperty, json);
  const name = namedEntitySchema.safeParse(entity).data;
  const subject = name === undefined ? 'The project data' : `“${name.slice(0, LIMITS.nameLength)}”`;
  return `${subject} has a missing or invalid value (${path.join('.')}).`;
}

/** One sentence per value in `backup` that an import would refuse. */
export function describeInvalidFields(backup: Backup): string[] {
  const issues = backupSchema.safeParse(backup).error?.issues ?? [];
  return issues.map(
    ({ path }) =>
      `${describeInvalidField(backup, path)} Until it is changed, the backup will not import.`,
  );
}
