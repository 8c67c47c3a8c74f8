import { collectIds } from '../../../core/collections/collectIds';
import type { CableRoute } from '../../../core/model/cableRoute';
import type { Camera } from '../../../core/model/camera';
import type { HeadEnd } from '../../../core/model/headEnd';
import { formatCount } from '../../../core/units/formatCount';
import {
  connectAll,
  describeConnectResult,
  listLinkableSwitches,
} from '../../cabling/connectAll/connectAll';
import { getRouteDefaults } from '../../cabling/createRoute';
import { selectNetwork } from '../../cabling/network';
import { applyCameraEdit, type CameraEdit } from '../../cameras/cameraEdit';
import { applySpecification, extractSpecification } from '../../cameras/specification';
import { duplicateEntities } from '../document/duplication';
import { addEntities, replaceEntities, updateEntity } from '../document/edits';
import { isEditable, NO_IDS, type IdSet } from '../document/entities';
import { suggestFirstHeadEndKind } from '../document/headEndDefaults';
import { listUncabledCameras, patchRoute } from '../document/routeEnds';
import { headEndTool } from '../tools/headEndTool';
import { selectTool } from '../tools/selectTool';
import type { Editor } from './editor';
import { isToolInProgress, type EditorState } from './editorState';

const DUPLICATE_OFFSET_DP = 32;

export function listSelectedCameras({
  document,
  selection,
}: Pick<EditorState, 'document' | 'selection'>): Camera[] {
  return document.cameras.filter(({ id }) => selection.has(id));
}

export function selectAllCameras(editor: Editor): void {
  editor.selectEntities(collectIds(editor.getState().document.cameras));
}

export function focusCamera(editor: Editor, camera: Camera): void {
  editor.activateTool(selectTool);
  editor.selectEntities(collectIds([camera]));
  if (!isEditable(editor.getState().document.plan, 'cameras')) {
    editor.environment.showNotice(
      'Cameras are locked or hidden. Change that in Layers to edit them.',
    );
  }
}

export function duplicateSelection(editor: Editor): void {
  const { project, document, selection, scale } = editor.getContext();
  const offsetPx = DUPLICATE_OFFSET_DP / scale;
  const result = duplicateEntities(project, document, selection, { x: offsetPx, y: offsetPx });
  if (editor.commitEdit(() => result.document)) editor.selectEntities(result.copyIds);
}

/** Consecutive edits of the same fields, such as keystrokes, are one history entry. */
function createMergeKey(ids: Iterable<string>, patch: object): string {
  return [...ids, ...Object.keys(patch)].join();
}

export function editCameras(editor: Editor, ids: IdSet, edit: CameraEdit): void {
  editor.commitEdit(
    (document) => {
      const cameras = document.cameras.filter(({ id }) => ids.has(id));
      return replaceEntities(
        document,
        cameras.map((camera) => applyCameraEdit(camera, edit)),
      );
    },
    createMergeKey(ids, edit),
  );
}

export function editRoute(editor: Editor, routeId: string, patch: Partial<CableRoute>): void {
  editor.commitEdit(
    (document) => {
      const routes = document.routes.filter(({ id }) => id === routeId);
      return replaceEntities(
        document,
        routes.map((route) => patchRoute(document, route, patch)),
      );
    },
    createMergeKey([routeId], patch),
  );
}

export function editHeadEnd(editor: Editor, headEndId: string, patch: Partial<HeadEnd>): void {
  editor.commitEdit(
    (document) => updateEntity(document, 'headEnds', headEndId, patch),
    createMergeKey([headEndId], patch),
  );
}

export function copySettings(editor: Editor, camera: Camera): void {
  editor.store.setState({ copiedSpecification: extractSpecification(camera) });
  editor.environment.showNotice(`Settings of ${camera.label} copied`);
}

export function pasteSettings(editor: Editor): void {
  const state = editor.getState();
  const { copiedSpecification } = state;
  if (!copiedSpecification) return;
  const cameras = listSelectedCameras(state).map((camera) =>
    applySpecification(camera, copiedSpecification),
  );
  editor.commitEdit((document) => replaceEntities(document, cameras));
  editor.environment.showNotice(`Settings pasted to ${formatCount(cameras.length, 'camera')}`);
}

export function startHeadEndPlacement(editor: Editor): void {
  const { project, document } = editor.getState();
  editor.activateTool(headEndTool);
  if (document.headEnds.length > 0) return;
  const kind = suggestFirstHeadEndKind(project, document.plan.id);
  editor.updateTool(headEndTool, () => ({ state: { kind } }));
}

/** True while a camera has no cable, or a switch has no uplink and could get one. */
export function canConnectAll({
  project,
  document,
}: Pick<EditorState, 'project' | 'document'>): boolean {
  return (
    isEditable(document.plan, 'routes') &&
    (listUncabledCameras(document).length > 0 ||
      listLinkableSwitches(document, selectNetwork(project)).length > 0)
  );
}

/** Routes every uncabled camera as one history entry. With no head-end, asks for one first. */
export function connectAllCameras(editor: Editor): void {
  const { project, document, settings } = editor.getContext();
  if (!isEditable(document.plan, 'routes')) return;
  if (document.headEnds.length === 0) {
    startHeadEndPlacement(editor);
    editor.environment.showNotice('First mark where the cables go.');
    return;
  }
  const result = connectAll(project, document.plan.id, getRouteDefaults(project.project, settings));
  editor.commitEdit((current) => addEntities(current, { routes: result.routes }));
  editor.activateTool(selectTool);
  editor.selectEntities(NO_IDS);
  editor.environment.showNotice(describeConnectResult(result));
}

/** Closes the innermost open thing. Returns false when only the screen itself is left. */
export function handleBackPress(editor: Editor): boolean {
  const state = editor.getState();
  if (state.isDetailsOpen) editor.setDetailsOpen(false);
  else if (isToolInProgress(state)) editor.discardToolProgress();
  else if (state.selection.size > 0) editor.selectEntities(NO_IDS);
  else if (state.tool !== selectTool) editor.activateTool(selectTool);
  else return false;
  return true;
}
