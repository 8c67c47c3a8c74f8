import type { ComponentType } from 'react';
import { SelectionPanel } from '../panels/SelectionPanel';
import { useEditorState } from '../store/useEditor';
import { useActiveToolEntry } from '../toolRegistry';

/** The content of the collapsed sheet: the selection, or else the active tool's own panel. */
export function usePanel(): ComponentType | undefined {
  const { Panel } = useActiveToolEntry();
  const hasSelection = useEditorState(({ selection }) => selection.size > 0);
  return hasSelection ? SelectionPanel : Panel;
}
