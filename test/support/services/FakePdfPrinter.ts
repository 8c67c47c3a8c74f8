import { writeBytes } from '../../../src/core/services/fileBytes';
import type { FileStore } from '../../../src/core/services/fileStore';
import type { PdfPrinter } from '../../../src/core/services/services';

type PrintJob = Parameters<PdfPrinter['printPdf']>[0];

/** Records each job, and writes only a PDF header. The browser tests print real PDFs. */
export class FakePdfPrinter implements PdfPrinter {
  readonly jobs: PrintJob[] = [];
  error: Error | undefined;

  constructor(private readonly fileStore: FileStore) {}

  async printPdf(job: PrintJob): Promise<void> {
    if (this.error) throw this.error;
    this.jobs.push(job);
    await writeBytes(this.fileStore, job.outputPath, Buffer.from('%PDF-1.7\n'));
  }
}
