import { cableAllowancesSchema, type CableAllowances } from '../../core/model/cableRoute';
import { FieldRow } from '../../core/ui/FieldRow';
import { LengthField } from '../../core/ui/LengthField';
import { NumberField } from '../../core/ui/NumberField';
import { CableTypePicker } from './CableTypePicker';

const { shape } = cableAllowancesSchema;

interface AllowanceFieldsProps {
  allowances: CableAllowances;
  /** Receives only the edited field, and only a valid value. */
  onChange: (patch: Partial<CableAllowances>) => void;
}

export function AllowanceFields({ allowances, onChange }: AllowanceFieldsProps) {
  return (
    <>
      <FieldRow>
        <LengthField
          label="Vertical drop"
          schema={shape.verticalDropM}
          value={allowances.verticalDropM}
          onChange={(verticalDropM) => onChange({ verticalDropM })}
        />
        <NumberField
          label="Slack"
          unit="%"
          schema={shape.slackPct}
          value={allowances.slackPct}
          onChange={(slackPct) => onChange({ slackPct })}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          label="Service loops"
          schema={shape.serviceLoops}
          value={allowances.serviceLoops}
          onChange={(serviceLoops) => onChange({ serviceLoops })}
        />
        <LengthField
          label="Loop length"
          schema={shape.loopLengthM}
          value={allowances.loopLengthM}
          onChange={(loopLengthM) => onChange({ loopLengthM })}
        />
      </FieldRow>
      <CableTypePicker
        value={allowances.cableType}
        onChange={(cableType) => onChange({ cableType })}
      />
    </>
  );
}
