import { readBytes } from '../../src/core/services/fileBytes';
import { TEMPORARY_DIRECTORY, type FileStore } from '../../src/core/services/fileStore';
import type { Sharer } from '../../src/core/services/services';
import type { FakeFile } from './FakePicker';

export class FakeSharer implements Sharer {
  readonly sharedFiles: (FakeFile & { mimeType: string })[] = [];
  reply: 'shared' | 'cancelled' | Error = 'shared';

  constructor(private readonly fileStore: FileStore) {}

  async shareFile({ path, mimeType }: { path: string; mimeType: string }) {
    if (!path.startsWith(`${TEMPORARY_DIRECTORY}/`)) {
      throw new Error(`path ${path} is outside the temporary directory`);
    }
    if (this.reply instanceof Error) throw this.reply;
    if (this.reply === 'shared') {
      const name = path.slice(path.lastIndexOf('/') + 1);
      this.sharedFiles.push({ name, mimeType, bytes: await readBytes(this.fileStore, path) });
    }
    return this.reply;
  }
}
