import { View } from 'react-native';
import type { SensorPreset } from '../../../core/model/sensorPreset';
import { ListCard } from '../../../core/ui/Card';
import { EmptyState } from '../../../core/ui/EmptyState';
import { ErrorState } from '../../../core/ui/ErrorState';
import { CpuIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { LoadingState } from '../../../core/ui/LoadingState';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { useFormatter } from '../../../core/units/useFormatter';
import { describePreset } from './presetText';
import { useSensorPresets } from './useSensorPresets';

const GLYPH_SIZE_DP = 40;

export function PresetList({ onSelect }: { onSelect: (preset: SensorPreset) => void }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { status, data: presets, retry } = useSensorPresets();

  if (status === 'error')
    return <ErrorState message="Your presets could not be read." onRetry={retry} />;
  if (!presets) return <LoadingState />;
  if (presets.length === 0) {
    return (
      <EmptyState
        icon={CpuIcon}
        title="No presets"
        message="Add the sensor sizes you use, and pick them by name for any camera."
      />
    );
  }

  const glyphDpPerMm =
    GLYPH_SIZE_DP / Math.max(...presets.flatMap(({ widthMm, heightMm }) => [widthMm, heightMm]));
  return (
    <>
      <Text variant="caption" color="textMuted">
        Sensors of one format differ a little between makers. Changing a preset does not change
        cameras that already use it.
      </Text>
      <ListCard>
        {presets.map((preset) => (
          <ListRow
            key={preset.id}
            title={preset.name}
            subtitle={describePreset(preset, formatter)}
            leading={
              <View style={styles.glyph}>
                <View
                  style={[
                    styles.sensor,
                    {
                      width: preset.widthMm * glyphDpPerMm,
                      height: preset.heightMm * glyphDpPerMm,
                    },
                  ]}
                />
              </View>
            }
            onPress={() => onSelect(preset)}
          />
        ))}
      </ListCard>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  glyph: {
    width: GLYPH_SIZE_DP,
    height: GLYPH_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sensor: {
    borderRadius: 2,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
}));
