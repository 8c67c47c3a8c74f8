import { z } from 'zod';
import { cableAllowancesSchema } from './cableRoute';
import { cameraSpecificationFields } from './camera';
import { idSchema, nameSchema, notesSchema, shortTextSchema, timestampSchema } from './fields';

/** The version of the database schema and of the backup format. */
export const SCHEMA_VERSION = 1;
export const FACE_HEIGHT_M = 1.6;

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  client: shortTextSchema.optional(),
  site: shortTextSchema.optional(),
  /** Private: the report prints `ReportOptions.notes` instead. */
  notes: notesSchema.default(''),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastExportedAt: timestampSchema.optional(),
  schemaVersion: z.int().default(SCHEMA_VERSION),
  /** Height of the plane on which coverage is evaluated. */
  targetHeightM: z.number().min(0).max(50).default(FACE_HEIGHT_M),
  recordingDefaults: cameraSpecificationFields
    .pick({ hoursPerDay: true, retentionDays: true })
    .optional(),
  cableDefaults: cableAllowancesSchema.partial().optional(),
});

export type Project = Readonly<z.infer<typeof projectSchema>>;
