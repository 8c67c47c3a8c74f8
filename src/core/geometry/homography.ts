import type { Point } from './point';

/** A projective transform as a row-major 3 × 3 matrix, the layout that Skia takes. */
export type Homography = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

/** Top left, top right, bottom right, bottom left. */
export type Quad = readonly [Point, Point, Point, Point];

export function createRectangleQuad(width: number, height: number): Quad {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export function mapQuad(
  [a, b, c, d]: Quad,
  mapPoint: (point: Point, index: number) => Point,
): Quad {
  return [mapPoint(a, 0), mapPoint(b, 1), mapPoint(c, 2), mapPoint(d, 3)];
}

export function applyHomography([a, b, c, d, e, f, g, h, i]: Homography, { x, y }: Point): Point {
  const weight = g * x + h * y + i;
  return { x: (a * x + b * y + c) / weight, y: (d * x + e * y + f) / weight };
}

/** Maps the unit square onto `quad`, which must be convex. */
export function computeUnitSquareHomography([p0, p1, p2, p3]: Quad): Homography {
  const skew = { x: p0.x - p1.x + p2.x - p3.x, y: p0.y - p1.y + p2.y - p3.y };
  const right = { x: p1.x - p2.x, y: p1.y - p2.y };
  const bottom = { x: p3.x - p2.x, y: p3.y - p2.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skew.x * bottom.y - bottom.x * skew.y) / determinant;
  const h = (right.x * skew.y - skew.x * right.y) / determinant;
  // prettier-ignore
  return [
    p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x,
    p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y,
    g, h, 1,
  ];
}

/** Maps `quad` onto the rectangle from the origin to (`width`, `height`). */
export function computeRectifyingHomography(quad: Quad, width: number, height: number): Homography {
  const [a, b, c, d, e, f, g, h, i] = computeUnitSquareHomography(quad);
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  const scaleX = width / determinant;
  const scaleY = height / determinant;
  // The inverse matrix, with its first two rows scaled.
  // prettier-ignore
  return [
    (e * i - f * h) * scaleX, (c * h - b * i) * scaleX, (b * f - c * e) * scaleX,
    (f * g - d * i) * scaleY, (a * i - c * g) * scaleY, (c * d - a * f) * scaleY,
    (d * h - e * g) / determinant, (b * g - a * h) / determinant, (a * e - b * d) / determinant,
  ];
}
