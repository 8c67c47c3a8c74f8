import {
  chooseOutputFormat,
  openImageSource,
  type ImageServices,
} from '../../../core/images/imageSource';
import { writeImage } from '../../../core/images/writeImage';
import { createTemporaryPath } from '../../../core/services/fileStore';
import { computeFramedLayout } from '../preparation/framedLayout';
import { hasPerspective, WHOLE_IMAGE, type Framing } from '../preparation/framing';
import { readFocalLength35Mm } from './focalLength';
import type { ImportScope } from './ImportScope';
import type { PlanDraft, PreparedImage } from './planDraft';

type ImageOrigin = Pick<PreparedImage, 'source' | 'name'>;

/** Writes the framed part of the image at `path` to a temporary file in `scope`. */
export async function frameImage(
  services: ImageServices,
  scope: ImportScope,
  path: string,
  framing: Framing,
) {
  const source = await openImageSource(services.fileStore, path);
  const isStraightened = hasPerspective(framing) || undefined;
  const focalLength35Mm = isStraightened && (await readFocalLength35Mm(source.headBytes));
  const image = await writeImage(services, source, {
    computeLayout: (size) => computeFramedLayout(framing, size, focalLength35Mm),
    format: chooseOutputFormat(source),
    createPath: (extension) => createTemporaryPath(`plan.${extension}`),
  });
  return { ...scope.addFile(image), isStraightened };
}

export async function createImageDraft(
  services: ImageServices,
  scope: ImportScope,
  path: string,
  origin: ImageOrigin,
): Promise<PlanDraft> {
  const applyFraming = async (framing: Framing) => ({
    ...origin,
    ...(await frameImage(services, scope, path, framing)),
  });
  return { wholeImage: await applyFraming(WHOLE_IMAGE), applyFraming };
}
