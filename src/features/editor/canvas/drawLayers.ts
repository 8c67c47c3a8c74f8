import type { DrawingOptions } from '../../drawing/drawingContext';
import { drawPlan } from '../../drawing/drawPlan';
import type { Drawing } from '../../drawing/shapes';
import type { PlanDocument } from '../../../core/model/planDocument';
import type { IdSet } from '../document/entities';
import type { Draft } from '../store/editorState';

/** The options that both layers share. */
export type LayerOptions = Omit<DrawingOptions, 'selectedIds' | 'includedIds' | 'excludedIds'>;

/** Draws everything but the entities that a drag is changing. */
export function drawStaticLayer(
  document: PlanDocument,
  selectedIds: IdSet,
  draggedIds: IdSet | undefined,
  options: LayerOptions,
): Drawing {
  return drawPlan(document, { ...options, selectedIds, excludedIds: draggedIds });
}

/** Draws only the entities that a drag is changing. It runs once per pointer move. */
export function drawDraftLayer(draft: Draft, options: LayerOptions): Drawing {
  const { document, selection, changedIds } = draft;
  return drawPlan(document, {
    ...options,
    selectedIds: selection,
    includedIds: changedIds,
    hasBandCaptions: false,
  });
}
