import { SaveFailureBanner } from '../../../core/database/SaveFailureBanner';
import { useProjectDocument, useProjectSession } from '../../../core/database/useProjectSession';
import { Sheet } from '../../../core/ui/Sheet';
import { formatCount } from '../../../core/units/formatCount';
import { applyCameraEdit } from '../cameraEdit';
import { SelectionDetails } from '../details/SelectionDetails';
import { updateCameras } from './updateCameras';

interface SelectionSheetProps {
  cameraIds: ReadonlySet<string>;
  onClose: () => void;
}

export function SelectionSheet({ cameraIds, onClose }: SelectionSheetProps) {
  const session = useProjectSession();
  const { plans } = useProjectDocument();
  const cameras = plans.flatMap((planDocument) =>
    planDocument.cameras.filter(({ id }) => cameraIds.has(id)),
  );

  return (
    <Sheet
      title={formatCount(cameras.length, 'camera')}
      isScrollable={false}
      isFullHeight
      pinned={<SaveFailureBanner />}
      onClose={onClose}
    >
      <SelectionDetails
        cameras={cameras}
        onEdit={(edit) =>
          session.update((document) =>
            updateCameras(document, cameraIds, (camera) => applyCameraEdit(camera, edit)),
          )
        }
      />
    </Sheet>
  );
}
