import { collectIds } from '../../../core/collections/collectIds';
import { computeDistance, type Point } from '../../../core/geometry/point';
import { replaceEntities } from '../document/edits';
import { findSoleEntity, NO_IDS, type IdSet } from '../document/entities';
import { findEnclosingAreas, findHits, TOUCH_RADIUS_DP } from '../document/hitTest';
import {
  canRemoveVertex,
  findShapeError,
  insertVertex,
  isShapeEntry,
  removeVertex,
} from '../document/vertices';
import { findHandle, type VertexHandle } from './handles';
import { findManipulation, type Manipulation } from './manipulation';
import type { Tool, ToolContext, ToolStep } from './tool';

export type SelectState =
  | { readonly phase: 'idle'; readonly lastTapPoint?: Point }
  | { readonly phase: 'vertexSelected'; readonly entityId: string; readonly vertexIndex: number };

const IDLE: SelectState = { phase: 'idle' };
/** A tap this close to the previous one is aimed at the same spot. */
const REPEAT_TAP_RADIUS_DP = 12;
const CROWD_RADIUS_DP = 2 * TOUCH_RADIUS_DP;
const MIN_CROWDED_CAMERA_COUNT = 4;

/** The selected vertex, unless its shape was deselected or has lost it since. */
export function findSelectedVertex(
  state: SelectState,
  { document, selection }: Pick<ToolContext, 'document' | 'selection'>,
) {
  if (state.phase !== 'vertexSelected') return undefined;
  const entry = findSoleEntity(document, selection);
  if (!entry || entry.entity.id !== state.entityId || !isShapeEntry(entry)) return undefined;
  const point = entry.entity.points[state.vertexIndex];
  return point && { entry, point, vertexIndex: state.vertexIndex };
}

export function removeSelectedVertex(
  state: SelectState,
  context: ToolContext,
): ToolStep<SelectState> {
  const vertex = findSelectedVertex(state, context);
  if (!vertex || !canRemoveVertex(vertex.entry)) return { state };
  const shape = removeVertex(vertex.entry, vertex.vertexIndex);
  const notice = findShapeError(shape);
  if (notice) return { state, notice };
  return { state: IDLE, commit: replaceEntities(context.document, [shape.entity]) };
}

function tapVertexHandle(handle: VertexHandle, context: ToolContext): ToolStep<SelectState> {
  const { entry, vertexIndex, x, y } = handle;
  const state: SelectState = { phase: 'vertexSelected', entityId: entry.entity.id, vertexIndex };
  if (handle.kind === 'vertex') return { state };
  const shape = insertVertex(entry, vertexIndex, { x, y });
  return { state, commit: replaceEntities(context.document, [shape.entity]) };
}

/** Repeated taps step through entities that overlap, such as routes that share a path. */
function selectAt(
  point: Point,
  isRepeated: boolean,
  { document, selection, scale }: ToolContext,
): IdSet {
  const hits = findHits(document, point, scale);
  if (hits.length === 0) {
    const [area] = selection.size === 0 ? findEnclosingAreas(document, point) : [];
    return area ? collectIds([area.entity]) : NO_IDS;
  }
  const selectedIndex =
    isRepeated && selection.size === 1
      ? hits.findIndex(({ entity }) => selection.has(entity.id))
      : -1;
  const nextHit = hits[(selectedIndex + 1) % hits.length];
  return nextHit ? collectIds([nextHit.entity]) : NO_IDS;
}

function handleTap(state: SelectState, point: Point, context: ToolContext): ToolStep<SelectState> {
  const handle = findHandle(point, context);
  const hits = findHits(context.document, point, context.scale);
  const isOnMarker = hits.some((hit) => !isShapeEntry(hit));
  if (handle?.kind === 'vertex') return tapVertexHandle(handle, context);
  if (handle && !isOnMarker) {
    if (handle.kind === 'rotation') return { state: IDLE };
    // On a shared path a tap means "next route"; dragging the handle still inserts a vertex.
    if (hits.length <= 1) return tapVertexHandle(handle, context);
  }
  const lastTapPoint = state.phase === 'idle' ? state.lastTapPoint : undefined;
  const isRepeated =
    !!lastTapPoint && computeDistance(lastTapPoint, point) * context.scale <= REPEAT_TAP_RADIUS_DP;
  return {
    state: { phase: 'idle', lastTapPoint: point },
    selection: selectAt(point, isRepeated, context),
  };
}

/** In a crowd every press lands on a camera, so only a selected marker moves and other drags pan. */
function findIntendedManipulation(point: Point, context: ToolContext): Manipulation | undefined {
  const { document, selection, scale } = context;
  const manipulation = findManipulation(point, context);
  if (!manipulation || selection.has(manipulation.entry.entity.id)) return manipulation;
  const nearbyCameras = document.cameras.filter(
    (camera) => computeDistance(camera, point) * scale <= CROWD_RADIUS_DP,
  );
  return nearbyCameras.length < MIN_CROWDED_CAMERA_COUNT ? manipulation : undefined;
}

function isEmptyAt(point: Point, context: ToolContext): boolean {
  return (
    !findHandle(point, context) && findHits(context.document, point, context.scale).length === 0
  );
}

export const selectTool: Tool<SelectState> = {
  isSelectionKept: true,
  initialState: IDLE,

  findManipulation: findIntendedManipulation,
  shouldPan: () => true,

  handleEvent(state, event, context) {
    if (event.type !== 'tap') return { state };
    if (event.isDouble && isEmptyAt(event.point, context)) {
      return { state: IDLE, selection: NO_IDS, zoomPoint: event.point };
    }
    return handleTap(state, event.point, context);
  },

  getHint(_state, { document, selection }) {
    const entry = findSoleEntity(document, selection);
    if (entry?.collectionName === 'cameras') return 'Drag to move, or drag the handle to aim';
    if (entry && isShapeEntry(entry)) return 'Drag a point to move it, or + to add one';
    if (selection.size > 0) return 'Drag to move';
    return document.cameras.length === 0
      ? 'Choose Camera to place the first one'
      : 'Tap to select, drag to pan';
  },
};
