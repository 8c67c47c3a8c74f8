import { discardFiles } from '../../../core/database/fileCleanup';
import type { PageSize, RasterImage, Services } from '../../../core/services/services';

/** An open PDF whose pages are rendered on demand, each size once. */
export interface PdfPages {
  readonly pageCount: number;
  /** All pages of a report have the same size. */
  readonly pageSize: PageSize;
  getPageImage(pageIndex: number, longestSidePx: number): Promise<RasterImage>;
  /** Closes the document and deletes the rendered images. Never rejects. */
  close(): Promise<void>;
}

export async function openPdfPages(
  { pdfRasterizer, fileStore }: Pick<Services, 'pdfRasterizer' | 'fileStore'>,
  pdfPath: string,
): Promise<PdfPages> {
  const result = await pdfRasterizer.openPdf(pdfPath);
  if (result.status !== 'opened') throw new Error(`pdfPath ${pdfPath} is ${result.status}`);
  const { document } = result;
  const imagesByKey = new Map<string, Promise<RasterImage>>();

  function getPageImage(pageIndex: number, longestSidePx: number) {
    const key = `${pageIndex}:${longestSidePx}`;
    let image = imagesByKey.get(key);
    if (!image) {
      image = document.renderPage(pageIndex, longestSidePx);
      imagesByKey.set(key, image);
      // Forgetting a failure lets the next request try again.
      image.catch(() => imagesByKey.delete(key));
    }
    return image;
  }

  async function closePages() {
    const results = await Promise.allSettled(imagesByKey.values());
    const paths = results.flatMap((image) =>
      image.status === 'fulfilled' ? image.value.path : [],
    );
    await Promise.allSettled([document.close(), discardFiles(fileStore, paths)]);
  }

  try {
    return {
      pageCount: document.pageCount,
      pageSize: await document.getPageSize(0),
      getPageImage,
      close: closePages,
    };
  } catch (error) {
    await closePages();
    throw error;
  }
}
