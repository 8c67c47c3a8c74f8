import { z } from 'zod';
import { LIMITS } from './limits';

export const idSchema = z.string().min(1);
export const shortTextSchema = z.string().trim().max(LIMITS.nameLength);
export const nameSchema = shortTextSchema.min(1);
export const notesSchema = z.string().max(LIMITS.notesLength);
export const timestampSchema = z.iso.datetime({ offset: true });
/** A path relative to the app's directory, as `FileStore` takes it. */
export const filePathSchema = z.string().min(1);

const MAX_COORDINATE_PX = 10_000_000;
const coordinateSchema = z.number().min(-MAX_COORDINATE_PX).max(MAX_COORDINATE_PX);

/** A position in plan pixels. */
export const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

export const pointListSchema = z.array(pointSchema).max(LIMITS.pointCount);

export const doriLevelSchema = z.enum(['D', 'O', 'R', 'I']);
export type DoriLevel = z.infer<typeof doriLevelSchema>;
