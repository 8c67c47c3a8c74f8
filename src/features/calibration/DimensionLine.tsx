import { Line, Rect, Text as SvgText } from 'react-native-svg';
import { useCanvasView } from '../../core/canvas/canvasContext';
import { HANDLE_RADIUS_DP } from '../../core/canvas/HandleMarker';
import { convertToScreen } from '../../core/canvas/viewport';
import { computeDistance, interpolatePoint } from '../../core/geometry/point';
import type { Segment } from '../../core/geometry/polyline';
import { fontFamilies, lightColors } from '../../core/ui/tokens';

const CAPTION_HEIGHT_DP = 24;
const CAPTION_PADDING_DP = 9;
const CAPTION_CHARACTER_WIDTH_DP = 7.5;

interface DimensionLineProps {
  readonly line: Segment;
  readonly caption?: string;
  readonly color?: string;
  /** How far the line stops short of each end. By default it meets a handle's ring. */
  readonly endGapDp?: number;
}

/** The line between two handles, with its length. For a `CanvasLayer`. */
export function DimensionLine({
  line,
  caption,
  color = lightColors.accent,
  endGapDp = HANDLE_RADIUS_DP,
}: DimensionLineProps) {
  const { viewport } = useCanvasView();
  const start = convertToScreen(line.start, viewport);
  const end = convertToScreen(line.end, viewport);
  const lengthDp = computeDistance(start, end);
  const gapFraction = Math.min(0.5, endGapDp / lengthDp);
  const { x: x1, y: y1 } = interpolatePoint(start, end, gapFraction);
  const { x: x2, y: y2 } = interpolatePoint(end, start, gapFraction);
  const centre = interpolatePoint(start, end, 0.5);
  const captionWidthDp =
    (caption?.length ?? 0) * CAPTION_CHARACTER_WIDTH_DP + 2 * CAPTION_PADDING_DP;
  const hasRoomForCaption =
    Math.abs(end.x - start.x) > captionWidthDp + 3 * HANDLE_RADIUS_DP ||
    Math.abs(end.y - start.y) > CAPTION_HEIGHT_DP + 3 * HANDLE_RADIUS_DP;
  const captionY = hasRoomForCaption
    ? centre.y
    : Math.min(start.y, end.y) - HANDLE_RADIUS_DP - CAPTION_HEIGHT_DP;

  return (
    <>
      <Line {...{ x1, y1, x2, y2 }} stroke={lightColors.surface} strokeWidth={5} />
      <Line {...{ x1, y1, x2, y2 }} stroke={color} strokeWidth={2.5} />
      {caption !== undefined && (
        <>
          <Rect
            x={centre.x - captionWidthDp / 2}
            y={captionY - CAPTION_HEIGHT_DP / 2}
            width={captionWidthDp}
            height={CAPTION_HEIGHT_DP}
            rx={8}
            fill={color}
          />
          <SvgText
            x={centre.x}
            y={captionY + 4.5}
            textAnchor="middle"
            fontFamily={fontFamilies.semibold}
            fontSize={13}
            fill={lightColors.surface}
          >
            {caption}
          </SvgText>
        </>
      )}
    </>
  );
}
