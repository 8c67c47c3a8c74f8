import { memo } from 'react';
import {
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Rect,
  Stop,
  Text,
  type TextProps,
} from 'react-native-svg';
import { useTheme } from '../../../core/ui/theme';
import { fontFamilies, spacing } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import { BAND_THICKNESS_PX, type SideView, type Span } from './sideViewGeometry';
import { describeTargetPlane } from './targetPlane';

const LABEL_SIZE_DP = 11;
/** A shorter pole leaves no room for its label under the camera marker. */
const LOW_MOUNT_PX = 28;
/** The distance that a tick's label keeps from the centre of the blind zone's label. */
const BLIND_LABEL_CLEARANCE = 32;
const HALF_TICK_WIDTH_DP = 18;

interface SideViewDrawingProps {
  view: SideView;
  widthPx: number;
  mountHeightM: number;
  tiltDeg: number;
  targetHeightM: number;
  /** The side that the person leaves free. */
  planeLabelSide: 'left' | 'right';
}

/** The part of the side view that does not move with the person. */
export const SideViewDrawing = memo(function SideViewDrawing({
  view,
  widthPx,
  mountHeightM,
  tiltDeg,
  targetHeightM,
  planeLabelSide,
}: SideViewDrawingProps) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { cameraPoint, groundY, targetY, axisEnd, blindZone, ticks } = view;
  const isMountLow = groundY - cameraPoint.y < LOW_MOUNT_PX;
  const rightX = widthPx - spacing.sm;
  const tickY = groundY + BAND_THICKNESS_PX + 16;
  const blindLabelX = blindZone && (blindZone.startX + blindZone.endX) / 2;
  const shownTicks = ticks.filter(
    ({ x }) => x > (blindLabelX ?? -Infinity) + BLIND_LABEL_CLEARANCE,
  );

  return (
    <G>
      <Defs>
        <LinearGradient
          id="beam"
          x1={cameraPoint.x}
          x2={widthPx}
          y1={0}
          y2={0}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Polygon points={view.beam.map(({ x, y }) => `${x},${y}`).join(' ')} fill="url(#beam)" />
      {[view.beam[1], view.beam.at(-1)].map(
        (end, index) =>
          end && (
            <Line
              key={index}
              x1={cameraPoint.x}
              y1={cameraPoint.y}
              x2={end.x}
              y2={end.y}
              stroke={colors.accent}
              strokeOpacity={0.7}
            />
          ),
      )}
      <Line
        x1={cameraPoint.x}
        y1={cameraPoint.y}
        x2={axisEnd.x}
        y2={axisEnd.y}
        stroke={colors.accent}
        strokeOpacity={0.7}
        strokeDasharray="3 4"
      />
      <Line
        x1={cameraPoint.x}
        y1={targetY}
        x2={widthPx}
        y2={targetY}
        stroke={colors.borderStrong}
        strokeDasharray="2 3"
      />
      <Line x1={0} y1={groundY} x2={widthPx} y2={groundY} stroke={colors.border} />
      <Line
        x1={cameraPoint.x}
        y1={cameraPoint.y}
        x2={cameraPoint.x}
        y2={groundY}
        stroke={colors.textMuted}
        strokeWidth={2}
      />

      {blindZone && (
        <Band span={blindZone} y={groundY} color={colors.borderStrong} opacity={0.35} />
      )}
      {view.bands.map((band) => (
        <Band key={band.level} span={band} y={groundY} color={colors.level[band.level]} />
      ))}

      {blindZone && (
        <Label x={blindLabelX} y={tickY} textAnchor="middle">
          Blind
        </Label>
      )}
      {shownTicks.map(({ x, distanceM }, index) => (
        <Label
          key={index}
          x={Math.min(x, rightX - HALF_TICK_WIDTH_DP)}
          y={tickY}
          textAnchor="middle"
        >
          {index === shownTicks.length - 1
            ? formatter.formatLength(distanceM)
            : formatter.formatLengthValue(distanceM)}
        </Label>
      ))}
      <Label
        x={cameraPoint.x - (isMountLow ? 17 : 7)}
        y={Math.min(groundY - 4, (cameraPoint.y + groundY) / 2 + 12)}
        textAnchor="end"
      >
        {formatter.formatCompactLength(mountHeightM)}
      </Label>
      <Label
        x={Math.max(spacing.md, cameraPoint.x - 40)}
        y={Math.min(cameraPoint.y, groundY - 12) - 17}
      >
        {`Tilt ${formatter.formatCompactNumber(tiltDeg, 1)}°`}
      </Label>
      <Label
        x={planeLabelSide === 'right' ? rightX : cameraPoint.x + spacing.lg}
        y={targetY - 5}
        textAnchor={planeLabelSide === 'right' ? 'end' : 'start'}
      >
        {describeTargetPlane(targetHeightM, formatter)}
      </Label>
    </G>
  );
});

function Band({
  span,
  y,
  color,
  opacity,
}: {
  span: Span;
  y: number;
  color: string;
  opacity?: number;
}) {
  return (
    <Rect
      x={span.startX}
      y={y}
      width={span.endX - span.startX}
      height={BAND_THICKNESS_PX}
      fill={color}
      fillOpacity={opacity}
    />
  );
}

function Label(props: TextProps) {
  const { colors } = useTheme();
  return (
    <Text
      fontFamily={fontFamilies.medium}
      fontSize={LABEL_SIZE_DP}
      fill={colors.textMuted}
      {...props}
    />
  );
}
