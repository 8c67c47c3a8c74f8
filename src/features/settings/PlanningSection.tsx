import type { DoriLevel } from '../../core/model/fields';
import { Card } from '../../core/ui/Card';
import { FieldFrame } from '../../core/ui/FieldFrame';
import { FieldRow } from '../../core/ui/FieldRow';
import {
  FormChipGroup,
  FormLengthField,
  FormNumberField,
  FormSegmentedControl,
} from '../../core/ui/form/FormFields';
import { SectionHeader } from '../../core/ui/SectionHeader';
import { PAPER_SIZE_OPTIONS } from './paperSizes';
import type { SettingsForm } from './useSettingsForm';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

interface PlanningSectionProps {
  form: SettingsForm;
  levelOptions: readonly { value: DoriLevel; label: string }[];
}

export function PlanningSection({ form, levelOptions }: PlanningSectionProps) {
  return (
    <>
      <SectionHeader title="Units and paper" />
      <Card>
        <FieldFrame label="Units">
          <FormSegmentedControl form={form} name="units" label="Units" options={UNIT_OPTIONS} />
        </FieldFrame>
        <FieldFrame label="Report paper">
          <FormSegmentedControl
            form={form}
            name="paperSize"
            label="Report paper"
            options={PAPER_SIZE_OPTIONS}
          />
        </FieldFrame>
      </Card>

      <SectionHeader title="Planning" />
      <Card>
        <FieldRow>
          <FormNumberField form={form} name="defaultSlackPct" label="Default slack" unit="%" />
          <FormLengthField form={form} name="boxLengthM" label="Cable box length" />
        </FieldRow>
        <FormNumberField
          form={form}
          name="poeBudgetW"
          label="PoE budget"
          unit="W"
          placeholder="No limit"
          hint="A project that draws more shows a warning."
        />
        <FormChipGroup
          form={form}
          isGrid
          name="defaultConeLevel"
          label="Cone level for new plans"
          options={levelOptions}
        />
      </Card>
    </>
  );
}
