import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { LIMITS, MEGABYTE } from '../../model/limits';
import { UserFacingError } from '../../model/userFacingError';
import type { DocumentPicker } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';
import { receiveDocument } from './pickedFile';

/** Refuses what no import accepts, such as a video picked by mistake, before it is copied. */
function assertWithinLargestLimit(sizeBytes: number): void {
  if (sizeBytes <= LIMITS.backupBytes) return;
  throw new UserFacingError(
    `sizeBytes ${sizeBytes} is above the limit of ${LIMITS.backupBytes}`,
    `This file is larger than ${LIMITS.backupBytes / MEGABYTE} MB, the most that Sightcone opens.`,
  );
}

export function createDocumentPicker(fileStore: DeviceFileStore): DocumentPicker {
  return {
    async pickDocument(kind) {
      // Mail and cloud apps give zip and CSV files many different types.
      const type = kind === 'plan' ? [types.pdf, types.images] : [types.allFiles];
      try {
        const [{ uri, name, size }] = await pick({ mode: 'import', type });
        assertWithinLargestLimit(size ?? 0);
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
