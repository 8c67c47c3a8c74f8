import { useState } from 'react';
import { useRepositories } from '../../../core/database/useRepositories';
import { cameraTemplateSchema, type CameraTemplate } from '../../../core/model/cameraTemplate';
import { createId } from '../../../core/model/createId';
import { Button } from '../../../core/ui/Button';
import { FormTextField } from '../../../core/ui/form/FormFields';
import { useSchemaForm } from '../../../core/ui/form/useSchemaForm';
import { Sheet } from '../../../core/ui/Sheet';
import { useDialogs } from '../../../core/ui/useDialogs';
import { applyCameraEdit } from '../cameraEdit';
import { CameraForm } from '../form/CameraForm';
import { useCameraForm } from '../form/useCameraForm';
import { DEFAULT_SPECIFICATION } from '../specification';

const nameFormSchema = cameraTemplateSchema.pick({ name: true });

interface TemplateSheetProps {
  /** Absent for a new template. */
  template?: CameraTemplate;
  onClose: () => void;
}

export function TemplateSheet({ template, onClose }: TemplateSheetProps) {
  const { cameraTemplates } = useRepositories();
  const dialogs = useDialogs();
  const initialSpecification = template?.specification ?? DEFAULT_SPECIFICATION;
  const [specification, setSpecification] = useState(initialSpecification);
  const cameraForm = useCameraForm(specification, (edit) =>
    setSpecification((current) => applyCameraEdit(current, edit)),
  );
  const nameForm = useSchemaForm({
    schema: nameFormSchema,
    defaultValues: { name: template?.name ?? '' },
  });
  const { isDirty, isSubmitting } = nameForm.formState;

  async function saveTemplate({ name }: { name: string }) {
    if (!cameraForm.isValid) {
      void dialogs.showAlert({
        title: 'Camera not saved',
        message: 'Correct the marked field first.',
      });
      return;
    }
    try {
      await cameraTemplates.saveEntity({ id: createId(), ...template, name, specification });
      onClose();
    } catch (error) {
      void dialogs.showError('Camera not saved', error);
    }
  }

  async function deleteTemplate({ id, name }: CameraTemplate) {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete ${name}?`,
      message: 'Cameras already placed from it stay on their plans.',
      confirmLabel: 'Delete camera',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await cameraTemplates.deleteEntity(id);
      onClose();
    } catch (error) {
      void dialogs.showError('Camera not deleted', error);
    }
  }

  return (
    <Sheet
      title={template ? 'Edit camera' : 'New camera'}
      isScrollable={false}
      isFullHeight
      hasUnsavedChanges={isDirty || specification !== initialSpecification}
      onClose={onClose}
      pinned={
        <FormTextField
          form={nameForm}
          name="name"
          label="Name"
          isLabelHidden
          placeholder="Name, such as 4 MP turret"
        />
      }
      footer={
        <>
          {template && (
            <Button label="Delete" variant="danger" onPress={() => deleteTemplate(template)} />
          )}
          <Button
            label="Save"
            grow
            isBusy={isSubmitting}
            onPress={nameForm.handleSubmit(saveTemplate)}
          />
        </>
      }
    >
      <CameraForm form={cameraForm} />
    </Sheet>
  );
}
