import { z } from 'zod';
import { idSchema, notesSchema, shortTextSchema } from './fields';

export const reportOptionsSchema = z.object({
  projectId: idSchema,
  sections: z
    .object({
      cover: z.boolean().default(true),
      plan: z.boolean().default(true),
      coverage: z.boolean().default(false),
      cameras: z.boolean().default(true),
      cameraSheets: z.boolean().default(false),
      cables: z.boolean().default(true),
      pullList: z.boolean().default(false),
      bom: z.boolean().default(true),
      notes: z.boolean().default(true),
    })
    .prefault({}),
  includeStorage: z.boolean().default(true),
  includePrices: z.boolean().default(false),
  reference: shortTextSchema.optional(),
  notes: notesSchema.default(''),
});

export type ReportOptions = Readonly<z.infer<typeof reportOptionsSchema>>;
