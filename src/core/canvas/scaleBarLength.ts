import type { UnitSystem } from '../model/settings';
import { convertToDisplayLength, convertToMetres, getLengthUnit } from '../units/length';

interface ScaleBarLength {
  readonly lengthM: number;
  /** The length in `unit`: 1, 2 or 5 times a power of ten. */
  readonly value: number;
  readonly unit: 'm' | 'ft';
}

/** The longest round length that does not exceed `maxLengthM`. */
export function chooseScaleBarLength(maxLengthM: number, units: UnitSystem): ScaleBarLength {
  const maxValue = convertToDisplayLength(maxLengthM, units);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxValue) ?? 1;
  const value = Number((multiplier * magnitude).toPrecision(1));
  return { lengthM: convertToMetres(value, units), value, unit: getLengthUnit(units) };
}
