import type { SkiaApi } from '../../../src/core/services/services';

let skiaPromise: Promise<SkiaApi> | undefined;

async function initializeSkia(): Promise<SkiaApi> {
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await require('canvaskit-wasm/full')());
}

/** The real Skia API, loaded on demand. Only CanvasKit's full build encodes JPEG. */
export function loadSkia(): Promise<SkiaApi> {
  return (skiaPromise ??= initializeSkia());
}
