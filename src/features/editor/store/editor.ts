import { createStore, type StoreApi } from 'zustand/vanilla';
import { collectIds } from '../../../core/collections/collectIds';
import type { ProjectSession } from '../../../core/database/projectSession';
import { LIMITS } from '../../../core/model/limits';
import type { Plan } from '../../../core/model/plan';
import type { PlanDocument } from '../../../core/model/planDocument';
import {
  countCameras,
  findPlanDocument,
  getPlanDocument,
  updatePlanDocument,
} from '../../../core/model/projectDocument';
import type { Settings } from '../../../core/model/settings';
import type { RoutesQuestion } from '../../cameras/askAboutRoutes';
import { deleteEntities, listOrphanedRoutes } from '../document/edits';
import { isEditable, NO_IDS, pickEntities, type IdSet } from '../document/entities';
import {
  EMPTY_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
  type HistoryStep,
} from '../document/history';
import { findSnapTarget } from '../document/snapping';
import { selectTool } from '../tools/selectTool';
import type { Tool, ToolContext, ToolEffects, ToolEvent, ToolStep } from '../tools/tool';
import {
  createDraft,
  filterSelectable,
  getToolState,
  hasDetails,
  isToolBlocked,
  isToolInProgress,
  reuseIds,
  type EditorState,
} from './editorState';

/** What the editor needs from the screen around it. */
export interface EditorEnvironment {
  getSettings(): Settings;
  playSnap(): void;
  showNotice(message: string): void;
  /** Resolves to undefined when the user cancels the deletion. */
  askAboutRoutes(question: RoutesQuestion): Promise<'delete' | 'keep' | undefined>;
}

export type EditorSession = Pick<ProjectSession, 'store' | 'getDocument' | 'update'>;

const CAMERA_LIMIT_NOTICE = `A project holds up to ${LIMITS.cameraCount} cameras. Start another for the rest.`;

/** Snapshots hold pixel positions, which mean something else on another image. */
function hasSameImage(first: Plan, second: Plan): boolean {
  return first.imageUri === second.imageUri;
}

/** Edits one plan of a project session. It holds the history, the selection and the tool states. */
export class Editor {
  readonly store: StoreApi<EditorState>;
  readonly environment: EditorEnvironment;
  private readonly session: EditorSession;
  private readonly planId: string;
  /** Screen dp per plan pixel, as the canvas last reported it. */
  private scale = 1;

  constructor(session: EditorSession, planId: string, environment: EditorEnvironment) {
    const project = session.getDocument();
    const document = getPlanDocument(project, planId);
    this.session = session;
    this.planId = planId;
    this.environment = environment;
    this.store = createStore<EditorState>(() => ({
      project,
      document,
      history: EMPTY_HISTORY,
      selection: NO_IDS,
      tool: selectTool,
      toolStates: new Map(),
      isSnappingEnabled: true,
      isDetailsOpen: false,
    }));
  }

  /** Follows changes that other screens make. Returns the function that ends the subscription. */
  subscribeToSession(): () => void {
    this.syncWithSession();
    return this.session.store.subscribe(() => this.syncWithSession());
  }

  getState(): EditorState {
    return this.store.getState();
  }

  setScale(scale: number): void {
    this.scale = scale;
  }

  getContext(): ToolContext {
    const { document, project, selection, isSnappingEnabled } = this.getState();
    const { scale } = this;
    const settings = this.environment.getSettings();
    const { targetHeightM } = project.project;
    const snapContext = { document, targetHeightM, units: settings.units, scale };
    return {
      document,
      project,
      settings,
      selection,
      scale,
      snapPoint: (point, sources, ignoredIds = NO_IDS) =>
        isSnappingEnabled
          ? findSnapTarget(point, sources, { ...snapContext, ignoredIds })
          : undefined,
    };
  }

  /**
   * Saves an edit as one history entry, or as part of the last one if that has the same `mergeKey`.
   * Returns false when the edit is refused or changes nothing.
   */
  commitEdit(transform: (document: PlanDocument) => PlanDocument, mergeKey?: string): boolean {
    const { project, document, history } = this.getState();
    const next = transform(document);
    if (next === document) return false;
    const addedCameraCount = next.cameras.length - document.cameras.length;
    if (addedCameraCount > 0 && countCameras(project) + addedCameraCount > LIMITS.cameraCount) {
      this.environment.showNotice(CAMERA_LIMIT_NOTICE);
      return false;
    }
    this.applyHistoryStep({ history: recordEdit(history, document, mergeKey), document: next });
    return true;
  }

