import { collectIds } from '../../../core/collections/collectIds';
import { findHits } from '../document/hitTest';
import type { Tool } from './tool';

export const deleteTool: Tool<null> = {
  initialState: null,

  shouldPan: () => true,

  handleEvent(state, event, { document, scale }) {
    // The second tap of a double tap would delete whatever the first one uncovered.
    if (event.type !== 'tap' || event.isDouble) return { state };
    const [hit] = findHits(document, event.point, scale);
    return { state, deletedIds: hit && collectIds([hit.entity]) };
  },

  getHint: () => 'Tap an item to delete it',
};
