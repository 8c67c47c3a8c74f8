import { CctvIcon, CheckIcon, LassoSelectIcon, MinusIcon } from '../../../core/ui/icons';
import { isEditable } from '../document/entities';
import { canRemoveVertex } from '../document/vertices';
import { listSelectedCameras, selectAllCameras } from '../store/commands';
import type { EditorState } from '../store/editorState';
import { useEditor, useEditorState, useToolState } from '../store/useEditor';
import { multiSelectTool } from '../tools/multiSelectTool';
import { findSelectedVertex, removeSelectedVertex, selectTool } from '../tools/selectTool';
import { FloatingButton } from './FloatingButton';

function canSelectMoreCameras({
  document,
  selection,
}: Pick<EditorState, 'document' | 'selection'>) {
  return (
    isEditable(document.plan, 'cameras') &&
    listSelectedCameras({ document, selection }).length < document.cameras.length
  );
}

function AllCamerasButton() {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  const selection = useEditorState((state) => state.selection);
  if (!canSelectMoreCameras({ document, selection })) return null;
  return (
    <FloatingButton label="All cameras" icon={CctvIcon} onPress={() => selectAllCameras(editor)} />
  );
}

export function SelectControls() {
  const editor = useEditor();
  const toolState = useToolState(selectTool);
  const document = useEditorState((state) => state.document);
  const selection = useEditorState((state) => state.selection);
  const vertex = findSelectedVertex(toolState, { document, selection });

  if (vertex) {
    return (
      <FloatingButton
        label="Remove point"
        icon={MinusIcon}
        disabled={!canRemoveVertex(vertex.entry)}
        onPress={() => editor.updateTool(selectTool, removeSelectedVertex)}
      />
    );
  }
  if (selection.size > 0 || document.cameras.length < 2) return null;
  return (
    <>
      <FloatingButton
        label="Multi-select"
        icon={LassoSelectIcon}
        onPress={() => editor.activateTool(multiSelectTool)}
      />
      <AllCamerasButton />
    </>
  );
}

export function MultiSelectControls() {
  const editor = useEditor();
  return (
    <>
      <AllCamerasButton />
      <FloatingButton
        label="Done"
        icon={CheckIcon}
        onPress={() => editor.activateTool(selectTool)}
      />
    </>
  );
}
