import { z } from 'zod';
import {
  filePathSchema,
  idSchema,
  nameSchema,
  notesSchema,
  pointSchema,
  shortTextSchema,
} from './fields';

export const FOCAL_LENGTH_RANGE_MM = { min: 0.8, max: 300 } as const;
export const SENSOR_SIDE_RANGE_MM = { min: 1, max: 50 } as const;

export const focalLengthSchema = z
  .number()
  .min(FOCAL_LENGTH_RANGE_MM.min)
  .max(FOCAL_LENGTH_RANGE_MM.max);
export const sensorSideSchema = z
  .number()
  .min(SENSOR_SIDE_RANGE_MM.min)
  .max(SENSOR_SIDE_RANGE_MM.max);
const resolutionSideSchema = z.int().min(160).max(16_000);
const statedHfovSchema = z.number().positive().max(360);
const statedVfovSchema = z.number().positive().max(140);

export const cameraSpecificationFields = z.object({
  model: shortTextSchema.optional(),
  cameraType: z.enum(['standard', 'ptz', 'fisheye']).optional(),
  sensorPresetId: idSchema.optional(),
  sensorWidthMm: sensorSideSchema,
  sensorHeightMm: sensorSideSchema,
  resW: resolutionSideSchema,
  resH: resolutionSideSchema,
  lensType: z.enum(['fixed', 'varifocal']),
  fMm: focalLengthSchema,
  fMinMm: focalLengthSchema.optional(),
  fMaxMm: focalLengthSchema.optional(),
  statedHfovDeg: statedHfovSchema.optional(),
  statedVfovDeg: statedVfovSchema.optional(),
  statedTeleHfovDeg: statedHfovSchema.optional(),
  statedTeleVfovDeg: statedVfovSchema.optional(),
  /** Values that were derived or assumed, because the source did not state them. */
  estimatedValues: z
    .array(z.enum(['sensor', 'resolution', 'focalLength', 'power', 'bitrate']))
    .optional(),
  isCorridorMode: z.boolean().optional(),
  nightRangeM: z.number().positive().max(2000).optional(),
  mountHeightM: z.number().min(0).max(50),
  tiltDeg: z.number().min(0).max(90),
  /** True until the user sets `tiltDeg`; a lens change then recomputes it. */
  isTiltAutomatic: z.boolean().optional(),
  poeW: z.number().min(0).max(100),
  bitrateMbps: z.number().positive().max(200).optional(),
  hoursPerDay: z.number().min(0).max(24).optional(),
  retentionDays: z.int().min(1).max(3650).optional(),
});

/** A camera without ids, label, position and bearing. */
export type CameraSpecification = Readonly<z.infer<typeof cameraSpecificationFields>>;

type Lens = Pick<CameraSpecification, 'lensType' | 'fMm' | 'fMinMm' | 'fMaxMm'>;

export function checkLensRange({ lensType, fMm, fMinMm, fMaxMm }: Lens, context: z.RefinementCtx) {
  if (lensType === 'fixed') return;
  const addIssue = (field: keyof Lens, message: string) =>
    context.addIssue({ code: 'custom', path: [field], message });

  if (fMinMm === undefined) addIssue('fMinMm', 'Enter the wide end');
  else if (fMaxMm === undefined) addIssue('fMaxMm', 'Enter the tele end');
  else if (fMinMm >= fMaxMm) addIssue('fMaxMm', 'Tele must be longer than wide');
  else if (fMm < fMinMm || fMm > fMaxMm) addIssue('fMm', 'Must be between wide and tele');
}

export const cameraSpecificationSchema = cameraSpecificationFields.superRefine(checkLensRange);

export const cameraSchema = cameraSpecificationFields
  .extend({
    id: idSchema,
    planId: idSchema,
    label: nameSchema,
    ...pointSchema.shape,
    bearingDeg: z.number().min(0).lt(360),
    purpose: shortTextSchema.optional(),
    note: notesSchema.optional(),
    photoUris: z.array(filePathSchema).optional(),
  })
  .superRefine(checkLensRange);

export type Camera = Readonly<z.infer<typeof cameraSchema>>;
