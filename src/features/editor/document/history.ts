import type { Camera } from '../../../core/model/camera';
import type { PlanContent, PlanDocument } from '../../../core/model/planDocument';

const MAX_HISTORY_LENGTH = 100;

/** Snapshots share their unchanged entities, so an entry costs only what it changed. */
export interface History {
  readonly past: readonly PlanContent[];
  readonly future: readonly PlanContent[];
  /** Consecutive edits with this key extend the last entry. */
  readonly mergeKey?: string;
}

export interface HistoryStep {
  readonly history: History;
  readonly document: PlanDocument;
}

export const EMPTY_HISTORY: History = { past: [], future: [] };

export function recordEdit(history: History, previous: PlanContent, mergeKey?: string): History {
  if (mergeKey !== undefined && mergeKey === history.mergeKey) return history;
  return { past: [...history.past, previous].slice(-MAX_HISTORY_LENGTH), future: [], mergeKey };
}

/** Adding or removing a photo writes or deletes a file, which a snapshot cannot bring back. */
function keepCurrentPhotos(restored: readonly Camera[], current: readonly Camera[]) {
  const currentById = new Map(current.map((camera) => [camera.id, camera]));
  return restored.map((camera) => {
    const { photoUris } = currentById.get(camera.id) ?? camera;
    return photoUris === camera.photoUris ? camera : { ...camera, photoUris };
  });
}

/** Keeps `document.plan`: its scale and layer settings are not part of the history. */
function restoreContent(document: PlanDocument, content: PlanContent): PlanDocument {
  const cameras =
    content.cameras === document.cameras
      ? document.cameras
      : keepCurrentPhotos(content.cameras, document.cameras);
  return { ...content, cameras, plan: document.plan };
}

export function undoEdit(
  { past, future }: History,
  document: PlanDocument,
): HistoryStep | undefined {
  const content = past[past.length - 1];
  if (!content) return undefined;
  return {
    history: { past: past.slice(0, -1), future: [document, ...future] },
    document: restoreContent(document, content),
  };
}

export function redoEdit(
  { past, future }: History,
  document: PlanDocument,
): HistoryStep | undefined {
  const [content, ...remainingFuture] = future;
  if (!content) return undefined;
  return {
    history: { past: [...past, document], future: remainingFuture },
    document: restoreContent(document, content),
  };
}
