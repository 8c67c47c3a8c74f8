import simplify from 'simplify-js';
import type { Point } from '../../../core/geometry/point';
import type { CellGrid } from './cellGrid';

/** In cells: enough to straighten a staircase, too little to collapse a strip one cell wide. */
const SIMPLIFICATION_TOLERANCE = 0.95;

/**
 * The outlines of the cells that hold `value`, which no cell of the grid's border may. Outer rings
 * run clockwise and holes anticlockwise.
 */
export function traceCellOutlines(grid: CellGrid, cells: Uint8Array, value: number): Point[][] {
  const outlines: Point[][] = [];
  const isLeftEdgeTraced = new Uint8Array(cells.length);
  // Every ring, a hole too, passes the left edge of some run of cells.
  for (let index = cells.indexOf(value); index >= 0; index = cells.indexOf(value, index)) {
    if (!isLeftEdgeTraced[index]) {
      const corners = traceRing(grid, cells, index, isLeftEdgeTraced);
      outlines.push(smoothRing(corners, grid));
    }
    while (cells[index] === value) index += 1;
  }
  return outlines;
}

/** Straightens staircases, and converts from cell coordinates to plan pixels. */
function smoothRing(corners: Point[], { origin, cellSizePx }: CellGrid): Point[] {
  const simplified =
    corners.length > 4 ? simplify(corners, SIMPLIFICATION_TOLERANCE, true) : corners;
  return (simplified.length >= 4 ? simplified : corners).map(({ x, y }) => ({
    x: origin.x + x * cellSizePx,
    y: origin.y + y * cellSizePx,
  }));
}

/** Walks along cell edges with the start cell's value on its right, and returns the corners. */
function traceRing(
  { columnCount }: CellGrid,
  cells: Uint8Array,
  startIndex: number,
  isLeftEdgeTraced: Uint8Array,
): Point[] {
  // Indexed by heading: up, right, down, left.
  const steps = [-columnCount, 1, columnCount, -1];
  const corners: Point[] = [];
  const value = cells[startIndex];
  let index = startIndex;
  let heading = 0;
  do {
    if (heading === 0) isLeftEdgeTraced[index] = 1;
    const aheadIndex = index + steps[heading]!;
    const isAheadInside = cells[aheadIndex] === value;
    const aheadLeftIndex = aheadIndex + steps[(heading + 3) & 3]!;
    if (isAheadInside && cells[aheadLeftIndex] !== value) {
      index = aheadIndex;
      continue;
    }
    const column = (index % columnCount) + (heading === 1 || heading === 2 ? 1 : 0);
    const row = Math.floor(index / columnCount) + (heading >= 2 ? 1 : 0);
    corners.push({ x: column, y: row });
    if (isAheadInside) {
      index = aheadLeftIndex;
      heading = (heading + 3) & 3;
    } else {
      heading = (heading + 1) & 3;
    }
  } while (index !== startIndex || heading !== 0);
  return corners;
}
