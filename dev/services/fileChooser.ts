import { createTemporaryPath } from '../../src/core/services/fileStore';
import type { PickedFile, PickResult } from '../../src/core/services/services';
import type { BrowserFileStore } from './BrowserFileStore';

export async function copyBrowserFile(
  fileStore: BrowserFileStore,
  file: File,
): Promise<PickedFile> {
  const path = createTemporaryPath('picked');
  await fileStore.writeBlob(path, file);
  return { path, name: file.name, sizeBytes: file.size };
}

/** Opens the browser's file chooser. `accept` is the input element's attribute. */
export async function chooseFile(fileStore: BrowserFileStore, accept: string): Promise<PickResult> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  // A detached input can be garbage-collected while its chooser is open.
  document.head.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return { status: 'cancelled' };
  return { status: 'picked', file: await copyBrowserFile(fileStore, file) };
}
