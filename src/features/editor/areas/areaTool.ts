import { collectIds } from '../../../core/collections/collectIds';
import type { Point } from '../../../core/geometry/point';
import { computeSignedArea } from '../../../core/geometry/polygon';
import type { PlanDocument } from '../../../core/model/planDocument';
import { findAreaError } from '../../coverage/areaValidation';
import { getCoverageScene } from '../../coverage/coverageCache';
import { findRoomOutline } from '../../coverage/rooms/roomOutline';
import { isProposalCurrent, type Proposal } from '../coverage/proposal';
import { addEntities } from '../document/edits';
import { isEditable, NO_IDS, type IdSet } from '../document/entities';
import { findEnclosingAreas } from '../document/hitTest';
import { findHandle } from '../tools/handles';
import { EMPTY_SKETCH, type PolylineSketch } from '../tools/polylineSketch';
import type { Tool, ToolContext, ToolEvent, ToolStep } from '../tools/tool';
import {
  advanceOutline,
  advanceRectangle,
  createRectangleRing,
  isOutlineClosed,
} from '../walls/outlineSketch';
import { createAreas } from './createAreas';

export type AreaMode = 'room' | 'draw' | 'inspect';

export type AreaPhase =
  | { readonly phase: 'idle' }
  | { readonly phase: 'outline' | 'rectangle'; readonly sketch: PolylineSketch }
  | { readonly phase: 'inspection'; readonly point: Point }
  | { readonly phase: 'fillOptions'; readonly areaIds?: IdSet }
  | { readonly phase: 'proposal'; readonly proposal: Proposal; readonly isBeforeShown: boolean };

export type AreaToolState = AreaPhase & { readonly mode: AreaMode };

type AreaStep = ToolStep<AreaToolState>;

export function createIdleState(mode: AreaMode): AreaToolState {
  return { mode, phase: 'idle' };
}

/** The map can still be inspected while the areas layer is locked or hidden. */
export function getAreaMode({ mode }: AreaToolState, { plan }: PlanDocument): AreaMode {
  return isEditable(plan, 'areas') ? mode : 'inspect';
}

/** A proposal lapses when the plan changes under it, as by an undo. */
export function findProposal(state: AreaToolState, document: PlanDocument): Proposal | undefined {
  return state.phase === 'proposal' && isProposalCurrent(state.proposal, document)
    ? state.proposal
    : undefined;
}

function addArea(mode: AreaMode, points: readonly Point[], { document }: ToolContext): AreaStep {
  const areas = createAreas([points], document);
  return {
    state: createIdleState(mode),
    commit: addEntities(document, { areas }),
    selection: collectIds(areas),
  };
}

/** An invalid outline stays on screen, so that its last points can be undone. */
export function finishOutline(state: AreaToolState, context: ToolContext): AreaStep {
  if (state.phase !== 'outline') return { state };
  const { points } = state.sketch;
  const notice = findAreaError(points);
  return notice ? { state, notice } : addArea(state.mode, points, context);
}

function handleRoomTap(point: Point, context: ToolContext): AreaStep {
  const { document, project, selection } = context;
  const state = createIdleState('room');
  const scene = getCoverageScene(document, project.project.targetHeightM);
  const room = scene && findRoomOutline(point, scene);
  const [existing] = findEnclosingAreas(document, point);
  // A room within a larger area, such as the whole site, can still become an area of its own.
  if (existing && !(room && isMuchSmaller(room, existing.entity.points))) {
    const isSelected = selection.has(existing.entity.id);
    return { state, selection: isSelected ? NO_IDS : collectIds([existing.entity]) };
  }
  if (room) return addArea('room', room, context);
  if (selection.size > 0) return { state, selection: NO_IDS };
  return {
    state: createIdleState('draw'),
    notice: scene
      ? 'No walls enclose that point. Draw the area instead.'
      : 'Rooms need a calibrated scale. Draw the area instead.',
  };
}

function isMuchSmaller(room: readonly Point[], outline: readonly Point[]): boolean {
  return Math.abs(computeSignedArea(room)) < Math.abs(computeSignedArea(outline)) / 2;
}

function handleRectangleEvent(
  state: AreaToolState,
  event: ToolEvent,
  context: ToolContext,
): AreaStep {
  const { mode } = state;
  const previous = state.phase === 'rectangle' ? state.sketch : EMPTY_SKETCH;
  const { sketch, ...effects } = advanceRectangle(previous, event, context);
  if (event.type === 'dragStart' || event.type === 'drag') {
    return { state: { mode, phase: 'rectangle', sketch }, ...effects };
  }
  const ring = event.type === 'dragEnd' && createRectangleRing(sketch.points);
  return ring ? addArea(mode, ring, context) : { state: createIdleState(mode) };
}

function handleOutlineEvent(
  state: AreaToolState,
  event: ToolEvent,
  context: ToolContext,
): AreaStep {
  if (event.type === 'tap' && event.isDouble) return finishOutline(state, context);
  const previous = state.phase === 'outline' ? state.sketch : EMPTY_SKETCH;
  const { sketch, ...effects } = advanceOutline(previous, event, context);
  const { mode } = state;
  return isOutlineClosed(sketch)
    ? finishOutline({ mode, phase: 'outline', sketch: { points: previous.points } }, context)
    : { state: { mode, phase: 'outline', sketch }, selection: NO_IDS, ...effects };
}

/** Marks areas, and shows and explains the coverage map. */
export const areaTool: Tool<AreaToolState> = {
  initialState: createIdleState('room'),

  isInProgress: ({ phase }) => phase !== 'idle',

  discardProgress: ({ mode }) => createIdleState(mode),

  findManipulation: (point, context) => findHandle(point, context),

  shouldPan: (state, _point, { document }) =>
    getAreaMode(state, document) !== 'draw' || findProposal(state, document) !== undefined,

  handleEvent(state, event, context) {
    const mode = getAreaMode(state, context.document);
    if (findProposal(state, context.document)) return { state };
    if (mode === 'draw' && state.phase === 'outline')
      return handleOutlineEvent(state, event, context);
    if (event.type === 'cancel' && state.phase !== 'rectangle') return { state };
    if (event.type !== 'tap') return handleRectangleEvent(state, event, context);
    if (event.isDouble) return { state };
    if (mode === 'draw') return handleOutlineEvent(state, event, context);
    if (mode === 'room') return handleRoomTap(event.point, context);
    return {
      state: { mode: state.mode, phase: 'inspection', point: event.point },
      selection: NO_IDS,
    };
  },

  getHint(state, { document }) {
    const proposal = findProposal(state, document);
    if (proposal?.cameras.length === 0) return 'Adjust the camera, the target or the areas';
    if (proposal) return 'Nothing is added until you accept';
    const mode = getAreaMode(state, document);
    if (mode === 'inspect') return 'Tap a point to see what covers it';
    if (mode === 'room') return 'Tap inside a room to make it an area';
    return state.phase === 'outline'
      ? 'Tap each corner, then the first one again'
      : 'Tap each corner, or drag a rectangle';
  },
};
