import { collectIds } from '../../../core/collections/collectIds';
import type { Point } from '../../../core/geometry/point';
import type { HeadEnd } from '../../../core/model/headEnd';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { addEntities } from '../document/edits';
import { getPosition } from '../document/entities';
import { createLinkedHeadEnd } from '../document/headEndDefaults';
import { findHitIn } from '../document/hitTest';
import { findManipulationIn } from './manipulation';
import { MARKER_SNAP_SOURCES } from './snapSources';
import type { Tool, ToolContext, ToolEffects } from './tool';

export interface HeadEndToolState {
  readonly kind: HeadEnd['kind'];
}

function placeHeadEnd(kind: HeadEnd['kind'], point: Point, context: ToolContext): ToolEffects {
  const { project, document } = context;
  const snap = context.snapPoint(point, MARKER_SNAP_SOURCES);
  const position = getPosition(snap?.point ?? point);
  const headEnd = createLinkedHeadEnd(project, { planId: document.plan.id, kind, ...position });
  return {
    commit: addEntities(document, { headEnds: [headEnd] }),
    selection: collectIds([headEnd]),
    snap,
  };
}

export const headEndTool: Tool<HeadEndToolState> = {
  collectionName: 'headEnds',
  initialState: { kind: 'recorder' },

  findManipulation: findManipulationIn('headEnds'),
  shouldPan: () => true,

  handleEvent(state, event, context) {
    if (event.type !== 'tap' || event.isDouble) return { state };
    const headEnd = findHitIn('headEnds', event.point, context);
    if (headEnd) return { state, selection: collectIds([headEnd]) };
    return { state, ...placeHeadEnd(state.kind, event.point, context) };
  },

  getHint: ({ kind }) => `Tap where the ${HEAD_END_KIND_NAMES[kind].toLowerCase()} goes`,
};
