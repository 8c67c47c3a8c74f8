import { z } from 'zod';

/** Removes the optional, default and transform wrappers around `schema`. */
export function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  if (schema instanceof z.ZodPipe) return unwrapSchema(schema.in);
  const isWrapper =
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodPrefault ||
    schema instanceof z.ZodReadonly;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

/** Returns the schema at `path`, a dotted field name such as `cableDefaults.slackPct`. */
export function getFieldSchema(formSchema: z.core.$ZodType, path: string): z.core.$ZodType {
  return path.split('.').reduce((parentSchema, key) => {
    const parent = unwrapSchema(parentSchema);
    if (parent instanceof z.ZodArray) return parent.element;
    if (parent instanceof z.ZodRecord) return z.optional(parent.valueType);
    if (parent instanceof z.ZodObject && key in parent.shape) return parent.shape[key];
    throw new Error(`path ${path} has no schema at key ${key}`);
  }, formSchema);
}

/** True when the field may be left empty. A field with a default may not: it would silently reset. */
export function isOptionalSchema(schema: z.core.$ZodType): boolean {
  const result = z.safeParse(schema, undefined);
  return result.success && result.data === undefined;
}
