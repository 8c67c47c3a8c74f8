import { bstr as updateCrc32 } from 'crc-32';
import { appendBinaryString, type BinaryString } from '../../../core/services/fileBytes';
import type { ByteRange, FileStore } from '../../../core/services/fileStore';
import { throwIfAborted, type TaskOptions } from '../../../core/services/timeSlicing';
import { listChunkRanges } from './chunkRanges';
import { DIRECTORY_HEADER_BYTES, END_RECORD_BYTES, LOCAL_HEADER_BYTES } from './zipFormat';
import { encodeCentralDirectory, encodeLocalHeader, type StoredEntry } from './zipRecords';

export interface ZipSource {
  /** ASCII only. */
  readonly name: string;
  readonly sizeBytes: number;
  readChunk(range: ByteRange): Promise<BinaryString>;
}

/** The size of the file that `writeZip` writes. */
export function computeZipBytes(sources: readonly ZipSource[]): number {
  return sources.reduce(
    (sum, { name, sizeBytes }) =>
      sum + LOCAL_HEADER_BYTES + DIRECTORY_HEADER_BYTES + 2 * name.length + sizeBytes,
    END_RECORD_BYTES,
  );
}

/**
 * Streams `sources`, uncompressed, into a new zip file. Each source is read twice, because its
 * checksum precedes its data. fflate's streaming writer puts it after the data, which Java's
 * `ZipInputStream` refuses for a stored entry.
 */
export async function writeZip(
  fileStore: FileStore,
  outputPath: string,
  sources: readonly ZipSource[],
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const totalBytes = sources.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  let checksummedBytes = 0;
  let writtenBytes = 0;

  async function computeCrc32({ sizeBytes, readChunk }: ZipSource) {
    let crc32 = 0;
    for (const range of listChunkRanges(sizeBytes)) {
      throwIfAborted(signal);
      crc32 = updateCrc32(await readChunk(range), crc32);
      checksummedBytes += range.length;
      onProgress?.(checksummedBytes / totalBytes);
    }
    return crc32;
  }

  async function appendChunk(chunk: BinaryString) {
    await appendBinaryString(fileStore, outputPath, chunk);
    writtenBytes += chunk.length;
    throwIfAborted(signal);
  }

  const modifiedAt = new Date();
  const entries: StoredEntry[] = [];
  await fileStore.writeBase64(outputPath, '');
  for (const source of sources) {
    const { name, sizeBytes } = source;
    const crc32 = await computeCrc32(source);
    const entry = { name, sizeBytes, crc32, modifiedAt, localHeaderOffset: writtenBytes };
    entries.push(entry);
    await appendChunk(encodeLocalHeader(entry));
    for (const range of listChunkRanges(sizeBytes))
      await appendChunk(await source.readChunk(range));
  }
  await appendChunk(encodeCentralDirectory(entries, writtenBytes));
}
