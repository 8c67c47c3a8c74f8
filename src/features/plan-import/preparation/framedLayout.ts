import { computeUnitSquareHomography, mapQuad, type Quad } from '../../../core/geometry/homography';
import { computeDistance } from '../../../core/geometry/point';
import { limitImageSize, type ImageLayout, type ImageSize } from '../../../core/images/imageLayout';
import { LIMITS } from '../../../core/model/limits';
import { computeSourceCorners, scaleCorners, type Framing } from './framing';

/** The main camera of most phones. */
const DEFAULT_FOCAL_LENGTH_35_MM = 26;
const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);

/**
 * The width divided by the height of the rectangle that a pinhole camera sees as `corners`. Without
 * the camera's intrinsics, the homography's first two columns are the rectangle's sides in space.
 */
export function estimateAspectRatio(
  corners: Quad,
  { widthPx, heightPx }: ImageSize,
  focalLength35Mm = DEFAULT_FOCAL_LENGTH_35_MM,
): number {
  const focalLengthPx = (focalLength35Mm / FULL_FRAME_DIAGONAL_MM) * Math.hypot(widthPx, heightPx);
  const [widthX, heightX, , widthY, heightY, , widthZ, heightZ] = computeUnitSquareHomography(
    mapQuad(corners, ({ x, y }) => ({
      x: (x - widthPx / 2) / focalLengthPx,
      y: (y - heightPx / 2) / focalLengthPx,
    })),
  );
  return Math.hypot(widthX, widthY, widthZ) / Math.hypot(heightX, heightY, heightZ);
}

/** No side of the output is longer than the longer of its two edges in the source. */
export function computeFramedLayout(
  framing: Framing,
  source: ImageSize,
  focalLength35Mm?: number,
): ImageLayout {
  // Whole pixels let an unscaled crop be copied instead of resampled.
  const corners = mapQuad(scaleCorners(computeSourceCorners(framing), source), ({ x, y }) => ({
    x: Math.round(x),
    y: Math.round(y),
  }));
  const [a, b, c, d] = corners;
  const aspectRatio = estimateAspectRatio(corners, source, focalLength35Mm);
  const widthPx = Math.min(
    Math.max(computeDistance(a, b), computeDistance(d, c)),
    Math.max(computeDistance(a, d), computeDistance(b, c)) * aspectRatio,
  );
  const size = { widthPx, heightPx: widthPx / aspectRatio };
  return { ...limitImageSize(size, LIMITS.planImageSidePx), corners };
}
