import { Buffer } from 'buffer';
import type { ByteRange, FileStore } from '../../../src/core/services/fileStore';

type Operation = Exclude<keyof FileStore, 'getUri'>;

interface Failure {
  /** Only calls of this operation count. The default is every operation. */
  readonly operation?: Operation;
  /** The number of matching calls that succeed first. */
  readonly skipCount?: number;
  /** Also fails every later matching call, as a full disk does. */
  readonly isPersistent?: boolean;
  readonly error?: Error;
}

/** Keeps files in a map, and rejects the calls that `FileStore` forbids. */
export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  callCount = 0;
  private failure: Failure | null = null;

  injectFailure(failure: Failure = {}): void {
    this.failure = failure;
  }

  clearFailure(): void {
    this.failure = null;
  }

  listPaths(): string[] {
    return [...this.files.keys()].sort();
  }

  getBytes(path: string): Uint8Array {
    const bytes = this.files.get(path);
    if (!bytes) throw new Error(`path ${path} does not exist`);
    return bytes;
  }

  getUri(path: string): string {
    return `file:///app/${path}`;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    this.recordCall('getSizeBytes');
    return this.files.get(path)?.length ?? null;
  }

  async readBase64(path: string, range?: ByteRange): Promise<string> {
    this.recordCall('readBase64');
    const bytes = this.getBytes(path);
    if (range && (range.length <= 0 || range.offset + range.length > bytes.length)) {
      throw new Error(`range ${JSON.stringify(range)} is empty or outside path ${path}`);
    }
    const { offset, length } = range ?? { offset: 0, length: bytes.length };
    return Buffer.from(bytes.buffer, bytes.byteOffset + offset, length).toString('base64');
  }

  async writeBase64(path: string, base64: string): Promise<void> {
    this.recordCall('writeBase64');
    this.files.set(path, Buffer.from(base64, 'base64'));
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    this.recordCall('appendBase64');
    const existingBytes = this.files.get(path) ?? Buffer.alloc(0);
    this.files.set(path, Buffer.concat([existingBytes, Buffer.from(base64, 'base64')]));
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.recordCall('copyFile');
    this.createFile(destinationPath, this.getBytes(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.recordCall('moveFile');
    this.createFile(destinationPath, this.getBytes(sourcePath));
    this.files.delete(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    this.recordCall('deletePath');
    for (const filePath of this.listPaths()) {
      if (filePath === path || filePath.startsWith(`${path}/`)) this.files.delete(filePath);
    }
  }

  async listFiles(directory: string): Promise<string[]> {
    this.recordCall('listFiles');
    return this.listPaths().filter((path) => path.slice(0, path.lastIndexOf('/')) === directory);
  }

  private createFile(path: string, bytes: Uint8Array): void {
    if (this.files.has(path)) throw new Error(`destinationPath ${path} already exists`);
    this.files.set(path, bytes);
  }

  private recordCall(operation: Operation): void {
    this.callCount += 1;
    const failure = this.failure;
    if (!failure || (failure.operation ?? operation) !== operation) return;
    if (failure.skipCount) {
      this.failure = { ...failure, skipCount: failure.skipCount - 1 };
      return;
    }
    if (!failure.isPersistent) this.failure = null;
    throw failure.error ?? new Error(`Injected failure of ${operation}`);
  }
}
