import { isPointInBounds, type Bounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import { getQuadrantAxis } from './quadrant';

/** The lead in inverse depth that an occluder needs to replace another. Duplicates have less. */
const MIN_LEAD_PER_PX = 1e-14;

/** A segment as one quadrant sees it: `1 / depth = intercept + gradient * direction`. */
export interface Occluder {
  readonly quadrant: number;
  readonly intercept: number;
  readonly gradient: number;
}

/** A range of directions in which one occluder is the nearest. */
export interface Span {
  readonly start: number;
  readonly end: number;
  readonly occluder: Occluder;
}

/** The nearest occluder in every direction from `start` to `end`, all within one quadrant. */
export interface DepthBuffer {
  readonly origin: Point;
  readonly quadrant: number;
  readonly axis: Point;
  readonly start: number;
  readonly end: number;
  /** Sorted, and without gaps. */
  readonly spans: Span[];
}

export function createDepthBuffer(
  origin: Point,
  quadrant: number,
  start: number,
  end: number,
  maxDepthPx: number,
): DepthBuffer {
  const occluder = { quadrant, intercept: 1 / maxDepthPx, gradient: 0 };
  const spans = [{ start, end, occluder }];
  return { origin, quadrant, axis: getQuadrantAxis(quadrant), start, end, spans };
}

/** Projects a segment into the buffer's quadrant, and records it wherever it is the nearest. */
export function drawSegment(
  buffer: DepthBuffer,
  startPoint: Point,
  endPoint: Point,
  columnBounds?: Bounds,
): void {
  const { origin, quadrant } = buffer;
  const startX = startPoint.x - origin.x;
  const startY = startPoint.y - origin.y;
  const endX = endPoint.x - origin.x;
  const endY = endPoint.y - origin.y;

  // Positive when the segment runs clockwise around the origin, and 0 when it is seen edge-on.
  const cross = startX * endY - startY * endX;
  if (cross === 0) return;
  const isClockwise = cross > 0;
  if (isClockwise && columnBounds && !isPointInBounds(origin, columnBounds)) return;
  const leftX = isClockwise ? startX : endX;
  const leftY = isClockwise ? startY : endY;
  const rightX = isClockwise ? endX : startX;
  const rightY = isClockwise ? endY : startY;

  const { x: axisX, y: axisY } = buffer.axis;
  const leftDepth = axisX === 0 ? leftY * axisY : leftX * axisX;
  const rightDepth = axisX === 0 ? rightY * axisY : rightX * axisX;
  if (leftDepth <= 0 && rightDepth <= 0) return;
  const leftLateral = axisX === 0 ? leftX * -axisY : leftY * axisX;
  const rightLateral = axisX === 0 ? rightX * -axisY : rightY * axisX;

  // An endpoint behind the origin means that the segment runs past that edge of the quadrant.
  let start = leftDepth > 0 ? 2 * quadrant + leftLateral / leftDepth : buffer.start;
  let end = rightDepth > 0 ? 2 * quadrant + rightLateral / rightDepth : buffer.end;
  if (start < buffer.start) start = buffer.start;
  if (end > buffer.end) end = buffer.end;
  if (start >= end) return;

  const doubleArea = isClockwise ? cross : -cross;
  const gradient = (leftDepth - rightDepth) / doubleArea;
  const intercept = (rightLateral - leftLateral) / doubleArea - 2 * quadrant * gradient;
  insertOccluder(buffer.spans, start, end, { quadrant, intercept, gradient });
}

/** The index of the span that contains `direction`, or of the first or last span outside them. */
export function findSpanIndex(spans: readonly Pick<Span, 'end'>[], direction: number): number {
  let lowIndex = 0;
  let highIndex = spans.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (spans[middleIndex]!.end <= direction) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function findMaxDepth({ spans }: DepthBuffer): number {
  let minInverseDepth = Infinity;
  for (const { start, end, occluder } of spans) {
    const { intercept, gradient } = occluder;
    minInverseDepth = Math.min(
      minInverseDepth,
      intercept + gradient * (gradient > 0 ? start : end),
    );
  }
  return 1 / minInverseDepth;
}

/** Records `occluder` in those directions from `start` to `end` in which it is the nearest. */
export function insertOccluder(
  spans: Span[],
  start: number,
  end: number,
  occluder: Occluder,
): void {
  const { intercept, gradient } = occluder;
  for (let index = findSpanIndex(spans, start); index < spans.length; index += 1) {
    const span = spans[index]!;
    if (span.start >= end) return;
    let overlapStart = span.start > start ? span.start : start;
    let overlapEnd = span.end < end ? span.end : end;

    // The lead is positive where the new occluder is nearer, and is linear in the direction.
    const leadIntercept = intercept - span.occluder.intercept;
    const leadGradient = gradient - span.occluder.gradient;
    const isNearerAtStart = leadIntercept + leadGradient * overlapStart > MIN_LEAD_PER_PX;
    const isNearerAtEnd = leadIntercept + leadGradient * overlapEnd > MIN_LEAD_PER_PX;
    if (!isNearerAtStart && !isNearerAtEnd) continue;
    if (!isNearerAtStart) overlapStart = Math.max(overlapStart, -leadIntercept / leadGradient);
    if (!isNearerAtEnd) overlapEnd = Math.min(overlapEnd, -leadIntercept / leadGradient);
    if (overlapStart < overlapEnd) {
      index = overwriteSpan(spans, index, { start: overlapStart, end: overlapEnd, occluder });
    }
  }
}

/** Writes `part` over the span at `index`, and returns the index of the last span that results. */
function overwriteSpan(spans: Span[], index: number, part: Span): number {
  const { start, end, occluder } = spans[index]!;
  const previous = index > 0 ? spans[index - 1] : undefined;
  const remainder = part.end < end ? { start: part.end, end, occluder } : undefined;

  if (part.start > start) {
    spans[index] = { start, end: part.start, occluder };
    if (remainder) spans.splice(index + 1, 0, part, remainder);
    else spans.splice(index + 1, 0, part);
    return remainder ? index + 2 : index + 1;
  }
  if (previous?.occluder === part.occluder) {
    spans[index - 1] = { start: previous.start, end: part.end, occluder: part.occluder };
    if (remainder) spans[index] = remainder;
    else spans.splice(index, 1);
    return remainder ? index : index - 1;
  }
  spans[index] = part;
  if (remainder) spans.splice(index + 1, 0, remainder);
  return remainder ? index + 1 : index;
}
