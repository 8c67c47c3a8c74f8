import type { UnitSystem } from '../model/settings';
import { METRES_PER_FOOT } from '../units/length';

export interface ScaleBarLength {
  readonly lengthM: number;
  /** The length in `unit`: 1, 2 or 5 times a power of ten. */
  readonly value: number;
  readonly unit: 'm' | 'ft';
}

/** The longest round length that does not exceed `maxLengthM`. */
export function chooseScaleBarLength(maxLengthM: number, units: UnitSystem): ScaleBarLength {
  const metresPerUnit = units === 'metric' ? 1 : METRES_PER_FOOT;
  const maxValue = maxLengthM / metresPerUnit;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxValue) ?? 1;
  const value = Number((multiplier * magnitude).toPrecision(1));
  return { lengthM: value * metresPerUnit, value, unit: units === 'metric' ? 'm' : 'ft' };
}
