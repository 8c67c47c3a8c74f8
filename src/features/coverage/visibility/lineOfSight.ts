import type { Bounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import { findSpanIndex, type DepthBuffer } from './depthBuffer';
import type { WallGrid } from './wallGrid';
import { scanWalls } from './wallScan';

/** What is visible in all directions from one point. Valid within the scanned radius. */
export interface LineOfSight {
  /** The point at this offset from the origin. */
  canSeeOffset(deltaX: number, deltaY: number): boolean;
  /** False only when every point of `bounds` is hidden. */
  canSeeBounds(bounds: Bounds): boolean;
}

export function createLineOfSight(grid: WallGrid, origin: Point, radiusPx: number): LineOfSight {
  const sector = { origin, radiusPx, startBearingRad: -Math.PI / 4, endBearingRad: 1.75 * Math.PI };
  const buffers = scanWalls(grid, sector).filter(({ quadrant }) => quadrant >= 0 && quadrant < 4);
  const [up, right, down, left] = buffers as [DepthBuffer, DepthBuffer, DepthBuffer, DepthBuffer];
  const { x: originX, y: originY } = origin;

  return {
    canSeeOffset(deltaX, deltaY) {
      if (deltaX > deltaY) {
        return deltaX > -deltaY ? isVisible(right, deltaX, deltaY) : isVisible(up, -deltaY, deltaX);
      }
      return deltaX > -deltaY
        ? isVisible(down, deltaY, -deltaX)
        : isVisible(left, -deltaX, -deltaY);
    },
    canSeeBounds(bounds) {
      const minX = bounds.minX - originX;
      const maxX = bounds.maxX - originX;
      const minY = bounds.minY - originY;
      const maxY = bounds.maxY - originY;
      return (
        isBoxVisible(up, -maxY, -minY, minX, maxX) ||
        isBoxVisible(right, minX, maxX, minY, maxY) ||
        isBoxVisible(down, minY, maxY, -maxX, -minX) ||
        isBoxVisible(left, -maxX, -minX, -maxY, -minY)
      );
    },
  };
}

function isVisible({ spans, quadrant }: DepthBuffer, depth: number, lateral: number): boolean {
  const direction = 2 * quadrant + lateral / depth;
  const { intercept, gradient } = spans[findSpanIndex(spans, direction)]!.occluder;
  return depth * (intercept + gradient * direction) < 1;
}

function isBoxVisible(
  { spans, quadrant }: DepthBuffer,
  minDepth: number,
  maxDepth: number,
  minLateral: number,
  maxLateral: number,
): boolean {
  // Within the quadrant, no point is further to the side than it is deep.
  const nearDepth = Math.max(minDepth, minLateral, -maxLateral);
  if (nearDepth > maxDepth) return false;
  if (nearDepth <= 0) return true;
  const boxStart = 2 * quadrant + minLateral / (minLateral < 0 ? nearDepth : maxDepth);
  const boxEnd = 2 * quadrant + maxLateral / (maxLateral > 0 ? nearDepth : maxDepth);
  for (let index = findSpanIndex(spans, boxStart); index < spans.length; index += 1) {
    const { start, end, occluder } = spans[index]!;
    if (start > boxEnd) break;
    const { intercept, gradient } = occluder;
    const deepestDirection = gradient > 0 ? Math.max(start, boxStart) : Math.min(end, boxEnd);
    if (nearDepth * (intercept + gradient * deepestDirection) < 1) return true;
  }
  return false;
}
