import { Linking, Platform } from 'react-native';
import type { IncomingFiles } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';
import { receiveDocument } from './pickedFile';

/** Android's content URIs often end in an id instead of a file name. */
function getDisplayName(uri: string): string {
  const lastSegment = decodeURIComponent(uri.replace(/\?.*/, '')).split(/[/:]/).at(-1);
  return lastSegment?.includes('.') ? lastSegment : 'Document';
}

export function createIncomingFiles(fileStore: DeviceFileStore): IncomingFiles {
  // On Android a `file:` URI from another app could name one of this app's private files.
  const acceptedScheme = Platform.OS === 'ios' ? 'file://' : 'content://';

  return {
    subscribe(onFile, onError) {
      const openUri = async (uri: string | null | undefined) => {
        if (!uri?.startsWith(acceptedScheme)) return;
        onFile(await receiveDocument(fileStore, uri, getDisplayName(uri)));
      };
      // On Android JavaScript outlives the activity, and each new activity has its own initial URL.
      Linking.getInitialURL().then(openUri).catch(onError);
      const subscription = Linking.addEventListener('url', ({ url }) =>
        openUri(url).catch(onError),
      );
      return () => subscription.remove();
    },
  };
}
