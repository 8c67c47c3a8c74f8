import { weakMapMemoize } from 'reselect';
import type { Point } from '../../../core/geometry/point';
import type { Segment } from '../../../core/geometry/polyline';
import { computeOverlap, createInterval, type Interval } from './intervals';
import { WALL_OFFSET_M } from './LaneIndex';
import { createCrossingLookup, swapAxes, swapSegmentAxes, type CrossingLookup } from './wallLookup';

/** A narrower gap between two walls is a corridor or a porch. */
const MIN_WIDTH_M = 3;
/** A cable that ends this close to a courtyard's side still crosses it. */
const SIDE_TOLERANCE_M = 1;
/** A door or a window lets at most one of these lines, at fractions of the width, out of a room. */
const PROBE_FRACTIONS = [0.5, 0.2, 0.8];

type Detour = [Point, Point];

interface Lookups {
  /** For lines that run along the cable. */
  readonly listParallelCrossings: CrossingLookup;
  /** For lines at right angles to the cable. */
  readonly listProbeCrossings: CrossingLookup;
}

/** The y just behind the wall that closes `gap`; undefined unless `gap` is open on the other side. */
function findBypassY(gap: Interval, y: number, lookups: Lookups): number | undefined {
  const bypassYs: number[] = [];
  for (const fraction of PROBE_FRACTIONS) {
    const wallYs = lookups.listProbeCrossings(Math.round(gap.min + fraction * (gap.max - gap.min)));
    if (wallYs.length === 0) return undefined;
    if (wallYs[0]! > y) bypassYs.push(wallYs[0]! + WALL_OFFSET_M);
    else if (wallYs.at(-1)! < y) bypassYs.push(wallYs.at(-1)! - WALL_OFFSET_M);
    else return undefined;
  }
  if (bypassYs.every((bypassY) => bypassY > y)) return Math.max(...bypassYs);
  return bypassYs.every((bypassY) => bypassY < y) ? Math.min(...bypassYs) : undefined;
}

/** False between free-standing racks, which a cable can pass on either end. */
function hasSidesAt(gap: Interval, y: number, { listParallelCrossings }: Lookups): boolean {
  const wallXs = listParallelCrossings(y);
  return [gap.min, gap.max].every((sideX) =>
    wallXs.some((wallX) => Math.abs(wallX - sideX) <= SIDE_TOLERANCE_M),
  );
}

function findHorizontalDetour(
  { start, end }: Segment,
  wallXs: readonly number[],
  lookups: Lookups,
): Detour | undefined {
  const range = createInterval(start.x, end.x);
  for (let index = 1; index < wallXs.length; index++) {
    const gap = { min: wallXs[index - 1]!, max: wallXs[index]! };
    const width = gap.max - gap.min;
    if (width < MIN_WIDTH_M || computeOverlap([gap], range) < width - SIDE_TOLERANCE_M) continue;

    const y = findBypassY(gap, start.y, lookups);
    if (y === undefined) continue;
    const innerY = y + Math.sign(start.y - y) * 2 * WALL_OFFSET_M;
    if (!hasSidesAt(gap, innerY, lookups)) continue;

    const left = { x: gap.min - WALL_OFFSET_M, y };
    const right = { x: gap.max + WALL_OFFSET_M, y };
    return start.x < end.x ? [left, right] : [right, left];
  }
  return undefined;
}

/** Finds spaces with walls on three sides and nothing beyond the fourth. Values are in metres. */
export class Courtyards {
  private readonly rowLookups: Lookups;
  private readonly columnLookups: Lookups;

  constructor(walls: readonly Segment[]) {
    const listRowCrossings = weakMapMemoize(createCrossingLookup(walls));
    const listColumnCrossings = weakMapMemoize(createCrossingLookup(walls.map(swapSegmentAxes)));
    this.rowLookups = {
      listParallelCrossings: listRowCrossings,
      listProbeCrossings: listColumnCrossings,
    };
    this.columnLookups = {
      listParallelCrossings: listColumnCrossings,
      listProbeCrossings: listRowCrossings,
    };
  }

  /**
   * The two corners, in travel order, that lead around a courtyard which the axis-parallel
   * `segment` crosses. `crossings` are the sorted positions of the walls along the segment's line.
   */
  findDetour(segment: Segment, crossings: readonly number[]): Detour | undefined {
    if (segment.start.y === segment.end.y) {
      return findHorizontalDetour(segment, crossings, this.rowLookups);
    }
    const detour = findHorizontalDetour(swapSegmentAxes(segment), crossings, this.columnLookups);
    return detour && [swapAxes(detour[0]), swapAxes(detour[1])];
  }
}
