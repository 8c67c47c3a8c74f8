import { bstr as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import {
  convertToBinaryString,
  convertToBytes,
  type BinaryString,
} from '../../../core/services/fileBytes';
import { createDamagedArchiveError, createInvalidBackupError } from '../backupError';
import { readArchiveChunk, readArchiveRecord, type ArchiveFile } from './byteReader';
import { decodeEntryName, type ZipEntry } from './centralDirectory';
import { CHUNK_BYTES, listChunkRanges } from './chunkRanges';
import {
  DEFLATED_METHOD,
  LOCAL_HEADER_BYTES,
  LOCAL_HEADER_SIGNATURE,
  STORED_METHOD,
} from './zipFormat';

/** Deflate expands up to 1,032 times, so this bounds one step's output to about 17 MB. */
const INFLATE_STEP_BYTES = 16 * 1024;

type ChunkConsumer = (chunk: BinaryString) => Promise<void> | void;
type ChunkDecoder = (input: BinaryString, isLast: boolean) => Iterable<BinaryString>;

/** Returns the offset of the entry's data, after checking its local header against the directory. */
export async function verifyLocalHeader(archive: ArchiveFile, entry: ZipEntry): Promise<number> {
  const headerBytes = LOCAL_HEADER_BYTES + entry.nameByteCount;
  const header = await readArchiveRecord(archive, entry.localHeaderOffset, headerBytes);
  const name = decodeEntryName(header.readSlice(LOCAL_HEADER_BYTES, header.readUint16(26)));
  if (header.readUint32(0) !== LOCAL_HEADER_SIGNATURE || name !== entry.name) {
    throw createDamagedArchiveError(`The local header of ${entry.name} differs from the directory`);
  }
  return entry.localHeaderOffset + headerBytes + header.readUint16(28);
}

function createInflateDecoder(entry: ZipEntry): ChunkDecoder {
  let output = '';
  const inflate = new Inflate((bytes) => (output += convertToBinaryString(bytes)));
  return function* inflateChunk(input, isLast) {
    for (let start = 0; start < input.length; start += INFLATE_STEP_BYTES) {
      const end = start + INFLATE_STEP_BYTES;
      const isLastStep = end >= input.length;
      try {
        inflate.push(convertToBytes(input.slice(start, end)), isLast && isLastStep);
      } catch (error) {
        throw createDamagedArchiveError(`Inflating ${entry.name} failed: ${String(error)}`);
      }
      if (isLastStep || output.length >= CHUNK_BYTES) {
        yield output;
        output = '';
      }
    }
  };
}

function createDecoder(entry: ZipEntry): ChunkDecoder {
  if (entry.isEncrypted) {
    throw createInvalidBackupError(
      `${entry.name} is encrypted`,
      'The zip file has a password. Zip it again without one.',
    );
  }
  if (entry.compressionMethod === STORED_METHOD) return (input) => [input];
  if (entry.compressionMethod === DEFLATED_METHOD) return createInflateDecoder(entry);
  throw createInvalidBackupError(
    `${entry.name} has compression method ${entry.compressionMethod}`,
    'The zip file uses an unusual compression. Zip it again with the standard one, Deflate.',
  );
}

/** Streams the entry's content. Rejects unless it has the declared size and checksum. */
export async function readEntry(
  archive: ArchiveFile,
  entry: ZipEntry,
  onChunk: ChunkConsumer,
): Promise<void> {
  const decodeChunk = createDecoder(entry);
  const dataOffset = await verifyLocalHeader(archive, entry);
  if (dataOffset + entry.compressedBytes > archive.sizeBytes) {
    throw createDamagedArchiveError(`${entry.name} extends past the end of the archive`);
  }
  let byteCount = 0;
  let crc32 = 0;
  for (const { offset, length } of listChunkRanges(entry.compressedBytes)) {
    const input = await readArchiveChunk(archive, dataOffset + offset, length);
    for (const chunk of decodeChunk(input, offset + length === entry.compressedBytes)) {
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedBytes) {
        throw createDamagedArchiveError(`${entry.name} exceeds ${entry.uncompressedBytes} bytes`);
      }
      crc32 = updateCrc32(chunk, crc32);
      await onChunk(chunk);
    }
  }
  if (byteCount !== entry.uncompressedBytes || crc32 >>> 0 !== entry.crc32) {
    throw createDamagedArchiveError(`${entry.name} does not match its size or CRC-32`);
  }
}

export async function readWholeEntry(
  archive: ArchiveFile,
  entry: ZipEntry,
  onProgress: (byteCount: number) => void,
): Promise<BinaryString> {
  const chunks: BinaryString[] = [];
  await readEntry(archive, entry, (chunk) => {
    chunks.push(chunk);
    onProgress(chunk.length);
  });
  return chunks.join('');
}
