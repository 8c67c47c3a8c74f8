import fc from 'fast-check';
import {
  cameraArbitrary,
  sceneOptionsArbitrary,
  SITE_SIDE_PX,
} from '../../../../test/coverage/arbitraries';
import { createReferenceCheck, isBehindWall } from '../../../../test/coverage/referenceModel';
import { isPointInRing, computeSignedArea } from '../../../core/geometry/polygon';
import { createCoverageScene } from '../scene';
import { createCellGrid, createCells, fillRing, type CellGrid } from './cellGrid';
import { traceCellOutlines } from './cellOutlines';
import { computeCoverageGrid } from './coverageGrid';

function computeCellCentre(grid: CellGrid, cellIndex: number) {
  return {
    x: grid.origin.x + ((cellIndex % grid.columnCount) + 0.5) * grid.cellWidthPx,
    y: grid.origin.y + (Math.floor(cellIndex / grid.columnCount) + 0.5) * grid.cellHeightPx,
  };
}

/** The odd offsets keep cell centres off the generated walls. */
const grid = createCellGrid(
  { minX: 0.137, minY: 0.291, maxX: SITE_SIDE_PX, maxY: SITE_SIDE_PX },
  13.37,
  Infinity,
);
const centres = Array.from(createCells(grid), (_, index) => computeCellCentre(grid, index));
const camerasArbitrary = fc.array(cameraArbitrary, { minLength: 1, maxLength: 3 });
const coordinate = fc.integer({ min: -100, max: SITE_SIDE_PX + 100 });
const ringArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), {
  minLength: 3,
  maxLength: 8,
});

it('gives 99.5% of the cell centres the level of the point-by-point model', () => {
  fc.assert(
    fc.property(camerasArbitrary, sceneOptionsArbitrary, (cameras, options) => {
      const checksByLevel = [25, 62.5, 125, 250].map((density) =>
        cameras.map((camera) => createReferenceCheck(camera, options, density)),
      );
      const computeExpectedRank = (point) =>
        checksByLevel.filter((checks) => checks.some((isCovered) => isCovered(point))).length;

      const ranks = computeCoverageGrid(grid, cameras, createCoverageScene(options));

      const errors = centres.filter((point, index) => ranks[index] !== computeExpectedRank(point));
      expect(errors.length / centres.length).toBeLessThanOrEqual(0.005);
    }),
    { numRuns: 40 },
  );
});

it('covers no cell that every camera has behind a wall', () => {
  fc.assert(
    fc.property(camerasArbitrary, sceneOptionsArbitrary, (cameras, options) => {
      const ranks = computeCoverageGrid(grid, cameras, createCoverageScene(options));

      const leaks = centres.filter(
        (point, index) =>
          ranks[index] > 0 && cameras.every((camera) => isBehindWall(camera, point, options.walls)),
      );
      expect(leaks).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

it('fills exactly the cells whose centre is inside a ring', () => {
  fc.assert(
    fc.property(ringArbitrary, (ring) => {
      const cells = createCells(grid);

      fillRing(grid, cells, ring, 1);

      expect(cells.join('')).toBe(
        centres.map((point) => Number(isPointInRing(point, ring))).join(''),
      );
    }),
  );
});

it('outlines a frame of cells as one clockwise ring and one anticlockwise hole', () => {
  const smallGrid = createCellGrid({ minX: 0, minY: 0, maxX: 10, maxY: 10 }, 1, Infinity);
  const isInFrame = ({ x, y }) =>
    [3, 5].filter((half) => Math.max(Math.abs(x - 5), Math.abs(y - 5)) < half).length === 1;
  const mask = createCells(smallGrid).map((_, index) =>
    Number(isInFrame(computeCellCentre(smallGrid, index))),
  );

  expect(traceCellOutlines(smallGrid, mask, 1).map(computeSignedArea)).toEqual([100, -36]);
});
