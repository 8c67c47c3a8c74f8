import { collectIds } from '../../../core/collections/collectIds';
import type { Point } from '../../../core/geometry/point';
import { createId } from '../../../core/model/createId';
import { addEntities } from '../document/edits';
import { findHitIn } from '../document/hitTest';
import { findManipulationIn } from './manipulation';
import type { Tool, ToolContext, ToolStep } from './tool';

export type LabelState =
  { readonly phase: 'idle' } | { readonly phase: 'awaitingText'; readonly position: Point };

const IDLE: LabelState = { phase: 'idle' };

/** `text` is undefined when the user cancelled. */
export function completeLabel(
  state: LabelState,
  { document }: ToolContext,
  text: string | undefined,
): ToolStep<LabelState> {
  if (state.phase !== 'awaitingText' || text === undefined) return { state: IDLE };
  const label = { id: createId(), planId: document.plan.id, ...state.position, text };
  return {
    state: IDLE,
    commit: addEntities(document, { labels: [label] }),
    selection: collectIds([label]),
  };
}

export const labelTool: Tool<LabelState> = {
  collectionName: 'labels',
  initialState: IDLE,

  findManipulation: findManipulationIn('labels'),
  shouldPan: () => true,

  handleEvent(state, event, context) {
    if (event.type !== 'tap' || state.phase === 'awaitingText') return { state };
    const label = findHitIn('labels', event.point, context);
    if (label) return { state, selection: collectIds([label]) };
    return { state: { phase: 'awaitingText', position: event.point } };
  },

  getHint: () => 'Tap where the label goes',
};
