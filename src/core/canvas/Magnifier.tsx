import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { clampNumber } from '../geometry/clamp';
import type { Point } from '../geometry/point';
import { createThemedStyles } from '../ui/theme';
import { floatingShadow, lightColors, spacing } from '../ui/tokens';
import { CanvasContext, useCanvasView, type CanvasView } from './canvasContext';
import { computeVisibleBounds, convertToScreen, createViewport, NO_INSETS } from './viewport';

const DIAMETER_DP = 120;
const RADIUS_DP = DIAMETER_DP / 2;
const SIZE = { width: DIAMETER_DP, height: DIAMETER_DP };
const CENTRE = { x: RADIUS_DP, y: RADIUS_DP };
const FINGER_CLEARANCE_DP = 48;
const ZOOM_FACTOR = { min: 2, max: 6 };
/** In dp per plan pixel: single image pixels are just visible. */
const PREFERRED_SCALE = 0.75;
const CROSSHAIR_PATH = `M${RADIUS_DP} ${RADIUS_DP}m-22 0h17m10 0h17m-22 -22v17m0 10v17`;

/**
 * `visibleBounds` covers the lens anywhere in the current cell of a coarse grid, so the layers are
 * drawn again only when the finger enters another cell, not on every move.
 */
function useLensView(point: Point, scale: number): CanvasView {
  const cellSidePx = DIAMETER_DP / scale;
  const x = Math.round(point.x / cellSidePx) * cellSidePx;
  const y = Math.round(point.y / cellSidePx) * cellSidePx;
  const visibleBounds = useMemo(
    () => computeVisibleBounds(createViewport({ x, y }, CENTRE, scale), SIZE, RADIUS_DP),
    [x, y, scale],
  );
  const viewport = createViewport(point, CENTRE, scale);
  return { viewport, visibleBounds, size: SIZE, insets: NO_INSETS, marginDp: 0 };
}

interface MagnifierProps {
  /** The plan position under the finger. */
  readonly point: Point;
  /** Canvas children, drawn again at the larger scale. */
  readonly children: ReactNode;
}

/** Shows what the finger covers. It sits at the top left, or top right when the finger is there. */
export function Magnifier({ point, children }: MagnifierProps) {
  const styles = useStyles();
  const { viewport, insets } = useCanvasView();
  const finger = convertToScreen(point, viewport);
  const isFingerAtTopLeft =
    finger.x < insets.left + DIAMETER_DP + FINGER_CLEARANCE_DP &&
    finger.y < insets.top + DIAMETER_DP + FINGER_CLEARANCE_DP;
  const side = isFingerAtTopLeft
    ? { right: insets.right + spacing.md }
    : { left: insets.left + spacing.md };
  const scale = clampNumber(
    PREFERRED_SCALE,
    viewport.scale * ZOOM_FACTOR.min,
    viewport.scale * ZOOM_FACTOR.max,
  );
  const lensView = useLensView(point, scale);

  return (
    <View testID="magnifier" style={[styles.frame, side, { top: insets.top + spacing.md }]}>
      <View style={styles.lens}>
        <CanvasContext value={lensView}>{children}</CanvasContext>
      </View>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        <Path d={CROSSHAIR_PATH} stroke={lightColors.surface} strokeWidth={3.5} />
        <Path d={CROSSHAIR_PATH} stroke={lightColors.accent} strokeWidth={1.5} />
        <Circle
          cx={RADIUS_DP}
          cy={RADIUS_DP}
          r={RADIUS_DP - 1.5}
          stroke={lightColors.accent}
          strokeWidth={3}
          fill="none"
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { ...SIZE, position: 'absolute', borderRadius: RADIUS_DP, boxShadow: floatingShadow },
  lens: {
    ...SIZE,
    borderRadius: RADIUS_DP,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
