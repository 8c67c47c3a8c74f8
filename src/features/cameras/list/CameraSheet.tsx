import { SaveFailureBanner } from '../../../core/database/SaveFailureBanner';
import {
  usePlanDocument,
  useProjectDocument,
  useProjectSession,
} from '../../../core/database/useProjectSession';
import type { Point } from '../../../core/geometry/point';
import type { Camera } from '../../../core/model/camera';
import { Banner } from '../../../core/ui/Banner';
import { Sheet } from '../../../core/ui/Sheet';
import { applyCameraEdit } from '../cameraEdit';
import { CameraDetails } from '../details/CameraDetails';
import { DeleteCameraButton } from './DeleteCameraButton';
import { PositionCard } from './PositionCard';
import { updateCameras } from './updateCameras';

interface CameraSheetProps {
  camera: Camera;
  onMove: (position: Point) => void;
  onDelete: (entityIds: ReadonlySet<string>) => Promise<void>;
  onClose: () => void;
}

/** A camera's details outside the editor. Changes are saved as they are made. */
export function CameraSheet({ camera, onMove, onDelete, onClose }: CameraSheetProps) {
  const session = useProjectSession();
  const { plan, routes } = usePlanDocument(camera.planId);
  const targetHeightM = useProjectDocument(({ project }) => project.targetHeightM);
  const cameraIds = new Set([camera.id]);
  const updateCamera = (transform: (current: Camera) => Camera) =>
    session.update((document) => updateCameras(document, cameraIds, transform));

  return (
    <Sheet
      title={camera.label}
      subtitle={plan.name}
      isScrollable={false}
      isFullHeight
      pinned={<SaveFailureBanner />}
      onClose={onClose}
    >
      <CameraDetails
        camera={camera}
        targetHeightM={targetHeightM}
        onEdit={(edit) => updateCamera((current) => applyCameraEdit(current, edit))}
        onPhotosChange={(photoUris) =>
          session.commit((document) =>
            updateCameras(document, cameraIds, (current) => ({ ...current, photoUris })),
          )
        }
      >
        {plan.layerLocks.cameras ? (
          <Banner
            tone="info"
            message="Cameras are locked on this plan. Unlock them in its Layers to move or delete this one."
          />
        ) : (
          <>
            <PositionCard
              camera={camera}
              plan={plan}
              onMove={onMove}
              onRotate={(bearingDeg) => updateCamera((current) => ({ ...current, bearingDeg }))}
            />
            <DeleteCameraButton
              camera={camera}
              routes={
                plan.layerLocks.cables
                  ? []
                  : routes.filter(({ cameraId }) => cameraId === camera.id)
              }
              onDelete={onDelete}
            />
          </>
        )}
      </CameraDetails>
    </Sheet>
  );
}
