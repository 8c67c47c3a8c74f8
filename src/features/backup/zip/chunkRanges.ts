import type { ByteRange } from '../../../core/services/fileStore';

/** The size of one read or write; it bounds the memory that a transfer needs. */
export const CHUNK_BYTES = 768 * 1024;

export function listChunkRanges(sizeBytes: number): ByteRange[] {
  return Array.from({ length: Math.ceil(sizeBytes / CHUNK_BYTES) }, (_, index) => {
    const offset = index * CHUNK_BYTES;
    return { offset, length: Math.min(CHUNK_BYTES, sizeBytes - offset) };
  });
}
