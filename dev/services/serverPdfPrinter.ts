import type { PdfPrinter } from '../../src/core/services/services';
import { isSwitchOn } from '../switches';
import type { BrowserFileStore } from './BrowserFileStore';

export function createServerPdfPrinter(fileStore: BrowserFileStore): PdfPrinter {
  return {
    async printPdf({ html, pageSize, outputPath }) {
      if (isSwitchOn('failPrinting')) throw new Error('The failPrinting switch is on');
      const response = await fetch('/print-pdf', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html, pageSize }),
      });
      if (!response.ok) throw new Error(`POST /print-pdf returned status ${response.status}`);
      await fileStore.writeBlob(outputPath, await response.blob());
    },
  };
}
