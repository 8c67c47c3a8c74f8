import ImageEditor from '@react-native-community/image-editor';
import { openImageSource } from '../../images/imageSource';
import { createTemporaryPath } from '../fileStore';
import type { ImageConverter } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';

const JPEG_QUALITY = 0.95;

export function createImageConverter(fileStore: DeviceFileStore): ImageConverter {
  return {
    async convertImage(path, longestSidePx) {
      // The library crops the upright image, whose size the header gives without decoding.
      const { widthPx, heightPx, format } = await openImageSource(fileStore, path);
      const scale = Math.min(1, longestSidePx / Math.max(widthPx, heightPx));
      // JPEG would turn transparent pixels black.
      const outputFormat = format === 'png' || format === 'webp' ? 'png' : 'jpeg';
      // The image loader of iOS appends ".png" to a path that has no extension.
      const sourcePath = createTemporaryPath(`source.${format}`);
      await fileStore.copyFile(path, sourcePath);
      const { uri } = await ImageEditor.cropImage(fileStore.getUri(sourcePath), {
        offset: { x: 0, y: 0 },
        size: { width: widthPx, height: heightPx },
        displaySize: { width: Math.round(widthPx * scale), height: Math.round(heightPx * scale) },
        format: outputFormat,
        quality: JPEG_QUALITY,
      }).finally(() => fileStore.deletePath(sourcePath));
      const outputPath = createTemporaryPath(`converted.${outputFormat}`);
      await fileStore.moveExternalFile(uri, outputPath);
      return outputPath;
    },
  };
}
