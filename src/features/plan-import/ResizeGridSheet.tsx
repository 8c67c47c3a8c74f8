import { usePlanDocument, useProjectSession } from '../../core/database/useProjectSession';
import { updatePlanDocument } from '../../core/model/projectDocument';
import { Banner } from '../../core/ui/Banner';
import { Button } from '../../core/ui/Button';
import { FieldRow } from '../../core/ui/FieldRow';
import { FormLengthField } from '../../core/ui/form/FormFields';
import { useSchemaForm, useValidValues } from '../../core/ui/form/useSchemaForm';
import { Sheet } from '../../core/ui/Sheet';
import { formatCount } from '../../core/units/formatCount';
import {
  computeGridFields,
  countEntitiesOutside,
  getGridSize,
  gridSizeSchema,
} from './grid/gridSize';

interface ResizeGridSheetProps {
  readonly planId: string;
  readonly onClose: () => void;
}

export function ResizeGridSheet({ planId, onClose }: ResizeGridSheetProps) {
  const session = useProjectSession();
  const planDocument = usePlanDocument(planId);
  const { plan } = planDocument;
  const form = useSchemaForm({ schema: gridSizeSchema, defaultValues: getGridSize(plan) });
  const validSize = useValidValues(form);
  const outsideCount = validSize
    ? countEntitiesOutside(planDocument, computeGridFields(validSize, plan.pxPerMetre))
    : 0;

  const resizeGrid = form.handleSubmit((size) => {
    session.update((document) =>
      updatePlanDocument(document, planId, (current) => ({
        ...current,
        plan: { ...current.plan, ...computeGridFields(size, current.plan.pxPerMetre) },
      })),
    );
    onClose();
  });

  return (
    <Sheet
      title="Resize grid"
      subtitle="The right and bottom edges move. Everything drawn stays in place."
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<Button grow label="Resize" onPress={resizeGrid} />}
    >
      <FieldRow>
        <FormLengthField form={form} name="gridWidthM" label="Width" />
        <FormLengthField form={form} name="gridHeightM" label="Height" />
      </FieldRow>
      {outsideCount > 0 && (
        <Banner
          message={`${formatCount(outsideCount, 'item')} will reach past the edge. Nothing is deleted.`}
        />
      )}
    </Sheet>
  );
}
