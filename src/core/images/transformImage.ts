import type { FilterMode, ImageFormat, MipmapMode } from '@shopify/react-native-skia';
import { computeRectifyingHomography, type Homography } from '../geometry/homography';
import type { SkiaApi } from '../services/services';
import { DamagedImageError } from './imageErrors';
import type { ImageLayout, ImageSize } from './imageLayout';
import type { OutputFormat } from './imageSource';

// Importing Skia's enums as values would load its native module, so the types check these numbers.
const NEAREST_FILTER: FilterMode.Nearest = 0;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;
const SKIA_FORMATS: { jpeg: ImageFormat.JPEG; png: ImageFormat.PNG } = { jpeg: 3, png: 4 };

export const JPEG_QUALITY = 90;

export interface ImageTransform {
  /** Receives the size of the decoded image, with its EXIF orientation applied. */
  readonly computeLayout: (source: ImageSize) => ImageLayout;
  readonly format: OutputFormat;
}

export interface EncodedImage extends ImageSize {
  readonly base64: string;
}

/** True for an unscaled crop or quarter turn, where interpolation costs time and changes nothing. */
function isPixelAligned(homography: Homography): boolean {
  return homography.every((value) => Math.abs(value - Math.round(value)) < 1e-9);
}

/**
 * Decodes an image upright, crops, rotates, straightens and scales it in one draw onto white, and
 * encodes it without metadata. Blocks the JavaScript thread.
 */
export function transformImage(
  skia: SkiaApi,
  sourceBase64: string,
  { computeLayout, format }: ImageTransform,
): EncodedImage {
  const resources: { dispose(): void }[] = [];
  const trackResource = <Resource extends { dispose(): void }>(resource: Resource) => {
    resources.push(resource);
    return resource;
  };

  try {
    const source = skia.Image.MakeImageFromEncoded(
      trackResource(skia.Data.fromBase64(sourceBase64)),
    );
    if (!source) throw new DamagedImageError('MakeImageFromEncoded returned null');
    trackResource(source);
    const { widthPx, heightPx, corners } = computeLayout({
      widthPx: source.width(),
      heightPx: source.height(),
    });

    const surface = skia.Surface.Make(widthPx, heightPx);
    if (!surface) throw new Error(`Surface.Make failed for ${widthPx} × ${heightPx} px`);
    const canvas = trackResource(surface).getCanvas();
    canvas.clear(skia.Color('#FFFFFF'));
    const homography = computeRectifyingHomography(corners, widthPx, heightPx);
    canvas.concat([...homography]);
    const filter = isPixelAligned(homography) ? NEAREST_FILTER : LINEAR_FILTER;
    // Without mipmaps, thin lines vanish when downscaling.
    canvas.drawImageOptions(source, 0, 0, filter, NEAREST_MIPMAP);

    const output = trackResource(surface.makeImageSnapshot());
    return { base64: output.encodeToBase64(SKIA_FORMATS[format], JPEG_QUALITY), widthPx, heightPx };
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}
