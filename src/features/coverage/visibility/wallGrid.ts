import type { Bounds } from '../../../core/geometry/bounds';
import { clampNumber } from '../../../core/geometry/clamp';
import type { Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';
import { QUADRANT_AXES } from './quadrant';
import { collectWallSegments, getSegment, type Polyline, type WallSegments } from './wallSegments';

const SEGMENTS_PER_CELL = 2;

/** The grid as one quadrant sees it: rows follow its depth axis and columns its lateral axis. */
interface GridFrame {
  readonly minRow: number;
  readonly maxRow: number;
  readonly minColumn: number;
  readonly maxColumn: number;
  /** A cell's index is `baseIndex + row * rowStride + column * columnStride`. */
  readonly baseIndex: number;
  readonly rowStride: number;
  readonly columnStride: number;
}

interface GridLayout {
  readonly origin: Point;
  readonly cellSizePx: number;
  readonly columnCount: number;
  readonly rowCount: number;
}

/** A uniform grid that lists the wall segments passing through each cell. */
export interface WallGrid extends GridLayout {
  readonly segments: WallSegments;
  /**
   * Each cell holds a linked list of entries. These are its first entry, and each entry's segment
   * and successor. Entry 0 ends a list.
   */
  readonly firstEntries: Int32Array;
  readonly entrySegments: readonly number[];
  readonly nextEntries: readonly number[];
  /** The latest visit to each segment, so that one that spans several cells is handled once. */
  readonly visitIds: Int32Array;
  visitCount: number;
  /** One per entry of `QUADRANT_AXES`. */
  readonly frames: readonly GridFrame[];
}

export function createWallGrid(walls: readonly Polyline[]): WallGrid {
  const segments = collectWallSegments(walls);
  const { starts, ends } = segments;
  const layout = chooseLayout(segments);
  const { cellSizePx, columnCount, rowCount } = layout;
  const { x: originX, y: originY } = layout.origin;
  const firstEntries = new Int32Array(columnCount * rowCount);
  const entrySegments = new Array<number>(2 * starts.length);
  const nextEntries = new Array<number>(2 * starts.length);
  let entry = 0;

  for (let index = 0; index < starts.length; index += 1) {
    const start = starts[index]!;
    const end = ends[index]!;
    // The padding keeps cell coordinates positive, so `| 0` rounds them down.
    const startRow = ((start.y - originY) / cellSizePx) | 0;
    const endRow = ((end.y - originY) / cellSizePx) | 0;
    const startColumn = ((start.x - originX) / cellSizePx) | 0;
    const endColumn = ((end.x - originX) / cellSizePx) | 0;
    if (startRow !== endRow && startColumn !== endColumn) {
      for (const cell of listCrossedCells({ start, end }, layout)) {
        entrySegments[++entry] = index;
        nextEntries[entry] = firstEntries[cell]!;
        firstEntries[cell] = entry;
      }
      continue;
    }
    // Most walls stay within one row or one column.
    const stride = startRow === endRow ? 1 : columnCount;
    const startCell = startRow * columnCount + startColumn;
    const endCell = endRow * columnCount + endColumn;
    const lastCell = startCell < endCell ? endCell : startCell;
    for (let cell = startCell < endCell ? startCell : endCell; cell <= lastCell; cell += stride) {
      entrySegments[++entry] = index;
      nextEntries[entry] = firstEntries[cell]!;
      firstEntries[cell] = entry;
    }
  }

  return {
    ...layout,
    segments,
    firstEntries,
    entrySegments,
    nextEntries,
    visitIds: new Int32Array(starts.length),
    visitCount: 0,
    frames: QUADRANT_AXES.map((axis) => createFrame(axis, columnCount, rowCount)),
  };
}

/** Row by row, the cells from where `segment` enters the row to where it leaves. */
function listCrossedCells(
  { start, end }: Segment,
  { origin, cellSizePx, columnCount }: GridLayout,
): number[] {
  const top = start.y < end.y ? start : end;
  const bottom = start.y < end.y ? end : start;
  const cellIndices: number[] = [];
  const lastRow = ((bottom.y - origin.y) / cellSizePx) | 0;
  let entryColumn = ((top.x - origin.x) / cellSizePx) | 0;
  for (let row = ((top.y - origin.y) / cellSizePx) | 0; row <= lastRow; row += 1) {
    const fraction = (origin.y + (row + 1) * cellSizePx - top.y) / (bottom.y - top.y);
    const exitX = top.x + (bottom.x - top.x) * clampNumber(fraction, 0, 1);
    const exitColumn = ((exitX - origin.x) / cellSizePx) | 0;
    const lastColumn = Math.max(entryColumn, exitColumn);
    for (let column = Math.min(entryColumn, exitColumn); column <= lastColumn; column += 1) {
      cellIndices.push(row * columnCount + column);
    }
    entryColumn = exitColumn;
  }
  return cellIndices;
}

/** The index of every segment that enters `bounds`, and of some that pass close by. */
export function listSegmentIndicesNear(grid: WallGrid, { minX, minY, maxX, maxY }: Bounds) {
  const { origin, cellSizePx, columnCount, rowCount } = grid;
  const { firstEntries, entrySegments, nextEntries, visitIds } = grid;
  const minColumn = Math.max(0, Math.floor((minX - origin.x) / cellSizePx));
  const maxColumn = Math.min(columnCount - 1, (maxX - origin.x) / cellSizePx);
  const minRow = Math.max(0, Math.floor((minY - origin.y) / cellSizePx));
  const maxRow = Math.min(rowCount - 1, (maxY - origin.y) / cellSizePx);
  const visitId = (grid.visitCount += 1);
  const indices: number[] = [];
  for (let row = minRow; row <= maxRow; row += 1) {
    for (let column = minColumn; column <= maxColumn; column += 1) {
      const cell = row * columnCount + column;
      for (let entry = firstEntries[cell]!; entry !== 0; entry = nextEntries[entry]!) {
        const index = entrySegments[entry]!;
        if (visitIds[index] !== visitId) indices.push(index);
        visitIds[index] = visitId;
      }
    }
  }
  return indices;
}

export function listSegmentsNear(grid: WallGrid, bounds: Bounds): Segment[] {
  return listSegmentIndicesNear(grid, bounds).map((index) => getSegment(grid.segments, index));
}

/** The cell count is proportional to the segment count, and half a cell pads every side. */
function chooseLayout({ starts, bounds }: WallSegments): GridLayout {
  if (starts.length === 0) {
    return { origin: { x: 0, y: 0 }, cellSizePx: 1, columnCount: 0, rowCount: 0 };
  }
  const { minX, minY, maxX, maxY } = bounds;
  const widthPx = maxX - minX;
  const heightPx = maxY - minY;
  const cellCount = starts.length / SEGMENTS_PER_CELL;
  const cellSizePx = Math.max(
    Math.sqrt((widthPx * heightPx) / cellCount),
    Math.max(widthPx, heightPx) / cellCount,
    1,
  );
  return {
    origin: { x: minX - cellSizePx / 2, y: minY - cellSizePx / 2 },
    cellSizePx,
    columnCount: Math.ceil(widthPx / cellSizePx) + 1,
    rowCount: Math.ceil(heightPx / cellSizePx) + 1,
  };
}

function createFrame(axis: Point, columnCount: number, rowCount: number): GridFrame {
  const depthExtent = axis.x * columnCount + axis.y * rowCount;
  const lateralExtent = axis.x * rowCount - axis.y * columnCount;
  // The centre of the frame's cell (0, 0), in the grid's own coordinates.
  const baseColumn = Math.floor((axis.x - axis.y) / 2);
  const baseRow = Math.floor((axis.y + axis.x) / 2);
  return {
    minRow: Math.min(0, depthExtent),
    maxRow: Math.max(0, depthExtent) - 1,
    minColumn: Math.min(0, lateralExtent),
    maxColumn: Math.max(0, lateralExtent) - 1,
    baseIndex: baseRow * columnCount + baseColumn,
    rowStride: axis.x + axis.y * columnCount,
    columnStride: axis.x * columnCount - axis.y,
  };
}
