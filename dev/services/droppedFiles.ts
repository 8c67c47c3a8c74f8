import type { IncomingFiles } from '../../src/core/services/services';
import type { BrowserFileStore } from './BrowserFileStore';
import { copyBrowserFile } from './fileChooser';

/** A file dropped on the window arrives as one opened from another app. */
export function createDroppedFiles(fileStore: BrowserFileStore): IncomingFiles {
  return {
    subscribe(onFile, onError) {
      const controller = new AbortController();
      const handleDrop = (event: DragEvent) => {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) copyBrowserFile(fileStore, file).then(onFile, onError);
      };
      const options = { signal: controller.signal };
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener('drop', handleDrop, options);
      return () => controller.abort();
    },
  };
}
