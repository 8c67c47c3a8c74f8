import type { CanvasPointerHandler } from '../../../core/canvas/canvasPointer';
import type { Point } from '../../../core/geometry/point';
import type { PlanDocument } from '../../../core/model/planDocument';
import { advanceManipulation, type Manipulation } from '../tools/manipulation';
import type { Editor } from './editor';
import { getToolState, isToolBlocked } from './editorState';

/** Turns the canvas's pointer events into taps and drags, for the active tool or a manipulation. */
export function createPointerHandler(editor: Editor): CanvasPointerHandler {
  let origin: Point = { x: 0, y: 0 };
  let manipulation: Manipulation | undefined;
  let manipulatedDocument: PlanDocument | undefined;
  let isDragging = false;

  function startStroke(point: Point): 'pan' | undefined {
    const state = editor.getState();
    if (isToolBlocked(state)) return 'pan';
    const { tool } = state;
    const context = editor.getContext();
    origin = point;
    manipulation = tool.findManipulation?.(point, context);
    manipulatedDocument = manipulation && state.document;
    const isPanning = !manipulation && tool.shouldPan?.(getToolState(state, tool), point, context);
    return isPanning ? 'pan' : undefined;
  }

  function dispatchDrag(type: 'dragStart' | 'drag' | 'dragEnd', point: Point): void {
    const event = { type, origin, point };
    if (!manipulation) editor.dispatchEvent(event);
    // Another finger may undo or delete what this one holds, which ends the manipulation.
    else if (editor.getState().document !== manipulatedDocument) editor.applyEffects({});
    else if (type !== 'dragStart') {
      editor.applyEffects(advanceManipulation(manipulation, event, editor.getContext()));
    }
  }

  return ({ type, point, scale }) => {
    editor.setScale(scale);
    const wasDragging = isDragging;
    isDragging = type === 'move';
    switch (type) {
      case 'down':
        return startStroke(point);
      case 'move':
        if (!wasDragging) dispatchDrag('dragStart', point);
        return dispatchDrag('drag', point);
      case 'up':
        return wasDragging ? dispatchDrag('dragEnd', point) : undefined;
      case 'cancel':
        return wasDragging ? editor.dispatchEvent({ type: 'cancel' }) : undefined;
      case 'tap':
      case 'doubleTap':
        return editor.dispatchEvent({ type: 'tap', point, isDouble: type === 'doubleTap' });
    }
  };
}
