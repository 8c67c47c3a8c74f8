import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useCanvasView } from './canvasContext';
import { convertToPlan, type Viewport } from './viewport';

function createTransformStyle({ scale, offsetX, offsetY }: Viewport) {
  'worklet';
  return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
}

function invertViewport(viewport: Viewport): Viewport {
  const origin = convertToPlan({ x: 0, y: 0 }, viewport);
  return { scale: 1 / viewport.scale, offsetX: origin.x, offsetY: origin.y };
}

interface ViewportTransformProps {
  /** The viewport for which `children` are laid out. */
  readonly layoutViewport: Viewport;
  readonly children: ReactNode;
}

/**
 * Moves `children` with the plan. The inner view undoes `layoutViewport` and changes in the same
 * React commit as `children`; the outer view depends on the UI thread alone. No frame can therefore
 * combine new content with an old transform.
 */
export function ViewportTransform({ layoutViewport, children }: ViewportTransformProps) {
  const { viewport, liveViewport } = useCanvasView();
  const planContent = (
    <View style={[styles.layer, createTransformStyle(invertViewport(layoutViewport))]}>
      {children}
    </View>
  );
  return liveViewport ? (
    <LiveTransform liveViewport={liveViewport}>{planContent}</LiveTransform>
  ) : (
    <View style={[styles.layer, createTransformStyle(viewport)]}>{planContent}</View>
  );
}

interface LiveTransformProps {
  readonly liveViewport: SharedValue<Viewport>;
  readonly children: ReactNode;
}

function LiveTransform({ liveViewport, children }: LiveTransformProps) {
  const animatedStyle = useAnimatedStyle(() => createTransformStyle(liveViewport.get()));
  return <Animated.View style={[styles.layer, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, transformOrigin: '0px 0px' },
});
