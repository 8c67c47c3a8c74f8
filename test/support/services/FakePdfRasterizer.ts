import { writeBytes } from '../../../src/core/services/fileBytes';
import { createTemporaryPath, type FileStore } from '../../../src/core/services/fileStore';
import type { OpenPdfResult, PageSize, PdfRasterizer } from '../../../src/core/services/services';
import { createImage } from '../data/testImages';

/** Opens any path as a document with `pageSizes`, and renders its pages as blank JPEGs. */
export class FakePdfRasterizer implements PdfRasterizer {
  status: OpenPdfResult['status'] = 'opened';
  pageSizes: PageSize[] = [{ widthPt: 842, heightPt: 595 }];
  openDocumentCount = 0;

  constructor(private readonly fileStore: FileStore) {}

  async openPdf(): Promise<OpenPdfResult> {
    if (this.status !== 'opened') return { status: this.status };
    this.openDocumentCount += 1;
    return {
      status: 'opened',
      document: {
        pageCount: this.pageSizes.length,
        getPageSize: async (pageIndex) => this.pageSizes[pageIndex],
        renderPage: (pageIndex, longestSidePx) => this.renderPage(pageIndex, longestSidePx),
        close: async () => {
          this.openDocumentCount -= 1;
        },
      },
    };
  }

  private async renderPage(pageIndex: number, longestSidePx: number) {
    const { widthPt, heightPt } = this.pageSizes[pageIndex];
    const scale = longestSidePx / Math.max(widthPt, heightPt);
    const size = { widthPx: Math.round(widthPt * scale), heightPx: Math.round(heightPt * scale) };
    const path = createTemporaryPath('page.jpg');
    await writeBytes(this.fileStore, path, await createImage({ ...size, format: 'jpeg' }));
    return { path, ...size };
  }
}
