import { findFirstMatchIndex } from '../../../core/collections/binarySearch';
import type { Segment } from '../../../core/geometry/polyline';
import { computeOverlap, createInterval, mergeIntervals, type Interval } from './intervals';
import { createCrossingLookup, indexWalls, type CrossingLookup } from './wallLookup';

/** A horizontal line that cables may follow. All values are in metres. */
export interface Lane {
  readonly y: number;
  readonly wallIntervals: readonly Interval[];
  /** The sorted x coordinates at which the lane passes through a wall. */
  readonly crossings: readonly number[];
  cableIntervals: readonly Interval[];
}

export const WALL_OFFSET_M = 0.25;
/** A lane within this distance of a parallel wall runs along it. */
const MAX_WALL_DISTANCE_M = 0.6;
const MAX_PARALLEL_SLOPE = 0.1;
const MAX_WALL_LINE_COUNT = 80;
/** Lines closer than this are one lane. */
const LANE_TOLERANCE_M = 0.001;

/** The cost of one metre in the open is 1. */
const WALL_DISCOUNT = 0.4;
const SHARING_DISCOUNT = 0.4;
const CROSSING_COST = 2;

function isHorizontal({ start, end }: Segment): boolean {
  return Math.abs(end.y - start.y) < MAX_PARALLEL_SLOPE * Math.abs(end.x - start.x);
}

/** The y coordinates that carry the most wall. Nearly collinear walls count as one line. */
function listWallLines(horizontalWalls: readonly Segment[]): number[] {
  const linesByBucket = new Map<number, { y: number; length: number }>();
  for (const { start, end } of horizontalWalls) {
    const y = (start.y + end.y) / 2;
    const bucket = Math.round(y / WALL_OFFSET_M);
    const line = linesByBucket.get(bucket) ?? { y, length: 0 };
    line.length += Math.abs(end.x - start.x);
    linesByBucket.set(bucket, line);
  }
  return [...linesByBucket.values()]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_WALL_LINE_COUNT)
    .map(({ y }) => y);
}

function computeDiscount(lane: Lane, xRange: Interval): number {
  return (
    WALL_DISCOUNT * computeOverlap(lane.wallIntervals, xRange) +
    SHARING_DISCOUNT * computeOverlap(lane.cableIntervals, xRange)
  );
}

/** The cost of following `lane` from each of `stops` to the next. */
export function computeStepCosts(lane: Lane, stops: readonly number[]): number[] {
  const crossingIndices = stops.map((stop) =>
    findFirstMatchIndex(lane.crossings, (x) => x >= stop),
  );
  return stops.slice(1).map((stop, index) => {
    const range = createInterval(stops[index]!, stop);
    const crossingCount = Math.abs(crossingIndices[index + 1]! - crossingIndices[index]!);
    return range.max - range.min - computeDiscount(lane, range) + CROSSING_COST * crossingCount;
  });
}

/** The horizontal lanes of a plan. Its vertical lanes are a second index with x and y swapped. */
export class LaneIndex {
  private readonly listParallelWalls: (y: number) => Segment[];
  private readonly listCrossings: CrossingLookup;
  /** Sorted by `y`. */
  private readonly lanes: Lane[] = [];

  constructor(walls: readonly Segment[]) {
    const horizontalWalls = walls.filter(isHorizontal);
    this.listParallelWalls = indexWalls(horizontalWalls, MAX_WALL_DISTANCE_M);
    this.listCrossings = createCrossingLookup(walls);
    for (const y of listWallLines(horizontalWalls)) {
      this.getLane(y - WALL_OFFSET_M);
      this.getLane(y + WALL_OFFSET_M);
    }
  }

  getLane(y: number): Lane {
    const index = this.findLaneIndex(y - LANE_TOLERANCE_M);
    const nextLane = this.lanes[index];
    if (nextLane && nextLane.y <= y + LANE_TOLERANCE_M) return nextLane;
    const lane = this.createLane(y);
    this.lanes.splice(index, 0, lane);
    return lane;
  }

  addCable(y: number, xRange: Interval): void {
    const lane = this.getLane(y);
    lane.cableIntervals = mergeIntervals([...lane.cableIntervals, xRange]);
  }

  /** The y coordinates strictly inside `yRange` whose lanes are cheapest over `xRange`. */
  listBestLaneYs(xRange: Interval, yRange: Interval, maxCount: number): number[] {
    return this.lanes
      .slice(
        this.findLaneIndex(yRange.min + LANE_TOLERANCE_M),
        this.findLaneIndex(yRange.max - LANE_TOLERANCE_M),
      )
      .map((lane) => ({ y: lane.y, discount: computeDiscount(lane, xRange) }))
      .filter(({ discount }) => discount > 0)
      .sort((first, second) => second.discount - first.discount)
      .slice(0, maxCount)
      .map(({ y }) => y);
  }

  private findLaneIndex(minY: number): number {
    return findFirstMatchIndex(this.lanes, ({ y }) => y >= minY);
  }

  private createLane(y: number): Lane {
    const wallIntervals = this.listParallelWalls(y).map(({ start, end }) =>
      createInterval(start.x, end.x),
    );
    return {
      y,
      wallIntervals: mergeIntervals(wallIntervals),
      crossings: this.listCrossings(y),
      cableIntervals: [],
    };
  }
}
