import type { Sharer } from '../../src/core/services/services';
import type { BrowserFileStore } from './BrowserFileStore';

export function createDownloadSharer(fileStore: BrowserFileStore): Sharer {
  return {
    async shareFile({ path, mimeType }) {
      const href = URL.createObjectURL(new Blob([fileStore.getBlob(path)], { type: mimeType }));
      const download = path.slice(path.lastIndexOf('/') + 1);
      Object.assign(document.createElement('a'), { href, download }).click();
      URL.revokeObjectURL(href);
      return 'shared';
    },
  };
}
