import { useState } from 'react';
import type { z } from 'zod';
import { describeTextIssue } from '../../../core/ui/form/describeIssue';
import { TextField, type TextFieldProps } from '../../../core/ui/TextField';

interface CameraTextFieldProps<Value> extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  value: Value;
  schema: z.ZodType<Value>;
  /** Receives only values that `schema` accepts; blank text is undefined. */
  onChange: (value: Value) => void;
}

/** Saves as the user types, while showing the text untrimmed. */
export function CameraTextField<Value extends string | undefined>({
  value,
  schema,
  onChange,
  ...props
}: CameraTextFieldProps<Value>) {
  const [draft, setDraft] = useState<{ text: string; error?: string; storedValue: Value }>();
  const shownDraft = draft?.storedValue === value ? draft : undefined;

  function handleChangeText(text: string) {
    const result = schema.safeParse(text.trim() === '' ? undefined : text, {
      error: describeTextIssue,
    });
    setDraft({
      text,
      error: result.error?.issues[0]?.message,
      storedValue: result.success ? result.data : value,
    });
    if (result.success) onChange(result.data);
  }

  return (
    <TextField
      {...props}
      value={shownDraft?.text ?? value ?? ''}
      error={shownDraft?.error}
      onChangeText={handleChangeText}
    />
  );
}
