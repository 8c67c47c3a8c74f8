import { discardFiles } from '../../core/database/fileCleanup';
import {
  DamagedImageError,
  ImageConversionError,
  OversizedImageError,
  UnsupportedImageError,
} from '../../core/images/imageErrors';
import {
  openImageSource,
  type ImageServices,
  type ImageSource,
} from '../../core/images/imageSource';
import { storePickedImage } from '../../core/images/storePickedImage';
import { LIMITS } from '../../core/model/limits';
import { appendBinaryString, convertToBinaryString } from '../../core/services/fileBytes';
import { createImagePath, createTemporaryPath } from '../../core/services/fileStore';
import { createLimitError } from './backupError';
import type { ArchiveFile } from './zip/byteReader';
import type { ZipEntry } from './zip/centralDirectory';
import { readEntry } from './zip/readEntry';

/** Identifies EXIF in JPEG and PNG, and XMP in both. Either can hold a GPS position. */
const METADATA_PATTERN = /Exif\0|eXIf|ns\.adobe\.com/;
const UNREADABLE_IMAGE_ERRORS = [UnsupportedImageError, DamagedImageError, ImageConversionError];

/** True for what the image pipeline writes, which can be stored without another encoding. */
function isNormalized({ format, widthPx, heightPx, headBytes }: ImageSource): boolean {
  return (
    (format === 'jpeg' || format === 'png') &&
    Math.max(widthPx, heightPx) <= LIMITS.planImageSidePx &&
    !METADATA_PATTERN.test(convertToBinaryString(headBytes))
  );
}

async function storeImage(services: ImageServices, temporaryPath: string): Promise<string> {
  const source = await openImageSource(services.fileStore, temporaryPath);
  if (!isNormalized(source)) {
    const options = { longestSidePx: LIMITS.planImageSidePx };
    return (await storePickedImage(services, source, options)).path;
  }
  const path = createImagePath(source.format === 'png' ? 'png' : 'jpg');
  await services.fileStore.moveFile(temporaryPath, path);
  return path;
}

/** Resolves to the stored image's path, or to undefined when the entry is not a readable image. */
export async function extractImage(
  archive: ArchiveFile,
  entry: ZipEntry,
  services: ImageServices,
  onBytesRead: (byteCount: number) => void,
): Promise<string | undefined> {
  const { fileStore } = services;
  const temporaryPath = createTemporaryPath('image');
  try {
    await fileStore.writeBase64(temporaryPath, '');
    await readEntry(archive, entry, async (chunk) => {
      await appendBinaryString(fileStore, temporaryPath, chunk);
      onBytesRead(chunk.length);
    });
    return await storeImage(services, temporaryPath);
  } catch (error) {
    if (UNREADABLE_IMAGE_ERRORS.some((errorClass) => error instanceof errorClass)) return undefined;
    if (!(error instanceof OversizedImageError)) throw error;
    throw createLimitError(
      `${entry.name}: ${error.message}`,
      `An image in it is over the limit of ${LIMITS.imagePixelCount / 1_000_000} megapixels.`,
    );
  } finally {
    await discardFiles(fileStore, [temporaryPath]);
  }
}
