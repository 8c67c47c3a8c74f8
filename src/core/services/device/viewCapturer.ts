import { captureRef } from 'react-native-view-shot';
import type { ViewCapturer } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';

export function createViewCapturer(fileStore: DeviceFileStore): ViewCapturer {
  return {
    async captureView(view, outputPath) {
      const capturedFile = await captureRef(view, { format: 'png', result: 'tmpfile' });
      await fileStore.moveExternalFile(capturedFile, outputPath);
    },
  };
}
