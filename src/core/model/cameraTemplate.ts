import { z } from 'zod';
import { cameraSpecificationSchema } from './camera';
import { idSchema, nameSchema, timestampSchema } from './fields';

export const cameraTemplateSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** The `TemplateImport` that added this template. */
  importId: idSchema.optional(),
  specification: cameraSpecificationSchema,
});

export type CameraTemplate = Readonly<z.infer<typeof cameraTemplateSchema>>;

/** One imported supplier list. */
export const templateImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  importedAt: timestampSchema,
});

export type TemplateImport = Readonly<z.infer<typeof templateImportSchema>>;
