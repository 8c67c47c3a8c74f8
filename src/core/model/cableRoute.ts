import { z } from 'zod';
import { idSchema, nameSchema, pointListSchema } from './fields';

export const cableAllowancesSchema = z.object({
  verticalDropM: z.number().min(0).max(200),
  serviceLoops: z.int().min(0).max(20),
  loopLengthM: z.number().min(0).max(50),
  slackPct: z.number().min(0).max(100),
  cableType: nameSchema,
});

export type CableAllowances = Readonly<z.infer<typeof cableAllowancesSchema>>;

/** `points` run from the camera, or from `sourceHeadEndId` on an uplink, to `headEndId`. */
export const cableRouteSchema = cableAllowancesSchema.extend({
  id: idSchema,
  planId: idSchema,
  cameraId: idSchema.nullable().default(null),
  headEndId: idSchema.nullable().default(null),
  sourceHeadEndId: idSchema.optional(),
  points: pointListSchema.min(2).readonly(),
  /** Replaces the drawn horizontal length. */
  measuredLengthM: z.number().positive().max(10_000).optional(),
});

export type CableRoute = Readonly<z.infer<typeof cableRouteSchema>>;
