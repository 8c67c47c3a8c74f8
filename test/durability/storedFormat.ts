import { z } from 'zod';
import { schema } from '../../src/core/database/schema';
import { cameraTemplateSchema, templateImportSchema } from '../../src/core/model/cameraTemplate';
import { sensorPresetSchema } from '../../src/core/model/sensorPreset';
import { settingsSchema } from '../../src/core/model/settings';
import { backupSchema } from '../../src/features/backup/backupFormat';

const storedEntitiesSchema = z.object({
  backup: backupSchema,
  settings: settingsSchema,
  sensorPreset: sensorPresetSchema,
  cameraTemplate: cameraTemplateSchema,
  templateImport: templateImportSchema,
});

export function getFixtureDirectory(version: number): string {
  return `test/fixtures/version-${version}`;
}

/** The tables' columns and the JSON Schema of everything that the database or a backup holds. */
export function describeStoredFormat() {
  return {
    tables: Object.values(schema.tables).map(({ name, columnArray }) => ({ name, columnArray })),
    entities: z.toJSONSchema(storedEntitiesSchema),
  };
}
