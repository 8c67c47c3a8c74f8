import type { CameraSpecification } from '../../../core/model/camera';
import { ListRow } from '../../../core/ui/ListRow';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatOpticsSummary } from '../../optics/cameraSummary';
import { CameraGlyph } from '../CameraGlyph';
import { summarizeEstimates } from '../form/estimateText';

interface TemplateRowProps {
  name: string;
  specification: CameraSpecification;
  /** Replaces the default line of figures. */
  subtitle?: string;
  onPress?: () => void;
}

export function TemplateRow({ name, specification, subtitle, onPress }: TemplateRowProps) {
  const formatter = useFormatter();
  const figures = `${formatOpticsSummary(specification, formatter)} · ${formatter.formatPower(specification.poeW)}`;
  const lines = [subtitle ?? figures, summarizeEstimates(specification)];

  return (
    <ListRow
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={<CameraGlyph camera={specification} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
