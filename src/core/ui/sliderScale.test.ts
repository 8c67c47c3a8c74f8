import fc from 'fast-check';
import { getSliderFraction, getSliderValue, stepSliderValue } from './sliderScale';

const LENS_RANGE = { min: 2.8, max: 12, step: 0.1, scale: 'logarithmic' };

it('puts the geometric mean in the middle of a logarithmic track', () => {
  expect(getSliderValue(0.5, { min: 2, max: 50, step: 1, scale: 'logarithmic' })).toBe(10);
});

it('returns a bound exactly, although it is not a multiple of the step', () => {
  expect(getSliderValue(1.2, { min: 0, max: 13.5, step: 1 })).toBe(13.5);
});

it("returns a value from that value's own position", () => {
  fc.assert(
    fc.property(fc.integer({ min: 28, max: 120 }), (tenths) => {
      const value = tenths / 10;
      expect(getSliderValue(getSliderFraction(value, LENS_RANGE), LENS_RANGE)).toBe(value);
    }),
  );
});

it('increments by a whole step on a track with few steps', () => {
  expect(stepSliderValue(1, 1, { min: 0, max: 3, step: 1 })).toBe(2);
});
