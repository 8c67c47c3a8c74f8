import { clampNumber } from '../geometry/clamp';

/** The number of screen reader increments from `min` to `max`. */
const ACCESSIBILITY_STEP_COUNT = 20;
const DEFAULT_STEP = 0.01;

export interface SliderRange {
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  /** `logarithmic` requires `min` above 0. */
  readonly scale?: 'linear' | 'logarithmic';
}

/** The position of `value` on the track, 0 to 1. */
export function getSliderFraction(value: number, { min, max, scale }: SliderRange): number {
  if (!(value > min && max > min)) return 0;
  const fraction =
    scale === 'logarithmic'
      ? Math.log(value / min) / Math.log(max / min)
      : (value - min) / (max - min);
  return Math.min(fraction, 1);
}

/** The value at `fraction` of the track, rounded to `step`. The ends give exactly `min` and `max`. */
export function getSliderValue(fraction: number, range: SliderRange): number {
  const { min, max, scale } = range;
  if (fraction <= 0) return min;
  if (fraction >= 1) return max;
  return roundToStep(
    scale === 'logarithmic' ? min * (max / min) ** fraction : min + (max - min) * fraction,
    range,
  );
}

/** The value after one screen reader increment, which is at least one `step`. */
export function stepSliderValue(value: number, direction: 1 | -1, range: SliderRange): number {
  const nextValue = getSliderValue(
    getSliderFraction(value, range) + direction / ACCESSIBILITY_STEP_COUNT,
    range,
  );
  return nextValue === value
    ? roundToStep(value + direction * (range.step ?? DEFAULT_STEP), range)
    : nextValue;
}

function roundToStep(value: number, { min, max, step = DEFAULT_STEP }: SliderRange): number {
  // toPrecision removes the binary error of the product: 3 * 0.1 is 0.30000000000000004.
  return clampNumber(Number((Math.round(value / step) * step).toPrecision(12)), min, max);
}
