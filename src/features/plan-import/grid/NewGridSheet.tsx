import { useProjectSession } from '../../../core/database/useProjectSession';
import { nameSchema } from '../../../core/model/fields';
import { GRID_PX_PER_METRE } from '../../../core/model/plan';
import { Button } from '../../../core/ui/Button';
import { FieldRow } from '../../../core/ui/FieldRow';
import { FormLengthField, FormTextField } from '../../../core/ui/form/FormFields';
import { useSchemaForm } from '../../../core/ui/form/useSchemaForm';
import { Sheet } from '../../../core/ui/Sheet';
import { useDialogs } from '../../../core/ui/useDialogs';
import { METRES_PER_FOOT } from '../../../core/units/length';
import { useSettings } from '../../settings/useSettings';
import { addPlans, suggestPlanName } from '../addPlans';
import { computeGridFields, gridSizeSchema } from './gridSize';

const newGridSchema = gridSizeSchema.extend({ name: nameSchema });

const DEFAULT_SIZES = {
  metric: { gridWidthM: 20, gridHeightM: 30 },
  imperial: { gridWidthM: 60 * METRES_PER_FOOT, gridHeightM: 100 * METRES_PER_FOOT },
};

interface NewGridSheetProps {
  readonly onAdded: (planId: string) => void;
  readonly onClose: () => void;
}

export function NewGridSheet({ onAdded, onClose }: NewGridSheetProps) {
  const session = useProjectSession();
  const dialogs = useDialogs();
  const { units, defaultConeLevel } = useSettings();
  const form = useSchemaForm({
    schema: newGridSchema,
    defaultValues: { name: suggestPlanName(session.getDocument()), ...DEFAULT_SIZES[units] },
  });

  const createGrid = form.handleSubmit(async ({ name, ...size }) => {
    try {
      const [planId] = await addPlans(session, [
        {
          ...computeGridFields(size),
          name,
          source: 'grid',
          pxPerMetre: GRID_PX_PER_METRE,
          coneLevel: defaultConeLevel,
        },
      ]);
      if (planId) onAdded(planId);
    } catch (error) {
      void dialogs.showError('Could not add the plan', error);
    }
  });

  return (
    <Sheet
      title="Blank grid"
      subtitle="Already to scale. You can resize it later."
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          grow
          label="Create grid"
          isBusy={form.formState.isSubmitting}
          onPress={createGrid}
        />
      }
    >
      <FormTextField form={form} name="name" label="Name" />
      <FieldRow>
        <FormLengthField form={form} name="gridWidthM" label="Width" />
        <FormLengthField form={form} name="gridHeightM" label="Height" />
      </FieldRow>
    </Sheet>
  );
}
