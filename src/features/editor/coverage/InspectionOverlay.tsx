import { Circle } from 'react-native-svg';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import type { Point } from '../../../core/geometry/point';
import { useOverlayColors } from '../canvas/useOverlayColors';
import { usePointInspection } from './useCoverage';

/** SVG elements that mark `point`. Its lines of sight are part of the map, under the captions. */
export function InspectionOverlay({ point }: { point: Point }) {
  const { viewport } = useCanvasView();
  const colors = useOverlayColors();
  const { sightings = [] } = usePointInspection(point) ?? {};
  const { x, y } = convertToScreen(point, viewport);
  return (
    <>
      <Circle cx={x} cy={y} r={11} fill={colors.surface} stroke={colors.text} strokeWidth={2} />
      <Circle cx={x} cy={y} r={5} fill={sightings.length > 0 ? colors.accent : colors.danger} />
    </>
  );
}
