import type { ImageSize } from '../../../core/images/imageLayout';
import {
  chooseOutputFormat,
  openImageSource,
  type ImageServices,
  type ImageSource,
} from '../../../core/images/imageSource';
import { writeImage } from '../../../core/images/writeImage';
import { LIMITS } from '../../../core/model/limits';
import { createTemporaryPath } from '../../../core/services/fileStore';
import { computeFramedLayout } from '../preparation/framedLayout';
import { hasPerspective, isWholeImage, WHOLE_IMAGE, type Framing } from '../preparation/framing';
import type { ImportScope } from './ImportScope';
import { readPhotoMetadata } from './photoMetadata';
import type { PlanDraft, PreparedImage } from './planDraft';

/** EXIF orientations without mirroring: 0° and 180°, then 90° and 270°. */
const LEVEL_ORIENTATIONS = [1, 3];
const SIDEWAYS_ORIENTATIONS = [6, 8];

/** Writes the framed part of `source` to a temporary file in `scope`. */
export async function frameImage(
  services: ImageServices,
  scope: ImportScope,
  source: ImageSource,
  framing: Framing,
  focalLength35Mm?: number,
) {
  const image = await writeImage(services, source, {
    computeLayout: (size) => computeFramedLayout(framing, size, focalLength35Mm),
    format: chooseOutputFormat(source),
    createPath: (extension) => createTemporaryPath(`plan.${extension}`),
  });
  return { ...scope.addFile(image), isStraightened: hasPerspective(framing) || undefined };
}

/** The upright size of `source`, if the platform's image view shows the file as Skia decodes it. */
function findDisplayableSize(
  { format, widthPx, heightPx }: ImageSource,
  orientation = 1,
): ImageSize | undefined {
  if (format !== 'jpeg' || Math.max(widthPx, heightPx) > LIMITS.planImageSidePx) return undefined;
  if (SIDEWAYS_ORIENTATIONS.includes(orientation)) return { widthPx: heightPx, heightPx: widthPx };
  return LEVEL_ORIENTATIONS.includes(orientation) ? { widthPx, heightPx } : undefined;
}

/** A typical photo is its own preview, so that Skia processes it once, with the final framing. */
export async function createImageDraft(
  services: ImageServices,
  scope: ImportScope,
  path: string,
  origin: Pick<PreparedImage, 'source' | 'name'>,
): Promise<PlanDraft> {
  const source = await openImageSource(services.fileStore, path);
  const { focalLength35Mm, orientation } = await readPhotoMetadata(source.headBytes);
  const isPhoto = origin.source === 'photo' || focalLength35Mm !== undefined;
  const fields = { name: origin.name, pageIndex: 0, isPhoto };
  const applyFraming = async (framing: Framing) => ({
    ...origin,
    ...(await frameImage(services, scope, source, framing, focalLength35Mm)),
  });

  const size = findDisplayableSize(source, orientation);
  if (size) {
    // The image loader of iOS appends ".png" to a path that has no extension.
    const preview = { ...size, path: createTemporaryPath('preview.jpg') };
    await services.fileStore.copyFile(path, scope.addFile(preview).path);
    return { ...fields, preview, applyFraming };
  }
  const wholeImage = await applyFraming(WHOLE_IMAGE);
  return {
    ...fields,
    preview: wholeImage,
    applyFraming: async (framing) => (isWholeImage(framing) ? wholeImage : applyFraming(framing)),
  };
}
