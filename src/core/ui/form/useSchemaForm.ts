import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useMemo } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeTextIssue } from './describeIssue';

const PARSE_OPTIONS = { error: describeTextIssue };

/** `Input` is what the fields hold; `Output` is what the schema makes of it. */
export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  readonly schema: z.ZodType<Output, Input>;
};

interface SchemaFormOptions<Input extends FieldValues, Output> {
  readonly schema: z.ZodType<Output, Input>;
  readonly defaultValues: NoInfer<DefaultValues<Input>>;
  /** Makes the form live: called after each edit, with each invalid field at its last valid value. */
  readonly onValidChange?: (values: NoInfer<Output>) => void;
}

/** A react-hook-form form whose fields take their rules from `schema`. See FormFields.tsx. */
export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onValidChange,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, PARSE_OPTIONS),
  });
  const { subscribe, getValues, getFieldState, setError, clearErrors } = form;
  const reportValidChange = useEffectEvent((values: Output) => onValidChange?.(values));

  useEffect(() => {
    let lastJson = JSON.stringify(getValues());
    let lastValidValues = schema.safeParse(getValues()).data;

    // Every error is refreshed, not only the edited field's: one edit can break or fix a cross-field rule.
    function showIssues(issues: readonly z.core.$ZodIssue[]) {
      clearErrors();
      for (const { path, code, message } of issues) {
        const name = (path.join('.') || 'root') as FieldPath<Input>;
        if (!getFieldState(name).error) setError(name, { type: code, message });
      }
    }

    return subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        const json = JSON.stringify(values);
        if (json === lastJson) return;
        lastJson = json;

        const result = schema.safeParse(values, PARSE_OPTIONS);
        showIssues(result.error?.issues ?? []);
        const validValues = result.success
          ? result.data
          : schema.safeParse(restoreInvalidFields(values, result.error.issues, lastValidValues))
              .data;
        if (
          validValues === undefined ||
          JSON.stringify(validValues) === JSON.stringify(lastValidValues)
        )
          return;
        lastValidValues = validValues;
        // A reset has no field name and is not an edit.
        if (name !== undefined) reportValidChange(validValues);
      },
    });
  }, [schema, subscribe, getValues, getFieldState, setError, clearErrors]);

  // useForm returns one stable object and replaces its `formState` in place, so it is extended, not copied.
  return Object.assign(form, { schema });
}

/** A copy of `container` with `value` at `path`. */
function replaceValue(
  container: FieldValues,
  [key, ...restPath]: readonly PropertyKey[],
  value: unknown,
): FieldValues {
  if (key === undefined) return container;
  const child =
    restPath.length > 0 ? replaceValue(container[String(key)] ?? {}, restPath, value) : value;
  return Object.assign(Array.isArray(container) ? [] : {}, container, { [key]: child });
}

function restoreInvalidFields(
  values: FieldValues,
  issues: readonly z.core.$ZodIssue[],
  lastValidValues: unknown,
): FieldValues {
  return issues.reduce(
    (restored, { path }) => replaceValue(restored, path, get(lastValidValues, path.join('.'))),
    values,
  );
}

/** The parsed values, or undefined while any field is invalid. */
export function useValidValues<Input extends FieldValues, Output>({
  control,
  schema,
}: SchemaForm<Input, Output>): Output | undefined {
  const values = useWatch({ control });
  return useMemo(() => schema.safeParse(values).data, [schema, values]);
}
