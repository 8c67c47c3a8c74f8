import { memo } from 'react';
import { useRepositories } from '../../../core/database/useRepositories';
import { createId } from '../../../core/model/createId';
import { Button } from '../../../core/ui/Button';
import { BookmarkPlusIcon } from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useToast } from '../../../core/ui/useToast';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatLens, formatMegapixels } from '../../optics/cameraSummary';
import type { CameraFormState } from '../form/useCameraForm';
import { extractSpecification } from '../specification';

interface SaveTemplateButtonProps {
  form: Pick<CameraFormState, 'getCamera' | 'isValid'>;
}

/** Reads the camera when pressed, so it renders only when the form's validity changes. */
export const SaveTemplateButton = memo(
  function SaveTemplateButton({ form: { getCamera, isValid } }: SaveTemplateButtonProps) {
    const { cameraTemplates } = useRepositories();
    const dialogs = useDialogs();
    const showToast = useToast();
    const formatter = useFormatter();

    async function saveTemplate() {
      const camera = getCamera();
      const name = await dialogs.askText({
        title: 'Save to My cameras',
        label: 'Name',
        initialValue: `${formatMegapixels(camera, formatter)} ${camera.model ?? 'camera'}, ${formatLens(camera, formatter)}`,
        confirmLabel: 'Save',
      });
      if (name === undefined) return;
      try {
        await cameraTemplates.saveEntity({
          id: createId(),
          name,
          specification: extractSpecification(camera),
        });
        showToast({ message: 'Saved to My cameras' });
      } catch (error) {
        await dialogs.showError('Camera not saved', error);
      }
    }

    return (
      <Button
        label="Save to My cameras"
        icon={BookmarkPlusIcon}
        variant="secondary"
        disabled={!isValid}
        onPress={saveTemplate}
      />
    );
  },
  (previous, next) => previous.form.isValid === next.form.isValid,
);
