import { z } from 'zod';
import { idSchema, nameSchema, pointSchema } from './fields';

export const headEndSchema = z.object({
  id: idSchema,
  planId: idSchema,
  kind: z.enum(['recorder', 'switch', 'riser']),
  label: nameSchema,
  ...pointSchema.shape,
  portCount: z.int().min(1).max(1024).optional(),
  poeBudgetW: z.number().positive().max(100_000).optional(),
  /** A head-end on any plan of the project. An id that no longer exists means none. */
  upstreamHeadEndId: idSchema.optional(),
  /** Length that a riser adds to each cable that passes through it. */
  extraLengthM: z.number().min(0).max(1000).optional(),
});

export type HeadEnd = Readonly<z.infer<typeof headEndSchema>>;
