import type { Point } from '../../../core/geometry/point';
import type { CellGrid } from './cellGrid';

/** A turn of an outline, in cell coordinates. */
interface Corner {
  readonly column: number;
  readonly row: number;
  readonly isRightTurn: boolean;
}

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

/** One cell's edge between opposite turns: a riser of the staircase that a slanted line leaves. */
function isStep(start: Corner, end: Corner): boolean {
  const offset = end.column - start.column + end.row - start.row;
  return start.isRightTurn !== end.isRightTurn && (offset === 1 || offset === -1);
}

/** Replaces each step with its midpoint, keeps the true corners, and converts to plan pixels. */
function smoothRing(
  corners: readonly Corner[],
  { origin, cellWidthPx, cellHeightPx }: CellGrid,
): Point[] {
  const points: Point[] = [];
  let isAfterStep = isStep(corners[corners.length - 1]!, corners[0]!);
  for (let index = 0; index < corners.length; index += 1) {
    const corner = corners[index]!;
    const next = corners[(index + 1) % corners.length]!;
    const isBeforeStep = isStep(corner, next);
    if (isBeforeStep || !isAfterStep) {
      const column = isBeforeStep ? (corner.column + next.column) / 2 : corner.column;
      const row = isBeforeStep ? (corner.row + next.row) / 2 : corner.row;
      points.push({ x: origin.x + column * cellWidthPx, y: origin.y + row * cellHeightPx });
    }
    isAfterStep = isBeforeStep;
  }
  return points;
}

/** Walks along cell edges with the start cell's value on its right, and returns the corners. */
function traceRing(
  { columnCount }: CellGrid,
  cells: Uint8Array,
  startIndex: number,
  isLeftEdgeTraced: Uint8Array,
): Corner[] {
  // Indexed by heading: up, right, down, left.
  const steps = [-columnCount, 1, columnCount, -1];
  const corners: Corner[] = [];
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
    corners.push({ column, row, isRightTurn: !isAheadInside });
    if (isAheadInside) {
      index = aheadLeftIndex;
      heading = (heading + 3) & 3;
    } else {
      heading = (heading + 1) & 3;
    }
  } while (index !== startIndex || heading !== 0);
  return corners;
}
