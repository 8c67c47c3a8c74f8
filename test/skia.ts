import type { SkiaApi } from '../src/core/services/services';

let skiaPromise: Promise<SkiaApi> | undefined;

async function initializeSkia(): Promise<SkiaApi> {
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await require('canvaskit-wasm/full')());
}

/** The real Skia API, loaded on demand. Only CanvasKit's full build encodes JPEG. */
export function loadSkia(): Promise<SkiaApi> {
  return (skiaPromise ??= initializeSkia());
}

/** The values of Skia's `ImageFormat`. */
const IMAGE_FORMATS = { jpeg: 3, png: 4 };

/** The bytes of a white image file. */
export async function createBlankImage({
  widthPx = 800,
  heightPx = 600,
  format = 'png' as keyof typeof IMAGE_FORMATS,
} = {}): Promise<Uint8Array> {
  const skia = await loadSkia();
  const surface = skia.Surface.Make(widthPx, heightPx)!;
  surface.getCanvas().clear(skia.Color('white'));
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(IMAGE_FORMATS[format], 90);
  image.dispose();
  surface.dispose();
  return bytes;
}
