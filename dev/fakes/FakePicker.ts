import { writeBytes } from '../../src/core/services/fileBytes';
import { createTemporaryPath, type FileStore } from '../../src/core/services/fileStore';
import type { PickedFile, PickResult } from '../../src/core/services/services';

export interface FakeFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export async function writePickedFile(fileStore: FileStore, file: FakeFile): Promise<PickedFile> {
  const path = createTemporaryPath('picked');
  await writeBytes(fileStore, path, file.bytes);
  return { path, name: file.name, sizeBytes: file.bytes.length };
}

/** Answers each pick with the next queued file or error, and cancels when the queue is empty. */
export class FakePicker {
  private readonly replies: (FakeFile | Error)[] = [];

  constructor(private readonly fileStore: FileStore) {}

  enqueue(reply: FakeFile | Error): void {
    this.replies.push(reply);
  }

  protected async pickNext(): Promise<PickResult> {
    const reply = this.replies.shift();
    if (!reply) return { status: 'cancelled' };
    if (reply instanceof Error) throw reply;
    return { status: 'picked', file: await writePickedFile(this.fileStore, reply) };
  }
}
