import type { Point } from '../../../core/geometry/point';
import { findClosestPointOnSegment } from '../../../core/geometry/polyline';
import { createId } from '../../../core/model/createId';
import { addEntities } from '../document/edits';
import { EMPTY_SKETCH, type PolylineSketch } from '../tools/polylineSketch';
import type { Tool, ToolContext, ToolEvent, ToolStep } from '../tools/tool';
import { centreGap, cutGap, DOOR_WIDTH_M, findNearestWallSegment } from './doorGap';
import {
  advanceOutline,
  advanceRectangle,
  createRectangleRing,
  isOutlineClosed,
} from './outlineSketch';

/** The door width on a plan that has no scale yet. */
const UNCALIBRATED_DOOR_WIDTH_DP = 24;

type WallMode = 'line' | 'rectangle' | 'door';

export interface WallToolState {
  readonly mode: WallMode;
  /** The vertices of a line, two corners of a rectangle, or the ends of a gap being dragged. */
  readonly sketch: PolylineSketch;
}

type WallStep = ToolStep<WallToolState>;

function addWall(mode: WallMode, points: readonly Point[], { document }: ToolContext): WallStep {
  const wall = { id: createId(), planId: document.plan.id, points };
  return {
    state: { mode, sketch: EMPTY_SKETCH },
    commit: addEntities(document, { walls: [wall] }),
  };
}

export function finishWall(state: WallToolState, context: ToolContext): WallStep {
  const { mode, sketch } = state;
  return sketch.points.length > 1 ? addWall(mode, sketch.points, context) : { state };
}

function handleLineEvent(state: WallToolState, event: ToolEvent, context: ToolContext): WallStep {
  if (event.type === 'tap' && event.isDouble) return finishWall(state, context);
  const { sketch, ...effects } = advanceOutline(state.sketch, event, context);
  const next = { ...state, sketch };
  return isOutlineClosed(sketch) ? finishWall(next, context) : { state: next, ...effects };
}

function handleRectangleEvent(
  state: WallToolState,
  event: ToolEvent,
  context: ToolContext,
): WallStep {
  const isRestart =
    event.type === 'dragStart' || (event.type === 'cancel' && !!state.sketch.pendingPoint);
  const { sketch, ...effects } = advanceRectangle(
    isRestart ? EMPTY_SKETCH : state.sketch,
    event,
    context,
  );
  if (sketch.points.length < 2) return { state: { ...state, sketch }, ...effects };
  const ring = createRectangleRing(sketch.points);
  return ring
    ? addWall(state.mode, [...ring, ring[0]!], context)
    : {
        state: { ...state, sketch: EMPTY_SKETCH },
        notice: 'Go to the opposite corner to draw a room.',
      };
}

/** A tap cuts a door. A drag along the wall cuts a gap of any width. */
function handleDoorEvent(
  { mode }: WallToolState,
  event: ToolEvent,
  context: ToolContext,
): WallStep {
  const { document, scale } = context;
  const state = { mode, sketch: EMPTY_SKETCH };
  if (event.type === 'cancel' || (event.type === 'tap' && event.isDouble)) return { state };
  const origin = event.type === 'tap' ? event.point : event.origin;
  const segment = findNearestWallSegment(document, origin, scale);
  if (!segment) return { state };

  if (event.type === 'tap') {
    const { pxPerMetre } = document.plan;
    const widthPx = pxPerMetre ? DOOR_WIDTH_M * pxPerMetre : UNCALIBRATED_DOOR_WIDTH_DP / scale;
    return { state, commit: cutGap(document, centreGap(segment, origin, widthPx)) };
  }
  const start = findClosestPointOnSegment(origin, segment);
  const end = findClosestPointOnSegment(event.point, segment);
  return event.type === 'dragEnd'
    ? { state, commit: cutGap(document, { start, end }) }
    : { state: { mode, sketch: { points: [start], pendingPoint: end } }, magnifiedPoint: end };
}

const EVENT_HANDLERS = {
  line: handleLineEvent,
  rectangle: handleRectangleEvent,
  door: handleDoorEvent,
};

export const wallTool: Tool<WallToolState> = {
  collectionName: 'walls',
  initialState: { mode: 'line', sketch: EMPTY_SKETCH },

  isInProgress: ({ sketch }) => sketch.points.length > 0,

  discardProgress: ({ mode }) => ({ mode, sketch: EMPTY_SKETCH }),

  shouldPan: ({ mode }, point, { document, scale }) =>
    mode === 'door' && !findNearestWallSegment(document, point, scale),

  handleEvent: (state, event, context) => EVENT_HANDLERS[state.mode](state, event, context),

  getHint({ mode, sketch: { points } }) {
    if (mode === 'door') return 'Tap a wall for a door, or drag for a wider gap';
    if (mode === 'rectangle') {
      return points.length === 0 ? 'Drag from corner to corner' : 'Now the opposite corner';
    }
    return points.length < 2
      ? 'Tap each corner of the wall'
      : 'Double-tap to finish, or tap the start';
  },
};
