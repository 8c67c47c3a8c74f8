import type { BinaryString } from '../../../core/services/fileBytes';
import {
  DIRECTORY_HEADER_SIGNATURE,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_SIGNATURE,
  STORED_METHOD,
} from './zipFormat';

const ZIP_VERSION = 20;
const DOS_EPOCH_YEAR = 1980;

export interface StoredEntry {
  /** ASCII only. */
  readonly name: string;
  readonly sizeBytes: number;
  readonly crc32: number;
  readonly modifiedAt: Date;
  readonly localHeaderOffset: number;
}

function encodeUint16(value: number): BinaryString {
  return String.fromCharCode(value & 0xff, (value >>> 8) & 0xff);
}

function encodeUint32(value: number): BinaryString {
  return encodeUint16(value) + encodeUint16(value >>> 16);
}

function encodeDosDateTime(date: Date): BinaryString {
  const yearCount = date.getFullYear() - DOS_EPOCH_YEAR;
  return [
    encodeUint16((date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)),
    encodeUint16((yearCount << 9) | ((date.getMonth() + 1) << 5) | date.getDate()),
  ].join('');
}

/** The fields that the local header and the directory header have in common. */
function encodeEntryFields({ name, sizeBytes, crc32, modifiedAt }: StoredEntry): BinaryString {
  return [
    encodeUint16(ZIP_VERSION),
    encodeUint16(0), // Flags
    encodeUint16(STORED_METHOD),
    encodeDosDateTime(modifiedAt),
    encodeUint32(crc32),
    encodeUint32(sizeBytes), // Compressed
    encodeUint32(sizeBytes), // Uncompressed
    encodeUint16(name.length),
    encodeUint16(0), // Extra field length
  ].join('');
}

export function encodeLocalHeader(entry: StoredEntry): BinaryString {
  return encodeUint32(LOCAL_HEADER_SIGNATURE) + encodeEntryFields(entry) + entry.name;
}

function encodeDirectoryHeader(entry: StoredEntry): BinaryString {
  return [
    encodeUint32(DIRECTORY_HEADER_SIGNATURE),
    encodeUint16(ZIP_VERSION),
    encodeEntryFields(entry),
    encodeUint16(0), // Comment length
    encodeUint16(0), // Disk number
    encodeUint16(0), // Internal attributes
    encodeUint32(0), // External attributes
    encodeUint32(entry.localHeaderOffset),
    entry.name,
  ].join('');
}

/** The central directory, which starts at `directoryOffset`, and the end record after it. */
export function encodeCentralDirectory(
  entries: readonly StoredEntry[],
  directoryOffset: number,
): BinaryString {
  const directory = entries.map(encodeDirectoryHeader).join('');
  return [
    directory,
    encodeUint32(END_RECORD_SIGNATURE),
    encodeUint16(0), // Disk number
    encodeUint16(0), // The directory's disk number
    encodeUint16(entries.length), // On this disk
    encodeUint16(entries.length), // In total
    encodeUint32(directory.length),
    encodeUint32(directoryOffset),
    encodeUint16(0), // Comment length
  ].join('');
}
