import type { Point } from '../../../core/geometry/point';
import type { PlanCollectionName, PlanDocument } from '../../../core/model/planDocument';
import type { ProjectDocument } from '../../../core/model/projectDocument';
import type { Settings } from '../../../core/model/settings';
import type { IdSet } from '../document/entities';
import type { SnapSource, SnapTarget } from '../document/snapping';
import type { Manipulation } from './manipulation';

/** Points are in plan pixels. A drag is `dragStart`, at least one `drag`, then `dragEnd` or `cancel`. */
export type ToolEvent =
  | { readonly type: 'tap'; readonly point: Point; readonly isDouble: boolean }
  | {
      readonly type: 'dragStart' | 'drag' | 'dragEnd';
      readonly origin: Point;
      readonly point: Point;
    }
  | { readonly type: 'cancel' };

export interface ToolContext {
  readonly document: PlanDocument;
  readonly project: ProjectDocument;
  readonly settings: Settings;
  readonly selection: IdSet;
  /** Screen dp per plan pixel. */
  readonly scale: number;
  /** Returns undefined when no source has a target or snapping is switched off. */
  snapPoint(
    point: Point,
    sources: readonly SnapSource[],
    ignoredIds?: IdSet,
  ): SnapTarget | undefined;
}

/** What an event asks of the editor. `draft`, `snap` and the points last until the next step. */
export interface ToolEffects {
  /** The edited document, saved as one history entry. */
  readonly commit?: PlanDocument;
  /** The document as it would be if the gesture ended now. Drawn, never saved. */
  readonly draft?: PlanDocument;
  /** Together with a `draft`, the selection is only drawn, and is dropped with it. */
  readonly selection?: IdSet;
  readonly snap?: SnapTarget;
  readonly magnifiedPoint?: Point;
  /** The canvas zooms in on this position. */
  readonly zoomPoint?: Point;
  /** Entities to delete, once the user has answered any question about their routes. */
  readonly deletedIds?: IdSet;
  /** A message for the user. */
  readonly notice?: string;
}

export interface ToolStep<State> extends ToolEffects {
  readonly state: State;
}

/** A pure state machine. The editor holds the state and applies the effects. */
export interface Tool<State = unknown> {
  /** The collection that the tool adds to. It gets no events while that layer is locked or hidden. */
  readonly collectionName?: PlanCollectionName;
  /** True when choosing the tool does not clear the selection. */
  readonly isSelectionKept?: boolean;
  readonly initialState: State;
  handleEvent(state: State, event: ToolEvent, context: ToolContext): ToolStep<State>;
  /** One line that tells the user what to do next. */
  getHint(state: State, context: ToolContext): string;
  /** True while `state` holds unfinished work. The back button or another tool discards it. */
  isInProgress?(state: State): boolean;
  /** `state` without its unfinished work, for a tool with settings to keep. Default: `initialState`. */
  discardProgress?(state: State): State;
  /** A drag from `point` that edits existing entities. The editor runs it; the tool sees no events. */
  findManipulation?(point: Point, context: ToolContext): Manipulation | undefined;
  /** True when any other drag from `point` should pan the canvas. */
  shouldPan?(state: State, point: Point, context: ToolContext): boolean;
}
