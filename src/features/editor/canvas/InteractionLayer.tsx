import { memo } from 'react';
import { Circle } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { CanvasLayer } from '../../../core/canvas/CanvasLayer';
import { convertToScreen } from '../../../core/canvas/viewport';
import { useEditorState } from '../store/useEditor';
import { useActiveToolEntry } from '../toolRegistry';
import { HandleShapes } from './HandleShapes';
import { DraftShapes } from './PlanLayers';
import { useOverlayColors } from './useOverlayColors';

const SNAP_RING_RADIUS_DP = 20;

function SnapRing() {
  const { viewport } = useCanvasView();
  const { accent } = useOverlayColors();
  const point = useEditorState(
    useShallow(({ snap, draft, magnifiedPoint }) =>
      draft || magnifiedPoint ? snap?.point : undefined,
    ),
  );
  if (!point) return null;
  const { x, y } = convertToScreen(point, viewport);
  return (
    <Circle
      cx={x}
      cy={y}
      r={SNAP_RING_RADIUS_DP}
      fill="none"
      stroke={accent}
      strokeOpacity={0.6}
      strokeWidth={1.5}
    />
  );
}

/** Everything that follows the finger, in one small SVG above the plan's content. */
export const InteractionLayer = memo(function InteractionLayer() {
  const { Overlay } = useActiveToolEntry();
  return (
    <CanvasLayer>
      <DraftShapes />
      <HandleShapes />
      {Overlay && <Overlay />}
      <SnapRing />
    </CanvasLayer>
  );
});
