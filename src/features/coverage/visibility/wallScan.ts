import type { Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';
import { createDepthBuffer, drawSegment, type DepthBuffer } from './depthBuffer';
import { convertToDirection, findQuadrant } from './quadrant';
import type { WallGrid } from './wallGrid';

export interface ViewSector {
  readonly origin: Point;
  readonly startBearingRad: number;
  readonly endBearingRad: number;
  readonly radiusPx: number;
}

/**
 * Finds the nearest wall in every direction of `sector`, as one buffer per quadrant, clockwise.
 * `limitEdges` hide what lies behind them, as walls do.
 */
export function scanWalls(
  grid: WallGrid,
  { origin, startBearingRad, endBearingRad, radiusPx }: ViewSector,
  limitEdges: readonly Segment[] = [],
): DepthBuffer[] {
  const sectorStart = convertToDirection(startBearingRad);
  const sectorEnd = convertToDirection(endBearingRad);
  const buffers: DepthBuffer[] = [];
  for (let quadrant = findQuadrant(sectorStart); 2 * quadrant - 1 < sectorEnd; quadrant += 1) {
    const start = Math.max(sectorStart, 2 * quadrant - 1);
    const end = Math.min(sectorEnd, 2 * quadrant + 1);
    const buffer = createDepthBuffer(origin, quadrant, start, end, radiusPx);
    for (const edge of limitEdges) drawSegment(buffer, edge.start, edge.end);
    drawVisibleWalls(buffer, grid, radiusPx);
    buffers.push(buffer);
  }
  return buffers;
}

/**
 * Visits the grid's rows from near to far, and in each row only the cells that some ray still
 * reaches. The cost depends on what the camera sees, not on the size of the plan.
 */
function drawVisibleWalls(buffer: DepthBuffer, grid: WallGrid, radiusPx: number): void {
  const { cellSizePx, firstEntries, entrySegments, nextEntries, visitIds } = grid;
  const { starts, ends, columnBounds } = grid.segments;
  const frame = grid.frames[buffer.quadrant & 3]!;
  const gridX = (buffer.origin.x - grid.origin.x) / cellSizePx;
  const gridY = (buffer.origin.y - grid.origin.y) / cellSizePx;
  const originRow = gridX * buffer.axis.x + gridY * buffer.axis.y;
  const originColumn = gridY * buffer.axis.x - gridX * buffer.axis.y;
  const radius = radiusPx / cellSizePx;
  const visitId = (grid.visitCount += 1);

  for (let row = Math.max(frame.minRow, Math.floor(originRow)); row <= frame.maxRow; row += 1) {
    const nearDepth = Math.max(0, row - originRow);
    const farDepth = row + 1 - originRow;
    const openRanges = listOpenSlopeRanges(buffer, nearDepth * cellSizePx);
    if (openRanges.length === 0 || nearDepth >= radius) return;

    const halfChord = Math.sqrt(radius * radius - nearDepth * nearDepth);
    const rowIndex = frame.baseIndex + row * frame.rowStride;
    const maxColumn = Math.min(frame.maxColumn, originColumn + halfChord);
    let column = Math.max(frame.minColumn, Math.floor(originColumn - halfChord));
    for (const { minSlope, maxSlope } of openRanges) {
      const leftColumn = originColumn + minSlope * (minSlope < 0 ? farDepth : nearDepth);
      const rightColumn = originColumn + maxSlope * (maxSlope > 0 ? farDepth : nearDepth);
      if (column + 1 <= leftColumn) column = Math.floor(leftColumn);
      for (; column <= rightColumn && column <= maxColumn; column += 1) {
        const cell = rowIndex + column * frame.columnStride;
        for (let entry = firstEntries[cell]!; entry !== 0; entry = nextEntries[entry]!) {
          const index = entrySegments[entry]!;
          if (visitIds[index] === visitId) continue;
          visitIds[index] = visitId;
          drawSegment(buffer, starts[index]!, ends[index]!, columnBounds[index]);
        }
      }
    }
  }
}

interface SlopeRange {
  readonly minSlope: number;
  maxSlope: number;
}

/** The slopes of the rays that may get further than `depthPx`. */
function listOpenSlopeRanges({ spans, quadrant }: DepthBuffer, depthPx: number): SlopeRange[] {
  const inverseDepth = 1 / depthPx;
  const ranges: SlopeRange[] = [];
  let openRange: SlopeRange | undefined;
  for (let index = 0; index < spans.length; index += 1) {
    const { start, end, occluder } = spans[index]!;
    const { intercept, gradient } = occluder;
    if (intercept + gradient * (gradient > 0 ? start : end) >= inverseDepth) {
      openRange = undefined;
    } else if (openRange) {
      openRange.maxSlope = end - 2 * quadrant;
    } else {
      openRange = { minSlope: start - 2 * quadrant, maxSlope: end - 2 * quadrant };
      ranges.push(openRange);
    }
  }
  return ranges;
}
