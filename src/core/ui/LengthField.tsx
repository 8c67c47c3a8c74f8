import { NumberField, type NumberFieldProps } from './NumberField';

/** Holds metres, and is shown and typed in the user's units. */
export function LengthField<Value extends number | undefined>(
  props: Omit<NumberFieldProps<Value>, 'unit' | 'isLength'>,
) {
  return <NumberField {...props} isLength />;
}
