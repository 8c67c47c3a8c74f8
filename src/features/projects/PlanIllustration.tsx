import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../core/ui/theme';
import { lightColors } from '../../core/ui/tokens';

const WALLS =
  'M104 200H34V32H198V200H132M34 92H70M92 92H150M172 92H198M116 32V92M150 200V176M150 158V146H198';
const FURNITURE = 'M128 44h26v11h-26zM62 128h9v36h-9zM88 128h9v36h-9zM168 172h20v18h-20z';
const CAMERAS = [
  { x: 43, y: 41 },
  { x: 189, y: 101 },
];

/** A small shop with two cameras: the one that is selected shows its bands. */
export function PlanIllustration({ size }: { size: number }) {
  const { colors, isDark } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 232 232" aria-hidden>
      <Rect width={232} height={232} rx={28} fill={colors.surfaceMuted} />
      <Rect x={34} y={32} width={164} height={168} fill={colors.surface} />
      <Path d="M43 41 116 47V92H49Z" fill={colors.accent} fillOpacity={0.2} />
      <G fillOpacity={isDark ? 0.9 : 0.8}>
        <Path d="M189 101H34V200H90L150 139.4Z" fill={colors.level.D} />
        <Path d="M189 101H69A120 120 0 0 0 104.1 185.9Z" fill={colors.level.O} />
        <Path d="M189 101H109A80 80 0 0 0 132.4 157.6Z" fill={colors.level.R} />
        <Path d="M189 101H145A44 44 0 0 0 157.9 132.1Z" fill={colors.level.I} />
      </G>
      <Path
        d={FURNITURE}
        fill="none"
        stroke={colors.borderStrong}
        strokeOpacity={0.55}
        strokeWidth={1.2}
      />
      <Path
        d={WALLS}
        fill="none"
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M43 41V38H178V58M178 58H189V101"
        fill="none"
        stroke={colors.cable}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Rect x={170} y={50} width={16} height={16} rx={5} fill={colors.cable} />
      <Path
        d="M174.5 56h7M174.5 60h7"
        stroke={lightColors.surface}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      {CAMERAS.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={7}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
}
