import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Skia } from '@shopify/react-native-skia';
import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services';
import { databaseSource } from './databaseSource';
import { DeviceFileStore } from './DeviceFileStore';
import { createDocumentPicker } from './documentPicker';
import { createImageConverter } from './imageConverter';
import { createIncomingFiles } from './incomingFiles';
import { getDeviceLocale } from './locale';
import { createPdfPrinter } from './pdfPrinter';
import { createPdfRasterizer } from './pdfRasterizer';
import { createPhotoSource } from './photoSource';
import { createSharer } from './sharer';
import { createViewCapturer } from './viewCapturer';

export function createDeviceServices(): Services {
  const fileStore = new DeviceFileStore();
  const flags = createAsyncStorage('flags');
  return {
    databaseSource,
    fileStore,
    sharer: createSharer(fileStore),
    photoSource: createPhotoSource(fileStore),
    documentPicker: createDocumentPicker(fileStore),
    incomingFiles: createIncomingFiles(fileStore),
    pdfRasterizer: createPdfRasterizer(fileStore),
    pdfPrinter: createPdfPrinter(fileStore),
    imageConverter: createImageConverter(fileStore),
    skia: Skia,
    haptics: { playSnap: () => trigger('impactLight') },
    viewCapturer: createViewCapturer(fileStore),
    flagStore: {
      getFlag: (key) => flags.getItem(key),
      setFlag: (key, value) => flags.setItem(key, value),
    },
    locale: getDeviceLocale(),
  };
}
