import { useContext, useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import {
  Pressable,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { MaxFontScaleContext } from './fontScale';
import { createThemedStyles, useTheme } from './theme';
import { fontFamilies, radii, spacing, typography } from './tokens';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  /** Each new value above 0 focuses the input, which also scrolls it into view. */
  focusRequestId?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The filled box of every text input. The return key moves to the next field by default. */
export function InputBox({
  label,
  isInvalid,
  focusRequestId,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  useEffect(() => {
    if (focusRequestId) inputRef.current?.focus();
  }, [focusRequestId]);

  const { multiline, onSubmitEditing } = inputProps;
  const returnKeyProps: TextInputProps =
    multiline || onSubmitEditing
      ? { enterKeyHint: multiline ? 'enter' : 'done' }
      : {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => KeyboardController.setFocusTo('next'),
        };
  // iOS adds a bar of its own to a number pad that has a return key type, under the app's bar.
  const hasReturnKey =
    inputProps.keyboardType !== 'decimal-pad' && inputProps.keyboardType !== 'number-pad';

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox, style]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...(hasReturnKey && returnKeyProps)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multilineInput,
          !inputProps.value && styles.emptyInput,
        ]}
      />
      {trailing}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  focusedBox: { borderColor: colors.accent, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
  },
  emptyInput: { fontFamily: fontFamilies.regular },
  multilineInput: {
    minHeight: 104,
    maxHeight: 220,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
}));
