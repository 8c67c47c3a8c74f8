import { z } from 'zod';
import { idSchema, nameSchema, shortTextSchema } from './fields';

export const priceCentsSchema = z.int().min(0).max(1_000_000_000);

export const customLineSchema = z.object({
  id: idSchema,
  description: nameSchema,
  quantity: z.number().positive().max(100_000),
  unit: shortTextSchema.optional(),
  unitPriceCents: priceCentsSchema.optional(),
});

export type CustomLine = Readonly<z.infer<typeof customLineSchema>>;

/** What the user adds to the derived bill of materials. */
export const pricingSchema = z.object({
  currencyCode: z.string().length(3).optional(),
  taxPct: z.number().min(0).max(100).optional(),
  /** Keyed by the material line's key, which contains no entity id. */
  unitPricesCents: z.record(z.string(), priceCentsSchema).default({}),
  customLines: z.array(customLineSchema).default([]),
});

export type Pricing = Readonly<z.infer<typeof pricingSchema>>;
