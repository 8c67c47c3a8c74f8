import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { useFontScale } from './fontScale';
import { useNumberInput, type NumberInputOptions } from './form/useNumberInput';
import { InputBox } from './InputBox';
import { Slider } from './Slider';
import type { SliderRange } from './sliderScale';
import { Stack } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const INPUT_WIDTH_DP = 96;

interface SliderFieldProps
  extends
    FieldFrameProps,
    SliderRange,
    Omit<NumberInputOptions, 'schema' | 'onChange' | 'onEditEnd'> {
  /** Limits the typed value, which may lie outside the slider's `min` and `max`. */
  schema: z.ZodType<number | undefined>;
  onChange: (value: number) => void;
  /** Called when a drag ends or the edited text loses focus. */
  onChangeEnd?: (value: number) => void;
  /** Prints `min` and `max` at the ends of the track. */
  hasRangeLabels?: boolean;
}

/** A slider with a typed field beside it. */
export function SliderField(props: SliderFieldProps) {
  const { label, isLabelHidden, hint, style, value, min, max, step, scale, onChange, onChangeEnd } =
    props;
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const { rules, inputProps, typingError } = useNumberInput({
    ...props,
    onChange: (nextValue) =>
      nextValue === undefined ? props.onInvalid?.(NaN) : onChange(nextValue),
    onEditEnd: () => value !== undefined && onChangeEnd?.(value),
  });
  const error = typingError ?? (props.error && (rules.findError(value) ?? props.error));
  const renderRangeLabel = (bound: number) =>
    props.hasRangeLabels && (
      <Text variant="caption" color="textMuted">
        {rules.formatValue(bound)}
      </Text>
    );

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <Stack direction={isLargeText ? 'column' : 'row'} gap={isLargeText ? 'xs' : 'md'}>
        <Stack direction="row" gap="sm" style={!isLargeText && styles.slider}>
          {renderRangeLabel(min)}
          <Slider
            label={`${label} slider`}
            value={value ?? min}
            valueText={`${rules.formatValue(value)} ${rules.unit ?? ''}`.trim()}
            min={min}
            max={max}
            step={step}
            scale={scale}
            onChange={onChange}
            onChangeEnd={onChangeEnd}
            style={styles.slider}
          />
          {renderRangeLabel(max)}
        </Stack>
        <InputBox
          label={label}
          isInvalid={!!error}
          accessibilityHint={error ?? rules.unit}
          style={[styles.input, !isLargeText && { width: INPUT_WIDTH_DP * Math.max(fontScale, 1) }]}
          {...inputProps}
        />
      </Stack>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  input: { paddingHorizontal: 10, gap: 4 },
});
