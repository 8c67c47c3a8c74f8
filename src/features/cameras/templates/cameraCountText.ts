import type { Formatter } from '../../../core/units/formatter';

/** "1 camera", "26,000 cameras" */
export function formatCameraCount(count: number, formatter: Formatter): string {
  return `${formatter.formatNumber(count, 0)} ${count === 1 ? 'camera' : 'cameras'}`;
}
