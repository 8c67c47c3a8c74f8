import { createReader } from 'exifreader/core';
import { heic, jpeg, webp } from 'exifreader/formats';
import { FocalLengthIn35mmFilm, Orientation } from 'exifreader/tags/exif';

const exifReader = createReader({
  formats: [jpeg, heic, webp],
  tags: [FocalLengthIn35mmFilm, Orientation],
});

/** EXIF values. Each is undefined where the file states none that is readable. */
export interface PhotoMetadata {
  readonly focalLength35Mm?: number;
  readonly orientation?: number;
}

/** EXIF writes 0 for "unknown". */
function getKnownNumber(value: unknown): number | undefined {
  return typeof value === 'number' && value > 0 ? value : undefined;
}

export async function readPhotoMetadata(headBytes: Uint8Array): Promise<PhotoMetadata> {
  const tags = await exifReader.load(headBytes).catch(() => undefined);
  return {
    focalLength35Mm: getKnownNumber(tags?.exif?.FocalLengthIn35mmFilm?.value),
    orientation: getKnownNumber(tags?.exif?.Orientation?.value),
  };
}
