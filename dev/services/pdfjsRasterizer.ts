import type { PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { createTemporaryPath } from '../../src/core/services/fileStore';
import type { PdfDocument, PdfRasterizer } from '../../src/core/services/services';
import type { BrowserFileStore } from './BrowserFileStore';
import { createCanvas, encodeCanvas } from './canvasEncoding';

function wrapDocument(pdf: PDFDocumentProxy, fileStore: BrowserFileStore): PdfDocument {
  return {
    pageCount: pdf.numPages,
    async getPageSize(pageIndex) {
      const { width, height } = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 });
      return { widthPt: width, heightPt: height };
    },
    async renderPage(pageIndex, longestSidePx) {
      const page = await pdf.getPage(pageIndex + 1);
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: longestSidePx / Math.max(width, height) });
      const canvas = createCanvas(viewport.width, viewport.height);
      // The print intent renders without waiting for animation frames.
      await page.render({ canvas, viewport, intent: 'print' }).promise;
      const path = createTemporaryPath('page.jpg');
      await fileStore.writeBlob(path, await encodeCanvas(canvas, 'image/jpeg'));
      return { path, widthPx: canvas.width, heightPx: canvas.height };
    },
    close: () => pdf.destroy(),
  };
}

export function createPdfjsRasterizer(fileStore: BrowserFileStore): PdfRasterizer {
  return {
    async openPdf(path) {
      const pdfjs = await import('pdfjs-dist');
      pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
      const task = pdfjs.getDocument({
        data: await fileStore.getBlob(path).arrayBuffer(),
        verbosity: pdfjs.VerbosityLevel.ERRORS,
      });
      try {
        return { status: 'opened', document: wrapDocument(await task.promise, fileStore) };
      } catch (error) {
        await task.destroy();
        return { status: (error as Error).name === 'PasswordException' ? 'locked' : 'corrupt' };
      }
    },
  };
}
