import { View, type StyleProp, type ViewStyle } from 'react-native';
import { clampNumber } from '../geometry/clamp';
import { createThemedStyles, useTheme } from './theme';
import type { ColorName } from './tokens';

interface ProgressBarProps {
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, label, color = 'accent', style }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: 3 },
}));
