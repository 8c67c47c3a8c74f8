import { createImagePath } from '../services/fileStore';
import type { PickedFile, RasterImage } from '../services/services';
import { createWholeImageLayout } from './imageLayout';
import {
  chooseOutputFormat,
  openImageSource,
  type ImageServices,
  type OutputFormat,
} from './imageSource';
import { writeImage } from './writeImage';

interface StoreImageOptions {
  readonly longestSidePx: number;
  /** By default line art stays PNG, and photographs become JPEG. */
  readonly format?: OutputFormat;
}

/** Stores `file` in the image directory and deletes the picked copy, also on failure. */
export async function storePickedImage(
  services: ImageServices,
  file: Pick<PickedFile, 'path'>,
  { longestSidePx, format }: StoreImageOptions,
): Promise<RasterImage> {
  try {
    const source = await openImageSource(services.fileStore, file.path);
    return await writeImage(services, source, {
      computeLayout: (size) => createWholeImageLayout(size, longestSidePx),
      format: format ?? chooseOutputFormat(source),
      createPath: createImagePath,
    });
  } finally {
    await services.fileStore.deletePath(file.path);
  }
}
