import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Tool } from '../tools/tool';
import type { Editor } from './editor';
import { getToolState, type EditorState } from './editorState';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor was called outside EditorContext');
  return editor;
}

/** `select` must return a stored reference or a primitive, unless it is wrapped in `useShallow`. */
export function useEditorState<Value>(select: (state: EditorState) => Value): Value {
  return useStore(useEditor().store, select);
}

export function useToolState<State>(tool: Tool<State>): State {
  return useEditorState((state) => getToolState(state, tool));
}
