import type { z } from 'zod';
import { projectSchema } from '../../core/model/project';
import { Button } from '../../core/ui/Button';
import { FormTextField } from '../../core/ui/form/FormFields';
import { useSchemaForm } from '../../core/ui/form/useSchemaForm';
import { Sheet } from '../../core/ui/Sheet';
import { useDialogs } from '../../core/ui/useDialogs';

const detailsSchema = projectSchema.pick({ name: true, client: true, site: true, notes: true });

export type ProjectDetails = z.infer<typeof detailsSchema>;

interface ProjectDetailsSheetProps {
  /** Omitted for a new project. */
  details?: ProjectDetails;
  initialFocus?: 'name' | 'notes';
  /** If it rejects, the error is shown and the sheet keeps what was typed. */
  onSave: (details: ProjectDetails) => Promise<void>;
  onClose: () => void;
}

export function ProjectDetailsSheet({
  details,
  initialFocus,
  onSave,
  onClose,
}: ProjectDetailsSheetProps) {
  const dialogs = useDialogs();
  const isNew = details === undefined;
  const form = useSchemaForm({
    schema: detailsSchema,
    defaultValues: {
      name: details?.name ?? '',
      client: details?.client,
      site: details?.site,
      notes: details?.notes ?? '',
    },
  });
  const { isDirty, isSubmitting } = form.formState;

  async function saveDetails({ name, client, site, notes }: ProjectDetails) {
    try {
      await onSave({ name, client: client || undefined, site: site || undefined, notes });
      onClose();
    } catch (error) {
      void dialogs.showError(isNew ? 'Could not create the project' : 'Could not save', error);
    }
  }

  return (
    <Sheet
      title={isNew ? 'New project' : 'Project details'}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <Button
          grow
          label={isNew ? 'Create project' : 'Save'}
          isBusy={isSubmitting}
          onPress={form.handleSubmit(saveDetails)}
        />
      }
    >
      <FormTextField
        form={form}
        name="name"
        label="Name"
        placeholder="What you call this job"
        autoFocus={initialFocus === 'name'}
      />
      <FormTextField
        form={form}
        name="client"
        label="Client"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="site"
        label="Site"
        placeholder="Address, optional"
        autoCapitalize="words"
      />
      {!isNew && (
        <FormTextField
          form={form}
          name="notes"
          label="Private notes"
          hint="Never printed in the report."
          multiline
          autoFocus={initialFocus === 'notes'}
        />
      )}
    </Sheet>
  );
}
