import type { CameraTemplate } from '../../../core/model/cameraTemplate';
import { Sheet } from '../../../core/ui/Sheet';
import { spacing } from '../../../core/ui/tokens';
import { TemplateList } from './TemplateList';

interface TemplatePickerProps {
  onSelect: (template: CameraTemplate) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function TemplatePicker({ onSelect, onClose }: TemplatePickerProps) {
  return (
    <Sheet title="My cameras" isScrollable={false} isFullHeight onClose={onClose}>
      <TemplateList sideMargin={spacing.lg} onSelect={onSelect} />
    </Sheet>
  );
}
