import type { Point } from '../../../core/geometry/point';
import type { IdSet } from '../document/entities';
import { findEnclosedIds, findHits } from '../document/hitTest';
import { findManipulation } from './manipulation';
import type { Tool, ToolContext } from './tool';

export interface MultiSelectState {
  /** Empty unless a lasso is being drawn. */
  readonly lassoPoints: readonly Point[];
}

const IDLE: MultiSelectState = { lassoPoints: [] };

function toggleAt(point: Point, { document, selection, scale }: ToolContext): IdSet {
  const [hit] = findHits(document, point, scale);
  if (!hit) return selection;
  const toggled = new Set(selection);
  if (!toggled.delete(hit.entity.id)) toggled.add(hit.entity.id);
  return toggled;
}

export const multiSelectTool: Tool<MultiSelectState> = {
  isSelectionKept: true,
  initialState: IDLE,

  // A drag from an unselected marker starts a lasso.
  findManipulation(point, context) {
    const manipulation = findManipulation(point, context);
    return manipulation && context.selection.has(manipulation.entry.entity.id)
      ? manipulation
      : undefined;
  },

  handleEvent({ lassoPoints }, event, context) {
    switch (event.type) {
      case 'tap':
        return { state: IDLE, selection: toggleAt(event.point, context) };
      case 'dragStart':
        return { state: { lassoPoints: [event.origin] } };
      case 'drag':
        return { state: { lassoPoints: [...lassoPoints, event.point] } };
      case 'dragEnd': {
        const enclosedIds = findEnclosedIds(context.document, lassoPoints);
        return { state: IDLE, selection: new Set([...context.selection, ...enclosedIds]) };
      }
      case 'cancel':
        return { state: IDLE };
    }
  },

  getHint: () => 'Tap items, or draw a loop around them',
};
