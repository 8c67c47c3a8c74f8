import { useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useInvalidFieldReport } from './form/invalidFieldContext';
import { useNumberInput, type NumberInputOptions } from './form/useNumberInput';
import { InputBox } from './InputBox';

export interface NumberFieldProps<Value extends number | undefined>
  extends FieldFrameProps, Omit<NumberInputOptions, 'schema' | 'onChange'> {
  /** The entity's schema for this value. It gives the range, its message and the keypad. */
  schema: z.ZodType<Value>;
  /** Receives only values that `schema` accepts. */
  onChange: (value: Value) => void;
  onValidityChange?: (isValid: boolean) => void;
  placeholder?: string;
  autoFocus?: boolean;
  focusRequestId?: number;
}

export function NumberField<Value extends number | undefined>(props: NumberFieldProps<Value>) {
  const { label, isLabelHidden, hint, style, placeholder, autoFocus, schema, onChange, value } =
    props;
  const { rules, inputProps, typingError } = useNumberInput({
    ...props,
    onChange: (nextValue) => onChange(schema.parse(nextValue)),
  });
  const error = typingError ?? (props.error && (rules.findError(value) ?? props.error));

  const isValid = typingError === undefined;
  useInvalidFieldReport(!isValid);
  const reportValidity = useEffectEvent((nextIsValid: boolean) =>
    props.onValidityChange?.(nextIsValid),
  );
  useEffect(() => {
    reportValidity(isValid);
  }, [isValid]);

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <InputBox
        label={label}
        isInvalid={!!error}
        accessibilityHint={error ?? rules.unit}
        placeholder={placeholder}
        autoFocus={autoFocus}
        focusRequestId={props.focusRequestId}
        {...inputProps}
      />
    </FieldFrame>
  );
}
