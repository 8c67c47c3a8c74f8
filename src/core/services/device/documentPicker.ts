import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { DocumentPicker } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';
import { receiveDocument } from './pickedFile';

export function createDocumentPicker(fileStore: DeviceFileStore): DocumentPicker {
  return {
    async pickDocument(kind) {
      // Mail and cloud apps give zip and CSV files many different types.
      const type = kind === 'plan' ? [types.pdf, types.images] : [types.allFiles];
      try {
        const [{ uri, name }] = await pick({ mode: 'import', type });
        return {
          status: 'picked',
          file: await receiveDocument(fileStore, uri, name ?? 'Document'),
        };
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
          return { status: 'cancelled' };
        }
        throw error;
      }
    },
  };
}
