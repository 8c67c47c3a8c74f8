import { Path } from 'react-native-svg';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import type { Point } from '../../../core/geometry/point';
import type { PlanContent } from '../../../core/model/planDocument';
import { lightColors } from '../../../core/ui/tokens';
import { formatCircle, formatPolyline } from '../../drawing/pathData';

const MARKER_RADIUS_DP = 5;

interface ContentOutlineProps {
  readonly content: PlanContent;
  /** Carries the content's positions onto the image that is shown. */
  readonly mapPoint?: (point: Point) => Point;
}

/** Walls, cables and devices, light enough to follow a dragged handle. For a `CanvasLayer`. */
export function ContentOutline({ content, mapPoint = (point) => point }: ContentOutlineProps) {
  const { viewport } = useCanvasView();
  const projectPoint = (point: Point) => convertToScreen(mapPoint(point), viewport);
  const formatLines = (lines: readonly { readonly points: readonly Point[] }[]) =>
    lines.map(({ points }) => formatPolyline(points.map(projectPoint))).join('');
  const formatMarkers = (markers: readonly Point[]) =>
    markers.map((marker) => formatCircle(projectPoint(marker), MARKER_RADIUS_DP)).join('');
  const markerOutline = { stroke: lightColors.surface, strokeWidth: 1.5 };

  return (
    <>
      <Path
        d={formatLines(content.walls)}
        stroke={lightColors.level.O}
        strokeWidth={2}
        fill="none"
      />
      <Path
        d={formatLines(content.routes)}
        stroke={lightColors.cable}
        strokeWidth={1.5}
        fill="none"
      />
      <Path d={formatMarkers(content.headEnds)} fill={lightColors.cable} {...markerOutline} />
      <Path d={formatMarkers(content.cameras)} fill={lightColors.text} {...markerOutline} />
    </>
  );
}
