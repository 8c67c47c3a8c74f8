import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { createTemporaryPath } from '../fileStore';
import { createSerialQueue } from '../serialQueue';
import type { PageSize, PdfDocument, PdfRasterizer } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';

/** The library's largest scale. `maxDimension` lowers it to fit. */
const MAX_SCALE = 10;
const JPEG_QUALITY = 92;
const SIZE_PROBE_SIDE_PX = 16;

export function createPdfRasterizer(fileStore: DeviceFileStore): PdfRasterizer {
  // The library's document cache is not thread-safe on iOS.
  const enqueue = createSerialQueue();

  function createDocument(absolutePath: string, pageCount: number): PdfDocument {
    const pageSizes = new Map<number, PageSize>();

    async function generateImage(pageIndex: number, maxDimension: number) {
      const options = { format: 'jpeg', quality: JPEG_QUALITY, maxDimension } as const;
      const image = await PdfPageImage.generate(absolutePath, pageIndex, MAX_SCALE, options);
      const pageSize = { widthPt: image.pageWidth, heightPt: image.pageHeight };
      pageSizes.set(pageIndex, pageSize);
      return { ...image, pageSize };
    }

    return {
      pageCount,
      getPageSize: (pageIndex) =>
        enqueue(
          async () =>
            pageSizes.get(pageIndex) ??
            (await generateImage(pageIndex, SIZE_PROBE_SIDE_PX)).pageSize,
        ),
      renderPage: (pageIndex, longestSidePx) =>
        enqueue(async () => {
          const { uri, width, height } = await generateImage(pageIndex, longestSidePx);
          const path = createTemporaryPath('page.jpg');
          // The library returns the same file for a repeated call, and deletes it on close.
          await fileStore.copyExternalFile(uri, path);
          return { path, widthPx: width, heightPx: height };
        }),
      close: () => enqueue(() => PdfPageImage.close(absolutePath)),
    };
  }

  return {
    async openPdf(path) {
      const absolutePath = fileStore.getAbsolutePath(path);
      try {
        const { pageCount } = await enqueue(() => PdfPageImage.open(absolutePath));
        const document = createDocument(absolutePath, pageCount);
        if (pageCount > 0) return { status: 'opened', document };
        await document.close();
        return { status: 'corrupt' };
      } catch (error) {
        // Every failure has the same code, so only the message tells them apart.
        return { status: /password/i.test(String(error)) ? 'locked' : 'corrupt' };
      }
    },
  };
}
