import { DoorOpenIcon, PenLineIcon, SquareIcon } from '../../../core/ui/icons';
import { FloatingButton } from '../controls/FloatingButton';
import { SketchControls } from '../controls/SketchControls';
import { getToolState } from '../store/editorState';
import { useEditor, useEditorState } from '../store/useEditor';
import { EMPTY_SKETCH, removeLastPoint } from '../tools/polylineSketch';
import { finishWall, wallTool } from './wallTool';

const MODES = [
  { mode: 'line', label: 'Line', icon: PenLineIcon },
  { mode: 'rectangle', label: 'Rectangle', icon: SquareIcon },
  { mode: 'door', label: 'Door', icon: DoorOpenIcon },
] as const;

export function WallControls() {
  const editor = useEditor();
  const activeMode = useEditorState((state) => getToolState(state, wallTool).mode);
  const pointCount = useEditorState((state) => getToolState(state, wallTool).sketch.points.length);

  if (activeMode === 'line' && pointCount > 0) {
    return (
      <SketchControls
        canFinish={pointCount > 1}
        onFinish={() => editor.updateTool(wallTool, finishWall)}
        onRemoveLastPoint={() =>
          editor.updateTool(wallTool, (state) => ({
            state: { ...state, sketch: removeLastPoint(state.sketch) },
          }))
        }
      />
    );
  }
  return MODES.map(({ mode, label, icon }) => (
    <FloatingButton
      key={mode}
      label={label}
      icon={icon}
      isSelected={mode === activeMode}
      onPress={() => editor.updateTool(wallTool, () => ({ state: { mode, sketch: EMPTY_SKETCH } }))}
    />
  ));
}
