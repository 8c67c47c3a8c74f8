import type { HeadEnd } from '../../core/model/headEnd';
import { roundCoordinate } from './pathData';

/**
 * Converts strokes, each a flat list of x, y pairs around the origin, to path data relative to the
 * current point. Every marker then appends the same string to its own move command.
 */
function formatGlyph(strokes: readonly (readonly number[])[]): string {
  const previous = [0, 0];
  const formatStroke = (stroke: readonly number[]) =>
    stroke.map((value, index) => {
      const delta = value - (previous[index % 2] ?? 0);
      previous[index % 2] = value;
      return roundCoordinate(delta);
    });
  return strokes.map((stroke) => `m${formatStroke(stroke).join(' ')}`).join('');
}

export const CAMERA_GLYPH = formatGlyph([
  [-4.4, -5.8, 4.2, -1.5, 1.5, 3.9, -7.1, -0.4, -4.4, -5.8],
  [4.4, 0.4, 7.2, 0.8, 5.1, 5, 3.2, 2.9],
  [-2.2, 2.2, -3.6, 5, -6.6, 5],
  [-6.6, 3.6, -6.6, 6.4],
]);

export const HEAD_END_GLYPHS: Record<HeadEnd['kind'], string> = {
  recorder: formatGlyph([
    [-7, -6.5, 7, -6.5, 7, -1.3, -7, -1.3, -7, -6.5],
    [-7, 1.3, 7, 1.3, 7, 6.5, -7, 6.5, -7, 1.3],
    [-4.2, -3.9, -3.8, -3.9],
    [-4.2, 3.9, -3.8, 3.9],
  ]),
  switch: formatGlyph([
    [-7, -6, 7, -6, 7, -0.5, -7, -0.5, -7, -6],
    [-4.5, -0.5, -4.5, 6.5],
    [0, -0.5, 0, 6.5],
    [4.5, -0.5, 4.5, 6.5],
  ]),
  riser: formatGlyph([
    [0, -7, 0, 7],
    [-4, -3, 0, -7, 4, -3],
    [-4, 3, 0, 7, 4, 3],
  ]),
};
