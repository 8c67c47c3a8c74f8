import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { openImageSource, type OutputFormat } from '../../images/imageSource';
import { createTemporaryPath } from '../fileStore';
import type { ImageConverter } from '../services';
import type { DeviceFileStore } from './DeviceFileStore';

const JPEG_QUALITY = 0.95;

/** Resolves to the URI of the library's output. */
async function scaleImage(uri: string, longestSidePx: number, format: OutputFormat) {
  // The library crops the upright image, and `getSize` applies the orientation too.
  const { width, height } = await Image.getSize(uri);
  const scale = Math.min(1, longestSidePx / Math.max(width, height));
  const output = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size: { width, height },
    displaySize: { width: Math.round(width * scale), height: Math.round(height * scale) },
    format,
    quality: JPEG_QUALITY,
  });
  return output.uri;
}

export function createImageConverter(fileStore: DeviceFileStore): ImageConverter {
  return {
    async convertImage(path, longestSidePx) {
      const { format } = await openImageSource(fileStore, path);
      // JPEG would turn transparent pixels black.
      const outputFormat = format === 'png' || format === 'webp' ? 'png' : 'jpeg';
      const outputPath = createTemporaryPath(`converted.${outputFormat}`);
      // The image loader of iOS appends ".png" to a path that has no extension.
      const sourcePath = createTemporaryPath(`source.${format}`);
      await fileStore.copyFile(path, sourcePath);
      try {
        const uri = await scaleImage(fileStore.getUri(sourcePath), longestSidePx, outputFormat);
        await fileStore.moveExternalFile(uri, outputPath);
        return outputPath;
      } finally {
        await fileStore.deletePath(sourcePath);
      }
    },
  };
}
