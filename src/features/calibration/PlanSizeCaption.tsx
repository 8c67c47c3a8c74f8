import type { ImageSize } from '../../core/images/imageLayout';
import { Text } from '../../core/ui/Text';
import { useFormatter } from '../../core/units/useFormatter';

interface PlanSizeCaptionProps {
  readonly plan: ImageSize;
  /** Pixels per metre along each axis. By default both are `horizontal`. */
  readonly horizontal: number;
  readonly vertical?: number;
}

/** A size that is far off shows a wrong scale or unit at a glance. */
export function PlanSizeCaption({ plan, horizontal, vertical = horizontal }: PlanSizeCaptionProps) {
  const { formatLength, formatLengthValue } = useFormatter();
  const width = formatLengthValue(plan.widthPx / horizontal);
  const height = formatLength(plan.heightPx / vertical);
  return <Text aria-live="polite">{`That makes the whole plan ${width} × ${height}.`}</Text>;
}
