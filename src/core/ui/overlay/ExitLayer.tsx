import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import type { ExitAnimation } from './exitAnimation';

/**
 * Animates a copy of the scrim and of the empty panel after an overlay has unmounted. Closing
 * thus delays no input, and no native modal stays open to block the next one.
 */
export function ExitLayer({ animation: { panel, progress } }: { animation: ExitAnimation }) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const panelStyle = useAnimatedStyle(() => {
    const { x, y, width, height, slideDistance } = panel.get();
    return {
      width,
      height,
      transform: [{ translateX: x }, { translateY: y + slideDistance * progress.get() }],
    };
  });
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}>
      <Animated.View style={[styles.panel, panelStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: colors.scrim },
  panel: { borderRadius: radii.sheet, backgroundColor: colors.surface },
}));
