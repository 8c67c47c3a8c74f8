import fc from 'fast-check';
import {
  applyHomography,
  computeRectifyingHomography,
  createRectangleQuad,
  mapQuad,
} from './homography';

it('maps the corners of any convex quad onto the corners of the rectangle', () => {
  const offsets = fc.array(fc.integer({ min: -200, max: 200 }), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(offsets, (values) => {
      const quad = mapQuad(createRectangleQuad(1000, 1000), ({ x, y }, index) => ({
        x: x + values[2 * index],
        y: y + values[2 * index + 1],
      }));

      const homography = computeRectifyingHomography(quad, 300, 200);

      expect(quad.map((corner) => applyHomography(homography, corner))).toEqual(
        createRectangleQuad(300, 200).map(({ x, y }) => ({
          x: expect.closeTo(x),
          y: expect.closeTo(y),
        })),
      );
    }),
  );
});
