import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useCanvasView } from './canvasContext';
import { ViewportTransform } from './ViewportTransform';

interface LayerProps {
  readonly children: ReactNode;
}

/**
 * An SVG whose coordinates are screen dp of the committed viewport. Android rasterizes each layer
 * into a bitmap of its own size, so it covers the screen and a margin, never the whole plan.
 */
export function CanvasLayer({ children }: LayerProps) {
  const { viewport, liveViewport, size, marginDp } = useCanvasView();
  const width = size.width + 2 * marginDp;
  const height = size.height + 2 * marginDp;
  const layer = (
    <View style={{ position: 'absolute', left: -marginDp, top: -marginDp, width, height }}>
      <Svg width={width} height={height} viewBox={`${-marginDp} ${-marginDp} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
  // A view that cannot be panned always shows the committed viewport, so it needs no transform.
  return liveViewport ? (
    <ViewportTransform layoutViewport={viewport}>{layer}</ViewportTransform>
  ) : (
    layer
  );
}
