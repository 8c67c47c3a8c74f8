import { createReader } from 'exifreader/core';
import { heic, jpeg, webp } from 'exifreader/formats';
import { FocalLengthIn35mmFilm } from 'exifreader/tags/exif';

const exifReader = createReader({ formats: [jpeg, heic, webp], tags: [FocalLengthIn35mmFilm] });

/** The 35 mm equivalent from a photo's EXIF data, if `headBytes` states a readable one. */
export async function readFocalLength35Mm(headBytes: Uint8Array): Promise<number | undefined> {
  const tags = await exifReader.load(headBytes).catch(() => undefined);
  const value = tags?.exif?.FocalLengthIn35mmFilm?.value;
  // EXIF writes 0 for "unknown".
  return typeof value === 'number' && value > 0 ? value : undefined;
}
