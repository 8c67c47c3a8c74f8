import Flatbush from 'flatbush';
import type { Segment } from '../../../core/geometry/polyline';
import { computeOverlap, createInterval, mergeIntervals, type Interval } from './intervals';

/** A horizontal line that cables may follow. All values are in metres. */
export interface Lane {
  readonly y: number;
  readonly wallIntervals: readonly Interval[];
  /** The sorted x coordinates at which the lane passes through a wall. */
  readonly crossings: readonly number[];
  cableIntervals: readonly Interval[];
}

const WALL_OFFSET_M = 0.25;
/** A lane within this distance of a parallel wall runs along it. */
const MAX_WALL_DISTANCE_M = 0.6;
const MAX_PARALLEL_SLOPE = 0.1;
const MAX_WALL_LINE_COUNT = 80;
const LANE_KEYS_PER_METRE = 1000;

/** The cost of one metre in the open is 1. */
const WALL_DISCOUNT = 0.4;
const SHARING_DISCOUNT = 0.4;
const CROSSING_COST = 2;

function isHorizontal({ start, end }: Segment): boolean {
  return Math.abs(end.y - start.y) < MAX_PARALLEL_SLOPE * Math.abs(end.x - start.x);
}

/** The y coordinates that carry the most wall. Nearly collinear walls count as one line. */
function listWallLines(walls: readonly Segment[]): number[] {
  const linesByBucket = new Map<number, { y: number; length: number }>();
  for (const { start, end } of walls.filter(isHorizontal)) {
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
  const { crossings } = lane;
  const costs: number[] = [];
  for (let stopIndex = 1; stopIndex < stops.length; stopIndex++) {
    const range = createInterval(stops[stopIndex - 1]!, stops[stopIndex]!);
    let cost = range.max - range.min - computeDiscount(lane, range);
    for (let index = 0; index < crossings.length && crossings[index]! < range.max; index++) {
      if (crossings[index]! >= range.min) cost += CROSSING_COST;
    }
    costs.push(cost);
  }
  return costs;
}

/** The horizontal lanes of a plan. Its vertical lanes are a second index with x and y swapped. */
export class LaneIndex {
  private readonly walls: readonly Segment[];
  private readonly wallTree: Flatbush | undefined;
  private readonly lanesByKey = new Map<number, Lane>();

  constructor(walls: readonly Segment[]) {
    this.walls = walls;
    if (walls.length === 0) return;

    this.wallTree = new Flatbush(walls.length);
    for (const { start, end } of walls) {
      this.wallTree.add(0, Math.min(start.y, end.y), 0, Math.max(start.y, end.y));
    }
    this.wallTree.finish();
    for (const y of listWallLines(walls)) {
      this.getLane(y - WALL_OFFSET_M);
      this.getLane(y + WALL_OFFSET_M);
    }
  }

  getLane(y: number): Lane {
    const key = Math.round(y * LANE_KEYS_PER_METRE);
    const lane = this.lanesByKey.get(key) ?? this.createLane(y);
    this.lanesByKey.set(key, lane);
    return lane;
  }

  addCable(y: number, xRange: Interval): void {
    const lane = this.getLane(y);
    lane.cableIntervals = mergeIntervals([...lane.cableIntervals, xRange]);
  }

  /** The y coordinates strictly inside `yRange` whose lanes are cheapest over `xRange`. */
  listBestLaneYs(xRange: Interval, yRange: Interval, maxCount: number): number[] {
    const candidates: { y: number; discount: number }[] = [];
    this.lanesByKey.forEach((lane) => {
      if (lane.y <= yRange.min || lane.y >= yRange.max) return;
      const discount = computeDiscount(lane, xRange);
      if (discount > 0) candidates.push({ y: lane.y, discount });
    });
    candidates.sort((first, second) => second.discount - first.discount);
    return candidates.slice(0, maxCount).map(({ y }) => y);
  }

  private createLane(y: number): Lane {
    const wallIntervals: Interval[] = [];
    const crossings: number[] = [];
    const wallIndices = this.wallTree?.search(
      0,
      y - MAX_WALL_DISTANCE_M,
      0,
      y + MAX_WALL_DISTANCE_M,
    );
    for (const index of wallIndices ?? []) {
      const wall = this.walls[index]!;
      const { start, end } = wall;
      if (isHorizontal(wall)) wallIntervals.push(createInterval(start.x, end.x));
      if (start.y > y !== end.y > y) {
        crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
      }
    }
    return {
      y,
      wallIntervals: mergeIntervals(wallIntervals),
      crossings: crossings.sort((first, second) => first - second),
      cableIntervals: [],
    };
  }
}
