import { useWindowDimensions } from 'react-native';
import { Button } from '../../../core/ui/Button';
import { EmptyState } from '../../../core/ui/EmptyState';
import { DownloadIcon, PlusIcon } from '../../../core/ui/icons';
import { useIsLargeText } from '../../../core/ui/useIsLargeText';
import { PlanIllustration } from '../PlanIllustration';

/** The height that the header, the text and the buttons need. */
const RESERVED_HEIGHT_DP = 450;
const MIN_ILLUSTRATION_SIZE_DP = 96;
const MAX_ILLUSTRATION_SIZE_DP = 232;

export function NoProjects({ onCreate, onImport }: { onCreate: () => void; onImport: () => void }) {
  const isLargeText = useIsLargeText();
  const illustrationSize = Math.min(
    useWindowDimensions().height - RESERVED_HEIGHT_DP,
    MAX_ILLUSTRATION_SIZE_DP,
  );
  const hasIllustration = !isLargeText && illustrationSize >= MIN_ILLUSTRATION_SIZE_DP;
  return (
    <EmptyState
      illustration={hasIllustration && <PlanIllustration size={illustrationSize} />}
      title="No projects yet"
      message={'Start from a photo, a PDF or a blank grid.\nEverything stays on this phone.'}
    >
      <Button label="Create project" icon={PlusIcon} onPress={onCreate} />
      <Button label="Import backup" icon={DownloadIcon} variant="secondary" onPress={onImport} />
    </EmptyState>
  );
}
