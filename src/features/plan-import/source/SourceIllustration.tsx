import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../core/ui/theme';
import { lightColors, radii } from '../../../core/ui/tokens';
import type { PlanFileOrigin } from '../files/openPlanFile';

export type PlanSourceKind = PlanFileOrigin | 'grid';

const SIDE_DP = 76;
const GRID_PATH = [22, 30, 38, 46, 54].map((offset) => `M${offset} 14v48M14 ${offset}h48`).join('');

const SHEET_STYLE = { fill: lightColors.surface, stroke: lightColors.border };
const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A 32 × 26 floor plan with its top left corner at the origin. */
function FloorPlan({ transform }: { readonly transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M32 11 13 17a20 20 0 0 0 8 9h11z" fill={lightColors.accent} fillOpacity={0.22} />
      <Path
        d="M12 26H0V0h32v26H19M0 11h5m5 0h22M15 0v11"
        stroke={lightColors.text}
        strokeWidth={1.6}
        {...LINE_STYLE}
      />
    </G>
  );
}

function SourceDrawing({ kind }: { readonly kind: PlanSourceKind }) {
  const { colors } = useTheme();
  const accentLine = { ...LINE_STYLE, stroke: colors.accent, strokeWidth: 2.2 };
  switch (kind) {
    case 'files':
      return (
        <>
          <Rect x={9} y={17} width={58} height={42} rx={3} {...SHEET_STYLE} />
          <FloorPlan transform="translate(15 25)" />
          <Rect x={53} y={44} width={10} height={10} rx={1.5} fill={lightColors.accent} />
          <Path d="M54 24h8m-8 5h8m-8 5h5" stroke={lightColors.textMuted} {...LINE_STYLE} />
        </>
      );
    case 'camera':
      return (
        <>
          <Path d="M19 23 58 17v43l-39-7z" {...SHEET_STYLE} />
          <FloorPlan transform="translate(24 27) scale(0.9)" />
          <Path d="M11 21v-9h9m36 0h9v9m0 34v9h-9m-36 0h-9v-9" {...accentLine} />
        </>
      );
    case 'library':
      return (
        <>
          <Rect
            x={20}
            y={15}
            width={46}
            height={38}
            rx={5}
            fill={colors.accent}
            fillOpacity={0.3}
          />
          <Rect x={11} y={23} width={46} height={38} rx={5} {...SHEET_STYLE} />
          <FloorPlan transform="translate(18 29)" />
        </>
      );
    case 'grid':
      return (
        <>
          <Rect x={14} y={14} width={48} height={48} rx={3} {...SHEET_STYLE} />
          <Path d={GRID_PATH} stroke={lightColors.border} />
          <Path d="M22 54V22h24v16" {...accentLine} stroke={lightColors.accent} />
          <Circle cx={46} cy={38} r={3.5} fill={lightColors.accent} />
        </>
      );
  }
}

export function SourceIllustration({ kind }: { readonly kind: PlanSourceKind }) {
  const { colors } = useTheme();
  return (
    <Svg width={SIDE_DP} height={SIDE_DP}>
      <Rect width={SIDE_DP} height={SIDE_DP} rx={radii.field} fill={colors.surfaceMuted} />
      <SourceDrawing kind={kind} />
    </Svg>
  );
}
