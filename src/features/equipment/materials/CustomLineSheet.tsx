import { useState } from 'react';
import { useController } from 'react-hook-form';
import { createId } from '../../../core/model/createId';
import { customLineSchema, type CustomLine } from '../../../core/model/pricing';
import { Button } from '../../../core/ui/Button';
import { FieldRow } from '../../../core/ui/FieldRow';
import { FormNumberField, FormTextField } from '../../../core/ui/form/FormFields';
import { useSchemaForm } from '../../../core/ui/form/useSchemaForm';
import { IconButton } from '../../../core/ui/IconButton';
import { TrashIcon } from '../../../core/ui/icons';
import { Sheet } from '../../../core/ui/Sheet';
import { PriceField } from './PriceField';

interface CustomLineSheetProps {
  /** Undefined for a new line. */
  line: CustomLine | undefined;
  currencyCode: string;
  onSave: (line: CustomLine) => void;
  onDelete: (line: CustomLine) => void;
  onClose: () => void;
}

export function CustomLineSheet({
  line,
  currencyCode,
  onSave,
  onDelete,
  onClose,
}: CustomLineSheetProps) {
  const [defaultValues] = useState(() => line ?? { id: createId(), description: '', quantity: 1 });
  const form = useSchemaForm({ schema: customLineSchema, defaultValues });
  const { field: price } = useController({ control: form.control, name: 'unitPriceCents' });
  const [isPriceValid, setIsPriceValid] = useState(true);

  return (
    <Sheet
      title={line ? 'Edit item' : 'Add item'}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      actions={
        line && (
          <IconButton
            icon={TrashIcon}
            accessibilityLabel="Delete item"
            onPress={() => onDelete(line)}
          />
        )
      }
      footer={
        <Button grow label="Save" disabled={!isPriceValid} onPress={form.handleSubmit(onSave)} />
      }
    >
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="Such as labour"
        autoFocus={!line}
      />
      <FieldRow>
        <FormNumberField form={form} name="quantity" label="Quantity" />
        <FormTextField
          form={form}
          name="unit"
          label="Unit"
          placeholder="Optional"
          autoCapitalize="none"
        />
      </FieldRow>
      <PriceField
        label="Unit price"
        placeholder="Optional"
        currencyCode={currencyCode}
        value={price.value}
        onChange={price.onChange}
        onValidityChange={setIsPriceValid}
      />
    </Sheet>
  );
}
