import { z } from 'zod';
import { doriLevelSchema, filePathSchema, idSchema, nameSchema } from './fields';

export const GRID_PX_PER_METRE = 100;
export const gridSideSchema = z.number().min(1).max(2000);

const layerLocksSchema = z.object({
  cameras: z.boolean().default(false),
  cables: z.boolean().default(false),
  labels: z.boolean().default(false),
  walls: z.boolean().default(false),
  areas: z.boolean().default(false),
});

const layerNameSchema = z.enum(['background', ...layerLocksSchema.keyof().options]);
export type LayerName = z.infer<typeof layerNameSchema>;

export const planSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: nameSchema,
  source: z.enum(['photo', 'image', 'pdf', 'grid']),
  imageUri: filePathSchema.optional(),
  /** One-based page number in the source PDF. */
  pdfPage: z.int().min(0).optional(),
  /** Width of the stored image on the source PDF's paper, for calibration from a drawing scale. */
  paperWidthM: z.number().positive().optional(),
  /** Perspective was corrected with an estimated aspect ratio, which a second length confirms. */
  isStraightened: z.boolean().optional(),
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /** Absent until the plan is calibrated. */
  pxPerMetre: z.number().positive().optional(),
  gridWidthM: z.number().positive().optional(),
  gridHeightM: z.number().positive().optional(),
  coneLevel: doriLevelSchema.default('R'),
  layerLocks: layerLocksSchema.prefault({}),
  /** Hidden in the editor only; the report draws every layer. */
  hiddenLayers: z.array(layerNameSchema).default([]),
  backgroundOpacity: z.number().min(0.1).max(1).default(1),
  order: z.int(),
});

export type Plan = Readonly<z.infer<typeof planSchema>>;
