import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';
import { useFormatter } from '../units/useFormatter';
import { useCanvasView } from './canvasContext';
import { chooseScaleBarLength } from './scaleBarLength';

const MAX_BAR_WIDTH_DP = 88;

interface ScaleBarProps {
  readonly pxPerMetre: number;
  /** Replaces the default position, the bottom left of the uncovered canvas. */
  readonly style?: StyleProp<ViewStyle>;
}

/** Hidden during a pinch, when its committed length no longer matches the plan. */
export function ScaleBar({ pxPerMetre, style }: ScaleBarProps) {
  const styles = useStyles();
  const { units, formatCompactNumber } = useFormatter();
  const { viewport, liveViewport, insets } = useCanvasView();
  const { scale } = viewport;
  const { lengthM, value, unit } = chooseScaleBarLength(
    MAX_BAR_WIDTH_DP / scale / pxPerMetre,
    units,
  );
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.abs((liveViewport?.get().scale ?? scale) / scale - 1) < 0.02 ? 1 : 0,
  }));
  const position = style ?? { left: insets.left + spacing.md, bottom: insets.bottom + spacing.md };

  return (
    <Animated.View style={[styles.frame, position, visibilityStyle]}>
      <View style={[styles.bar, { width: lengthM * pxPerMetre * scale }]} />
      <Text variant="micro">{`${formatCompactNumber(value, 3)} ${unit}`}</Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text },
}));
