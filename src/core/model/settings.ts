import { z } from 'zod';
import { cableAllowancesSchema } from './cableRoute';
import { doriLevelSchema, filePathSchema, nameSchema, shortTextSchema } from './fields';

const cableTypeSchema = z.object({
  name: nameSchema,
  medium: z.enum(['twistedPair', 'fibre', 'other']),
});

export type CableType = Readonly<z.infer<typeof cableTypeSchema>>;

export const settingsSchema = z.object({
  companyName: shortTextSchema,
  companyPhone: shortTextSchema.optional(),
  companyEmail: shortTextSchema.optional(),
  companyWebsite: shortTextSchema.optional(),
  companyAddress: shortTextSchema.optional(),
  logoUri: filePathSchema.optional(),
  units: z.enum(['metric', 'imperial']),
  paperSize: z.enum(['a4', 'letter']),
  defaultSlackPct: cableAllowancesSchema.shape.slackPct,
  boxLengthM: z.number().min(1).max(10_000),
  defaultConeLevel: doriLevelSchema,
  poeBudgetW: z.number().positive().max(100_000).optional(),
  /** Types that the user added to the built-in pick list. */
  customCableTypes: z.array(cableTypeSchema).default([]),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type UnitSystem = Settings['units'];
