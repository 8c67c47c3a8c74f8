import { z } from 'zod';
import { idSchema, nameSchema, pointSchema } from './fields';

export const labelSchema = z.object({
  id: idSchema,
  planId: idSchema,
  ...pointSchema.shape,
  text: nameSchema,
});

export type Label = Readonly<z.infer<typeof labelSchema>>;
