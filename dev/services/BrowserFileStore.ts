import { fromByteArray, toByteArray } from 'base64-js';
import { clear, createStore, del, entries, set } from 'idb-keyval';
import {
  DiskFullError,
  TEMPORARY_DIRECTORY,
  type ByteRange,
  type FileStore,
} from '../../src/core/services/fileStore';
import { isSwitchOn } from '../switches';

const indexedDbStore = createStore('sightcone-files', 'files');

function decodeBase64(base64: string): Blob {
  return new Blob([toByteArray(base64) as Uint8Array<ArrayBuffer>]);
}

/** Keeps files as blobs in IndexedDB. Temporary files live in memory only. */
export class BrowserFileStore implements FileStore {
  private readonly objectUrls = new WeakMap<Blob, string>();

  private constructor(private readonly blobs: Map<string, Blob>) {}

  static async open(): Promise<BrowserFileStore> {
    return new BrowserFileStore(new Map(await entries<string, Blob>(indexedDbStore)));
  }

  static erase(): Promise<void> {
    return clear(indexedDbStore);
  }

  getBlob(path: string): Blob {
    const blob = this.blobs.get(path);
    if (!blob) throw new Error(`path ${path} does not exist`);
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    if (isSwitchOn('diskFull')) throw new DiskFullError(path);
    if (!path.startsWith(TEMPORARY_DIRECTORY)) await set(path, blob, indexedDbStore);
    this.blobs.set(path, blob);
  }

  getUri(path: string): string {
    const blob = this.blobs.get(path);
    // An empty image fails to load, as a missing file does.
    if (!blob) return 'data:image/png;base64,';
    const objectUrl = this.objectUrls.get(blob) ?? URL.createObjectURL(blob);
    this.objectUrls.set(blob, objectUrl);
    return objectUrl;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    return this.blobs.get(path)?.size ?? null;
  }

  async readBase64(path: string, range?: ByteRange): Promise<string> {
    const blob = this.getBlob(path);
    const slice = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return fromByteArray(new Uint8Array(await slice.arrayBuffer()));
  }

  writeBase64(path: string, base64: string): Promise<void> {
    return this.writeBlob(path, decodeBase64(base64));
  }

  appendBase64(path: string, base64: string): Promise<void> {
    return this.writeBlob(path, new Blob([this.blobs.get(path) ?? '', decodeBase64(base64)]));
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    // A blob that was read from IndexedDB becomes unreadable when its entry is deleted.
    await this.writeBlob(destinationPath, new Blob([await this.getBlob(sourcePath).arrayBuffer()]));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.copyFile(sourcePath, destinationPath);
    await this.deletePath(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    for (const [filePath, blob] of [...this.blobs]) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      await del(filePath, indexedDbStore);
      this.blobs.delete(filePath);
      URL.revokeObjectURL(this.objectUrls.get(blob) ?? '');
    }
  }

  async listFiles(directory: string): Promise<string[]> {
    return [...this.blobs.keys()].filter(
      (path) => path.slice(0, path.lastIndexOf('/')) === directory,
    );
  }
}
