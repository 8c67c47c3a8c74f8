import { Path } from 'react-native-svg';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import type { Point } from '../../../core/geometry/point';
import { CAMERA_RADIUS } from '../../drawing/markerSizes';
import { formatCircle } from '../../drawing/pathData';
import { useOverlayColors } from '../canvas/useOverlayColors';

const RING_RADIUS_DP = CAMERA_RADIUS + 4;

/** SVG rings that tell proposed cameras from those already on the plan. */
export function ProposalOverlay({ cameras }: { cameras: readonly Point[] }) {
  const { viewport } = useCanvasView();
  const colors = useOverlayColors();
  if (cameras.length === 0) return null;
  const rings = cameras.map((camera) =>
    formatCircle(convertToScreen(camera, viewport), RING_RADIUS_DP),
  );
  const path = { d: rings.join(''), fill: 'none' };
  return (
    <>
      <Path {...path} stroke={colors.surface} strokeWidth={6} />
      <Path {...path} stroke={colors.success} strokeWidth={3} />
    </>
  );
}
