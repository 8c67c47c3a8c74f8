import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type ChipGroupProps } from '../Chip';
import { NumberField, type NumberFieldProps } from '../NumberField';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { TextField, type TextFieldProps } from '../TextField';
import { isOptionalSchema } from './fieldSchema';
import { useFormField, type FormFieldProps } from './useFormField';

/** A control's props, with the form and a field name in place of the value and its rules. */
type BoundProps<Props, Input extends FieldValues, Output> = FormFieldProps<Input, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'onInvalid' | 'schema'>;

type OptionalNumberFieldProps = NumberFieldProps<number | undefined>;

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: BoundProps<TextFieldProps, Input, Output>) {
  const { value, setValue, schema, error, focusRequestId } = useFormField<string, Input, Output>({
    form,
    name,
  });
  return (
    <TextField
      {...props}
      value={value ?? ''}
      focusRequestId={focusRequestId}
      error={error ?? props.error}
      onChangeText={(text) => setValue(text === '' && isOptionalSchema(schema) ? undefined : text)}
    />
  );
}

export function FormNumberField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: BoundProps<OptionalNumberFieldProps, Input, Output>) {
  const { value, setValue, schema, error, focusRequestId } = useFormField<
    number | undefined,
    Input,
    Output
  >({
    form,
    name,
  });
  return (
    <NumberField
      {...props}
      focusRequestId={focusRequestId}
      value={value}
      schema={schema}
      error={error ?? props.error}
      onChange={setValue}
      onInvalid={setValue}
    />
  );
}

export function FormLengthField<Input extends FieldValues, Output>(
  props: BoundProps<Omit<OptionalNumberFieldProps, 'unit' | 'isLength'>, Input, Output>,
) {
  return <FormNumberField<Input, Output> {...props} isLength />;
}

export function FormChipGroup<Value, Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: BoundProps<ChipGroupProps<Value>, Input, Output>) {
  const { value, setValue, error } = useFormField<Value, Input, Output>({ form, name });
  return <ChipGroup {...props} value={value} error={error ?? props.error} onChange={setValue} />;
}

export function FormSegmentedControl<Value, Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: BoundProps<SegmentedControlProps<Value>, Input, Output>) {
  const { value, setValue } = useFormField<Value, Input, Output>({ form, name });
  return <SegmentedControl {...props} value={value} onChange={setValue} />;
}

export function FormSwitchRow<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: BoundProps<SwitchRowProps, Input, Output>) {
  const { value, setValue } = useFormField<boolean, Input, Output>({ form, name });
  return <SwitchRow {...props} value={value ?? false} onChange={setValue} />;
}
