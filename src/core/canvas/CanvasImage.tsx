import { Image, PixelRatio } from 'react-native';
import type { RasterImage } from '../services/services';
import { useServices } from '../services/useServices';
import { ViewportTransform } from './ViewportTransform';

interface CanvasImageProps {
  readonly image: RasterImage;
  readonly opacity?: number;
  readonly onError?: () => void;
}

/** Lays the image out at one device pixel per image pixel; a smaller view would downsample it. */
export function CanvasImage({ image, opacity, onError }: CanvasImageProps) {
  const { fileStore } = useServices();
  const scale = 1 / PixelRatio.get();
  return (
    <ViewportTransform layoutViewport={{ scale, offsetX: 0, offsetY: 0 }}>
      <Image
        testID="canvas-image"
        source={{ uri: fileStore.getUri(image.path) }}
        resizeMethod="none"
        resizeMode="stretch"
        fadeDuration={0}
        onError={onError}
        style={{ width: image.widthPx * scale, height: image.heightPx * scale, opacity }}
      />
    </ViewportTransform>
  );
}
