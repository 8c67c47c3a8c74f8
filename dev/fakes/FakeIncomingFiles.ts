import type { FileStore } from '../../src/core/services/fileStore';
import type { IncomingFiles, PickedFile } from '../../src/core/services/services';
import { writePickedFile, type FakeFile } from './FakePicker';

export class FakeIncomingFiles implements IncomingFiles {
  private readonly listeners = new Set<(file: PickedFile) => void>();

  constructor(private readonly fileStore: FileStore) {}

  subscribe(onFile: (file: PickedFile) => void): () => void {
    this.listeners.add(onFile);
    return () => this.listeners.delete(onFile);
  }

  async openFile(file: FakeFile): Promise<void> {
    const pickedFile = await writePickedFile(this.fileStore, file);
    for (const listener of this.listeners) listener(pickedFile);
  }
}
