import { useState } from 'react';
import type { Plan } from '../../core/model/plan';
import { Banner } from '../../core/ui/Banner';
import { Button } from '../../core/ui/Button';
import type { ScreenHeaderProps } from '../../core/ui/ScreenHeader';
import { useStepBack } from '../../core/ui/useStepBack';
import {
  computeAxisScales,
  computePxPerMetre,
  computeStretchFactor,
  isHorizontal,
  type AxisScales,
  type KnownLength,
} from './knownLength';
import { KnownLengthStep } from './KnownLengthStep';
import { PlanSizeCaption } from './PlanSizeCaption';

/** An estimated aspect ratio is rarely further off, so a larger correction suggests a typo. */
const MAX_EXPECTED_STRETCH_FACTOR = 1.15;

const PROBLEM_MESSAGES = {
  parallel: 'One length must run left to right and the other top to bottom. Move the handles.',
  inconsistent: 'These two lengths don’t fit the picture. Check both, and their units.',
};

interface TwoLengthsStepsProps {
  readonly plan: Plan;
  readonly header: ScreenHeaderProps;
  readonly onSubmitOne: (length: KnownLength) => Promise<void>;
  readonly onSubmitTwo: (scales: AxisScales) => Promise<void>;
}

/** A straightened photo has an estimated aspect ratio, which a second length corrects. */
export function TwoLengthsSteps({ plan, header, onSubmitOne, onSubmitTwo }: TwoLengthsStepsProps) {
  const [firstLength, setFirstLength] = useState<KnownLength>();
  const [isSecondStep, setIsSecondStep] = useState(false);
  useStepBack(isSecondStep ? () => setIsSecondStep(false) : undefined);

  if (!firstLength || !isSecondStep) {
    return (
      <KnownLengthStep
        key="first"
        plan={plan}
        header={{ ...header, subtitle: 'Length 1 of 2' }}
        instruction="Tap the two ends of a long wall or dimension you know. Drag a handle to fine-tune."
        referencePxPerMetre={plan.pxPerMetre}
        initialLength={firstLength}
        submitLabel="Next"
        onSubmit={(length) => {
          setFirstLength(length);
          setIsSecondStep(true);
        }}
      />
    );
  }

  const findProblem = (secondLength: KnownLength) => {
    const scales = computeAxisScales(firstLength, secondLength);
    return typeof scales === 'string' ? PROBLEM_MESSAGES[scales] : undefined;
  };
  const renderResult = (secondLength: KnownLength) => {
    const scales = computeAxisScales(firstLength, secondLength);
    if (typeof scales === 'string') return undefined;
    const stretchFactor = computeStretchFactor(scales);
    const stretchPct = Math.round((stretchFactor - 1) * 100);
    return stretchFactor > MAX_EXPECTED_STRETCH_FACTOR ? (
      <Banner
        message={`This changes the plan’s proportions by ${stretchPct}%. Check both lengths.`}
      />
    ) : (
      <PlanSizeCaption plan={plan} {...scales} />
    );
  };
  const submitSecondLength = async (secondLength: KnownLength) => {
    const scales = computeAxisScales(firstLength, secondLength);
    if (typeof scales !== 'string') await onSubmitTwo(scales);
  };
  const direction = isHorizontal(firstLength) ? 'top to bottom' : 'left to right';

  return (
    <KnownLengthStep
      key="second"
      plan={plan}
      header={{ ...header, subtitle: 'Length 2 of 2', actions: undefined }}
      instruction={`Now mark a length from ${direction}, to correct the photo’s proportions.`}
      referencePxPerMetre={computePxPerMetre(firstLength)}
      firstLength={firstLength}
      secondaryButton={
        <Button
          variant="secondary"
          label="Use one length"
          onPress={() => onSubmitOne(firstLength)}
        />
      }
      submitLabel="Set scale"
      findProblem={findProblem}
      renderResult={renderResult}
      onSubmit={submitSecondLength}
    />
  );
}
