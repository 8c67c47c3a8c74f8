import { Image, PixelRatio } from 'react-native';
import type { RasterImage } from '../services/services';
import { useServices } from '../services/useServices';
import { ViewportTransform } from './ViewportTransform';

interface CanvasImageProps {
  readonly image: RasterImage;
  readonly opacity?: number;
  /** Clockwise. The turned image's top left corner is the plan's origin. */
  readonly quarterTurnCount?: number;
  readonly onError?: () => void;
}

/** Lays the image out at one device pixel per image pixel; a smaller view would downsample it. */
export function CanvasImage({ image, opacity, quarterTurnCount = 0, onError }: CanvasImageProps) {
  const { fileStore } = useServices();
  const scale = 1 / PixelRatio.get();
  const width = image.widthPx * scale;
  const height = image.heightPx * scale;
  const shift = quarterTurnCount % 2 === 0 ? 0 : (height - width) / 2;
  const transform = [
    { translateX: shift },
    { translateY: -shift },
    { rotate: `${quarterTurnCount * 90}deg` },
  ];
  return (
    <ViewportTransform layoutViewport={{ scale, offsetX: 0, offsetY: 0 }}>
      <Image
        testID="canvas-image"
        source={{ uri: fileStore.getUri(image.path) }}
        resizeMethod="none"
        resizeMode="stretch"
        fadeDuration={0}
        onError={onError}
        style={{ width, height, opacity, transform }}
      />
    </ViewportTransform>
  );
}
