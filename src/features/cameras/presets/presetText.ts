import type { SensorPreset } from '../../../core/model/sensorPreset';
import type { Formatter } from '../../../core/units/formatter';

/** "5.57 × 3.13 mm · approximate" */
export function describePreset(
  { widthMm, heightMm, approximate }: SensorPreset,
  formatter: Formatter,
): string {
  const size = `${formatter.formatNumber(widthMm, 2)} × ${formatter.formatNumber(heightMm, 2)} mm`;
  return approximate ? `${size} · approximate` : size;
}
