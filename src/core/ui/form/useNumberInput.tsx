import { useMemo, useRef, useState } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { useFormatter } from '../../units/useFormatter';
import type { InputBoxProps } from '../InputBox';
import { Text } from '../Text';
import { createNumberRules, type NumberRuleOptions, type NumberRules } from './numberRules';

const KEYBOARD_TYPES: Record<NumberRules['keypad'], KeyboardTypeOptions> = {
  integer: 'number-pad',
  decimal: 'decimal-pad',
  // Android's number pads have no feet and inch marks; this one is a keyboard with a digit row.
  punctuation: Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation',
};

export interface NumberInputOptions extends NumberRuleOptions {
  readonly value: number | undefined;
  /** Receives only values that `schema` accepts. */
  readonly onChange: (value: number | undefined) => void;
  /** Receives a refused entry: the number, or NaN when the text is empty or does not parse. */
  readonly onInvalid?: (value: number) => void;
  readonly onEditEnd?: () => void;
}

/** The text being typed, which is shown instead of the formatted value. */
interface Draft {
  readonly text: string;
  readonly error?: string;
  /** Values reported to the owner that may come back as `value`. Any other value ends the draft. */
  readonly reportedValues: readonly (number | undefined)[];
}

/** Connects an input box to a number. The stored value changes only when the text is edited. */
export function useNumberInput({
  value,
  onChange,
  onInvalid,
  onEditEnd,
  schema,
  unit,
  maxDecimals,
  isLength,
}: NumberInputOptions) {
  const formatter = useFormatter();
  const rules = useMemo(
    () => createNumberRules({ schema, unit, maxDecimals, isLength }, formatter),
    [schema, unit, maxDecimals, isLength, formatter],
  );
  const [draft, setDraft] = useState<Draft>();
  const [rendered, setRendered] = useState({ value, unit: rules.unit });
  const focusStartRef = useRef<{ value: number | undefined }>(undefined);

  if (!Object.is(rendered.value, value) || rendered.unit !== rules.unit) {
    setRendered({ value, unit: rules.unit });
    const index = draft?.reportedValues.findIndex((reported) => Object.is(reported, value)) ?? -1;
    const isOwnEdit = draft && index >= 0 && rendered.unit === rules.unit;
    setDraft(
      isOwnEdit ? { ...draft, reportedValues: draft.reportedValues.slice(index + 1) } : undefined,
    );
  }

  function handleChangeText(text: string) {
    const start = focusStartRef.current;
    const parsed = rules.parseText(text);
    const typedValue =
      parsed.status === 'valid' ? parsed.value : parsed.status === 'empty' ? undefined : NaN;
    // Retyping the shown text keeps the unrounded value behind it.
    const nextValue =
      start && text !== '' && text === rules.formatValue(start.value) ? start.value : typedValue;
    const error = parsed.status === 'invalid' ? parsed.message : rules.findError(nextValue);
    const reportedValues = [...(draft?.reportedValues ?? [])];

    if (error === undefined) {
      reportedValues.push(nextValue);
      onChange(nextValue);
    } else {
      // Typing 150 passes through 15. Restoring the starting value keeps that prefix from being stored.
      if (start && draft && !draft.error && rules.findError(start.value) === undefined) {
        reportedValues.push(start.value);
        onChange(start.value);
      }
      reportedValues.push(nextValue ?? NaN);
      onInvalid?.(nextValue ?? NaN);
    }
    setDraft({ text, error, reportedValues });
  }

  const inputProps: Omit<InputBoxProps, 'label'> = {
    value: draft?.text ?? rules.formatValue(value),
    keyboardType: KEYBOARD_TYPES[rules.keypad],
    autoCapitalize: 'none',
    autoCorrect: false,
    selectTextOnFocus: true,
    onChangeText: handleChangeText,
    onFocus: () => {
      focusStartRef.current = { value };
    },
    onBlur: () => {
      focusStartRef.current = undefined;
      if (!draft || draft.error) return;
      setDraft(undefined);
      onEditEnd?.();
    },
    trailing: !!rules.unit && (
      <Text weight="medium" color="textMuted">
        {rules.unit}
      </Text>
    ),
  };

  return { rules, inputProps, typingError: draft?.error };
}
