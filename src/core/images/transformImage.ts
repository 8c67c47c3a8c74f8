import type { FilterMode, ImageFormat, MipmapMode } from '@shopify/react-native-skia';
import { computeRectifyingHomography } from '../geometry/homography';
import type { SkiaApi } from '../services/services';
import { DamagedImageError } from './imageErrors';
import type { ImageLayout, ImageSize } from './imageLayout';
import type { OutputFormat } from './imageSource';

// Importing Skia's enums as values would load its native module, so the types check these numbers.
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
  const track = <Resource extends { dispose(): void }>(resource: Resource) => {
    resources.push(resource);
    return resource;
  };

  try {
    const source = skia.Image.MakeImageFromEncoded(track(skia.Data.fromBase64(sourceBase64)));
    if (!source) throw new DamagedImageError('MakeImageFromEncoded returned null');
    track(source);
    const { widthPx, heightPx, corners } = computeLayout({
      widthPx: source.width(),
      heightPx: source.height(),
    });

    const surface = skia.Surface.Make(widthPx, heightPx);
    if (!surface) throw new Error(`Surface.Make failed for ${widthPx} × ${heightPx} px`);
    const canvas = track(surface).getCanvas();
    canvas.clear(skia.Color('#FFFFFF'));
    canvas.concat([...computeRectifyingHomography(corners, widthPx, heightPx)]);
    // Without mipmaps, thin lines vanish when downscaling.
    canvas.drawImageOptions(source, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP);

    const output = track(surface.makeImageSnapshot());
    return { base64: output.encodeToBase64(SKIA_FORMATS[format], JPEG_QUALITY), widthPx, heightPx };
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}
