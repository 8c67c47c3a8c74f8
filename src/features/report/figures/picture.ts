import type { PageSize } from '../../../core/services/services';
import type { Column } from '../html/blocks';
import type { ReportContext } from '../reportContext';

/** The image at `path`, as large as fits `maxSize`; undefined when the file is missing. */
export function createPicture(
  { images, imageRegistry }: ReportContext,
  path: string,
  maxSize: PageSize,
  className = '',
): Column | undefined {
  const image = images.get(path);
  if (!image) return undefined;
  const scale = Math.min(maxSize.widthPt / image.widthPx, maxSize.heightPt / image.heightPx);
  const widthPt = image.widthPx * scale;
  const heightPt = image.heightPx * scale;
  const html =
    `<svg class="${className}" style="width:${widthPt}pt;height:${heightPt}pt" viewBox="0 0 ${widthPt} ${heightPt}">` +
    `${imageRegistry.renderImage(path, widthPt, heightPt)}</svg>`;
  return { block: { html, heightPt }, widthPt };
}
