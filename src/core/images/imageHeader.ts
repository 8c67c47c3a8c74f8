import { imageDimensionsFromData } from 'image-dimensions';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp', 'heic'] as const;

/** Sizes are as stored, before any EXIF rotation. */
export interface ImageHeader {
  readonly format: (typeof SUPPORTED_FORMATS)[number];
  readonly widthPx: number;
  readonly heightPx: number;
}

/** What proves that a file is whole: a minimum size, and bytes that must occur after it. */
export interface ImageEnding {
  readonly minOffset: number;
  readonly marker?: readonly number[];
}

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const RIFF_HEADER_BYTES = 8;

/** `bytes` may be just the start of the file. Returns undefined for any other format. */
export function parseImageHeader(bytes: Uint8Array): ImageHeader | undefined {
  const dimensions = imageDimensionsFromData(bytes);
  const format = SUPPORTED_FORMATS.find((candidate) => candidate === dimensions?.type);
  if (!format || !dimensions?.width || !dimensions.height) return undefined;
  return { format, widthPx: dimensions.width, heightPx: dimensions.height };
}

/** Skips the metadata segments, whose embedded thumbnail has an end marker of its own. */
function findJpegScanOffset(view: DataView): number {
  let offset = 2;
  while (offset + 4 <= view.byteLength && view.getUint8(offset + 1) !== JPEG_START_OF_SCAN) {
    const isMarker = view.getUint8(offset) === 0xff && view.getUint8(offset + 1) !== 0xff;
    offset += isMarker ? 2 + view.getUint16(offset + 2) : 1;
  }
  return offset;
}

export function getImageEnding({ format }: ImageHeader, bytes: Uint8Array): ImageEnding {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  switch (format) {
    case 'jpeg':
      return { minOffset: findJpegScanOffset(view), marker: JPEG_END_OF_IMAGE };
    case 'png':
      return { minOffset: 0, marker: PNG_END_CHUNK };
    case 'webp':
      return { minOffset: RIFF_HEADER_BYTES + view.getUint32(4, true) };
    case 'heic':
      // The platform's decoder rejects a truncated file.
      return { minOffset: 0 };
  }
}

/** Searches backwards, since a marker is usually last; motion photos append a video to it. */
export function hasMarker(bytes: Uint8Array, marker: readonly number[]): boolean {
  for (let offset = bytes.length - marker.length; offset >= 0; offset--) {
    if (
      bytes[offset] === marker[0] &&
      marker.every((byte, index) => bytes[offset + index] === byte)
    ) {
      return true;
    }
  }
  return false;
}
