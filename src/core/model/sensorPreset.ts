import { z } from 'zod';
import { sensorSideSchema } from './camera';
import { idSchema, nameSchema } from './fields';

export const sensorPresetSchema = z.object({
  id: idSchema,
  name: nameSchema,
  widthMm: sensorSideSchema,
  heightMm: sensorSideSchema,
  approximate: z.boolean(),
});

export type SensorPreset = Readonly<z.infer<typeof sensorPresetSchema>>;
