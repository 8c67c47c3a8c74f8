import fc from 'fast-check';
import { createSheetCamera, SHEET_SIZE_M } from '../../../../test/support/data/planPhoto';
import { mapQuad } from '../../../core/geometry/homography';
import { computeFramedLayout, estimateAspectRatio } from './framedLayout';
import {
  findCornerProblem,
  hasPerspective,
  moveCorner,
  moveCropCorner,
  turnFraming,
  WHOLE_IMAGE,
} from './framing';

const fractions = fc.double({ min: 0, max: 1, noNaN: true });
const cornerMoves = fc.array(fc.record({ index: fc.nat(3), x: fractions, y: fractions }), {
  maxLength: 6,
});
const SOURCE = { widthPx: 2000, heightPx: 1000 };

it('keeps a crop a usable rectangle wherever its corners are dragged', () => {
  fc.assert(
    fc.property(cornerMoves, (moves) => {
      const corners = moves.reduce(
        (quad, move) => moveCropCorner(quad, move.index, move),
        WHOLE_IMAGE.corners,
      );

      expect(hasPerspective({ ...WHOLE_IMAGE, corners })).toBe(false);
      expect(findCornerProblem(corners)).toBeUndefined();
    }),
  );
});

describe('cropping a straightened sheet', () => {
  const camera = createSheetCamera({ yawDeg: 35, pitchDeg: 10 });
  const convertToFraction = ({ x, y }) => ({ x: x / camera.widthPx, y: y / camera.heightPx });
  const sheetCorners = mapQuad(camera.corners, convertToFraction);

  it('moves the edges parallel to those of the sheet', () => {
    const target = convertToFraction(camera.projectPoint({ x: 12, y: 9 }));
    const expected = convertToFraction(camera.projectPoint({ x: 12, y: 0 }));

    const [, topRight] = moveCropCorner(sheetCorners, 2, target);

    expect(topRight).toEqual({
      x: expect.closeTo(expected.x, 6),
      y: expect.closeTo(expected.y, 6),
    });
  });

  it('keeps the corners usable wherever they are dragged', () => {
    fc.assert(
      fc.property(cornerMoves, (moves) => {
        const corners = moves.reduce(
          (quad, move) => moveCropCorner(quad, move.index, move),
          sheetCorners,
        );

        expect(findCornerProblem(corners)).toBeUndefined();
        expect(corners[0].x).toBeLessThan(corners[1].x);
      }),
    );
  });
});

it('finds crossed corners', () => {
  const [a, b, c, d] = WHOLE_IMAGE.corners;

  expect(findCornerProblem([b, a, c, d])).toBe('crossed');
});

it('finds a corner that points inwards', () => {
  expect(findCornerProblem(moveCorner(WHOLE_IMAGE.corners, 0, { x: 0.8, y: 0.8 }))).toBe('crossed');
});

it.each([
  ['two corners in one place', { x: 0.99, y: 0 }],
  ['three corners in a line', { x: 0.49, y: 0.49 }],
])('finds %s', (_description, point) => {
  expect(findCornerProblem(moveCorner(WHOLE_IMAGE.corners, 0, point))).toBe('collapsed');
});

it('puts the bottom left of the source at the top left after a quarter turn', () => {
  const layout = computeFramedLayout(turnFraming(WHOLE_IMAGE), SOURCE);

  expect(layout).toMatchObject({ widthPx: 1000, heightPx: 2000 });
  expect(layout.corners[0]).toEqual({ x: 0, y: 1000 });
});

it('keeps the cropped part when the image is turned', () => {
  const corners = moveCropCorner(WHOLE_IMAGE.corners, 2, { x: 0.25, y: 0.4 });

  const layout = computeFramedLayout(turnFraming({ ...WHOLE_IMAGE, corners }), SOURCE);

  expect(layout).toMatchObject({ widthPx: 400, heightPx: 500 });
  expect(layout.corners[1]).toEqual({ x: 0, y: 0 });
});

it('recovers the aspect ratio of a sheet from any angle and focal length', () => {
  const angles = fc.integer({ min: -50, max: 50 });
  fc.assert(
    fc.property(
      angles,
      angles,
      fc.integer({ min: 20, max: 120 }),
      (yawDeg, pitchDeg, focalLength35Mm) => {
        const camera = createSheetCamera({ yawDeg, pitchDeg, focalLength35Mm });

        const aspectRatio = estimateAspectRatio(camera.corners, camera, focalLength35Mm);

        expect(aspectRatio).toBeCloseTo(SHEET_SIZE_M.width / SHEET_SIZE_M.height, 3);
      },
    ),
  );
});
