import { useProjectSession } from '../../core/database/useProjectSession';
import type { Point } from '../../core/geometry/point';
import type { Camera } from '../../core/model/camera';
import { updatePlanDocument } from '../../core/model/projectDocument';
import { deleteEntities, moveEntities } from './document/edits';

/** The editor's move and delete, for a screen without a canvas. They record no undo step. */
export function useCameraEdits() {
  const session = useProjectSession();

  function moveCamera({ id, planId, x, y }: Camera, position: Point): void {
    const offset = { x: position.x - x, y: position.y - y };
    session.update((document) =>
      updatePlanDocument(document, planId, (planDocument) =>
        moveEntities(planDocument, new Set([id]), offset),
      ),
    );
  }

  /** `entityIds` holds the ids of the camera and of the routes to delete with it. */
  async function deleteCamera({ planId }: Camera, entityIds: ReadonlySet<string>): Promise<void> {
    await session.commit((document) =>
      updatePlanDocument(document, planId, (planDocument) =>
        deleteEntities(planDocument, entityIds),
      ),
    );
  }

  return { moveCamera, deleteCamera };
}
