import { CanvasScreen } from '../../../core/canvas/CanvasScreen';
import { PointPairCanvas } from '../../../core/canvas/PointPairCanvas';
import { usePointPair } from '../../../core/canvas/usePointPair';
import type { Point } from '../../../core/geometry/point';
import type { PlanDocument } from '../../../core/model/planDocument';
import { Button } from '../../../core/ui/Button';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import type { PreparedImage } from '../files/planDraft';
import { createPointMapping, hasEnoughDistance, hasSameShape, type Alignment } from './alignment';
import { ContentOutline } from './ContentOutline';

export type AlignmentSide = 'old' | 'new';

const BADGES = ['A', 'B'] as const;

const TEXTS = {
  old: {
    subtitle: 'Step 1 of 2 · Current plan',
    heading: 'Mark two spots that are on both',
    hint: 'Drag A and B to spots far apart, such as opposite corners of the building.',
    button: 'Next',
  },
  new: {
    subtitle: 'Step 2 of 2 · New image',
    heading: 'Mark the same two spots',
    hint: 'Drag both A and B until your drawing lines up with the new image. Lengths stay the same.',
    button: 'Replace image',
  },
};

interface AlignmentStepProps {
  readonly planDocument: PlanDocument;
  readonly image: PreparedImage;
  readonly side: AlignmentSide;
  readonly onNext: () => void;
  readonly onConfirm: (alignment: Alignment) => void;
  readonly onBack: () => void;
}

export function AlignmentStep({
  planDocument,
  image,
  side,
  onNext,
  onConfirm,
  onBack,
}: AlignmentStepProps) {
  const { plan } = planDocument;
  const oldPoints = usePointPair({
    start: { x: plan.widthPx * 0.2, y: plan.heightPx * 0.2 },
    end: { x: plan.widthPx * 0.8, y: plan.heightPx * 0.8 },
  });
  // A new revision of the same sheet lines up without moving these.
  const initialScale = Math.min(image.widthPx / plan.widthPx, image.heightPx / plan.heightPx);
  const scalePoint = ({ x, y }: Point) => ({ x: x * initialScale, y: y * initialScale });
  const newPoints = usePointPair({
    start: scalePoint(oldPoints.start),
    end: scalePoint(oldPoints.end),
  });

  const alignment = { oldPoints, newPoints };
  const isOldSide = side === 'old';
  const shownPlan = isOldSide
    ? plan
    : { imageUri: image.path, widthPx: image.widthPx, heightPx: image.heightPx };
  const pair = isOldSide ? oldPoints : newPoints;
  const isFarEnough = hasEnoughDistance(pair, shownPlan);
  const isMarked = isOldSide || newPoints.isPlaced || hasSameShape(plan, image);
  const texts = TEXTS[side];

  return (
    <CanvasScreen
      title="Line up the new image"
      subtitle={texts.subtitle}
      onBack={onBack}
      canvas={
        <PointPairCanvas
          key={side}
          plan={shownPlan}
          pair={pair}
          badges={BADGES}
          accessibilityLabel="Plan with handles A and B"
        >
          <ContentOutline
            content={planDocument}
            mapPoint={isOldSide ? undefined : createPointMapping(alignment)}
          />
        </PointPairCanvas>
      }
      footer={
        <Button
          grow
          label={texts.button}
          disabled={!isFarEnough || !isMarked}
          onPress={isOldSide ? onNext : () => onConfirm(alignment)}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="heading">{texts.heading}</Text>
        <Text variant="caption" color={isFarEnough ? 'textMuted' : 'danger'} aria-live="polite">
          {isFarEnough
            ? texts.hint
            : 'A and B are too close together to line up the plan accurately. Move them further apart.'}
        </Text>
      </Stack>
    </CanvasScreen>
  );
}
