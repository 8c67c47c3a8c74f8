import type { Point } from '../../../core/geometry/point';
import { findSpanIndex, type DepthBuffer, type Occluder, type Span } from './depthBuffer';
import { convertToBearingRad, getQuadrantAxis } from './quadrant';

/** A narrower range of directions is a rounding gap between two walls that meet. */
const DIRECTION_TOLERANCE = 1e-7;
/** Wider than several such gaps in a row, so that skipping them never opens an arc or splits a cone. */
export const MIN_GAP_WIDTH = 10 * DIRECTION_TOLERANCE;
const POINT_TOLERANCE_PX = 1e-4;

export interface DirectionRange {
  readonly start: number;
  readonly end: number;
}

export interface Disc {
  readonly origin: Point;
  readonly radiusPx: number;
  readonly radiusPx2: number;
  /** The largest angle that one chord of an arc spans. */
  readonly arcStepRad: number;
}

/** The stretch of an occluder that a span shows, with its ends on the plan. */
export interface VisibleEdge extends Span {
  readonly startPoint: Point;
  readonly endPoint: Point;
  /** Squared distances from the origin. */
  readonly startDistancePx2: number;
  readonly endDistancePx2: number;
}

/** Appends the edges that `buffer` shows. They serve every radius up to the buffer's own. */
export function appendVisibleEdges(edges: VisibleEdge[], { origin, spans }: DepthBuffer): void {
  for (let index = 0; index < spans.length; index += 1) {
    const { start, end, occluder } = spans[index]!;
    if (end - start >= DIRECTION_TOLERANCE) edges.push(createEdge(origin, occluder, start, end));
  }
}

function createEdge(origin: Point, occluder: Occluder, start: number, end: number): VisibleEdge {
  const { quadrant, intercept, gradient } = occluder;
  const axis = getQuadrantAxis(quadrant);
  const startDepth = 1 / (intercept + gradient * start);
  const endDepth = 1 / (intercept + gradient * end);
  const startLateral = startDepth * (start - 2 * quadrant);
  const endLateral = endDepth * (end - 2 * quadrant);
  return {
    start,
    end,
    occluder,
    startPoint: locatePoint(origin, axis, startDepth, startLateral),
    endPoint: locatePoint(origin, axis, endDepth, endLateral),
    startDistancePx2: startDepth * startDepth + startLateral * startLateral,
    endDistancePx2: endDepth * endDepth + endLateral * endLateral,
  };
}

function locatePoint(origin: Point, axis: Point, depth: number, lateral: number): Point {
  return axis.x === 0
    ? { x: origin.x - lateral * axis.y, y: origin.y + depth * axis.y }
    : { x: origin.x + depth * axis.x, y: origin.y + lateral * axis.x };
}

/** The part of `edge` that is within both `range` and `disc`. */
export function clipEdge(
  edge: VisibleEdge,
  range: DirectionRange,
  { origin, radiusPx2 }: Disc,
): VisibleEdge | undefined {
  let { start, end } = edge;
  if (edge.startDistancePx2 > radiusPx2 || edge.endDistancePx2 > radiusPx2) {
    // The edge's line is `axisInverseDepth * depth + gradient * lateral = 1`.
    const { quadrant, intercept, gradient } = edge.occluder;
    const axisInverseDepth = intercept + gradient * 2 * quadrant;
    const squaredNormal = axisInverseDepth * axisInverseDepth + gradient * gradient;
    if (radiusPx2 * squaredNormal <= 1) return undefined;
    const halfChord = Math.sqrt(radiusPx2 * squaredNormal - 1);
    // It meets the circle at two points. Their depths and lateral offsets share a factor.
    const entryDepth = axisInverseDepth + gradient * halfChord;
    const exitDepth = axisInverseDepth - gradient * halfChord;
    if (entryDepth <= 0 && exitDepth <= 0) return undefined;
    if (entryDepth > 0) {
      start = Math.max(
        start,
        2 * quadrant + (gradient - axisInverseDepth * halfChord) / entryDepth,
      );
    }
    if (exitDepth > 0) {
      end = Math.min(end, 2 * quadrant + (gradient + axisInverseDepth * halfChord) / exitDepth);
    }
  }
  if (start < range.start) start = range.start;
  if (end > range.end) end = range.end;
  if (start === edge.start && end === edge.end) return edge;
  return end - start < DIRECTION_TOLERANCE
    ? undefined
    : createEdge(origin, edge.occluder, start, end);
}

/** The boundary of the view over `range`, clockwise: the edges, or the disc where it is nearer. */
export function traceOutline(
  edges: readonly VisibleEdge[],
  range: DirectionRange,
  disc: Disc,
): Point[] {
  const points: Point[] = [];
  let arcStart = range.start;
  for (let index = findSpanIndex(edges, range.start); index < edges.length; index += 1) {
    if (edges[index]!.start >= range.end) break;
    const edge = clipEdge(edges[index]!, range, disc);
    if (!edge) continue;
    if (edge.start - arcStart > MIN_GAP_WIDTH) appendArc(points, arcStart, edge.start, disc);
    appendPoint(points, edge.startPoint);
    points.push(edge.endPoint);
    arcStart = edge.end;
  }
  if (range.end - arcStart > MIN_GAP_WIDTH) appendArc(points, arcStart, range.end, disc);
  return points;
}

function appendArc(points: Point[], start: number, end: number, disc: Disc): void {
  const { origin, radiusPx, arcStepRad } = disc;
  const startRad = convertToBearingRad(start);
  const sweepRad = convertToBearingRad(end) - startRad;
  const chordCount = Math.ceil(sweepRad / arcStepRad);
  for (let index = 0; index <= chordCount; index += 1) {
    const bearingRad = startRad + (sweepRad * index) / chordCount;
    const x = origin.x + radiusPx * Math.sin(bearingRad);
    const y = origin.y - radiusPx * Math.cos(bearingRad);
    if (index === 0) appendPoint(points, { x, y });
    else points.push({ x, y });
  }
}

/** Appends `point` unless it repeats the last point. */
function appendPoint(points: Point[], point: Point): void {
  const last = points.length > 0 ? points[points.length - 1] : undefined;
  if (!last || Math.abs(last.x - point.x) + Math.abs(last.y - point.y) > POINT_TOLERANCE_PX) {
    points.push(point);
  }
}
