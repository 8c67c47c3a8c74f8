import type { Bounds } from './bounds';
import type { Point } from './point';

/** Clockwise from the top left. */
export function listBoundsCorners({ minX, minY, maxX, maxY }: Bounds): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}
