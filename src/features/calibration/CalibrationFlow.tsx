import { useMemo, useState } from 'react';
import { usePlanDocument, useProjectDocument } from '../../core/database/useProjectSession';
import { Button } from '../../core/ui/Button';
import { ListCard } from '../../core/ui/Card';
import { SegmentedControl } from '../../core/ui/SegmentedControl';
import { SwitchRow } from '../../core/ui/SwitchRow';
import { formatCount } from '../../core/units/formatCount';
import { listUncalibratedPdfPlanIds } from './applyCalibration';
import { computeDenominator, computeDrawingPxPerMetre } from './drawingScale';
import { DrawingScaleStep, type DrawingScaleChoice } from './DrawingScaleStep';
import { computePxPerMetre, type KnownLength } from './knownLength';
import { KnownLengthStep } from './KnownLengthStep';
import { ScaleCheckResult } from './ScaleCheckResult';
import { TwoLengthsSteps } from './TwoLengthsSteps';
import { useCalibrationActions } from './useCalibrationActions';

type Method = 'drawingScale' | 'knownLength';

const METHOD_OPTIONS = [
  { value: 'drawingScale', label: 'Drawing scale' },
  { value: 'knownLength', label: 'Known length' },
] as const;

interface CalibrationFlowProps {
  readonly planId: string;
  readonly onSaved: () => void;
  /** Offers to go on without a scale. */
  readonly onSkip?: () => void;
  readonly onBack: () => void;
}

export function CalibrationFlow({ planId, onSaved, onSkip, onBack }: CalibrationFlowProps) {
  const { plan: storedPlan } = usePlanDocument(planId);
  // The editor's background fade would hide the lines that the handles go on.
  const plan = useMemo(() => ({ ...storedPlan, backgroundOpacity: 1 }), [storedPlan]);
  const otherPlanIds = listUncalibratedPdfPlanIds(useProjectDocument(), planId);
  const { saveLength, saveAxisScales, saveDrawingScale } = useCalibrationActions(plan, onSaved);
  const [method, setMethod] = useState<Method>('drawingScale');
  const [choice, setChoice] = useState<DrawingScaleChoice>({});
  const [isForOtherPlans, setIsForOtherPlans] = useState(false);

  const header = {
    title: 'Calibrate scale',
    subtitle: plan.name,
    onBack,
    actions: onSkip && <Button variant="plain" size="compact" label="Later" onPress={onSkip} />,
  };
  const lengthStepProps = {
    plan,
    header,
    instruction:
      'Tap the two ends of a long wall or dimension you know. Drag a handle to fine-tune.',
    referencePxPerMetre: plan.pxPerMetre,
    submitLabel: 'Set scale',
    onSubmit: saveLength,
  };

  const { paperWidthM } = plan;
  if (plan.isStraightened) {
    return (
      <TwoLengthsSteps
        plan={plan}
        header={header}
        onSubmitOne={saveLength}
        onSubmitTwo={saveAxisScales}
      />
    );
  }
  if (paperWidthM === undefined) return <KnownLengthStep {...lengthStepProps} />;

  const pdfPlan = { ...plan, paperWidthM };
  const { denominator } = choice;
  const includedPlanIds = isForOtherPlans ? otherPlanIds : [];
  const submitDrawingScale = () => denominator && saveDrawingScale(denominator, includedPlanIds);
  const submitLength = (length: KnownLength) =>
    saveDrawingScale(computeDenominator(pdfPlan, computePxPerMetre(length)), includedPlanIds);
  const otherPlansControl = otherPlanIds.length > 0 && (
    <ListCard>
      <SwitchRow
        label={`Also use for ${formatCount(otherPlanIds.length, 'other PDF plan')}`}
        description="Only those with no scale yet"
        value={isForOtherPlans}
        onChange={setIsForOtherPlans}
      />
    </ListCard>
  );
  const methodControl = (
    <SegmentedControl<Method>
      label="Method"
      options={METHOD_OPTIONS}
      value={method}
      onChange={setMethod}
    />
  );

  if (method === 'drawingScale') {
    return (
      <DrawingScaleStep
        plan={pdfPlan}
        header={header}
        methodControl={methodControl}
        choice={choice}
        otherPlansControl={otherPlansControl}
        onChange={(change) => setChoice((current) => ({ ...current, ...change }))}
        onCheck={() => setMethod('knownLength')}
        onSubmit={submitDrawingScale}
      />
    );
  }
  const pdfLengthStepProps = {
    ...lengthStepProps,
    methodControl,
    otherPlansControl,
    onSubmit: submitLength,
  };
  if (denominator === undefined) return <KnownLengthStep {...pdfLengthStepProps} />;

  const drawingPxPerMetre = computeDrawingPxPerMetre(pdfPlan, denominator);
  return (
    <KnownLengthStep
      {...pdfLengthStepProps}
      instruction="Mark a length you know to check the drawing’s scale."
      referencePxPerMetre={drawingPxPerMetre}
      renderResult={(length) => (
        <ScaleCheckResult length={length} drawingPxPerMetre={drawingPxPerMetre} />
      )}
      secondaryButton={
        <Button variant="secondary" label="Keep scale" onPress={submitDrawingScale} />
      }
      submitLabel="Use my length"
    />
  );
}
