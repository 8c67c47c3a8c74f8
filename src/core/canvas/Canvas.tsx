import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { Point } from '../geometry/point';
import { useTheme } from '../ui/theme';
import type { CanvasPointerHandler } from './canvasPointer';
import { CanvasViewProvider } from './CanvasViewProvider';
import { useCanvasGesture } from './useCanvasGesture';
import {
  computeBoundsCentre,
  computeFitViewport,
  computeUncoveredBounds,
  computeViewportLimits,
  createBoundsOfSize,
  createViewport,
  isSameViewport,
  NO_INSETS,
  type Insets,
  type Size,
  type Viewport,
} from './viewport';
import { createViewportCommands, type CanvasHandle } from './viewportCommands';

export type { CanvasHandle };

const LAYER_MARGIN_DP = 96;
const COMMAND_DURATION_MS = 220;
const FOCUS_ZOOM_FACTOR = 2;

interface CanvasProps {
  /** Null until the canvas has been laid out. */
  readonly ref?: Ref<CanvasHandle>;
  /** In plan pixels. A new size fits the content again. */
  readonly contentSize: Size;
  readonly insets?: Insets;
  /** Opens zoomed in on this plan position instead of showing everything. */
  readonly initialFocus?: Point;
  readonly accessibilityLabel: string;
  /** Without a handler, one finger pans. */
  readonly onPointerEvent?: CanvasPointerHandler;
  readonly children: ReactNode;
}

/** A surface that pans and zooms. Its children are drawn in order and receive no touches. */
export function Canvas(props: CanvasProps) {
  const { colors, isDark } = useTheme();
  const [size, setSize] = useState<Size>();
  // On rotation the layout may change before the window does, and the insets follow the window.
  const windowWidth = useWindowDimensions().width;

  const measureCanvas = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };

  return (
    <View
      testID="canvas"
      style={[styles.frame, { backgroundColor: isDark ? colors.background : colors.surfaceMuted }]}
      onLayout={measureCanvas}
    >
      {size && (
        <CanvasSurface
          key={`${windowWidth} ${size.width} ${props.contentSize.width} ${props.contentSize.height}`}
          size={size}
          {...props}
        />
      )}
    </View>
  );
}

function computeInitialViewport(contentSize: Size, size: Size, insets: Insets, focus?: Point) {
  const fitted = computeFitViewport(createBoundsOfSize(contentSize), size, insets);
  if (!focus) return fitted;
  const centre = computeBoundsCentre(computeUncoveredBounds(size, insets));
  return createViewport(focus, centre, fitted.scale * FOCUS_ZOOM_FACTOR);
}

function CanvasSurface({
  ref,
  size,
  contentSize,
  insets: { top, right, bottom, left } = NO_INSETS,
  initialFocus,
  accessibilityLabel,
  onPointerEvent,
  children,
}: CanvasProps & { readonly size: Size }) {
  const { width, height } = contentSize;
  const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const limits = useMemo(
    () => computeViewportLimits({ width, height }, size),
    [width, height, size],
  );
  const [viewport, setViewport] = useState(() =>
    computeInitialViewport(contentSize, size, insets, initialFocus),
  );
  const liveViewport = useSharedValue(viewport);

  const commitViewport = useCallback(
    (next: Viewport) => setViewport((current) => (isSameViewport(current, next) ? current : next)),
    [],
  );

  useImperativeHandle(ref, () => {
    const animateViewport = (next: Viewport) => {
      liveViewport.set(withTiming({ ...next }, { duration: COMMAND_DURATION_MS }));
      commitViewport(next);
    };
    const store = { getViewport: () => viewport, setViewport: animateViewport };
    return createViewportCommands(store, limits, insets);
  }, [commitViewport, insets, limits, liveViewport, viewport]);

  const gesture = useCanvasGesture({
    liveViewport,
    initialViewport: viewport,
    limits,
    onPointerEvent,
    onViewportCommit: commitViewport,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.layers}>
          <CanvasViewProvider
            viewport={viewport}
            liveViewport={liveViewport}
            size={size}
            insets={insets}
            marginDp={LAYER_MARGIN_DP}
          >
            {children}
          </CanvasViewProvider>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layers: { flex: 1, pointerEvents: 'none' },
});
