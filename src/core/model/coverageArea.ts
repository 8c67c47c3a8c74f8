import { z } from 'zod';
import { doriLevelSchema, idSchema, nameSchema, pointListSchema } from './fields';

/** `points` form a ring that does not repeat its first point. */
export const coverageAreaSchema = z.object({
  id: idSchema,
  planId: idSchema,
  name: nameSchema,
  requiredLevel: doriLevelSchema,
  points: pointListSchema.min(3).readonly(),
});

export type CoverageArea = Readonly<z.infer<typeof coverageAreaSchema>>;
