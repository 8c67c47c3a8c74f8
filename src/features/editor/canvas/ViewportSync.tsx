import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { CanvasHandle } from '../../../core/canvas/Canvas';
import { useCanvasView } from '../../../core/canvas/canvasContext';
import { convertToScreen, isSameViewport, type Viewport } from '../../../core/canvas/viewport';
import { findSoleEntity } from '../document/entities';
import { useEditor, useEditorState } from '../store/useEditor';
import { selectTool } from '../tools/selectTool';

const DOUBLE_TAP_ZOOM_FACTOR = 2;

/** Tells the editor the zoom, and moves the viewport when the editor's state asks for it. */
export function ViewportSync({ canvasRef }: { canvasRef: RefObject<CanvasHandle | null> }) {
  const editor = useEditor();
  const { viewport, size, insets } = useCanvasView();
  const selection = useEditorState((state) => state.selection);
  const zoomPoint = useEditorState((state) => state.zoomPoint);
  const isDetailsOpen = useEditorState((state) => state.isDetailsOpen);
  /** The pan that made room for the details pane. */
  const detailsPan = useRef<{ before: Viewport; after: Viewport }>(undefined);

  useEffect(() => editor.setScale(viewport.scale), [editor, viewport.scale]);

  useEffect(() => {
    if (zoomPoint) canvasRef.current?.zoomAt(zoomPoint, DOUBLE_TAP_ZOOM_FACTOR);
  }, [canvasRef, zoomPoint]);

  const revealSelection = useEffectEvent(() => {
    const { document, tool } = editor.getState();
    const entity = findSoleEntity(document, selection)?.entity;
    // Other tools keep the plan still, so that the next tap lands where the user expects.
    if (!entity || 'points' in entity || (tool !== selectTool && !isDetailsOpen)) return;
    const { x, y } = convertToScreen(entity, viewport);
    if (x <= size.width - insets.right && y <= size.height - insets.bottom) return;
    const after = canvasRef.current?.revealPoint(entity);
    if (after && isDetailsOpen) detailsPan.current = { before: viewport, after };
  });
  useEffect(() => revealSelection(), [selection, insets.right, insets.bottom]);

  const revertDetailsPan = useEffectEvent(() => {
    const pan = detailsPan.current;
    detailsPan.current = undefined;
    if (pan && isSameViewport(pan.after, viewport)) canvasRef.current?.setViewport(pan.before);
  });
  useEffect(() => {
    if (!isDetailsOpen) revertDetailsPan();
  }, [isDetailsOpen]);
  return null;
}
