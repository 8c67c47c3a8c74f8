import type {
  FilterMode,
  MipmapMode,
  PaintStyle,
  SkCanvas,
  SkImage,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import { clampNumber } from '../../../core/geometry/clamp';
import type { SkiaApi } from '../../../core/services/services';
import type { DensitySample } from './densitySamples';

// Importing Skia's enums as values would load its native module.
const FILL_STYLE: PaintStyle = 0;
const STROKE_STYLE: PaintStyle = 1;
const ROUND_CAP: StrokeCap = 1;
const ROUND_JOIN: StrokeJoin = 1;
const NEAREST_FILTER: FilterMode = 0;
const NO_MIPMAP: MipmapMode = 0;

const MAX_ROW_COUNT = 320;

/** The number of pixel rows that a camera puts on `sample`, up to what the output can show. */
export function countSampleRows(sample: DensitySample, densityPxPerM: number): number {
  return clampNumber(Math.round((sample.heightMm / 1000) * densityPxPerM), 1, MAX_ROW_COUNT);
}

/**
 * Rasterizes `sample` at `rowCount` rows and enlarges it unsmoothed, by a whole factor, to at most
 * `outputHeightPx`. Returns a PNG data URI.
 */
export function renderSample(
  skia: SkiaApi,
  sample: DensitySample,
  rowCount: number,
  outputHeightPx = MAX_ROW_COUNT,
): string {
  const columnCount = Math.round((rowCount * sample.widthMm) / sample.heightMm);
  const enlargement = Math.floor(outputHeightPx / rowCount);

  const captured = createImage(skia, columnCount, rowCount, (canvas) => {
    canvas.scale(columnCount / sample.widthMm, rowCount / sample.heightMm);
    drawSample(skia, canvas, sample);
  });
  const image = enlargement > 1 ? enlargeImage(skia, captured, enlargement) : captured;
  const base64 = image.encodeToBase64();
  image.dispose();
  return `data:image/png;base64,${base64}`;
}

/** Disposes of `image`. */
function enlargeImage(skia: SkiaApi, image: SkImage, factor: number): SkImage {
  const enlarged = createImage(skia, image.width() * factor, image.height() * factor, (canvas) => {
    canvas.scale(factor, factor);
    canvas.drawImageOptions(image, 0, 0, NEAREST_FILTER, NO_MIPMAP);
  });
  image.dispose();
  return enlarged;
}

function createImage(
  skia: SkiaApi,
  widthPx: number,
  heightPx: number,
  draw: (canvas: SkCanvas) => void,
) {
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error(`Surface.Make failed for widthPx ${widthPx}, heightPx ${heightPx}`);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

function drawSample(skia: SkiaApi, canvas: SkCanvas, sample: DensitySample): void {
  canvas.clear(skia.Color(sample.backgroundColor));
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(ROUND_CAP);
  paint.setStrokeJoin(ROUND_JOIN);
  for (const shape of sample.shapes) {
    const path = skia.Path.MakeFromSVGString(shape.path);
    if (!path) throw new Error(`path is not valid SVG path data: ${shape.path}`);
    paint.setColor(skia.Color(shape.color));
    paint.setStyle(shape.strokeWidthMm ? STROKE_STYLE : FILL_STYLE);
    paint.setStrokeWidth(shape.strokeWidthMm ?? 0);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}
