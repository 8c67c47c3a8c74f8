import { addEntities } from '../document/edits';
import { NO_IDS, type IdSet } from '../document/entities';
import type { Editor } from '../store/editor';
import { areaTool, createIdleState, findProposal, type AreaMode, type AreaPhase } from './areaTool';

export function setAreaMode(editor: Editor, mode: AreaMode): void {
  editor.updateTool(areaTool, () => ({ state: createIdleState(mode), selection: NO_IDS }));
}

export function setAreaPhase(editor: Editor, phase: AreaPhase): void {
  editor.updateTool(areaTool, ({ mode }) => ({ state: { mode, ...phase }, selection: NO_IDS }));
}

export function showCoverageMap(editor: Editor): void {
  editor.activateTool(areaTool);
  setAreaMode(editor, 'inspect');
}

/** `areaIds` are chosen at first; by default, all areas. */
export function openFillGaps(editor: Editor, areaIds?: IdSet): void {
  editor.activateTool(areaTool);
  setAreaPhase(editor, { phase: 'fillOptions', areaIds });
}

/** Adds every proposed camera as one history entry. */
export function acceptProposal(editor: Editor): void {
  editor.updateTool(areaTool, (state, { document }) => {
    const proposal = findProposal(state, document);
    return {
      state: createIdleState(state.mode),
      commit: proposal && addEntities(document, { cameras: proposal.cameras }),
    };
  });
}
