import { strFromU8 } from 'fflate';
import { createDamagedArchiveError, createInvalidBackupError } from '../backupError';
import { ByteReader, readArchiveRecord, type ArchiveFile } from './byteReader';
import {
  DIRECTORY_HEADER_BYTES,
  DIRECTORY_HEADER_SIGNATURE,
  END_RECORD_BYTES,
  END_RECORD_SIGNATURE,
} from './zipFormat';

const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value is stored in the Zip64 extra field instead. */
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const MAX_DIRECTORY_BYTES = 16_000_000;

export interface ZipEntry {
  /** With forward slashes. A lookup key only, never a path. */
  readonly name: string;
  readonly nameByteCount: number;
  readonly isEncrypted: boolean;
  readonly compressionMethod: number;
  readonly crc32: number;
  readonly compressedBytes: number;
  readonly uncompressedBytes: number;
  readonly localHeaderOffset: number;
}

export function normalizeEntryName(name: string): string {
  return name.replace(/\\/g, '/').replace(/^\.\//, '').normalize('NFC');
}

export function decodeEntryName(bytes: Uint8Array): string {
  return normalizeEntryName(strFromU8(bytes));
}

function findEndRecord(tail: ByteReader): number {
  for (let offset = tail.bytes.length - END_RECORD_BYTES; offset >= 0; offset -= 1) {
    if (tail.readUint32(offset) === END_RECORD_SIGNATURE) return offset;
  }
  throw createInvalidBackupError(
    'The file has no end of central directory record',
    'It is not a zip file, or it was cut short. Choose a file made with Export in Sightcone.',
  );
}

async function locateDirectory(archive: ArchiveFile) {
  const maxTailBytes = ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES;
  const tailBytes = Math.min(archive.sizeBytes, maxTailBytes);
  const tail = await readArchiveRecord(archive, archive.sizeBytes - tailBytes, tailBytes);
  const endOffset = findEndRecord(tail);

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset >= 0 && tail.readUint32(locatorOffset) === ZIP64_LOCATOR_SIGNATURE) {
    const recordOffset = tail.readUint64(locatorOffset + 8);
    const record = await readArchiveRecord(archive, recordOffset, ZIP64_END_RECORD_BYTES);
    return {
      entryCount: record.readUint64(32),
      length: record.readUint64(40),
      offset: record.readUint64(48),
    };
  }
  return {
    entryCount: tail.readUint16(endOffset + 10),
    length: tail.readUint32(endOffset + 12),
    offset: tail.readUint32(endOffset + 16),
  };
}

/** Returns a function that resolves each size or offset, called in the extra field's order. */
function createZip64Resolver(extraFields: ByteReader): (value: number) => number {
  let valueIndex = 0;
  return (value) => {
    if (value !== ZIP64_MARKER) return value;
    let offset = 0;
    while (extraFields.readUint16(offset) !== ZIP64_EXTRA_FIELD_ID) {
      offset += 4 + extraFields.readUint16(offset + 2);
    }
    return extraFields.readUint64(offset + 4 + 8 * valueIndex++);
  };
}

function parseEntry(directory: ByteReader, offset: number) {
  if (directory.readUint32(offset) !== DIRECTORY_HEADER_SIGNATURE) {
    throw createDamagedArchiveError(`No directory entry at offset ${offset}`);
  }
  const nameOffset = offset + DIRECTORY_HEADER_BYTES;
  const nameByteCount = directory.readUint16(offset + 28);
  const extraByteCount = directory.readUint16(offset + 30);
  const commentByteCount = directory.readUint16(offset + 32);
  const resolveZip64 = createZip64Resolver(
    new ByteReader(directory.readSlice(nameOffset + nameByteCount, extraByteCount)),
  );
  const entry: ZipEntry = {
    name: decodeEntryName(directory.readSlice(nameOffset, nameByteCount)),
    nameByteCount,
    isEncrypted: (directory.readUint16(offset + 8) & ENCRYPTED_FLAG) !== 0,
    compressionMethod: directory.readUint16(offset + 10),
    crc32: directory.readUint32(offset + 16),
    uncompressedBytes: resolveZip64(directory.readUint32(offset + 24)),
    compressedBytes: resolveZip64(directory.readUint32(offset + 20)),
    localHeaderOffset: resolveZip64(directory.readUint32(offset + 42)),
  };
  return { entry, nextOffset: nameOffset + nameByteCount + extraByteCount + commentByteCount };
}

/**
 * Lists the entries without reading their data. fflate's streaming reader is not used, because it
 * ends a stored entry at the first bytes that look like a data descriptor.
 */
export async function readCentralDirectory(archive: ArchiveFile): Promise<ZipEntry[]> {
  const { entryCount, offset, length } = await locateDirectory(archive);
  if (length > MAX_DIRECTORY_BYTES) {
    throw createDamagedArchiveError(`The directory length is ${length} bytes`);
  }
  const directory = await readArchiveRecord(archive, offset, length);
  const entries: ZipEntry[] = [];
  for (let entryOffset = 0; entryOffset < length;) {
    const { entry, nextOffset } = parseEntry(directory, entryOffset);
    entries.push(entry);
    entryOffset = nextOffset;
  }
  if (entries.length !== entryCount) {
    throw createDamagedArchiveError(`Expected ${entryCount} entries, found ${entries.length}`);
  }
  return entries;
}
