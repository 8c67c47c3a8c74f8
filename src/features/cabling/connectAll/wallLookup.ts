import Flatbush from 'flatbush';
import type { Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';

/** Mirrors a point in the diagonal, so that code for horizontal lines also serves vertical ones. */
export function swapAxes({ x, y }: Point): Point {
  return { x: y, y: x };
}

export function swapSegmentAxes({ start, end }: Segment): Segment {
  return { start: swapAxes(start), end: swapAxes(end) };
}

/** Returns a lookup of the `walls` that come within `margin` of a horizontal line. */
export function indexWalls(walls: readonly Segment[], margin: number): (y: number) => Segment[] {
  if (walls.length === 0) return () => [];
  const tree = new Flatbush(walls.length);
  for (const { start, end } of walls) {
    tree.add(0, Math.min(start.y, end.y) - margin, 0, Math.max(start.y, end.y) + margin);
  }
  tree.finish();
  return (y) => tree.search(0, y, 0, y).map((index) => walls[index]!);
}

/** The sorted x coordinates at which the horizontal line at `y` passes through a wall. */
export type CrossingLookup = (y: number) => readonly number[];

export function createCrossingLookup(walls: readonly Segment[]): CrossingLookup {
  const listWalls = indexWalls(
    walls.filter(({ start, end }) => start.y !== end.y),
    0,
  );
  return (y) =>
    listWalls(y)
      .map(({ start, end }) => start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x))
      .sort((first, second) => first - second);
}
