import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from './theme';
import { lightColors } from './tokens';

/** The three-band cone on ink, as on the app icon. */
export function Logo({ size = 28 }: { size?: number }) {
  const { colors, isDark } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={isDark ? colors.surfaceMuted : colors.text} />
      <Path d="M24 76 34.4 16.9A60 60 0 0 1 83.1 65.6Z" fill={lightColors.level.R} />
      <Path d="M24 76 31.6 32.7A44 44 0 0 1 67.3 68.4Z" fill={lightColors.level.O} />
      <Path d="M24 76 28.9 48.4A28 28 0 0 1 51.6 71.1Z" fill={lightColors.level.D} />
      <Circle cx={24} cy={76} r={7.5} fill={lightColors.surface} />
    </Svg>
  );
}
