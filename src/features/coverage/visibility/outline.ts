import type { Point } from '../../../core/geometry/point';
import { findSpanIndex, type Occluder, type Span } from './depthBuffer';
import { convertToBearingRad, getQuadrantAxis } from './quadrant';

/** A narrower range of directions is a rounding gap between two walls that meet. */
export const DIRECTION_TOLERANCE = 1e-7;
/** Wider than several such gaps in a row, so that skipping them never opens an arc. */
const MIN_ARC_WIDTH = 10 * DIRECTION_TOLERANCE;
const POINT_TOLERANCE_PX = 1e-4;

export interface DirectionRange {
  readonly start: number;
  readonly end: number;
}

export interface Disc {
  readonly origin: Point;
  readonly radiusPx: number;
  /** The largest angle that one chord of an arc spans. */
  readonly arcStepRad: number;
}

/** Where the ray in `direction` meets `occluder`. */
export function computeHitPoint(origin: Point, occluder: Occluder, direction: number): Point {
  const { x, y } = getQuadrantAxis(occluder.quadrant);
  const depth = 1 / (occluder.intercept + occluder.gradient * direction);
  const lateral = depth * (direction - 2 * occluder.quadrant);
  return { x: origin.x + depth * x - lateral * y, y: origin.y + depth * y + lateral * x };
}

/** The directions between `start` and `end` in which `occluder` is within `radiusPx`. */
export function findRangeInDisc(
  { quadrant, intercept, gradient }: Occluder,
  start: number,
  end: number,
  radiusPx: number,
): DirectionRange | undefined {
  const startDepth = 1 / (intercept + gradient * start);
  const endDepth = 1 / (intercept + gradient * end);
  const startLateral = startDepth * (start - 2 * quadrant);
  const endLateral = endDepth * (end - 2 * quadrant);
  const startExcess = startDepth * startDepth + startLateral * startLateral - radiusPx * radiusPx;
  const endExcess = endDepth * endDepth + endLateral * endLateral - radiusPx * radiusPx;
  if (startExcess <= 0 && endExcess <= 0) return { start, end };

  // Solves |startPoint + fraction * delta| = radiusPx.
  const deltaDepth = endDepth - startDepth;
  const deltaLateral = endLateral - startLateral;
  const squaredLength = deltaDepth * deltaDepth + deltaLateral * deltaLateral;
  const nearestFraction = -(startDepth * deltaDepth + startLateral * deltaLateral) / squaredLength;
  const halfChordFraction = Math.sqrt(nearestFraction ** 2 - startExcess / squaredLength);
  const entry = nearestFraction - halfChordFraction;
  const exit = nearestFraction + halfChordFraction;
  if (!(entry < 1 && exit > 0)) return undefined;

  const computeDirection = (fraction: number) =>
    2 * quadrant + (startLateral + fraction * deltaLateral) / (startDepth + fraction * deltaDepth);
  return {
    start: entry > 0 ? computeDirection(entry) : start,
    end: exit < 1 ? computeDirection(exit) : end,
  };
}

/** The far boundary of the view over `range`, clockwise: the spans, or the disc where it is nearer. */
export function traceOutline(spans: readonly Span[], range: DirectionRange, disc: Disc): Point[] {
  const points: Point[] = [];
  let arcStart = range.start;
  for (let index = findSpanIndex(spans, range.start); index < spans.length; index += 1) {
    const { start: spanStart, end: spanEnd, occluder } = spans[index]!;
    if (spanStart >= range.end) break;
    const start = spanStart > range.start ? spanStart : range.start;
    const end = spanEnd < range.end ? spanEnd : range.end;
    if (end - start < DIRECTION_TOLERANCE) continue;
    const inDisc = findRangeInDisc(occluder, start, end, disc.radiusPx);
    if (!inDisc) continue;

    if (inDisc.start - arcStart > MIN_ARC_WIDTH) appendArc(points, arcStart, inDisc.start, disc);
    appendPoint(points, computeHitPoint(disc.origin, occluder, inDisc.start));
    points.push(computeHitPoint(disc.origin, occluder, inDisc.end));
    arcStart = inDisc.end;
  }
  if (range.end - arcStart > MIN_ARC_WIDTH) appendArc(points, arcStart, range.end, disc);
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
  if (!last || (last.x - point.x) ** 2 + (last.y - point.y) ** 2 > POINT_TOLERANCE_PX ** 2) {
    points.push(point);
  }
}
