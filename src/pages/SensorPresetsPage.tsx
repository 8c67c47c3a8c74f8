import { useState } from 'react';
import type { SensorPreset } from '../core/model/sensorPreset';
import { Button } from '../core/ui/Button';
import { PlusIcon } from '../core/ui/icons';
import { Screen } from '../core/ui/Screen';
import { PresetList } from '../features/cameras/presets/PresetList';
import { PresetSheet } from '../features/cameras/presets/PresetSheet';
import type { PageProps } from './routes';

export function SensorPresetsPage({ navigation }: PageProps<'SensorPresets'>) {
  const [sheet, setSheet] = useState<{ preset?: SensorPreset }>();
  return (
    <>
      <Screen
        title="Sensor presets"
        onBack={navigation.goBack}
        footer={<Button label="Add preset" icon={PlusIcon} grow onPress={() => setSheet({})} />}
      >
        <PresetList onSelect={(preset) => setSheet({ preset })} />
      </Screen>
      {sheet && <PresetSheet preset={sheet.preset} onClose={() => setSheet(undefined)} />}
    </>
  );
}
