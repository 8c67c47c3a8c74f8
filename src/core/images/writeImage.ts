import type { RasterImage } from '../services/services';
import { readDecodableBase64, type ImageServices, type ImageSource } from './imageSource';
import { transformImage, type ImageTransform } from './transformImage';

const FILE_EXTENSIONS = { jpeg: 'jpg', png: 'png' };

interface WriteImageOptions extends ImageTransform {
  readonly createPath: (extension: string) => string;
}

/** Writes the transformed `source` to a new file. A failed write leaves no partial file. */
export async function writeImage(
  services: ImageServices,
  source: ImageSource,
  { createPath, ...transform }: WriteImageOptions,
): Promise<RasterImage> {
  const sourceBase64 = await readDecodableBase64(services, source);
  const { base64, widthPx, heightPx } = transformImage(services.skia, sourceBase64, transform);
  const path = createPath(FILE_EXTENSIONS[transform.format]);
  try {
    await services.fileStore.writeBase64(path, base64);
  } catch (error) {
    await services.fileStore.deletePath(path);
    throw error;
  }
  return { path, widthPx, heightPx };
}
