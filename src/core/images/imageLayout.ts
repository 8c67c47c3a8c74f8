import { createRectangleQuad, type Quad } from '../geometry/homography';

export interface ImageSize {
  readonly widthPx: number;
  readonly heightPx: number;
}

/** The output's size, and the positions in the upright source that become its corners. */
export interface ImageLayout extends ImageSize {
  readonly corners: Quad;
}

/** Shrinks a size to `longestSidePx` and rounds it. It is never enlarged. */
export function limitImageSize({ widthPx, heightPx }: ImageSize, longestSidePx: number): ImageSize {
  const scale = Math.min(1, longestSidePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}

export function createWholeImageLayout(source: ImageSize, longestSidePx: number): ImageLayout {
  return {
    ...limitImageSize(source, longestSidePx),
    corners: createRectangleQuad(source.widthPx, source.heightPx),
  };
}
