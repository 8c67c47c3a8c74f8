import { strFromU8, strToU8 } from 'fflate';
import type { ByteRange, FileStore } from './fileStore';

// Hermes implements both natively, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(binaryString: string): string;

/**
 * Holds one byte per character. The engine converts it to and from base64, whereas a `Uint8Array`
 * costs a JavaScript loop over every byte, so bulk transfers use this.
 */
export type BinaryString = string;

export function convertToBinaryString(bytes: Uint8Array): BinaryString {
  return strFromU8(bytes, true);
}

export function convertToBytes(binaryString: BinaryString): Uint8Array {
  return strToU8(binaryString, true);
}

/** Throws a `URIError` for invalid UTF-8. `decodeURIComponent` is the only strict decoder in Hermes. */
export function decodeUtf8(binaryString: BinaryString): string {
  return decodeURIComponent(escape(binaryString));
}

export async function readBinaryString(
  fileStore: FileStore,
  path: string,
  range?: ByteRange,
): Promise<BinaryString> {
  return atob(await fileStore.readBase64(path, range));
}

export function appendBinaryString(
  fileStore: FileStore,
  path: string,
  binaryString: BinaryString,
): Promise<void> {
  return fileStore.appendBase64(path, btoa(binaryString));
}

export async function readBytes(
  fileStore: FileStore,
  path: string,
  range?: ByteRange,
): Promise<Uint8Array> {
  return convertToBytes(await readBinaryString(fileStore, path, range));
}

export function writeBytes(fileStore: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  return fileStore.writeBase64(path, btoa(convertToBinaryString(bytes)));
}
