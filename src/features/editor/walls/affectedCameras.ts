import type { Camera } from '../../../core/model/camera';
import type { PlanDocument } from '../../../core/model/planDocument';
import { getCoverageScene, isConeCached } from '../../coverage/coverageCache';

/** More cones than this cannot be recomputed on every pointer move. They follow on release. */
const MAX_LIVE_CONE_COUNT = 20;

/** The cameras whose cones, as drawn for `saved`, change with the walls of `draft`. */
export function listAffectedCameras(
  saved: PlanDocument,
  draft: PlanDocument,
  targetHeightM: number,
): Camera[] {
  if (saved.walls === draft.walls) return [];
  const savedScene = getCoverageScene(saved, targetHeightM);
  const draftScene = getCoverageScene(draft, targetHeightM);
  if (!savedScene || !draftScene) return [];
  const cameras = saved.cameras.filter(
    (camera) => isConeCached(camera, savedScene) && !isConeCached(camera, draftScene),
  );
  return cameras.length <= MAX_LIVE_CONE_COUNT ? cameras : [];
}
