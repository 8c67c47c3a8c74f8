import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../../../src/core/geometry/point';
import { loadSkia } from '../services/skia';

/** The values of Skia's `ImageFormat`. */
const IMAGE_FORMATS = { jpeg: 3, png: 4, webp: 6 };
const RGBA_8888 = 4;
const UNPREMULTIPLIED = 3;

export const DOT_COLORS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255] };

export interface Painter {
  readonly canvas: SkCanvas;
  drawDot(point: Point, color: string, radiusPx?: number): void;
  drawLine(start: Point, end: Point, widthPx: number): void;
}

/** The bytes of an image that `draw` paints on `background`. */
export async function createImage(
  { widthPx = 800, heightPx = 600, format = 'png', background = 'white' } = {},
  draw: (painter: Painter) => void = () => {},
): Promise<Uint8Array> {
  const skia = await loadSkia();
  const surface = skia.Surface.Make(widthPx, heightPx)!;
  const canvas = surface.getCanvas();
  const paint = skia.Paint();
  canvas.clear(skia.Color(background));
  draw({
    canvas,
    drawDot({ x, y }, color, radiusPx = 12) {
      paint.setColor(skia.Color(color));
      canvas.drawCircle(x, y, radiusPx, paint);
    },
    drawLine(start, end, widthPx) {
      paint.setColor(skia.Color('black'));
      paint.setStrokeWidth(widthPx);
      canvas.drawLine(start.x, start.y, end.x, end.y, paint);
    },
  });
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(IMAGE_FORMATS[format], 90);
  [image, paint, surface].forEach((resource) => resource.dispose());
  return bytes;
}

export async function decodeImage(bytes: Uint8Array) {
  const skia = await loadSkia();
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes))!;
  const [width, height] = [image.width(), image.height()];
  const info = { width, height, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED };
  const pixels = image.readPixels(0, 0, info) as Uint8Array;
  image.dispose();

  const getPixel = (x: number, y: number) =>
    Array.from(pixels.subarray((y * width + x) * 4, (y * width + x + 1) * 4));

  /** The centroid of the pixels that are close to this colour. */
  const findDot = ([red, green, blue]: number[]): Point => {
    const sum = { x: 0, y: 0, count: 0 };
    for (let index = 0; index < width * height; index++) {
      const offset = index * 4;
      const difference =
        Math.abs(pixels[offset] - red) +
        Math.abs(pixels[offset + 1] - green) +
        Math.abs(pixels[offset + 2] - blue);
      if (difference > 120) continue;
      sum.x += (index % width) + 0.5;
      sum.y += Math.floor(index / width) + 0.5;
      sum.count += 1;
    }
    return { x: sum.x / sum.count, y: sum.y / sum.count };
  };
  return { widthPx: width, heightPx: height, pixels, getPixel, findDot };
}

const TIFF_TYPES = { ascii: 2, short: 3, long: 4 };

/** Adds an EXIF segment with these tags and a GPS directory to a JPEG. */
export function addExif(
  jpeg: Uint8Array,
  { orientation = 1, focalLength35Mm = 0 } = {},
): Uint8Array {
  const tiff = Buffer.alloc(86);
  const writeDirectory = (
    offset: number,
    entries: [tag: number, type: number, value: number][],
  ) => {
    tiff.writeUInt16LE(entries.length, offset);
    entries.forEach(([tag, type, value], index) => {
      const entryOffset = offset + 2 + index * 12;
      tiff.writeUInt16LE(tag, entryOffset);
      tiff.writeUInt16LE(type, entryOffset + 2);
      tiff.writeUInt32LE(type === TIFF_TYPES.ascii ? 2 : 1, entryOffset + 4);
      tiff.writeUInt32LE(value, entryOffset + 8);
    });
  };
  const [exifOffset, gpsOffset] = [50, 68];
  tiff.write('II*\0\x08', 'latin1');
  writeDirectory(8, [
    [0x0112, TIFF_TYPES.short, orientation],
    [0x8769, TIFF_TYPES.long, exifOffset],
    [0x8825, TIFF_TYPES.long, gpsOffset],
  ]);
  writeDirectory(exifOffset, [[0xa405, TIFF_TYPES.short, focalLength35Mm]]);
  writeDirectory(gpsOffset, [[0x0001, TIFF_TYPES.ascii, 'N'.charCodeAt(0)]]);

  const segmentStart = Buffer.from([0xff, 0xe1, 0, tiff.length + 8]);
  const parts = [
    jpeg.subarray(0, 2),
    segmentStart,
    Buffer.from('Exif\0\0'),
    tiff,
    jpeg.subarray(2),
  ];
  return new Uint8Array(Buffer.concat(parts));
}

/** A PNG header that declares this size, with no pixel data. */
export async function createPngHeader(widthPx: number, heightPx: number): Promise<Uint8Array> {
  const bytes = Buffer.from(await createImage({ widthPx: 1, heightPx: 1 }));
  bytes.writeUInt32BE(widthPx, 16);
  bytes.writeUInt32BE(heightPx, 20);
  return new Uint8Array(bytes);
}
