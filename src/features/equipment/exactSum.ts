const STEPS_PER_UNIT = 1_000_000;

/** Sums in integer millionths, so that 8 × 15.4 equals 123.2. */
export function sumExactly(values: readonly number[]): number {
  return (
    values.reduce((sum, value) => sum + Math.round(value * STEPS_PER_UNIT), 0) / STEPS_PER_UNIT
  );
}

/** Returns 0 when `value` is within `limit` or there is no limit. */
export function computeExcess(value: number, limit: number | undefined): number {
  return limit === undefined ? 0 : Math.max(0, sumExactly([value, -limit]));
}
