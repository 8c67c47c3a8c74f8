import { createWholeImageLayout, type ImageSize } from './imageLayout';
import {
  chooseOutputFormat,
  openImageSource,
  readDecodableBase64,
  type ImageServices,
} from './imageSource';
import { transformImage } from './transformImage';

/** Embeds a stored image, re-encoding it only when it exceeds `longestSidePx`. */
export async function createImageDataUri(
  services: ImageServices,
  path: string,
  longestSidePx: number,
): Promise<ImageSize & { readonly dataUri: string }> {
  const source = await openImageSource(services.fileStore, path);
  const sourceBase64 = await readDecodableBase64(services, source);
  const format = chooseOutputFormat(source);
  const isUsableAsStored =
    source.format === format && Math.max(source.widthPx, source.heightPx) <= longestSidePx;

  const { base64, widthPx, heightPx } = isUsableAsStored
    ? { ...source, base64: sourceBase64 }
    : transformImage(services.skia, sourceBase64, {
        computeLayout: (size) => createWholeImageLayout(size, longestSidePx),
        format,
      });
  return { dataUri: `data:image/${format};base64,${base64}`, widthPx, heightPx };
}
