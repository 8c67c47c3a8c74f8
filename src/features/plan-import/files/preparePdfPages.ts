import type { ImageServices } from '../../../core/images/imageSource';
import { throwIfAborted, type TaskOptions } from '../../../core/services/timeSlicing';
import type { Framing } from '../preparation/framing';
import { preparePdfPage, type PlanPdf } from './pdfDraft';
import type { PreparedImage } from './planDraft';

/** Renders several pages, each named after the file and its page number. */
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
    // The number comes first, because lists cut long names at the end.
    const name = [`Page ${pageIndex + 1}`, pdf.name].filter(Boolean).join(' · ');
    images.push({ ...image, name });
  }
  return images;
}
