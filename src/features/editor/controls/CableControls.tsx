import { ServerIcon } from '../../../core/ui/icons';
import { getToolState } from '../store/editorState';
import { useEditor, useEditorState } from '../store/useEditor';
import { cableTool, completeCable, finishCable } from '../tools/cableTool';
import { headEndTool } from '../tools/headEndTool';
import { removeLastPoint } from '../tools/polylineSketch';
import { ConnectAllButton } from './ConnectAllButton';
import { FloatingButton } from './FloatingButton';
import { RouteEndsSheet } from './RouteEndsSheet';
import { SketchControls } from './SketchControls';

export function CableControls() {
  const editor = useEditor();
  const pointCount = useEditorState((state) => getToolState(state, cableTool).sketch.points.length);
  const drawnRoute = useEditorState((state) => getToolState(state, cableTool).drawnRoute);
  const hasHeadEnd = useEditorState(({ document }) => document.headEnds.length > 0);

  if (pointCount === 0) {
    return (
      <>
        <FloatingButton
          label={hasHeadEnd ? 'Add equipment' : 'Add recorder'}
          icon={ServerIcon}
          onPress={() => editor.activateTool(headEndTool)}
        />
        <ConnectAllButton />
      </>
    );
  }
  return (
    <>
      <SketchControls
        canFinish={pointCount > 1}
        onFinish={() => editor.updateTool(cableTool, finishCable)}
        onRemoveLastPoint={() =>
          editor.updateTool(cableTool, ({ sketch }) => ({
            state: { sketch: removeLastPoint(sketch) },
          }))
        }
      />
      {drawnRoute && (
        <RouteEndsSheet
          drawnRoute={drawnRoute}
          onConfirm={(answer) =>
            editor.updateTool(cableTool, (state, context) => completeCable(state, context, answer))
          }
          onClose={() => editor.updateTool(cableTool, ({ sketch }) => ({ state: { sketch } }))}
        />
      )}
    </>
  );
}
