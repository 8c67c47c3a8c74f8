import type { Bounds } from '../../core/geometry/bounds';
import type { Point } from '../../core/geometry/point';
import { measureText, wrapText } from './textLayout';

/** All sizes are in screen units. */
export const CAMERA_RADIUS = 13;
export const HEAD_END_HALF_SIDE = 13;
/** The editor draws the handle this far ahead of the selected camera; captions keep clear of it. */
export const ROTATION_HANDLE_DISTANCE_DP = 56;
export const CAPTION_FONT_SIZE = 11;
export const CAPTION_LINE_HEIGHT = 14;
export const CAPTION_PADDING_Y = 2;
const CAPTION_PADDING_X = 5;
const MAX_CAPTION_TEXT_WIDTH = 170;

export interface CaptionSize {
  readonly lines: readonly string[];
  readonly width: number;
  readonly height: number;
}

/** The box around a label's or a caption's text, which wraps when it is long. */
export function measureLabel(text: string): CaptionSize {
  const lines = wrapText(text, CAPTION_FONT_SIZE, MAX_CAPTION_TEXT_WIDTH);
  const textWidth = Math.max(...lines.map((line) => measureText(line, CAPTION_FONT_SIZE)));
  return {
    lines,
    width: textWidth + 2 * CAPTION_PADDING_X,
    height: lines.length * CAPTION_LINE_HEIGHT + 2 * CAPTION_PADDING_Y,
  };
}

export function createCentredBox({ x, y }: Point, width: number, height = width): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}
