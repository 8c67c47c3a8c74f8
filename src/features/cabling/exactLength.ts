import type { UnitSystem } from '../../core/model/settings';

/** Lengths are summed and compared in integer micrometres, in which 0.1 m and 0.1 ft are exact. */
const MICROMETRES_PER_METRE = 1_000_000;
const ROUNDING_STEPS_UM: Record<UnitSystem, number> = { metric: 100_000, imperial: 30_480 };

export function convertToMicrometres(lengthM: number): number {
  return Math.round(lengthM * MICROMETRES_PER_METRE);
}

function convertFromMicrometres(lengthUm: number): number {
  return lengthUm / MICROMETRES_PER_METRE;
}

/** Rounds `lengthM` up to 0.1 m or 0.1 ft. Floating-point noise below 0.5 µm is discarded first. */
export function roundLengthUp(lengthM: number, units: UnitSystem): number {
  const stepUm = ROUNDING_STEPS_UM[units];
  return convertFromMicrometres(Math.ceil(convertToMicrometres(lengthM) / stepUm) * stepUm);
}

export function sumLengths(lengthsM: readonly number[]): number {
  return convertFromMicrometres(
    lengthsM.reduce((sum, lengthM) => sum + convertToMicrometres(lengthM), 0),
  );
}
