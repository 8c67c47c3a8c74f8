import { Circle, Path } from 'react-native-svg';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import { computeDistance, interpolatePoint, type Point } from '../../../core/geometry/point';
import { CAMERA_RADIUS } from '../../drawing/markerSizes';
import { formatPolyline } from '../../drawing/pathData';
import { useOverlayColors } from '../canvas/useOverlayColors';
import { usePointInspection } from './useCoverage';

/** SVG elements that mark `point`, with a line of sight to each camera that sees it. */
export function InspectionOverlay({ point }: { point: Point }) {
  const { viewport } = useCanvasView();
  const colors = useOverlayColors();
  const { sightings = [] } = usePointInspection(point) ?? {};
  const target = convertToScreen(point, viewport);
  const linesOfSight = sightings.map(({ camera }) => {
    const marker = convertToScreen(camera, viewport);
    const rimFraction = Math.min(1, CAMERA_RADIUS / computeDistance(marker, target));
    return formatPolyline([interpolatePoint(marker, target, rimFraction), target]);
  });
  const line = { d: linesOfSight.join(''), strokeLinecap: 'round' } as const;
  const centre = { cx: target.x, cy: target.y };

  return (
    <>
      {sightings.length > 0 && (
        <>
          <Path {...line} stroke={colors.surface} strokeOpacity={0.7} strokeWidth={4} />
          <Path {...line} stroke={colors.text} strokeWidth={1.5} strokeDasharray="4 5" />
        </>
      )}
      <Circle {...centre} r={11} fill={colors.surface} stroke={colors.text} strokeWidth={2} />
      <Circle {...centre} r={5} fill={sightings.length > 0 ? colors.accent : colors.danger} />
    </>
  );
}
