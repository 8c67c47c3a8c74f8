import { useState } from 'react';
import type { Plan } from '../../core/model/plan';
import { Button } from '../../core/ui/Button';
import type { ScreenHeaderProps } from '../../core/ui/ScreenHeader';
import { useStepBack } from '../../core/ui/useStepBack';
import {
  computeAxisScales,
  computePxPerMetre,
  isHorizontal,
  type KnownLength,
} from './knownLength';
import { KnownLengthStep } from './KnownLengthStep';

const PROBLEM_MESSAGES = {
  parallel: 'One length must run left to right and the other top to bottom. Move the handles.',
  inconsistent: 'These two lengths don’t fit the picture. Check both, and their units.',
};

interface TwoLengthsStepsProps {
  readonly plan: Plan;
  readonly header: ScreenHeaderProps;
  readonly onSubmitOne: (length: KnownLength) => Promise<void>;
  readonly onSubmitTwo: (first: KnownLength, second: KnownLength) => Promise<void>;
}

/** A straightened photo has an estimated aspect ratio, which a second length corrects. */
export function TwoLengthsSteps({ plan, header, onSubmitOne, onSubmitTwo }: TwoLengthsStepsProps) {
  const [firstLength, setFirstLength] = useState<KnownLength>();
  useStepBack(firstLength && (() => setFirstLength(undefined)));

  if (!firstLength) {
    return (
      <KnownLengthStep
        key="first"
        plan={plan}
        header={{ ...header, subtitle: 'Length 1 of 2' }}
        instruction="Drag the handles onto a long wall whose length you know, or tap its two ends."
        referencePxPerMetre={plan.pxPerMetre}
        submitLabel="Next"
        onSubmit={setFirstLength}
      />
    );
  }

  const findProblem = (secondLength: KnownLength) => {
    const scales = computeAxisScales(firstLength, secondLength);
    return typeof scales === 'string' ? PROBLEM_MESSAGES[scales] : undefined;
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
      renderResult={() => false}
      onSubmit={(secondLength) => onSubmitTwo(firstLength, secondLength)}
    />
  );
}
