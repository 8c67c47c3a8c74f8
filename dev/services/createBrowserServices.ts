import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createTemporaryPath } from '../../src/core/services/fileStore';
import type { DocumentPicker, Services } from '../../src/core/services/services';
import { isSwitchOn } from '../switches';
import type { BrowserFileStore } from './BrowserFileStore';
import { getBrowserLocale } from './browserLocale';
import { createCanvas, encodeCanvas } from './canvasEncoding';
import { createDownloadSharer } from './downloadSharer';
import { createDroppedFiles } from './droppedFiles';
import { chooseFile } from './fileChooser';
import { lokiDatabaseSource } from './lokiDatabaseSource';
import { createPdfjsRasterizer } from './pdfjsRasterizer';
import { createServerPdfPrinter } from './serverPdfPrinter';

const ACCEPTED_TYPES: Record<Parameters<DocumentPicker['pickDocument']>[0], string> = {
  plan: 'application/pdf,image/*',
  backup: '',
  cameraList: '.csv,.tsv,.txt',
};

export async function createBrowserServices(fileStore: BrowserFileStore): Promise<Services> {
  const canvasKit = await initializeCanvasKit({ locateFile: () => canvasKitUrl });
  return {
    databaseSource: lokiDatabaseSource,
    fileStore,
    sharer: createDownloadSharer(fileStore),
    photoSource: {
      takePhoto: async () =>
        isSwitchOn('denyCamera') ? { status: 'denied' } : chooseFile(fileStore, 'image/*'),
      pickImage: () => chooseFile(fileStore, 'image/*'),
      openPermissionSettings: async () => {},
    },
    documentPicker: { pickDocument: (kind) => chooseFile(fileStore, ACCEPTED_TYPES[kind]) },
    incomingFiles: createDroppedFiles(fileStore),
    pdfRasterizer: createPdfjsRasterizer(fileStore),
    pdfPrinter: createServerPdfPrinter(fileStore),
    imageConverter: {
      async convertImage(path, longestSidePx) {
        const bitmap = await createImageBitmap(fileStore.getBlob(path));
        const scale = Math.min(1, longestSidePx / Math.max(bitmap.width, bitmap.height));
        const canvas = createCanvas(bitmap.width * scale, bitmap.height * scale);
        const context = canvas.getContext('2d')!;
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
        bitmap.close();
        const outputPath = createTemporaryPath('converted.png');
        await fileStore.writeBlob(outputPath, await encodeCanvas(canvas, 'image/png'));
        return outputPath;
      },
    },
    skia: JsiSkApi(canvasKit),
    haptics: { playSnap: () => {} },
    viewCapturer: {
      async captureView(view, outputPath) {
        const { default: renderElement } = await import('html2canvas-pro');
        // In react-native-web, a view's ref is its DOM element.
        const canvas = await renderElement(view.current as unknown as HTMLElement, {
          logging: false,
        });
        await fileStore.writeBlob(outputPath, await encodeCanvas(canvas, 'image/png'));
      },
    },
    flagStore: {
      getFlag: async (key) => localStorage.getItem(`flag:${key}`),
      setFlag: async (key, value) => localStorage.setItem(`flag:${key}`, value),
    },
    locale: getBrowserLocale(),
  };
}
