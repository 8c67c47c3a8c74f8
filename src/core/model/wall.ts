import { z } from 'zod';
import { idSchema, pointListSchema } from './fields';

/** An opaque polyline. A closed wall repeats its first point. */
export const wallSchema = z.object({
  id: idSchema,
  planId: idSchema,
  points: pointListSchema.min(2).readonly(),
});

export type Wall = Readonly<z.infer<typeof wallSchema>>;
