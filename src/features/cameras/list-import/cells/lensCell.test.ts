import { readFocalLengths } from './lensCell';

it.each([
  ['2.8', [[2.8, 2.8]]],
  ['2.8-12mm', [[2.8, 12]]],
  ['2,7 mm to 13,5 mm', [[2.7, 13.5]]],
  ['f=4 mm, F1.6', [[4, 4]]],
  [
    '2.8/4 mm',
    [
      [2.8, 2.8],
      [4, 4],
    ],
  ],
  [
    '2.8-12 / 8-32 mm',
    [
      [2.8, 12],
      [8, 32],
    ],
  ],
  ['M12 fixed', []],
])('reads the focal lengths of %s', (cell, expectedRanges) => {
  expect(readFocalLengths(cell).map(({ min, max }) => [min, max])).toEqual(expectedRanges);
});
