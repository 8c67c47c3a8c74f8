import type { Point } from '../../../core/geometry/point';
import type { CameraSpecification } from '../../../core/model/camera';
import { PLAN_COLLECTION_NAMES, type PlanDocument } from '../../../core/model/planDocument';
import type { ProjectDocument } from '../../../core/model/projectDocument';
import {
  collectChangedIds,
  collectEntryIds,
  findSoleEntity,
  isEditable,
  listEntries,
  type IdSet,
} from '../document/entities';
import type { History } from '../document/history';
import type { SnapTarget } from '../document/snapping';
import type { Tool } from '../tools/tool';
import { listAffectedCameras } from '../walls/affectedCameras';

/** The result of a drag that has not ended. */
export interface Draft {
  readonly document: PlanDocument;
  /** Keeps its reference during a drag, so that the layer of the other entities is not redrawn. */
  readonly changedIds: IdSet;
  readonly selection: IdSet;
}

export interface EditorState {
  /** `project` and `document` mirror the project session. */
  readonly project: ProjectDocument;
  readonly document: PlanDocument;
  readonly history: History;
  readonly selection: IdSet;
  readonly tool: Tool;
  readonly toolStates: ReadonlyMap<Tool, unknown>;
  readonly draft?: Draft;
  readonly snap?: SnapTarget;
  readonly magnifiedPoint?: Point;
  /** Each new value makes the canvas zoom in on it. */
  readonly zoomPoint?: Point;
  readonly isSnappingEnabled: boolean;
  readonly isDetailsOpen: boolean;
  /** What the canvas keeps drawing while a sheet covers it, so that typing there redraws nothing. */
  readonly coveredDocument?: PlanDocument;
  readonly copiedSpecification?: CameraSpecification;
}

export function getToolState<State>({ toolStates }: EditorState, tool: Tool<State>): State {
  return toolStates.has(tool) ? (toolStates.get(tool) as State) : tool.initialState;
}

export function isToolInProgress(state: EditorState): boolean {
  return state.tool.isInProgress?.(getToolState(state, state.tool)) ?? false;
}

export function isToolBlocked({ tool, document }: EditorState): boolean {
  return tool.collectionName !== undefined && !isEditable(document.plan, tool.collectionName);
}

/** Returns `previous` when `next` holds the same ids, so that subscribers see no change. */
export function reuseIds(previous: IdSet | undefined, next: IdSet): IdSet {
  return previous?.size === next.size && [...next].every((id) => previous.has(id))
    ? previous
    : next;
}

/** Drops the ids of entities that are gone, or whose layer is locked or hidden. */
export function filterSelectable(document: PlanDocument, ids: IdSet): IdSet {
  if (ids.size === 0) return ids;
  const collectionNames = PLAN_COLLECTION_NAMES.filter((name) => isEditable(document.plan, name));
  return collectEntryIds(listEntries(document, ({ id }) => ids.has(id), collectionNames));
}

/** True when there is a details form for `selection`. */
export function hasDetails(document: PlanDocument, selection: IdSet): boolean {
  const collectionName = findSoleEntity(document, selection)?.collectionName;
  return (
    collectionName === 'routes' ||
    collectionName === 'headEnds' ||
    document.cameras.some(({ id }) => selection.has(id))
  );
}

export function createDraft(state: EditorState, document: PlanDocument, selection: IdSet): Draft {
  const cameras = listAffectedCameras(
    state.document,
    document,
    state.project.project.targetHeightM,
  );
  const changedIds = new Set([
    ...collectChangedIds(state.document, document),
    ...cameras.map(({ id }) => id),
  ]);
  return {
    document,
    changedIds: reuseIds(state.draft?.changedIds, changedIds),
    selection: reuseIds(state.draft?.selection ?? state.selection, selection),
  };
}
