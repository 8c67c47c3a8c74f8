import { memo, useMemo } from 'react';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { CanvasLayer } from '../../../core/canvas/CanvasLayer';
import { useTheme } from '../../../core/ui/theme';
import { DrawingShapes } from '../../drawing/DrawingShapes';
import { getDrawingPalette } from '../../drawing/palette';
import { useCoverageDrawing } from '../coverage/useCoverage';
import { useEditorState } from '../store/useEditor';
import { drawDraftLayer, drawStaticLayer, type LayerOptions } from './drawLayers';

function useLayerOptions(): LayerOptions {
  const { viewport, visibleBounds } = useCanvasView();
  const { isDark } = useTheme();
  const plan = useEditorState(({ document }) => document.plan);
  const targetHeightM = useEditorState(({ project }) => project.project.targetHeightM);
  const { scale } = viewport;
  return useMemo(
    () => ({
      scale,
      visibleBounds,
      targetHeightM,
      palette: getDrawingPalette(plan, isDark),
      hiddenLayers: plan.hiddenLayers,
    }),
    [scale, visibleBounds, targetHeightM, plan, isDark],
  );
}

/** The plan's content. It is not redrawn during a drag. */
export const StaticLayer = memo(function StaticLayer() {
  const { viewport } = useCanvasView();
  const options = useLayerOptions();
  const { document, coverageMap, areaCaptions } = useCoverageDrawing();
  const selection = useEditorState((state) => state.draft?.selection ?? state.selection);
  const draggedIds = useEditorState((state) => state.draft?.changedIds);
  const drawing = useMemo(
    () =>
      drawStaticLayer(document, selection, draggedIds, { ...options, coverageMap, areaCaptions }),
    [document, selection, draggedIds, options, coverageMap, areaCaptions],
  );
  return (
    <CanvasLayer>
      <DrawingShapes drawing={drawing} viewport={viewport} />
    </CanvasLayer>
  );
});

/** SVG elements for the entities that a drag is changing. */
export function DraftShapes() {
  const { viewport } = useCanvasView();
  const options = useLayerOptions();
  const draft = useEditorState((state) => state.draft);
  return draft && <DrawingShapes drawing={drawDraftLayer(draft, options)} viewport={viewport} />;
}
