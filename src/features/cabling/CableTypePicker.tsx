import { StyleSheet, View } from 'react-native';
import type { CableType } from '../../core/model/settings';
import { Chip } from '../../core/ui/Chip';
import { FieldFrame } from '../../core/ui/FieldFrame';
import { PlusIcon } from '../../core/ui/icons';
import { useDialogs } from '../../core/ui/useDialogs';
import { useSaveSettings, useSettings } from '../settings/useSettings';
import { createCableTypeResolver, getCableTypeKey, listCableTypes } from './cableTypes';

const MEDIUM_OPTIONS: { value: CableType['medium']; label: string }[] = [
  { value: 'twistedPair', label: 'Twisted pair' },
  { value: 'fibre', label: 'Fibre' },
  { value: 'other', label: 'Coax or other' },
];

interface CableTypePickerProps {
  value: string;
  onChange: (cableType: string) => void;
}

export function CableTypePicker({ value, onChange }: CableTypePickerProps) {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const dialogs = useDialogs();
  const listedNames = listCableTypes(settings).map(({ name }) => name);
  const selectedName = createCableTypeResolver(settings)(value).name;

  async function addType() {
    const name = await dialogs.askText({
      title: 'Add cable type',
      label: 'Name',
      placeholder: 'Cat6 shielded',
      confirmLabel: 'Add',
    });
    if (name === undefined) return;
    const listedName = listedNames.find(
      (entry) => getCableTypeKey(entry) === getCableTypeKey(name),
    );
    if (listedName !== undefined) return onChange(listedName);

    const medium = await dialogs.askChoice({
      title: `What kind of cable is ${name}?`,
      message: 'Only twisted pair is checked for length and power loss.',
      options: MEDIUM_OPTIONS,
    });
    if (medium === undefined) return;
    try {
      await saveSettings({ customCableTypes: [...settings.customCableTypes, { name, medium }] });
      onChange(name);
    } catch (error) {
      await dialogs.showError('Cable type not added', error);
    }
  }

  return (
    <FieldFrame label="Cable type">
      <View style={styles.chips}>
        {[...new Set([...listedNames, selectedName])].map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === selectedName}
            onPress={() => onChange(name)}
          />
        ))}
        <Chip label="Add type" icon={PlusIcon} onPress={() => void addType()} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
