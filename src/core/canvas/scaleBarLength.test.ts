import fc from 'fast-check';
import { chooseScaleBarLength } from './scaleBarLength';

it('chooses a round number of metres', () => {
  expect(chooseScaleBarLength(7.3, 'metric')).toEqual({ lengthM: 5, value: 5, unit: 'm' });
});

it('chooses a round number of feet in imperial', () => {
  expect(chooseScaleBarLength(7.3, 'imperial')).toMatchObject({ value: 20, unit: 'ft' });
});

it('fills between 40% and 100% of the available length', () => {
  const lengths = fc.double({ min: 0.01, max: 10_000, noNaN: true });
  fc.assert(
    fc.property(lengths, fc.constantFrom('metric', 'imperial'), (maxLengthM, units) => {
      const fraction = chooseScaleBarLength(maxLengthM, units).lengthM / maxLengthM;

      expect(fraction).toBeGreaterThan(0.399);
      expect(fraction).toBeLessThan(1.001);
    }),
  );
});
