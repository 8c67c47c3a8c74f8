import { ServerIcon } from '../../../core/ui/icons';
import { suggestFirstHeadEndKind } from '../document/headEndDefaults';
import { startHeadEndPlacement } from '../store/commands';
import { getToolState } from '../store/editorState';
import { useEditor, useEditorState } from '../store/useEditor';
import { cableTool, completeCable, finishCable } from '../tools/cableTool';
import { removeLastPoint } from '../tools/polylineSketch';
import { ConnectAllButton } from './ConnectAllButton';
import { FloatingButton } from './FloatingButton';
import { RouteEndsSheet } from './RouteEndsSheet';
import { SketchControls } from './SketchControls';

export function CableControls() {
  const editor = useEditor();
  const pointCount = useEditorState((state) => getToolState(state, cableTool).sketch.points.length);
  const drawnRoute = useEditorState((state) => getToolState(state, cableTool).drawnRoute);
  const headEndNoun = useEditorState(({ project, document }) =>
    document.headEnds.length > 0 ? 'equipment' : suggestFirstHeadEndKind(project, document.plan.id),
  );

  if (pointCount === 0) {
    return (
      <>
        <FloatingButton
          label={`Add ${headEndNoun}`}
          icon={ServerIcon}
          onPress={() => startHeadEndPlacement(editor)}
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
