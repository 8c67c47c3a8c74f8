import { Card } from '../../../core/ui/Card';
import { Columns } from '../../../core/ui/Columns';
import { Icon } from '../../../core/ui/Icon';
import { ChevronRightIcon } from '../../../core/ui/icons';
import { Screen } from '../../../core/ui/Screen';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import type { PlanFileOrigin } from '../files/openPlanFile';
import type { SourceProblem } from './usePlanFile';
import { SourceIllustration, type PlanSourceKind } from './SourceIllustration';
import { SourceProblemBanner } from './SourceProblemBanner';

const SOURCE_TEXTS = {
  files: { title: 'PDF or image file', description: 'An architect’s drawing or a scan' },
  camera: {
    title: 'Take a photo',
    description: 'A printed plan or evacuation map, even at an angle',
  },
  library: { title: 'Photo library', description: 'A picture or a screenshot of a map' },
  grid: { title: 'Blank grid', description: 'Enter the size and draw the site yourself' },
};

interface SourceStepProps {
  readonly title: string;
  readonly subtitle: string;
  readonly introduction: string;
  readonly problem: SourceProblem | undefined;
  readonly onPickFile: (origin: PlanFileOrigin) => void;
  /** Omit to leave the blank grid out. */
  readonly onChooseGrid?: () => void;
  readonly onBack: () => void;
}

export function SourceStep({
  introduction,
  problem,
  onPickFile,
  onChooseGrid,
  ...headerProps
}: SourceStepProps) {
  return (
    // A new key scrolls to the top, where the problem is explained.
    <Screen key={problem?.type} {...headerProps}>
      {problem ? (
        <SourceProblemBanner problem={problem} onChooseFile={() => onPickFile('files')} />
      ) : (
        <Text color="textMuted">{introduction}</Text>
      )}
      <Columns
        first={
          <>
            <SourceCard kind="files" onPress={() => onPickFile('files')} />
            <SourceCard kind="camera" onPress={() => onPickFile('camera')} />
          </>
        }
        second={
          <>
            <SourceCard kind="library" onPress={() => onPickFile('library')} />
            {onChooseGrid && <SourceCard kind="grid" onPress={onChooseGrid} />}
          </>
        }
      />
    </Screen>
  );
}

function SourceCard({
  kind,
  onPress,
}: {
  readonly kind: PlanSourceKind;
  readonly onPress: () => void;
}) {
  const { title, description } = SOURCE_TEXTS[kind];
  return (
    <Card accessibilityLabel={`${title}, ${description}`} onPress={onPress}>
      <Stack direction="row" align="center">
        <SourceIllustration kind={kind} />
        <Stack gap="xs" style={{ flex: 1 }}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </Stack>
        <Icon icon={ChevronRightIcon} size={18} color="textMuted" />
      </Stack>
    </Card>
  );
}
