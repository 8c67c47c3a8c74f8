import { computeBounds, type Bounds } from '../geometry/bounds';
import type { Point } from '../geometry/point';

/** Maps plan pixels to screen dp: `screen = plan * scale + offset`. */
export interface Viewport {
  readonly scale: number;
  readonly offsetX: number;
  readonly offsetY: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The parts of the canvas that other views cover, in dp. */
export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export interface ViewportLimits {
  readonly minScale: number;
  readonly maxScale: number;
  readonly contentSize: Size;
  readonly canvasSize: Size;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

const FIT_PADDING_DP = 24;
const MIN_UNCOVERED_SIDE_DP = 48;
const MIN_VISIBLE_CONTENT_DP = 64;
/** Cameras may stand outside the sheet, so panning reaches past it by this share of its side. */
const OVERSCROLL_FRACTION = 0.25;

export function convertToScreen(point: Point, viewport: Viewport): Point {
  'worklet';
  return {
    x: point.x * viewport.scale + viewport.offsetX,
    y: point.y * viewport.scale + viewport.offsetY,
  };
}

export function convertToPlan(point: Point, viewport: Viewport): Point {
  'worklet';
  return {
    x: (point.x - viewport.offsetX) / viewport.scale,
    y: (point.y - viewport.offsetY) / viewport.scale,
  };
}

/** The viewport with `scale` that shows `planPoint` at `screenPoint`. */
export function createViewport(planPoint: Point, screenPoint: Point, scale: number): Viewport {
  'worklet';
  return {
    scale,
    offsetX: screenPoint.x - planPoint.x * scale,
    offsetY: screenPoint.y - planPoint.y * scale,
  };
}

function constrainOffset(offset: number, contentSideDp: number, canvasSideDp: number): number {
  'worklet';
  const centre = canvasSideDp / 2;
  const slack = Math.max(contentSideDp * OVERSCROLL_FRACTION, centre - MIN_VISIBLE_CONTENT_DP);
  return Math.min(centre + slack, Math.max(centre - slack - contentSideDp, offset));
}

/** As `createViewport`, with the scale and the pan distance kept within `limits`. */
export function createConstrainedViewport(
  planPoint: Point,
  screenPoint: Point,
  requestedScale: number,
  { minScale, maxScale, contentSize, canvasSize }: ViewportLimits,
): Viewport {
  'worklet';
  const scale = Math.min(maxScale, Math.max(minScale, requestedScale));
  const { offsetX, offsetY } = createViewport(planPoint, screenPoint, scale);
  return {
    scale,
    offsetX: constrainOffset(offsetX, contentSize.width * scale, canvasSize.width),
    offsetY: constrainOffset(offsetY, contentSize.height * scale, canvasSize.height),
  };
}

export function createBoundsOfSize({ width, height }: Size): Bounds {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}

export function computeBoundsCentre({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** The padded screen rectangle that `insets` leave free. It is never empty. */
export function computeUncoveredBounds(size: Size, insets: Insets): Bounds {
  const minX = insets.left + FIT_PADDING_DP;
  const minY = insets.top + FIT_PADDING_DP;
  return {
    minX,
    minY,
    maxX: Math.max(size.width - insets.right - FIT_PADDING_DP, minX + MIN_UNCOVERED_SIDE_DP),
    maxY: Math.max(size.height - insets.bottom - FIT_PADDING_DP, minY + MIN_UNCOVERED_SIDE_DP),
  };
}

export function computeFitViewport(bounds: Bounds, size: Size, insets: Insets): Viewport {
  const uncovered = computeUncoveredBounds(size, insets);
  const scale = Math.min(
    (uncovered.maxX - uncovered.minX) / Math.max(1, bounds.maxX - bounds.minX),
    (uncovered.maxY - uncovered.minY) / Math.max(1, bounds.maxY - bounds.minY),
  );
  return createViewport(computeBoundsCentre(bounds), computeBoundsCentre(uncovered), scale);
}

export function computeViewportLimits(contentSize: Size, canvasSize: Size): ViewportLimits {
  const { scale } = computeFitViewport(createBoundsOfSize(contentSize), canvasSize, NO_INSETS);
  return { minScale: scale / 3, maxScale: Math.max(scale * 8, 4), contentSize, canvasSize };
}

/** The part of the plan on screen and within `marginDp` of it, in plan pixels. */
export function computeVisibleBounds(viewport: Viewport, size: Size, marginDp: number): Bounds {
  return computeBounds([
    convertToPlan({ x: -marginDp, y: -marginDp }, viewport),
    convertToPlan({ x: size.width + marginDp, y: size.height + marginDp }, viewport),
  ]);
}

export function isSameViewport(first: Viewport, second: Viewport): boolean {
  return (
    first.scale === second.scale &&
    first.offsetX === second.offsetX &&
    first.offsetY === second.offsetY
  );
}
