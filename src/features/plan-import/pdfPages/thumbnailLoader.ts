import { createSerialQueue } from '../../../core/services/serialQueue';
import { renderPdfPage, type PlanPdf } from '../files/pdfDraft';

const THUMBNAIL_SIDE_PX = 512;

export type Thumbnail = { readonly path: string } | 'failed';

/** Resolves to undefined if `signal` was aborted before the page's turn came. */
export type ThumbnailLoader = (
  pageIndex: number,
  signal: AbortSignal,
) => Promise<Thumbnail | undefined>;

/**
 * Renders each page once, one at a time. Pages that were scrolled past are skipped, and a chosen
 * page waits for one thumbnail at most.
 */
export function createThumbnailLoader(pdf: PlanPdf): ThumbnailLoader {
  const thumbnails = new Map<number, Thumbnail>();
  const enqueue = createSerialQueue();

  return async (pageIndex, signal) =>
    thumbnails.get(pageIndex) ??
    enqueue(async () => {
      if (signal.aborted) return undefined;
      const thumbnail =
        thumbnails.get(pageIndex) ??
        (await renderPdfPage(pdf, pageIndex, THUMBNAIL_SIDE_PX).catch(() => 'failed' as const));
      thumbnails.set(pageIndex, thumbnail);
      return thumbnail;
    });
}
