import { Text } from '../../../core/ui/Text';
import { LAYER_BY_COLLECTION, isVisible } from '../document/entities';
import type { Editor } from '../store/editor';
import { getToolState, isToolBlocked } from '../store/editorState';
import { useEditor, useEditorState } from '../store/useEditor';

function getHint(editor: Editor): string {
  const state = editor.getState();
  const { tool, document } = state;
  if (!tool.collectionName || !isToolBlocked(state)) {
    return tool.getHint(getToolState(state, tool), editor.getContext());
  }
  const layerName = LAYER_BY_COLLECTION[tool.collectionName];
  const action = isVisible(document.plan, tool.collectionName) ? 'Unlock' : 'Show';
  return `${action} ${layerName} in Layers to use this tool`;
}

export function ToolHint() {
  const editor = useEditor();
  const hint = useEditorState(() => getHint(editor));
  const isBlocked = useEditorState(isToolBlocked);
  return (
    <Text
      variant="caption"
      color={isBlocked ? 'warning' : 'textMuted'}
      align="center"
      aria-live="polite"
    >
      {hint}
    </Text>
  );
}
