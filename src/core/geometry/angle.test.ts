import { normalizeBearing } from './angle';

it.each([
  [359.96, 0],
  [359.94, 359.9],
  [-90, 270],
  [725, 5],
])('stores a bearing of %s° as %s°', (bearingDeg, expectedDeg) => {
  expect(normalizeBearing(bearingDeg)).toBe(expectedDeg);
});
