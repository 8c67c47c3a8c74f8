import type { ImageServices } from '../../../core/images/imageSource';
import { throwIfAborted, type TaskOptions } from '../../../core/services/timeSlicing';
import type { Framing } from '../preparation/framing';
import { preparePdfPage, type PlanPdf } from './pdfDraft';
import type { PreparedImage } from './planDraft';

/** Renders several pages, each named after its page number. */
export async function preparePdfPages(
  services: ImageServices,
  pdf: PlanPdf,
  pageIndexes: readonly number[],
  getFraming: (pageIndex: number) => Framing,
  { signal, onProgress }: TaskOptions,
): Promise<PreparedImage[]> {
  const images: PreparedImage[] = [];
  for (const pageIndex of pageIndexes) {
    onProgress?.(images.length / pageIndexes.length);
    const image = await preparePdfPage(services, pdf, pageIndex, getFraming(pageIndex));
    throwIfAborted(signal);
    images.push({ ...image, name: `Page ${pageIndex + 1}` });
  }
  return images;
}
