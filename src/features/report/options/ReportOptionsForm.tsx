import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../core/model/limits';
import type { Settings } from '../../../core/model/settings';
import { Card, ListCard } from '../../../core/ui/Card';
import { Columns } from '../../../core/ui/Columns';
import { Icon } from '../../../core/ui/Icon';
import { BuildingIcon, FileIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { SegmentedControl } from '../../../core/ui/SegmentedControl';
import { Stack } from '../../../core/ui/Stack';
import { SwitchRow } from '../../../core/ui/SwitchRow';
import { Text } from '../../../core/ui/Text';
import { TextField } from '../../../core/ui/TextField';
import { spacing } from '../../../core/ui/tokens';
import { useDialogs } from '../../../core/ui/useDialogs';
import { formatCount } from '../../../core/units/formatCount';
import { PAPER_SIZE_OPTIONS } from '../../settings/paperSizes';
import { useSaveSettings, useSettings } from '../../settings/useSettings';
import {
  countSections,
  createSections,
  findPreset,
  PRESETS,
  SECTION_NAMES,
  SECTION_TEXTS,
} from './reportSections';
import { useReportOptions } from './useReportOptions';

const PRESET_OPTIONS = PRESETS.map(({ label }) => ({ value: label, label }));

function PresetCard() {
  const { options, updateOptions } = useReportOptions();
  const preset = findPreset(options.sections);
  const sectionCount = countSections(options.sections);
  return (
    <Card>
      <SegmentedControl
        label="Preset"
        options={PRESET_OPTIONS}
        value={preset?.label}
        onChange={(label) => updateOptions({ sections: createSections(label) })}
      />
      <Text variant="caption" color="textMuted">
        {preset?.description ?? `Your own choice of ${formatCount(sectionCount, 'section')}.`}
      </Text>
    </Card>
  );
}

function TextCard() {
  const { options, updateOptions } = useReportOptions();
  // The stored reference is trimmed, which would swallow a space while it is being typed.
  const [referenceText, setReferenceText] = useState(options.reference ?? '');
  const changeReference = (text: string) => {
    setReferenceText(text);
    updateOptions({ reference: text.trim() || undefined });
  };
  return (
    <Card>
      <TextField
        label="Reference"
        placeholder="Quote or job number"
        maxLength={LIMITS.nameLength}
        value={referenceText}
        onChangeText={changeReference}
      />
      <TextField
        label="Report notes"
        placeholder="Assumptions, exclusions, next steps"
        hint={
          options.notes !== '' && !options.sections.notes
            ? 'Not printed: the Notes section is off.'
            : undefined
        }
        multiline
        maxLength={LIMITS.notesLength}
        value={options.notes}
        onChangeText={(notes) => updateOptions({ notes })}
      />
    </Card>
  );
}

function SectionSwitches() {
  const { options, updateOptions } = useReportOptions();
  const { sections } = options;
  return (
    <>
      <SectionHeader title="Sections" />
      <ListCard>
        {SECTION_NAMES.map((name) => (
          <SwitchRow
            key={name}
            {...SECTION_TEXTS[name]}
            value={sections[name]}
            onChange={(isOn) => updateOptions({ sections: { ...sections, [name]: isOn } })}
          />
        ))}
      </ListCard>
      <ListCard>
        <SwitchRow
          label="Storage estimate"
          description="Disk space for the recordings"
          value={options.includeStorage}
          onChange={(includeStorage) => updateOptions({ includeStorage })}
        />
        <SwitchRow
          label="Prices"
          description="In the bill of materials and its spreadsheet"
          value={options.includePrices}
          onChange={(includePrices) => updateOptions({ includePrices })}
        />
      </ListCard>
    </>
  );
}

interface ReportOptionsFormProps {
  readonly onOpenSettings: () => void;
}

function SettingsCard({ onOpenSettings }: ReportOptionsFormProps) {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const dialogs = useDialogs();
  const changePaperSize = (paperSize: Settings['paperSize']) =>
    saveSettings({ paperSize }).catch((error: unknown) =>
      dialogs.showError('Paper size not saved', error),
    );

  return (
    <ListCard>
      <ListRow
        icon={BuildingIcon}
        title={settings.companyName || 'Add your company'}
        subtitle={'Name, logo and contact details'}
        onPress={onOpenSettings}
      />
      <Stack direction="row" justify="space-between" wrap style={styles.paperRow}>
        <Stack direction="row">
          <Icon icon={FileIcon} color="textMuted" />
          <Text weight="medium">Paper</Text>
        </Stack>
        <SegmentedControl
          label="Paper size"
          options={PAPER_SIZE_OPTIONS}
          value={settings.paperSize}
          onChange={(paperSize) => void changePaperSize(paperSize)}
        />
      </Stack>
    </ListCard>
  );
}

export function ReportOptionsForm({ onOpenSettings }: ReportOptionsFormProps) {
  return (
    <Columns
      first={
        <>
          <PresetCard />
          <SettingsCard onOpenSettings={onOpenSettings} />
          <TextCard />
        </>
      }
      second={<SectionSwitches />}
    />
  );
}

const styles = StyleSheet.create({
  paperRow: { paddingHorizontal: 14, paddingVertical: spacing.sm },
});
