import { generatePDF } from 'react-native-html-to-pdf';
import { createId } from '../../model/createId';
import { createSerialQueue } from '../serialQueue';
import type { PdfPrinter } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';

/** On iOS the library never settles when its web view fails to load. */
export const PRINT_TIMEOUT_MS = 90_000;

function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`generatePDF exceeded the timeout of ${PRINT_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(timeoutError), PRINT_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createPdfPrinter(fileStore: DeviceFileStore): PdfPrinter {
  // The library has one web view, and a second call would take over the first one's promise.
  const enqueue = createSerialQueue();
  return {
    printPdf: ({ html, pageSize, outputPath }) =>
      enqueue(async () => {
        const { filePath } = await rejectOnTimeout(
          generatePDF({
            html,
            fileName: createId(),
            // Android truncates the size to whole points, which could push content off a page.
            width: Math.ceil(pageSize.widthPt),
            height: Math.ceil(pageSize.heightPt),
            padding: 0,
            bgColor: '#FFFFFF',
            shouldPrintBackgrounds: true,
          }),
        );
        // iOS resolves after a failed write too. The move then fails.
        await fileStore.moveExternalFile(filePath, outputPath);
        if (!(await fileStore.getSizeBytes(outputPath))) {
          throw new Error(`generatePDF wrote an empty file for outputPath ${outputPath}`);
        }
      }),
  };
}
