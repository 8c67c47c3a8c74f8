import { Platform } from 'react-native';
import { createTemporaryPath } from '../fileStore';
import type { PickedFile } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';

async function storePickedFile(
  fileStore: DeviceFileStore,
  name: string,
  transfer: (path: string) => Promise<void>,
): Promise<PickedFile> {
  const path = createTemporaryPath('picked');
  await transfer(path);
  return { path, name, sizeBytes: (await fileStore.getSizeBytes(path)) ?? 0 };
}

/** For a copy that the system or a library made for this app. */
export function movePickedFile(fileStore: DeviceFileStore, uri: string, name: string) {
  return storePickedFile(fileStore, name, (path) => fileStore.moveExternalFile(uri, path));
}

/** iOS hands the app a copy of a document. Android hands it the original, which has to stay. */
export function receiveDocument(fileStore: DeviceFileStore, uri: string, name: string) {
  return Platform.OS === 'ios'
    ? movePickedFile(fileStore, uri, name)
    : storePickedFile(fileStore, name, (path) => fileStore.copyExternalFile(uri, path));
}
