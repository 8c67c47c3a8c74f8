import { useWindowDimensions } from 'react-native';
import { clampNumber } from '../../../core/geometry/clamp';
import { Button } from '../../../core/ui/Button';
import { EmptyState } from '../../../core/ui/EmptyState';
import { DownloadIcon, PlusIcon } from '../../../core/ui/icons';
import { PlanIllustration } from '../PlanIllustration';

/** The height that the header, the text and the buttons need. */
const RESERVED_HEIGHT = 450;

export function NoProjects({ onCreate, onImport }: { onCreate: () => void; onImport: () => void }) {
  const illustrationSize = clampNumber(useWindowDimensions().height - RESERVED_HEIGHT, 0, 232);
  return (
    <EmptyState
      illustration={illustrationSize >= 96 && <PlanIllustration size={illustrationSize} />}
      title="No projects yet"
      message={'Start from a photo, a PDF or a blank grid.\nEverything stays on this phone.'}
    >
      <Button label="Create project" icon={PlusIcon} onPress={onCreate} />
      <Button label="Import backup" icon={DownloadIcon} variant="secondary" onPress={onImport} />
    </EmptyState>
  );
}
