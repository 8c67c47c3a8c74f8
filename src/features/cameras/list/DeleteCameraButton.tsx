import { collectIds } from '../../../core/collections/collectIds';
import type { CableRoute } from '../../../core/model/cableRoute';
import type { Camera } from '../../../core/model/camera';
import { Button } from '../../../core/ui/Button';
import { TrashIcon } from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';
import { askAboutRoutes } from '../askAboutRoutes';

interface DeleteCameraButtonProps {
  camera: Camera;
  /** The camera's routes that may be deleted with it. */
  routes: readonly CableRoute[];
  /** Receives the ids of the camera and of the routes to delete. Rejects when nothing was deleted. */
  onDelete: (entityIds: ReadonlySet<string>) => Promise<void>;
}

/** Always asks first, because the camera list has no undo. */
export function DeleteCameraButton({ camera, routes, onDelete }: DeleteCameraButtonProps) {
  const dialogs = useDialogs();

  /** Resolves to undefined on cancel. */
  async function chooseDeletedRoutes(): Promise<readonly CableRoute[] | undefined> {
    if (routes.length > 0) {
      const question = { cameraLabels: [camera.label], routeCount: routes.length };
      const answer = await askAboutRoutes(dialogs, question);
      return answer && (answer === 'delete' ? routes : []);
    }
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete ${camera.label}?`,
      message: 'Its settings, note and photos go with it. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed ? [] : undefined;
  }

  async function deleteCamera() {
    const deletedRoutes = await chooseDeletedRoutes();
    if (!deletedRoutes) return;
    try {
      await onDelete(collectIds([camera, ...deletedRoutes]));
    } catch (error) {
      await dialogs.showError('Camera not deleted', error);
    }
  }

  return <Button label="Delete camera" icon={TrashIcon} variant="danger" onPress={deleteCamera} />;
}
