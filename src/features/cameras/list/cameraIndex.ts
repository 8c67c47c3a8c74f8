import type { Camera } from '../../../core/model/camera';
import type { PlanDocument } from '../../../core/model/planDocument';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { createSearchEntry, type SearchEntry } from '../cameraSearch';

export interface ListedCamera {
  readonly camera: Camera;
  readonly planName: string;
}

/** Every camera of a project, by plan and then by label. */
export function buildCameraIndex(
  plans: readonly Pick<PlanDocument, 'plan' | 'cameras'>[],
): SearchEntry<ListedCamera>[] {
  return plans.flatMap(({ plan, cameras }) =>
    sortNaturally(cameras, ({ label }) => label).map((camera) => {
      const names = [camera.label, camera.purpose, camera.note, plan.name].join(' ');
      return createSearchEntry({ camera, planName: plan.name }, names, camera);
    }),
  );
}
