import type { Camera } from '../../../core/model/camera';
import type { ProjectDocument } from '../../../core/model/projectDocument';

/** Plans and cameras that `transform` leaves unchanged keep their references. */
export function updateCameras(
  document: ProjectDocument,
  cameraIds: ReadonlySet<string>,
  transform: (camera: Camera) => Camera,
): ProjectDocument {
  const plans = document.plans.map((planDocument) => {
    const cameras = planDocument.cameras.map((camera) =>
      cameraIds.has(camera.id) ? transform(camera) : camera,
    );
    return hasSameItems(cameras, planDocument.cameras)
      ? planDocument
      : { ...planDocument, cameras };
  });
  return hasSameItems(plans, document.plans) ? document : { ...document, plans };
}

function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.every((item, index) => item === second[index]);
}
