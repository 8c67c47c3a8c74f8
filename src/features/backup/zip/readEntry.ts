import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { createDamagedArchiveError, createInvalidBackupError } from '../backupError';
import { CHUNK_BYTES, readArchiveRange, type ArchiveFile } from './byteReader';
import { decodeEntryName, type ZipEntry } from './centralDirectory';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
/** Deflate expands up to 1,032 times, so this bounds one step's output to about 17 MB. */
const INFLATE_STEP_BYTES = 16 * 1024;

type ChunkConsumer = (chunk: Uint8Array) => Promise<void> | void;
type ChunkDecoder = (input: Uint8Array, isLast: boolean) => Iterable<Uint8Array>;

/** Returns the offset of the entry's data, after checking its local header against the directory. */
export async function verifyLocalHeader(archive: ArchiveFile, entry: ZipEntry): Promise<number> {
  const headerBytes = LOCAL_HEADER_BYTES + entry.nameByteCount;
  const header = await readArchiveRange(archive, entry.localHeaderOffset, headerBytes);
  const name = decodeEntryName(header.readSlice(LOCAL_HEADER_BYTES, header.readUint16(26)));
  if (header.readUint32(0) !== LOCAL_HEADER_SIGNATURE || name !== entry.name) {
    throw createDamagedArchiveError(`The local header of ${entry.name} differs from the directory`);
  }
  return entry.localHeaderOffset + headerBytes + header.readUint16(28);
}

function createInflateDecoder(entry: ZipEntry): ChunkDecoder {
  const outputs: Uint8Array[] = [];
  const inflate = new Inflate((output) => outputs.push(output));
  return function* inflateChunk(input, isLast) {
    for (let start = 0; start < input.length; start += INFLATE_STEP_BYTES) {
      const end = start + INFLATE_STEP_BYTES;
      try {
        inflate.push(input.subarray(start, end), isLast && end >= input.length);
      } catch (error) {
        throw createDamagedArchiveError(`Inflating ${entry.name} failed: ${String(error)}`);
      }
      yield* outputs.splice(0);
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
  let byteCount = 0;
  let crc32 = 0;
  for (let offset = 0; offset < entry.compressedBytes; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, entry.compressedBytes - offset);
    const input = await readArchiveRange(archive, dataOffset + offset, length);
    for (const chunk of decodeChunk(input.bytes, offset + length === entry.compressedBytes)) {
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
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.uncompressedBytes);
  let offset = 0;
  await readEntry(archive, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    onProgress(chunk.length);
  });
  return bytes;
}
