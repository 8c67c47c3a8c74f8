import fc from 'fast-check';
import { createLine } from '../../../test/support/data/factories';
import { computeDrawingPxPerMetre } from './drawingScale';
import { computeAxisScales, isLongEnough } from './knownLength';

function createKnownLength(angleDeg: number, { horizontal = 40, vertical = 40 } = {}) {
  const [start, end] = createLine({ lengthPx: 400, angleDeg });
  const lengthM = Math.hypot((end.x - start.x) / horizontal, (end.y - start.y) / vertical);
  return { start, end, lengthM };
}

it.each([
  [9.9, false],
  [10, true],
])('judges handles %d px apart as usable: %s', (x, expected) => {
  expect(isLongEnough({ start: { x: 0, y: 0 }, end: { x, y: 0 } })).toBe(expected);
});

it('recovers both scales from two lengths that are only roughly across each other', () => {
  const skews = fc.integer({ min: -30, max: 30 });
  fc.assert(
    fc.property(
      skews,
      skews,
      fc.integer({ min: 25, max: 70 }),
      (firstSkewDeg, secondSkewDeg, vertical) => {
        const scales = { horizontal: 40, vertical };

        const result = computeAxisScales(
          createKnownLength(firstSkewDeg, scales),
          createKnownLength(90 + secondSkewDeg, scales),
        );

        expect(result).toEqual({
          horizontal: expect.closeTo(40),
          vertical: expect.closeTo(vertical),
        });
      },
    ),
  );
});

it('refuses two diagonals, which cannot tell width from height', () => {
  expect(computeAxisScales(createKnownLength(45), createKnownLength(135))).toBe('parallel');
});

it('refuses a second length that was typed in the wrong unit', () => {
  const inFeet = { ...createKnownLength(90), lengthM: 32.8 };

  expect(computeAxisScales(createKnownLength(0), inFeet)).toBe('inconsistent');
});

it.each([
  ['A1 at 1:100', 0.841, 100, 48.7],
  [`36 × 24 in at 1/4" = 1'`, 0.9144, 48, 93.32],
])('computes the scale of %s at 4096 px', (_sheet, paperWidthM, denominator, expected) => {
  expect(computeDrawingPxPerMetre({ widthPx: 4096, paperWidthM }, denominator)).toBeCloseTo(
    expected,
    2,
  );
});
