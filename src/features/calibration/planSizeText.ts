import type { Plan } from '../../core/model/plan';
import type { Formatter } from '../../core/units/formatter';

/** "59.4 × 42.0 m": a size that is far off shows a wrong scale at a glance. */
export function formatPlanSize(
  { widthPx, heightPx }: Pick<Plan, 'widthPx' | 'heightPx'>,
  pxPerMetre: number,
  { formatLength, formatLengthValue }: Formatter,
): string {
  return `${formatLengthValue(widthPx / pxPerMetre)} × ${formatLength(heightPx / pxPerMetre)}`;
}
