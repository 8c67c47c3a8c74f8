import { discardFiles } from '../../../core/database/fileCleanup';
import type { FileStore } from '../../../core/services/fileStore';
import type { PdfDocument } from '../../../core/services/services';

/** Owns the temporary files and the open PDF of one import, so that none outlives it. */
export class ImportScope {
  private readonly fileStore: FileStore;
  private paths: string[] = [];
  private pdfs: PdfDocument[] = [];
  private isClosed = false;

  constructor(fileStore: FileStore) {
    this.fileStore = fileStore;
  }

  /** A file that arrives after `close`, from work that was under way, is deleted at once. */
  addFile<File extends { readonly path: string }>(file: File): File {
    this.paths.push(file.path);
    if (this.isClosed) void this.close();
    return file;
  }

  addPdf(pdf: PdfDocument): PdfDocument {
    this.pdfs.push(pdf);
    if (this.isClosed) void this.close();
    return pdf;
  }

  /** Never rejects: the temporary directory is emptied at the next launch. */
  async close(): Promise<void> {
    const { paths, pdfs } = this;
    this.isClosed = true;
    this.paths = [];
    this.pdfs = [];
    await Promise.allSettled(pdfs.map((pdf) => pdf.close()));
    await discardFiles(this.fileStore, paths);
  }
}
