import type { Point } from '../../../core/geometry/point';
import { listSegments, type Segment } from '../../../core/geometry/polyline';
import type { Courtyards } from './Courtyards';
import { createInterval } from './intervals';
import { computeStepCosts, LaneIndex } from './LaneIndex';
import { swapSegmentAxes } from './wallLookup';

const MAX_LANE_COUNT = 8;
/** In metres of open run. */
const TURN_COST = 1.5;
/** Bounds the recursion when a way around one courtyard crosses another. */
const MAX_DETOUR_DEPTH = 3;

/** The cheapest way to reach a grid node by a step along one axis. */
interface Arrival {
  readonly x: number;
  readonly y: number;
  readonly cost: number;
  readonly lastCorner: Arrival | undefined;
}

/** The grid lines on one axis, ordered from `first` to `last`. */
function orderStops(first: number, last: number, between: number[]): number[] {
  if (first === last) return [first];
  const direction = Math.sign(last - first);
  return [first, ...between.sort((left, right) => direction * (left - right)), last];
}

/** Takes one step of `stepCost` to `x`, `y`, by continuing `straight` or turning from `across`. */
function extendPath(straight: Arrival, across: Arrival, stepCost: number, x: number, y: number) {
  const costWithTurn = across.cost + TURN_COST;
  return straight.cost <= costWithTurn
    ? { x, y, cost: straight.cost + stepCost, lastCorner: straight.lastCorner }
    : { x, y, cost: costWithTurn + stepCost, lastCorner: across };
}

function listCorners({ lastCorner }: Arrival): Point[] {
  return lastCorner ? [...listCorners(lastCorner), { x: lastCorner.x, y: lastCorner.y }] : [];
}

/** Drops each inner point that lies on one axis-parallel line with its neighbours. */
function removeCollinearPoints(points: readonly Point[]): Point[] {
  const kept: Point[] = [];
  for (const point of points) {
    const [before, last] = kept.slice(-2);
    const isCollinear = (axis: keyof Point) =>
      before?.[axis] === point[axis] && last?.[axis] === point[axis];
    if (isCollinear('x') || isCollinear('y')) kept.pop();
    kept.push(point);
  }
  return kept;
}

/**
 * Finds right-angled paths in metres. Except to go around a courtyard, a path never moves away from
 * its end, so every candidate uses the same, shortest length of cable. Dynamic programming over a
 * small grid of promising lanes picks the one that best follows walls and earlier cables, with few
 * turns and wall crossings.
 */
export class CableRouter {
  private readonly rows: LaneIndex;
  private readonly columns: LaneIndex;
  private readonly courtyards: Courtyards;

  constructor(walls: readonly Segment[], courtyards: Courtyards) {
    this.rows = new LaneIndex(walls);
    this.columns = new LaneIndex(walls.map(swapSegmentAxes));
    this.courtyards = courtyards;
  }

  /** Makes later paths prefer the axis-parallel segments of `points`. */
  addCable(points: readonly Point[]): void {
    for (const { start, end } of listSegments(points)) {
      if (start.y === end.y) this.rows.addCable(start.y, createInterval(start.x, end.x));
      else if (start.x === end.x) this.columns.addCable(start.x, createInterval(start.y, end.y));
    }
  }

  /** Returns at least two points, from `start` to `end`. */
  findPath(start: Point, end: Point, detourDepth = 0): Point[] {
    const path = [start, ...this.findCorners(start, end), end];
    if (detourDepth === MAX_DETOUR_DEPTH) return path;

    for (const segment of listSegments(path)) {
      const { x, y } = segment.start;
      const lane = y === segment.end.y ? this.rows.getLane(y) : this.columns.getLane(x);
      const detour = this.courtyards.findDetour(segment, lane.crossings);
      if (!detour) continue;
      return removeCollinearPoints([
        ...this.findPath(start, detour[0], detourDepth + 1),
        ...this.findPath(detour[1], end, detourDepth + 1),
      ]);
    }
    return path;
  }

  /** The corners of the best shortest path, without `start` and `end`. */
  private findCorners(start: Point, end: Point): Point[] {
    const { rows, columns } = this;
    const xRange = createInterval(start.x, end.x);
    const yRange = createInterval(start.y, end.y);
    const xs = orderStops(start.x, end.x, columns.listBestLaneYs(yRange, xRange, MAX_LANE_COUNT));
    const ys = orderStops(start.y, end.y, rows.listBestLaneYs(xRange, yRange, MAX_LANE_COUNT));
    const rowCosts = ys.map((y) => computeStepCosts(rows.getLane(y), xs));
    const columnCosts = xs.map((x) => computeStepCosts(columns.getLane(x), ys));

    const origin: Arrival = { ...start, cost: 0, lastCorner: undefined };
    const unreachable: Arrival = { ...origin, cost: Infinity };
    // Index `column` holds the previous row's arrivals until the current row overwrites it.
    const horizontal = xs.map((_, column) => (column === 0 ? origin : unreachable));
    const vertical = [...horizontal];

    ys.forEach((y, row) => {
      xs.forEach((x, column) => {
        if (row > 0) {
          const stepCost = columnCosts[column]![row - 1]!;
          vertical[column] = extendPath(vertical[column]!, horizontal[column]!, stepCost, x, y);
          horizontal[column] = unreachable;
        }
        if (column > 0) {
          const stepCost = rowCosts[row]![column - 1]!;
          horizontal[column] = extendPath(
            horizontal[column - 1]!,
            vertical[column - 1]!,
            stepCost,
            x,
            y,
          );
        }
      });
    });

    const lastHorizontal = horizontal[xs.length - 1]!;
    const lastVertical = vertical[xs.length - 1]!;
    return listCorners(lastHorizontal.cost <= lastVertical.cost ? lastHorizontal : lastVertical);
  }
}
