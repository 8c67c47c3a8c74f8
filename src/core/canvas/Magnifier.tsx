import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { clampNumber } from '../geometry/clamp';
import type { Point } from '../geometry/point';
import { createThemedStyles } from '../ui/theme';
import { floatingShadow, lightColors, spacing } from '../ui/tokens';
import { useCanvasView } from './canvasContext';
import { CanvasViewProvider } from './CanvasViewProvider';
import { convertToScreen, createViewport, NO_INSETS } from './viewport';

const DIAMETER_DP = 120;
const RADIUS_DP = DIAMETER_DP / 2;
const SIZE = { width: DIAMETER_DP, height: DIAMETER_DP };
const TILE_SIZE = { width: 2 * DIAMETER_DP, height: 2 * DIAMETER_DP };
const TILE_CENTRE = { x: DIAMETER_DP, y: DIAMETER_DP };
const FINGER_CLEARANCE_DP = 48;
const ZOOM_FACTOR = { min: 2, max: 6 };
/** In dp per plan pixel: single image pixels are just visible. */
const PREFERRED_SCALE = 0.75;
const CROSSHAIR_PATH = `M${RADIUS_DP} ${RADIUS_DP}m-22 0h17m10 0h17m-22 -22v17m0 10v17`;

interface MagnifierProps {
  /** The plan position under the finger. */
  readonly point: Point;
  /** Canvas children, drawn again at the larger scale. */
  readonly children: ReactNode;
}

/**
 * Draws `children` on a tile larger than the lens, and translates that tile under it. The tile is
 * drawn again only when `point` has moved by about one lens width, not on every move.
 */
function LensContent({ point, scale, children }: MagnifierProps & { readonly scale: number }) {
  const styles = useStyles();
  const stepPx = DIAMETER_DP / scale;
  const x = Math.round(point.x / stepPx) * stepPx;
  const y = Math.round(point.y / stepPx) * stepPx;
  const viewport = useMemo(() => createViewport({ x, y }, TILE_CENTRE, scale), [x, y, scale]);
  const tilePoint = convertToScreen(point, viewport);
  const transform = [
    { translateX: RADIUS_DP - tilePoint.x },
    { translateY: RADIUS_DP - tilePoint.y },
  ];
  return (
    <View style={[styles.tile, { transform }]}>
      <CanvasViewProvider viewport={viewport} size={TILE_SIZE} insets={NO_INSETS} marginDp={0}>
        {children}
      </CanvasViewProvider>
    </View>
  );
}

const Crosshair = memo(function Crosshair() {
  return (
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
  );
});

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

  return (
    <View testID="magnifier" style={[styles.frame, side, { top: insets.top + spacing.md }]}>
      <View style={styles.lens}>
        <LensContent point={point} scale={scale}>
          {children}
        </LensContent>
      </View>
      <Crosshair />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { ...SIZE, position: 'absolute', borderRadius: RADIUS_DP, boxShadow: floatingShadow },
  tile: { ...TILE_SIZE, position: 'absolute' },
  lens: {
    ...SIZE,
    borderRadius: RADIUS_DP,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
