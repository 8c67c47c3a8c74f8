import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../theme';
import { useEntranceProgress } from './useEntranceProgress';

/** Dims what is behind an overlay. Screen readers use the overlay's own Close or Cancel instead. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    >
      <Pressable tabIndex={-1} onPress={() => onPress?.()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
