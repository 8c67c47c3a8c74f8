import { LIMITS } from '../model/limits';
import { UserFacingError } from '../model/userFacingError';
import { readBytes } from '../services/fileBytes';
import type { FileStore } from '../services/fileStore';
import type { Services } from '../services/services';
import {
  DamagedImageError,
  ImageConversionError,
  OversizedImageError,
  UnsupportedImageError,
} from './imageErrors';
import {
  getImageEnding,
  hasMarker,
  parseImageHeader,
  type ImageEnding,
  type ImageHeader,
} from './imageHeader';

export type ImageServices = Pick<Services, 'fileStore' | 'skia' | 'imageConverter'>;
export type OutputFormat = 'jpeg' | 'png';

/** Skia decodes at full size, 4 bytes per pixel. Larger images are downsampled by the platform. */
const MAX_DECODED_PIXEL_COUNT = 25_000_000;
/** Skia receives a file as one base64 string. */
const MAX_DECODED_FILE_BYTES = 40_000_000;
/** The second length reaches past the depth maps that some cameras store before the header. */
const HEAD_LENGTHS_BYTES = [128_000, 4_000_000];
const TAIL_LENGTH_BYTES = 1000;
const SCAN_CHUNK_BYTES = 500_000;
/** A PNG above this is a photograph, which JPEG stores far smaller. */
const MAX_LINE_ART_BYTES_PER_PIXEL = 1;

/** An image file that has passed every check that needs no decoding. */
export interface ImageSource extends ImageHeader {
  readonly path: string;
  readonly sizeBytes: number;
  /** The start of the file, which holds its metadata. */
  readonly headBytes: Uint8Array;
}

async function hasEnding(
  fileStore: FileStore,
  { path, sizeBytes }: ImageSource,
  { minOffset, marker }: ImageEnding,
): Promise<boolean> {
  if (!marker) return sizeBytes >= minOffset;
  let chunkLength = TAIL_LENGTH_BYTES;
  let endOffset = sizeBytes;
  while (endOffset - minOffset >= marker.length) {
    const offset = Math.max(minOffset, endOffset - chunkLength);
    const chunk = await readBytes(fileStore, path, { offset, length: endOffset - offset });
    if (hasMarker(chunk, marker)) return true;
    endOffset = offset + marker.length - 1;
    chunkLength = SCAN_CHUNK_BYTES;
  }
  return false;
}

/** Reads only the two ends of an intact file. Rejects what is no image, too large or truncated. */
export async function openImageSource(fileStore: FileStore, path: string): Promise<ImageSource> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  if (!sizeBytes) throw new UnsupportedImageError(path);

  for (const headLength of HEAD_LENGTHS_BYTES) {
    const range = { offset: 0, length: Math.min(sizeBytes, headLength) };
    const headBytes = await readBytes(fileStore, path, range);
    const header = parseImageHeader(headBytes);
    if (!header) continue;

    const pixelCount = header.widthPx * header.heightPx;
    if (pixelCount > LIMITS.imagePixelCount) throw new OversizedImageError(pixelCount);
    const source = { ...header, path, sizeBytes, headBytes };
    if (await hasEnding(fileStore, source, getImageEnding(header, headBytes))) return source;
    throw new DamagedImageError(`the ${header.format} file at path ${path} is truncated`);
  }
  throw new UnsupportedImageError(path);
}

/** The longest side at which an image of this aspect ratio can be decoded safely. */
export function computeMaxDecodedSidePx(width: number, height: number): number {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  // Two pixels less on the short side leave room for a renderer that rounds up.
  return Math.floor(Math.sqrt(MAX_DECODED_PIXEL_COUNT * aspectRatio) - 2 * aspectRatio);
}

/** Reads `source` as base64 that Skia can decode, converting it first where necessary. */
export async function readDecodableBase64(
  { fileStore, imageConverter }: ImageServices,
  { path, format, widthPx, heightPx, sizeBytes }: ImageSource,
): Promise<string> {
  const isDecodable =
    format !== 'heic' &&
    widthPx * heightPx <= MAX_DECODED_PIXEL_COUNT &&
    sizeBytes <= MAX_DECODED_FILE_BYTES;
  if (isDecodable) return fileStore.readBase64(path);

  const longestSidePx = Math.min(
    Math.max(widthPx, heightPx),
    computeMaxDecodedSidePx(widthPx, heightPx),
  );
  const convertedPath = await imageConverter.convertImage(path, longestSidePx).catch((error) => {
    throw error instanceof UserFacingError ? error : new ImageConversionError(path, error);
  });
  try {
    return await fileStore.readBase64(convertedPath);
  } finally {
    await fileStore.deletePath(convertedPath);
  }
}

export function chooseOutputFormat(source: ImageSource): OutputFormat {
  const bytesPerPixel = source.sizeBytes / (source.widthPx * source.heightPx);
  return source.format === 'png' && bytesPerPixel <= MAX_LINE_ART_BYTES_PER_PIXEL ? 'png' : 'jpeg';
}
