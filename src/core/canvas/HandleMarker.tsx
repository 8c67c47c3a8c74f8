import { Circle, G, Text as SvgText } from 'react-native-svg';
import type { Point } from '../geometry/point';
import { fontFamilies, lightColors } from '../ui/tokens';
import { useCanvasView } from './canvasContext';
import { convertToScreen } from './viewport';

export const HANDLE_RADIUS_DP = 15;

interface HandleMarkerProps {
  /** In plan pixels. */
  readonly point: Point;
  /** One character that tells the handles apart. */
  readonly badge?: string;
  readonly color?: string;
}

/** A ring for a `CanvasLayer`. It is open, so that the marked spot stays visible. */
export function HandleMarker({ point, badge, color = lightColors.accent }: HandleMarkerProps) {
  const { x, y } = convertToScreen(point, useCanvasView().viewport);
  const halo = lightColors.surface;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={HANDLE_RADIUS_DP} fill={color} fillOpacity={0.12} stroke={halo} strokeWidth={6} />
      <Circle r={HANDLE_RADIUS_DP} fill="none" stroke={color} strokeWidth={3} />
      <Circle r={2.5} fill={color} stroke={halo} strokeWidth={1} />
      {badge !== undefined && (
        <G transform={`translate(${HANDLE_RADIUS_DP} ${-HANDLE_RADIUS_DP})`}>
          <Circle r={10} fill={color} stroke={halo} strokeWidth={1.5} />
          <SvgText
            y={4.5}
            textAnchor="middle"
            fontFamily={fontFamilies.bold}
            fontSize={12}
            fill={halo}
          >
            {badge}
          </SvgText>
        </G>
      )}
    </G>
  );
}
