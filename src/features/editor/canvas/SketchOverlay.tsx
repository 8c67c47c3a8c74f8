import { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import { clampNumber } from '../../../core/geometry/clamp';
import type { Point } from '../../../core/geometry/point';
import { computePolylineLength } from '../../../core/geometry/polyline';
import { fontFamilies, radii, spacing, type ColorName } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatCircle, formatPolyline } from '../../drawing/pathData';
import { measureText } from '../../drawing/textLayout';
import { useEditorState } from '../store/useEditor';
import { useOverlayColors } from './useOverlayColors';

const VERTEX_RADIUS_DP = 4.5;
const CAPTION_FONT_SIZE = 13;
const CAPTION_HEIGHT_DP = 24;
/** Keeps the caption clear of the finger. */
const CAPTION_OFFSET_DP = 40;

/** SVG elements for a short text above `point`, which is in plan pixels. */
export function CaptionShapes({ point, text }: { point: Point; text: string }) {
  const { viewport, liveViewport, size } = useCanvasView();
  const colors = useOverlayColors();
  // In the magnifier, a caption would hide what is being magnified.
  if (!liveViewport) return null;
  const { x, y } = convertToScreen(point, viewport);
  const halfWidth = measureText(text, CAPTION_FONT_SIZE) / 2 + spacing.sm;
  const centreX = clampNumber(x, halfWidth + spacing.xs, size.width - halfWidth - spacing.xs);
  const centreY = y > 2 * CAPTION_OFFSET_DP ? y - CAPTION_OFFSET_DP : y + CAPTION_OFFSET_DP;
  return (
    <G transform={`translate(${centreX} ${centreY})`}>
      <Rect
        x={-halfWidth}
        y={-CAPTION_HEIGHT_DP / 2}
        width={2 * halfWidth}
        height={CAPTION_HEIGHT_DP}
        rx={radii.badge}
        fill={colors.text}
      />
      <SvgText
        y={4.5}
        textAnchor="middle"
        fontFamily={fontFamilies.semibold}
        fontSize={CAPTION_FONT_SIZE}
        fill={colors.surface}
      >
        {text}
      </SvgText>
    </G>
  );
}

interface SketchOverlayProps {
  /** In plan pixels. */
  readonly points: readonly Point[];
  readonly color: ColorName;
  /** The points whose length is shown at the last vertex. All of them by default. */
  readonly measuredPoints?: readonly Point[];
}

/** SVG elements for a polyline that is being drawn, with its length. */
export function SketchOverlay({ points, color, measuredPoints = points }: SketchOverlayProps) {
  const { viewport } = useCanvasView();
  const colors = useOverlayColors();
  const { formatLength } = useFormatter();
  const pxPerMetre = useEditorState(({ document }) => document.plan.pxPerMetre);
  const lastPoint = points[points.length - 1];
  if (!lastPoint) return null;

  const screenPoints = points.map((point) => convertToScreen(point, viewport));
  const line = { d: formatPolyline(screenPoints), fill: 'none', strokeLinejoin: 'round' } as const;
  return (
    <>
      <Path {...line} stroke={colors.surface} strokeOpacity={0.8} strokeWidth={5} />
      <Path {...line} stroke={colors[color]} strokeWidth={2.5} />
      <Path
        d={screenPoints.map((point) => formatCircle(point, VERTEX_RADIUS_DP)).join('')}
        fill={colors.surface}
        stroke={colors[color]}
        strokeWidth={2.5}
      />
      {pxPerMetre !== undefined && measuredPoints.length > 1 && (
        <CaptionShapes
          point={lastPoint}
          text={formatLength(computePolylineLength(measuredPoints) / pxPerMetre)}
        />
      )}
    </>
  );
}
