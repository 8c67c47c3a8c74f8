import {
  convertToBytes,
  readBinaryString,
  type BinaryString,
} from '../../../core/services/fileBytes';
import type { FileStore } from '../../../core/services/fileStore';
import { createDamagedArchiveError } from '../backupError';

export interface ArchiveFile {
  readonly fileStore: FileStore;
  readonly path: string;
  readonly sizeBytes: number;
}

/** Little-endian fields of a zip record. Reading past the end means a damaged archive. */
export class ByteReader {
  readonly bytes: Uint8Array;
  private readonly view: DataView;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  readUint16(offset: number): number {
    assertRange(offset, 2, this.bytes.length);
    return this.view.getUint16(offset, true);
  }

  readUint32(offset: number): number {
    assertRange(offset, 4, this.bytes.length);
    return this.view.getUint32(offset, true);
  }

  readUint64(offset: number): number {
    return this.readUint32(offset) + this.readUint32(offset + 4) * 2 ** 32;
  }

  readSlice(offset: number, length: number): Uint8Array {
    assertRange(offset, length, this.bytes.length);
    return this.bytes.subarray(offset, offset + length);
  }
}

function assertRange(offset: number, length: number, sizeBytes: number): void {
  if (offset >= 0 && offset + length <= sizeBytes) return;
  throw createDamagedArchiveError(`Range ${offset}+${length} is outside ${sizeBytes} bytes`);
}

export async function readArchiveChunk(
  { fileStore, path, sizeBytes }: ArchiveFile,
  offset: number,
  length: number,
): Promise<BinaryString> {
  assertRange(offset, length, sizeBytes);
  return length === 0 ? '' : readBinaryString(fileStore, path, { offset, length });
}

export async function readArchiveRecord(
  archive: ArchiveFile,
  offset: number,
  length: number,
): Promise<ByteReader> {
  return new ByteReader(convertToBytes(await readArchiveChunk(archive, offset, length)));
}
