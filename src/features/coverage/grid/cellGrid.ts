import type { Bounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';

/** Bounds the cell count of a long, thin region, whose area alone would allow tiny cells. */
const MAX_SIDE_CELL_COUNT = 4096;

/** Nearly square cells, stored row by row. A cell takes the value at its centre. */
export interface CellGrid {
  readonly origin: Point;
  readonly cellWidthPx: number;
  readonly cellHeightPx: number;
  readonly columnCount: number;
  readonly rowCount: number;
}

/**
 * The cells are about `minCellSizePx` wide, or coarser where that would exceed `maxCellCount`. They
 * tile the bounds exactly, so that no side of a room counts for more than its size.
 */
export function createCellGrid(
  { minX, minY, maxX, maxY }: Bounds,
  minCellSizePx: number,
  maxCellCount: number,
): CellGrid {
  const widthPx = maxX - minX;
  const heightPx = maxY - minY;
  const cellSizePx = Math.max(
    minCellSizePx,
    Math.sqrt((widthPx * heightPx) / maxCellCount),
    Math.max(widthPx, heightPx) / MAX_SIDE_CELL_COUNT,
  );
  const innerColumnCount = Math.ceil(widthPx / cellSizePx);
  const innerRowCount = Math.ceil(heightPx / cellSizePx);
  const cellWidthPx = innerColumnCount > 0 ? widthPx / innerColumnCount : cellSizePx;
  const cellHeightPx = innerRowCount > 0 ? heightPx / innerRowCount : cellSizePx;
  // A border of one cell lets outline tracing read any neighbour without a bounds check.
  return {
    origin: { x: minX - cellWidthPx, y: minY - cellHeightPx },
    cellWidthPx,
    cellHeightPx,
    columnCount: innerColumnCount + 2,
    rowCount: innerRowCount + 2,
  };
}

export function computeCellAreaPx2({ cellWidthPx, cellHeightPx }: CellGrid): number {
  return cellWidthPx * cellHeightPx;
}

export function createCells({ columnCount, rowCount }: CellGrid): Uint8Array {
  return new Uint8Array(columnCount * rowCount);
}

/**
 * Sets every cell whose centre is inside `ring` (even-odd rule). Each edge notes the cell at which
 * it crosses each row; sorted by cell index, those crossings pair up into the runs to fill.
 */
export function fillRing(
  grid: CellGrid,
  cells: Uint8Array,
  ring: readonly Point[],
  value: number,
): void {
  const { cellWidthPx, cellHeightPx, columnCount, rowCount } = grid;
  const last = ring[ring.length - 1];
  if (!last) return;
  const firstCentreX = grid.origin.x + cellWidthPx / 2;
  const firstCentreY = grid.origin.y + cellHeightPx / 2;

  const crossings: number[] = [];
  let crossingCount = 0;
  let start = last;
  let startRow = Math.ceil((last.y - firstCentreY) / cellHeightPx);
  for (let index = 0; index < ring.length; index += 1) {
    const end = ring[index]!;
    const endRow = Math.ceil((end.y - firstCentreY) / cellHeightPx);
    if (endRow !== startRow) {
      const topRow = startRow < endRow ? startRow : endRow;
      const bottomRow = startRow < endRow ? endRow : startRow;
      const slope = (end.x - start.x) / (end.y - start.y);
      const xAtRowZero = (start.x - firstCentreX + (firstCentreY - start.y) * slope) / cellWidthPx;
      const columnsPerRow = (slope * cellHeightPx) / cellWidthPx;
      for (let row = topRow < 0 ? 0 : topRow; row < bottomRow && row < rowCount; row += 1) {
        const x = xAtRowZero + row * columnsPerRow;
        const column = x < 0 ? 0 : x >= columnCount ? columnCount : (x | 0) + 1;
        crossings[crossingCount++] = row * columnCount + column;
      }
    }
    start = end;
    startRow = endRow;
  }

  const sortedCrossings = new Int32Array(crossings).sort();
  for (let index = 0; index < crossingCount; index += 2) {
    cells.fill(value, sortedCrossings[index], sortedCrossings[index + 1]);
  }
}
