import { readBinaryString } from './fileBytes';
import type { FileStore } from './fileStore';

const PDF_SIGNATURE = '%PDF-';
const ZIP_SIGNATURE = 'PK';
/** PDF readers accept the signature anywhere in this range. */
const SIGNATURE_RANGE_BYTES = 1024;

/** A zip file is not a PDF, even when its first entry is one. */
export async function isPdfFile(fileStore: FileStore, path: string): Promise<boolean> {
  const length = Math.min((await fileStore.getSizeBytes(path)) ?? 0, SIGNATURE_RANGE_BYTES);
  if (length === 0) return false;
  const head = await readBinaryString(fileStore, path, { offset: 0, length });
  return head.includes(PDF_SIGNATURE) && !head.startsWith(ZIP_SIGNATURE);
}
