import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import type { ByteRange, FileStore } from '../../../src/core/services/fileStore';

/** Real files under `rootDirectory`, for tests that outlive a process and for benchmarks. */
export class NodeFileStore implements FileStore {
  constructor(private readonly rootDirectory: string) {}

  getUri(path: string): string {
    return `file://${this.resolvePath(path)}`;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    return fs.statSync(this.resolvePath(path), { throwIfNoEntry: false })?.size ?? null;
  }

  async readBase64(path: string, range?: ByteRange): Promise<string> {
    if (!range) return fs.readFileSync(this.resolvePath(path), 'base64');
    const buffer = Buffer.alloc(range.length);
    const descriptor = fs.openSync(this.resolvePath(path), 'r');
    fs.readSync(descriptor, buffer, 0, range.length, range.offset);
    fs.closeSync(descriptor);
    return buffer.toString('base64');
  }

  async writeBase64(path: string, base64: string): Promise<void> {
    fs.writeFileSync(this.prepareDestination(path), base64, 'base64');
  }

  async appendBase64(path: string, base64: string): Promise<void> {
    fs.appendFileSync(this.prepareDestination(path), base64, 'base64');
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    fs.copyFileSync(this.resolvePath(sourcePath), this.prepareDestination(destinationPath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    fs.renameSync(this.resolvePath(sourcePath), this.prepareDestination(destinationPath));
  }

  async deletePath(path: string): Promise<void> {
    fs.rmSync(this.resolvePath(path), { recursive: true, force: true });
  }

  async listFiles(directory: string): Promise<string[]> {
    const absolutePath = this.resolvePath(directory);
    const names = fs.existsSync(absolutePath) ? fs.readdirSync(absolutePath) : [];
    return names.map((name) => `${directory}/${name}`);
  }

  private resolvePath(path: string): string {
    return join(this.rootDirectory, path);
  }

  private prepareDestination(path: string): string {
    fs.mkdirSync(dirname(this.resolvePath(path)), { recursive: true });
    return this.resolvePath(path);
  }
}
