import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldFrameProps & Omit<InputBoxProps, 'isInvalid'>;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <InputBox
        label={label}
        isInvalid={!!error}
        accessibilityHint={error ?? hint}
        {...inputProps}
      />
    </FieldFrame>
  );
}
