import Share from 'react-native-share';
import type { FileStore } from '../fileStore';
import type { Sharer } from '../services';

export function createSharer(fileStore: FileStore): Sharer {
  return {
    async shareFile({ path, mimeType }) {
      const url = fileStore.getUri(path);
      const { success } = await Share.open({ url, type: mimeType, failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    },
  };
}
