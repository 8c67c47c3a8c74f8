import type { UnitSystem } from '../model/settings';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_INCH = 0.0254;

export function getLengthUnit(units: UnitSystem): 'm' | 'ft' {
  return units === 'metric' ? 'm' : 'ft';
}

export function convertToDisplayLength(lengthM: number, units: UnitSystem): number {
  return units === 'metric' ? lengthM : lengthM / METRES_PER_FOOT;
}

export function convertToMetres(displayLength: number, units: UnitSystem): number {
  return units === 'metric' ? displayLength : displayLength * METRES_PER_FOOT;
}
