import { computeBoundsCentre } from '../../../core/canvas/viewport';
import type { Bounds } from '../../../core/geometry/bounds';
import type { Point } from '../../../core/geometry/point';
import type { PageSize } from '../../../core/services/services';
import { createCentredBox } from '../../drawing/markerSizes';

/** Points per screen unit of the drawing. It sets the drawing's 11-unit captions at 7.04 pt. */
export const MIN_POINTS_PER_UNIT = 0.64;
/** For a plan with room to spare: 9 pt captions, and markers to match. */
export const LARGE_POINTS_PER_UNIT = 0.82;
/** Room, in screen units, for the marker and the caption of a camera at the edge of the extent. */
export const FRAME_PADDING = 38;

export interface FigureSize extends PageSize {
  /** `MIN_POINTS_PER_UNIT` when absent. */
  readonly pointsPerUnit?: number;
}

/** A rectangle on the page and the part of the plan that it shows. */
export interface FigureFrame extends Required<FigureSize> {
  /** In plan pixels. */
  readonly centre: Point;
  /** Screen units per plan pixel. */
  readonly scale: number;
  readonly isTurned: boolean;
}

/** The frame's sides in screen units, along the plan's x and y axes. */
function computePlanSides(size: Required<FigureSize>, isTurned: boolean): Point {
  const width = size.widthPt / size.pointsPerUnit;
  const height = size.heightPt / size.pointsPerUnit;
  return isTurned ? { x: height, y: width } : { x: width, y: height };
}

export function fitFrame(
  extent: Bounds,
  { widthPt, heightPt, pointsPerUnit = MIN_POINTS_PER_UNIT }: FigureSize,
  isTurned = false,
): FigureFrame {
  const size = { widthPt, heightPt, pointsPerUnit };
  const sides = computePlanSides(size, isTurned);
  const scale = Math.min(
    (sides.x - 2 * FRAME_PADDING) / (extent.maxX - extent.minX),
    (sides.y - 2 * FRAME_PADDING) / (extent.maxY - extent.minY),
  );
  return { ...size, centre: computeBoundsCentre(extent), scale, isTurned };
}

/** Like `fitFrame`, but no taller than `extent` needs. */
export function fitSnugFrame(extent: Bounds, maxSize: FigureSize, isTurned = false): FigureFrame {
  const frame = fitFrame(extent, maxSize, isTurned);
  const extentHeightPx = isTurned ? extent.maxX - extent.minX : extent.maxY - extent.minY;
  const heightPt = (extentHeightPx * frame.scale + 2 * FRAME_PADDING) * frame.pointsPerUnit;
  return { ...frame, heightPt: Math.min(maxSize.heightPt, Math.ceil(heightPt)) };
}

/** The part of the plan inside `frame`, less `inset` screen units on each side. */
export function computeFrameBounds(frame: FigureFrame, inset = 0): Bounds {
  const sides = computePlanSides(frame, frame.isTurned);
  return createCentredBox(
    frame.centre,
    (sides.x - 2 * inset) / frame.scale,
    (sides.y - 2 * inset) / frame.scale,
  );
}
