import { useMemo, useState } from 'react';
import {
  get,
  useFormState,
  useWatch,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { getFieldSchema } from './fieldSchema';
import type { SchemaForm } from './useSchemaForm';

export interface FormFieldProps<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  name: NoInfer<FieldPath<Input>>;
}

/**
 * Binds a control that holds a `Value` to one field. It uses `setValue` because `useController`
 * falls back to the default value when a field is emptied to undefined.
 */
export function useFormField<Value, Input extends FieldValues, Output>({
  form,
  name,
}: FormFieldProps<Input, Output>) {
  const { control } = form;
  const value = useWatch({ control, name }) as Value | undefined;
  const { errors, isSubmitted, submitCount } = useFormState({ control });
  const [isEdited, setIsEdited] = useState(false);
  const schema = useMemo(
    () => getFieldSchema(form.schema, name) as z.ZodType<Value>,
    [form.schema, name],
  );

  const error: FieldError | undefined = get(errors, name);
  const isAwaitingInput =
    (value === undefined || value === '') && !isEdited && !isSubmitted && error?.type !== 'custom';

  // A refused submit moves the focus to the first invalid field, which may be scrolled out of view.
  const [submit, setSubmit] = useState({ count: submitCount, focusRequestId: 0 });
  if (submit.count !== submitCount) {
    const firstIssue = form.schema.safeParse(form.getValues()).error?.issues[0];
    setSubmit({
      count: submitCount,
      focusRequestId: firstIssue?.path.join('.') === name ? submitCount : 0,
    });
  }

  function setValue(nextValue: Value | undefined) {
    setIsEdited(true);
    form.setValue(name, nextValue as PathValue<Input, typeof name>, { shouldDirty: true });
  }

  return {
    value,
    setValue,
    schema,
    focusRequestId: submit.focusRequestId,
    error: isAwaitingInput ? undefined : error?.message,
  };
}
