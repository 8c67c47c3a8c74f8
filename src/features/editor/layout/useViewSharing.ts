import type { RefObject } from 'react';
import type { View } from 'react-native';
import { createTemporaryPath } from '../../../core/services/fileStore';
import { useServices } from '../../../core/services/useServices';
import { useDialogs } from '../../../core/ui/useDialogs';
import { createFileName } from '../../../core/units/fileName';
import { useEditor } from '../store/useEditor';

/** Returns a function that shares a PNG of `viewRef`. */
export function useViewSharing(viewRef: RefObject<View | null>): () => Promise<void> {
  const editor = useEditor();
  const dialogs = useDialogs();
  const { viewCapturer, sharer } = useServices();

  return async () => {
    const { project, document } = editor.getState();
    const fileName = createFileName(`${project.project.name} - ${document.plan.name}`, 'png');
    const path = createTemporaryPath(fileName);
    try {
      await viewCapturer.captureView(viewRef, path);
      await sharer.shareFile({ path, mimeType: 'image/png' });
    } catch (error) {
      await dialogs.showError('Could not share the picture', error);
    }
  };
}
