import type { Bounds } from '../../../core/geometry/bounds';
import { clampNumber } from '../../../core/geometry/clamp';
import { computeSegmentBounds } from '../../../core/geometry/segmentBounds';
import type { Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';
import { QUADRANT_AXES } from './quadrant';
import type { WallSegment } from './wallSegments';

const SEGMENTS_PER_CELL = 1.5;

/** A linked list of the segments in one cell. */
interface CellEntry {
  readonly segment: WallSegment;
  readonly next: CellEntry | undefined;
}

/** The grid as one quadrant sees it: rows follow its depth axis and columns its lateral axis. */
export interface GridFrame {
  readonly minRow: number;
  readonly maxRow: number;
  readonly minColumn: number;
  readonly maxColumn: number;
  /** A cell's index is `baseIndex + row * rowStride + column * columnStride`. */
  readonly baseIndex: number;
  readonly rowStride: number;
  readonly columnStride: number;
}

/** A uniform grid that lists the wall segments passing through each cell. */
export interface WallGrid {
  readonly origin: Point;
  readonly cellSizePx: number;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly cells: readonly (CellEntry | undefined)[];
  /** One per entry of `QUADRANT_AXES`. */
  readonly frames: readonly GridFrame[];
}

export function createWallGrid(segments: readonly WallSegment[]): WallGrid {
  const { origin, cellSizePx, columnCount, rowCount } = chooseLayout(segments);
  const cells = new Array<CellEntry | undefined>(columnCount * rowCount).fill(undefined);
  const { x: originX, y: originY } = origin;

  for (let index = 0; index < segments.length; index += 1) {
    const segment = segments[index]!;
    const isDownward = segment.start.y <= segment.end.y;
    const top = isDownward ? segment.start : segment.end;
    const bottom = isDownward ? segment.end : segment.start;
    // The padding keeps cell coordinates positive, so `| 0` rounds them down.
    const bottomRow = ((bottom.y - originY) / cellSizePx) | 0;
    const bottomColumn = ((bottom.x - originX) / cellSizePx) | 0;
    let entryColumn = ((top.x - originX) / cellSizePx) | 0;
    for (let row = ((top.y - originY) / cellSizePx) | 0; row <= bottomRow; row += 1) {
      let exitColumn = bottomColumn;
      if (row < bottomRow && entryColumn !== bottomColumn) {
        const fraction = (originY + (row + 1) * cellSizePx - top.y) / (bottom.y - top.y);
        const exitX = top.x + (bottom.x - top.x) * clampNumber(fraction, 0, 1);
        exitColumn = ((exitX - originX) / cellSizePx) | 0;
      }
      const firstIndex = row * columnCount + (entryColumn < exitColumn ? entryColumn : exitColumn);
      const lastIndex = row * columnCount + (entryColumn < exitColumn ? exitColumn : entryColumn);
      for (let cellIndex = firstIndex; cellIndex <= lastIndex; cellIndex += 1) {
        cells[cellIndex] = { segment, next: cells[cellIndex] };
      }
      entryColumn = exitColumn;
    }
  }

  const frames = QUADRANT_AXES.map((axis) => createFrame(axis, columnCount, rowCount));
  return { origin, cellSizePx, columnCount, rowCount, cells, frames };
}

/** Every segment that enters `bounds`, and some that pass close by. */
export function listSegmentsNear(grid: WallGrid, { minX, minY, maxX, maxY }: Bounds): Segment[] {
  const { origin, cellSizePx, columnCount, rowCount, cells } = grid;
  const minColumn = Math.max(0, Math.floor((minX - origin.x) / cellSizePx));
  const maxColumn = Math.min(columnCount - 1, (maxX - origin.x) / cellSizePx);
  const minRow = Math.max(0, Math.floor((minY - origin.y) / cellSizePx));
  const maxRow = Math.min(rowCount - 1, (maxY - origin.y) / cellSizePx);
  const segments = new Set<Segment>();
  for (let row = minRow; row <= maxRow; row += 1) {
    for (let column = minColumn; column <= maxColumn; column += 1) {
      for (let entry = cells[row * columnCount + column]; entry; entry = entry.next)
        segments.add(entry.segment);
    }
  }
  return Array.from(segments);
}

/** The cell count is proportional to the segment count, and half a cell pads every side. */
function chooseLayout(segments: readonly Segment[]) {
  if (segments.length === 0) {
    return { origin: { x: 0, y: 0 }, cellSizePx: 1, columnCount: 0, rowCount: 0 };
  }
  const { minX, minY, maxX, maxY } = computeSegmentBounds(segments);
  const widthPx = maxX - minX;
  const heightPx = maxY - minY;
  const cellCount = segments.length / SEGMENTS_PER_CELL;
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
