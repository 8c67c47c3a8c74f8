import { useState } from 'react';
import { headEndSchema, type HeadEnd } from '../../core/model/headEnd';
import { LIMITS } from '../../core/model/limits';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { ListCard } from '../../core/ui/Card';
import { FieldRow } from '../../core/ui/FieldRow';
import { CableIcon } from '../../core/ui/icons';
import { LengthField } from '../../core/ui/LengthField';
import { ListRow } from '../../core/ui/ListRow';
import { NumberField } from '../../core/ui/NumberField';
import { SegmentedControl } from '../../core/ui/SegmentedControl';
import { Stack } from '../../core/ui/Stack';
import { TextField } from '../../core/ui/TextField';
import { HeadEndPickerRow } from '../cabling/HeadEndPickerRow';
import { getNextHeadEndLabel, hasAutomaticLabel, HEAD_END_KIND_NAMES } from '../cabling/headEnds';
import { selectNetwork } from '../cabling/network';

const { shape } = headEndSchema;
const KIND_OPTIONS = shape.kind.options.map((kind) => ({
  value: kind,
  label: HEAD_END_KIND_NAMES[kind],
}));

interface HeadEndDetailsFormProps {
  document: Pick<ProjectDocument, 'plans'>;
  headEnd: HeadEnd;
  /** Receives only the edited fields, and only valid values. */
  onChange: (patch: Partial<HeadEnd>) => void;
}

/** The inputs of a head-end. `HeadEndSummary` shows its load. */
export function HeadEndDetailsForm({ document, headEnd, onChange }: HeadEndDetailsFormProps) {
  const network = selectNetwork(document);
  const uplink = network.uplinksById.get(headEnd.id);
  const upstream = network.upstreamsById.get(headEnd.id);
  const isRiser = headEnd.kind === 'riser';

  function changeKind(kind: HeadEnd['kind']) {
    if (kind === headEnd.kind) return;
    const label = hasAutomaticLabel(headEnd) ? getNextHeadEndLabel(document, kind) : headEnd.label;
    onChange({ kind, label });
  }

  return (
    <Stack>
      <SegmentedControl
        label="Kind"
        // A riser has no uplink cable of its own.
        options={KIND_OPTIONS.filter(({ value }) => isRiser || !uplink || value !== 'riser')}
        value={headEnd.kind}
        onChange={changeKind}
      />
      <LabelField label={headEnd.label} onChange={(label) => onChange({ label })} />
      {isRiser ? (
        <LengthField
          label="Riser length"
          placeholder="0"
          hint="Added to every cable that passes through"
          schema={shape.extraLengthM}
          value={headEnd.extraLengthM}
          onChange={(extraLengthM) => onChange({ extraLengthM })}
        />
      ) : (
        <FieldRow>
          <NumberField
            label="Ports"
            placeholder="As needed"
            schema={shape.portCount}
            value={headEnd.portCount}
            onChange={(portCount) => onChange({ portCount })}
          />
          <NumberField
            label="PoE budget"
            unit="W"
            placeholder="Optional"
            schema={shape.poeBudgetW}
            value={headEnd.poeBudgetW}
            onChange={(poeBudgetW) => onChange({ poeBudgetW })}
          />
        </FieldRow>
      )}
      <ListCard>
        {upstream && uplink?.headEndId ? (
          <ListRow
            icon={CableIcon}
            title="Upstream"
            subtitle="Select the uplink cable to change it"
            value={upstream.label}
          />
        ) : (
          <HeadEndPickerRow
            document={document}
            label={isRiser ? 'Leads to' : 'Upstream'}
            selectedId={upstream?.id}
            sourceHeadEndId={headEnd.id}
            onChange={(choice) => onChange({ upstreamHeadEndId: choice?.id })}
          />
        )}
      </ListCard>
    </Stack>
  );
}

/** Holds the typed text while it has focus, since the stored label is trimmed and never empty. */
function LabelField({ label, onChange }: { label: string; onChange: (label: string) => void }) {
  const [typedText, setTypedText] = useState<string>();

  function changeText(text: string) {
    setTypedText(text);
    const result = shape.label.safeParse(text);
    if (result.success) onChange(result.data);
  }

  return (
    <TextField
      label="Name"
      value={typedText ?? label}
      error={typedText?.trim() === '' ? 'Enter a name' : undefined}
      maxLength={LIMITS.nameLength}
      onChangeText={changeText}
      onBlur={() => setTypedText(undefined)}
    />
  );
}