  /** Changes the plan's own settings, such as its layers. This is not a history entry. */
  updatePlan(patch: Partial<Plan>): void {
    const { document } = this.getState();
    this.saveDocument({ ...document, plan: { ...document.plan, ...patch } });
    if (isToolBlocked(this.getState())) this.activateTool(selectTool);
  }

  undo(): void {
    this.dispatchEvent({ type: 'cancel' });
    const { history, document } = this.getState();
    this.applyHistoryStep(undoEdit(history, document));
  }

  redo(): void {
    this.dispatchEvent({ type: 'cancel' });
    const { history, document } = this.getState();
    this.applyHistoryStep(redoEdit(history, document));
  }

  selectEntities(ids: IdSet): void {
    const state = this.getState();
    const selection = reuseIds(state.selection, filterSelectable(state.document, ids));
    if (selection === state.selection) return;
    const isDetailsOpen = state.isDetailsOpen && hasDetails(state.document, selection);
    this.store.setState({ selection, isDetailsOpen });
  }

  setDetailsOpen(isOpen: boolean): void {
    const { document, selection, history } = this.getState();
    this.store.setState({
      isDetailsOpen: isOpen && hasDetails(document, selection),
      history: { ...history, mergeKey: undefined },
    });
  }

  /** Deletes `ids` as one history entry, after asking once about the routes of deleted cameras. */
  async deleteEntities(ids: IdSet): Promise<void> {
    const { document } = this.getState();
    const routes = isEditable(document.plan, 'routes') ? listOrphanedRoutes(document, ids) : [];
    let deletedIds = ids;
    if (routes.length > 0) {
      const cameraLabels = pickEntities(document, ids).cameras.map(({ label }) => label);
      const answer = await this.environment.askAboutRoutes({
        cameraLabels,
        routeCount: routes.length,
      });
      if (answer === undefined) return;
      if (answer === 'delete') deletedIds = new Set([...ids, ...collectIds(routes)]);
    }
    this.commitEdit((current) => deleteEntities(current, deletedIds));
  }

  activateTool(tool: Tool): void {
    if (tool === this.getState().tool) return;
    this.discardToolProgress();
    this.store.setState({ tool });
    if (!tool.isSelectionKept) this.selectEntities(NO_IDS);
  }

  discardToolProgress(): void {
    this.dispatchEvent({ type: 'cancel' });
    const { tool } = this.getState();
    if (isToolInProgress(this.getState()))
      this.updateTool(tool, (state) => ({
        state: tool.discardProgress?.(state) ?? tool.initialState,
      }));
  }

  dispatchEvent(event: ToolEvent): void {
    const { tool } = this.getState();
    if (isToolBlocked(this.getState()) && event.type !== 'cancel') return;
    this.updateTool(tool, (state, context) => tool.handleEvent(state, event, context));
  }

  /** Runs one transition of `tool`, such as its Finish button, and applies the effects. */
  updateTool<State>(
    tool: Tool<State>,
    transition: (state: State, context: ToolContext) => ToolStep<State>,
  ): void {
    const { toolStates } = this.getState();
    const toolState = getToolState(this.getState(), tool);
    const { state, ...effects } = transition(toolState, this.getContext());
    if (state !== toolState)
      this.store.setState({ toolStates: new Map(toolStates).set(tool, state) });
    this.applyEffects(effects);
  }

  applyEffects(effects: ToolEffects): void {
    const state = this.getState();
    const { commit, draft, selection, snap, magnifiedPoint, zoomPoint, deletedIds, notice } =
      effects;
    this.store.setState({
      draft: draft && createDraft(state, draft, selection ?? state.selection),
      snap,
      magnifiedPoint,
      zoomPoint,
    });
    if (snap && snap.key !== state.snap?.key) this.environment.playSnap();
    if (commit) this.commitEdit(() => commit);
    if (selection && !draft) this.selectEntities(selection);
    if (deletedIds) void this.deleteEntities(deletedIds);
    if (notice) this.environment.showNotice(notice);
  }

  private applyHistoryStep(step: HistoryStep | undefined): void {
    if (!step) return;
    this.store.setState({ history: step.history });
    this.saveDocument(step.document);
  }

  private saveDocument(document: PlanDocument): void {
    this.session.update((project) => updatePlanDocument(project, this.planId, () => document));
  }

  private syncWithSession(): void {
    const state = this.getState();
    const project = this.session.getDocument();
    const document = findPlanDocument(project, this.planId);
    if (project === state.project || !document) return;
    const history = hasSameImage(document.plan, state.document.plan)
      ? state.history
      : EMPTY_HISTORY;
    this.store.setState({ project, document, history });
    this.selectEntities(state.selection);
  }
}
