import { fromByteArray, toByteArray } from 'base64-js';
import type { ByteRange, FileStore } from './fileStore';

export async function readBytes(
  fileStore: FileStore,
  path: string,
  range?: ByteRange,
): Promise<Uint8Array> {
  return toByteArray(await fileStore.readBase64(path, range));
}

export function writeBytes(fileStore: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  return fileStore.writeBase64(path, fromByteArray(bytes));
}

export function appendBytes(fileStore: FileStore, path: string, bytes: Uint8Array): Promise<void> {
  return fileStore.appendBase64(path, fromByteArray(bytes));
}
