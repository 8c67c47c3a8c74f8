import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CanvasScreen } from '../../core/canvas/CanvasScreen';
import { PointPairCanvas } from '../../core/canvas/PointPairCanvas';
import { usePointPair, type PointPair } from '../../core/canvas/usePointPair';
import { computeDistance } from '../../core/geometry/point';
import type { Segment } from '../../core/geometry/polyline';
import type { Plan } from '../../core/model/plan';
import { Button } from '../../core/ui/Button';
import { FormLengthField } from '../../core/ui/form/FormFields';
import { useSchemaForm, useValidValues } from '../../core/ui/form/useSchemaForm';
import type { ScreenHeaderProps } from '../../core/ui/ScreenHeader';
import { Text } from '../../core/ui/Text';
import { lightColors } from '../../core/ui/tokens';
import { useFormatter } from '../../core/units/useFormatter';
import { DimensionLine } from './DimensionLine';
import {
  computePxPerMetre,
  isHorizontal,
  isLongEnough,
  knownLengthSchema,
  type KnownLength,
} from './knownLength';
import { PlanSizeCaption } from './PlanSizeCaption';

/** Two lines of text, so that the panel keeps its height while a length is typed. */
const MESSAGE_MIN_HEIGHT_DP = 44;

interface KnownLengthStepProps {
  readonly plan: Plan;
  readonly header: ScreenHeaderProps;
  readonly instruction: string;
  /** The scale at which the line's length is shown until one is typed. */
  readonly referencePxPerMetre?: number;
  /** Shown for orientation; the handles start across it. */
  readonly firstLength?: KnownLength;
  /** What was entered on an earlier visit to this step. */
  readonly initialLength?: KnownLength;
  readonly methodControl?: ReactNode;
  readonly otherPlansControl?: ReactNode;
  readonly secondaryButton?: ReactNode;
  readonly submitLabel: string;
  /** Why a length cannot be used, in the user's words. */
  readonly findProblem?: (length: KnownLength) => string | undefined;
  /** Feedback on a usable length, in place of the resulting plan size. */
  readonly renderResult?: (length: KnownLength) => ReactNode;
  readonly onSubmit: (length: KnownLength) => void | Promise<void>;
}

function createDefaultLine({ widthPx, heightPx }: Plan, isVertical: boolean): Segment {
  const [marginX, marginY] = isVertical ? [0.5, 0.2] : [0.2, 0.5];
  return {
    start: { x: widthPx * marginX, y: heightPx * marginY },
    end: { x: widthPx * (1 - marginX), y: heightPx * (1 - marginY) },
  };
}

function findHandleProblem(pair: PointPair): string | undefined {
  if (!pair.isPlaced) return 'Move both handles onto the ends of the length first.';
  return isLongEnough(pair)
    ? undefined
    : 'The handles are too close together. Choose a longer length.';
}

export function KnownLengthStep({
  plan,
  header,
  instruction,
  referencePxPerMetre,
  firstLength,
  initialLength,
  methodControl,
  otherPlansControl,
  secondaryButton,
  submitLabel,
  findProblem,
  renderResult,
  onSubmit,
}: KnownLengthStepProps) {
  const formatter = useFormatter();
  const defaultLine = createDefaultLine(plan, !!firstLength && isHorizontal(firstLength));
  const pair = usePointPair(defaultLine, initialLength);
  const form = useSchemaForm({
    schema: knownLengthSchema,
    defaultValues: { lengthM: initialLength?.lengthM },
  });
  const typedLengthM = useValidValues(form)?.lengthM;
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  const { start, end } = pair;
  const length = typedLengthM === undefined ? undefined : { start, end, lengthM: typedLengthM };
  const problem = findHandleProblem(pair) ?? (length && findProblem?.(length));
  const shownProblem = hasTriedSubmit ? problem : undefined;
  const usableLength = problem ? undefined : length;
  const captionLengthM =
    typedLengthM ?? (referencePxPerMetre && computeDistance(start, end) / referencePxPerMetre);

  const submitLength = form.handleSubmit(async () => {
    Keyboard.dismiss();
    setHasTriedSubmit(true);
    if (usableLength) await onSubmit(usableLength);
  });

  const describeResult = (result: KnownLength) =>
    renderResult?.(result) ?? (
      <PlanSizeCaption plan={plan} horizontal={computePxPerMetre(result)} />
    );

  return (
    <CanvasScreen
      {...header}
      canvas={
        <PointPairCanvas plan={plan} pair={pair} accessibilityLabel="Plan with two length handles">
          {firstLength && (
            <DimensionLine line={firstLength} color={lightColors.textMuted} endGapDp={0} />
          )}
          <DimensionLine
            line={pair}
            caption={
              captionLengthM === undefined ? undefined : formatter.formatLength(captionLengthM)
            }
          />
        </PointPairCanvas>
      }
      footer={
        <>
          {secondaryButton}
          <Button
            grow
            label={submitLabel}
            isBusy={form.formState.isSubmitting}
            onPress={submitLength}
          />
        </>
      }
    >
      {methodControl}
      {/* One slot above the field, so that a small screen or the keyboard hides no message. */}
      <View style={styles.message}>
        {usableLength ? (
          describeResult(usableLength)
        ) : (
          <Text color={shownProblem ? 'danger' : 'text'} aria-live="polite">
            {shownProblem ?? instruction}
          </Text>
        )}
      </View>
      <FormLengthField
        form={form}
        name="lengthM"
        label="Real length"
        placeholder={
          formatter.units === 'metric'
            ? `Such as ${formatter.formatNumber(12.5, 1)}`
            : `Such as 12' 6"`
        }
      />
      {otherPlansControl}
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: MESSAGE_MIN_HEIGHT_DP, justifyContent: 'center' },
});
