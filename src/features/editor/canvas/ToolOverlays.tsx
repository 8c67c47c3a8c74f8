import { Circle, Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen } from '../../../core/canvas/viewport';
import { formatRings } from '../../drawing/pathData';
import { getToolState } from '../store/editorState';
import { useEditorState, useToolState } from '../store/useEditor';
import { cableTool } from '../tools/cableTool';
import { measureTool } from '../tools/measureTool';
import { multiSelectTool } from '../tools/multiSelectTool';
import { listSketchPoints } from '../tools/polylineSketch';
import { findSelectedVertex, selectTool } from '../tools/selectTool';
import { SketchOverlay } from './SketchOverlay';
import { useOverlayColors } from './useOverlayColors';

export function CableOverlay() {
  const points = useEditorState(
    useShallow((state) => listSketchPoints(getToolState(state, cableTool).sketch)),
  );
  return <SketchOverlay points={points} color="cable" />;
}

export function MeasureOverlay() {
  return <SketchOverlay points={listSketchPoints(useToolState(measureTool))} color="accent" />;
}

export function LassoOverlay() {
  const { viewport } = useCanvasView();
  const { accent } = useOverlayColors();
  const { lassoPoints } = useToolState(multiSelectTool);
  if (lassoPoints.length === 0) return null;
  return (
    <Path
      d={formatRings([lassoPoints.map((point) => convertToScreen(point, viewport))])}
      fill={accent}
      fillOpacity={0.12}
      fillRule="evenodd"
      stroke={accent}
      strokeWidth={2}
      strokeDasharray="6 5"
    />
  );
}

export function SelectedVertexOverlay() {
  const { viewport } = useCanvasView();
  const { accent, surface } = useOverlayColors();
  const toolState = useToolState(selectTool);
  const point = useEditorState((state) =>
    state.draft ? undefined : findSelectedVertex(toolState, state)?.point,
  );
  if (!point) return null;
  const { x, y } = convertToScreen(point, viewport);
  return <Circle cx={x} cy={y} r={9} fill={accent} stroke={surface} strokeWidth={2.5} />;
}
