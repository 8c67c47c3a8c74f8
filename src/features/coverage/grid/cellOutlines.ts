import simplify from 'simplify-js';
import type { Point } from '../../../core/geometry/point';
import type { CellGrid } from './cellGrid';

/** In cells: enough to straighten a staircase, too little to collapse a strip one cell wide. */
const SIMPLIFICATION_TOLERANCE = 0.95;

/**
 * The outlines of the cells where `mask` is 1, which must exclude the grid's border. Outer rings
 * run clockwise and holes anticlockwise.
 */
export function traceCellOutlines(grid: CellGrid, mask: Uint8Array): Point[][] {
  const outlines: Point[][] = [];
  const isLeftEdgeTraced = new Uint8Array(mask.length);
  // Every ring, a hole too, passes the left edge of some run of cells.
  for (let index = mask.indexOf(1); index >= 0; index = mask.indexOf(1, mask.indexOf(0, index))) {
    if (isLeftEdgeTraced[index]) continue;
    const corners = traceRing(grid, mask, index, isLeftEdgeTraced);
    const simplified = simplify(corners, SIMPLIFICATION_TOLERANCE * grid.cellSizePx, true);
    outlines.push(simplified.length >= 4 ? simplified : corners);
  }
  return outlines;
}

/** Walks along cell edges with the masked cells on its right, and returns the corners. */
function traceRing(
  { origin, cellSizePx, columnCount }: CellGrid,
  mask: Uint8Array,
  startIndex: number,
  isLeftEdgeTraced: Uint8Array,
): Point[] {
  // Indexed by heading: up, right, down, left.
  const steps = [-columnCount, 1, columnCount, -1];
  const corners: Point[] = [];
  let index = startIndex;
  let heading = 0;
  do {
    if (heading === 0) isLeftEdgeTraced[index] = 1;
    const aheadIndex = index + steps[heading]!;
    const aheadLeftIndex = aheadIndex + steps[(heading + 3) & 3]!;
    if (mask[aheadIndex] && !mask[aheadLeftIndex]) {
      index = aheadIndex;
      continue;
    }
    const column = (index % columnCount) + (heading === 1 || heading === 2 ? 1 : 0);
    const row = Math.floor(index / columnCount) + (heading >= 2 ? 1 : 0);
    corners.push({ x: origin.x + column * cellSizePx, y: origin.y + row * cellSizePx });
    if (mask[aheadIndex]) {
      index = aheadLeftIndex;
      heading = (heading + 3) & 3;
    } else {
      heading = (heading + 1) & 3;
    }
  } while (index !== startIndex || heading !== 0);
  return corners;
}
