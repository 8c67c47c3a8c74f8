import type {
  FilterMode,
  MipmapMode,
  PaintStyle,
  SkCanvas,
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
 * Rasterizes `sample` at `rowCount` rows and enlarges it unsmoothed, by a whole factor, to about
 * `outputHeightPx`. Returns a PNG data URI.
 */
export function renderSample(
  skia: SkiaApi,
  sample: DensitySample,
  rowCount: number,
  outputHeightPx = MAX_ROW_COUNT,
): string {
  const columnCount = Math.round((rowCount * sample.widthMm) / sample.heightMm);
  const enlargement = Math.max(1, Math.round(outputHeightPx / rowCount));

  const captured = createImage(skia, columnCount, rowCount, (canvas) => {
    canvas.scale(columnCount / sample.widthMm, rowCount / sample.heightMm);
    drawSample(skia, canvas, sample);
  });
  const enlarged = createImage(
    skia,
    columnCount * enlargement,
    rowCount * enlargement,
    (canvas) => {
      canvas.scale(enlargement, enlargement);
      canvas.drawImageOptions(captured, 0, 0, NEAREST_FILTER, NO_MIPMAP);
    },
  );
  const base64 = enlarged.encodeToBase64();
  captured.dispose();
  enlarged.dispose();
  return `data:image/png;base64,${base64}`;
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
