import { useRepositories } from '../../../core/database/useRepositories';
import { createId } from '../../../core/model/createId';
import { sensorPresetSchema, type SensorPreset } from '../../../core/model/sensorPreset';
import { Button } from '../../../core/ui/Button';
import { FieldRow } from '../../../core/ui/FieldRow';
import { FormNumberField, FormSwitchRow, FormTextField } from '../../../core/ui/form/FormFields';
import { useSchemaForm } from '../../../core/ui/form/useSchemaForm';
import { Sheet } from '../../../core/ui/Sheet';
import { useDialogs } from '../../../core/ui/useDialogs';

const presetFormSchema = sensorPresetSchema.omit({ id: true });

interface PresetSheetProps {
  /** Absent for a new preset. */
  preset?: SensorPreset;
  onClose: () => void;
}

export function PresetSheet({ preset, onClose }: PresetSheetProps) {
  const { sensorPresets } = useRepositories();
  const dialogs = useDialogs();
  const form = useSchemaForm({
    schema: presetFormSchema,
    defaultValues: preset ?? { name: '', approximate: false },
  });
  const { isDirty, isSubmitting } = form.formState;

  async function savePreset(values: Omit<SensorPreset, 'id'>) {
    try {
      await sensorPresets.saveEntity({ ...values, id: preset?.id ?? createId() });
      onClose();
    } catch (error) {
      void dialogs.showError('Preset not saved', error);
    }
  }

  async function deletePreset({ id, name }: SensorPreset) {
    const isConfirmed = await dialogs.askConfirmation({
      title: `Delete ${name}?`,
      message: 'Cameras that use it keep their sensor size.',
      confirmLabel: 'Delete preset',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await sensorPresets.deleteEntity(id);
      onClose();
    } catch (error) {
      void dialogs.showError('Preset not deleted', error);
    }
  }

  return (
    <Sheet
      title={preset ? 'Edit preset' : 'New preset'}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          {preset && (
            <Button label="Delete" variant="danger" onPress={() => deletePreset(preset)} />
          )}
          <Button label="Save" grow isBusy={isSubmitting} onPress={form.handleSubmit(savePreset)} />
        </>
      }
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder={'1/2.8"'}
        autoFocus={!preset}
      />
      <FieldRow>
        <FormNumberField form={form} name="widthMm" label="Width" unit="mm" />
        <FormNumberField form={form} name="heightMm" label="Height" unit="mm" />
      </FieldRow>
      <FormSwitchRow
        form={form}
        name="approximate"
        label="Approximate"
        description="A typical size, not taken from a datasheet"
        isFlush
      />
    </Sheet>
  );
}
