import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { appendBytes, writeBytes } from '../../../core/services/fileBytes';
import type { FileStore } from '../../../core/services/fileStore';
import { throwIfAborted, type TaskOptions } from '../../../core/services/timeSlicing';
import { CHUNK_BYTES } from './byteReader';

export interface ZipSource {
  readonly name: string;
  readonly sizeBytes: number;
  readonly isCompressible: boolean;
  readChunk(offset: number, length: number): Promise<Uint8Array>;
}

/** Streams `sources` into a new zip file, holding one chunk in memory at a time. */
export async function writeZip(
  fileStore: FileStore,
  outputPath: string,
  sources: readonly ZipSource[],
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });
  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(fileStore, outputPath, chunk);
  }

  const totalBytes = sources.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  let writtenBytes = 0;
  await writeBytes(fileStore, outputPath, new Uint8Array());
  for (const { name, sizeBytes, isCompressible, readChunk } of sources) {
    const entry = isCompressible ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
    zip.add(entry);
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      throwIfAborted(signal);
      const chunk = await readChunk(offset, Math.min(CHUNK_BYTES, sizeBytes - offset));
      entry.push(chunk);
      await flushChunks();
      writtenBytes += chunk.length;
      onProgress?.(writtenBytes / totalBytes);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await flushChunks();
}
