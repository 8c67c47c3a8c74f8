import { useState } from 'react';
import type { z } from 'zod';
import { nameSchema } from '../../model/fields';
import { Button } from '../Button';
import { describeTextIssue } from '../form/describeIssue';
import { TextField } from '../TextField';
import { Dialog } from './Dialog';

export interface PromptOptions {
  readonly title: string;
  readonly label: string;
  readonly initialValue?: string;
  readonly placeholder?: string;
  readonly confirmLabel?: string;
  readonly schema?: z.ZodType<string>;
}

interface PromptDialogProps extends PromptOptions {
  onEditedChange: (isEdited: boolean) => void;
  onDismiss: () => void;
  onClose: (text: string | undefined) => void;
}

export function PromptDialog({
  title,
  label,
  initialValue = '',
  placeholder,
  confirmLabel = 'Save',
  schema = nameSchema,
  onEditedChange,
  onDismiss,
  onClose,
}: PromptDialogProps) {
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = schema.safeParse(text, { error: describeTextIssue });

  function submitText() {
    if (result.success) onClose(result.data);
    else setIsSubmitted(true);
  }

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={confirmLabel} onPress={submitText} />
          <Button label="Cancel" variant="plain" onPress={() => onClose(undefined)} />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        placeholder={placeholder}
        value={text}
        error={isSubmitted ? result.error?.issues[0]?.message : undefined}
        onChangeText={(nextText) => {
          setText(nextText);
          onEditedChange(nextText !== initialValue);
        }}
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
