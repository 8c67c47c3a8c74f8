import { StyleSheet } from 'react-native';
import { LevelBadge } from '../../../core/ui/LevelBadge';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useFormatter } from '../../../core/units/useFormatter';
import type { Optics } from '../../optics/lens';
import { DORI_ROWS, NO_RESULT } from '../results/resultRows';

/** The four DORI distances in one row. `camera` is undefined while an input is invalid. */
export function CameraSummary({ camera }: { camera: Optics | undefined }) {
  const formatter = useFormatter();
  return (
    <Stack direction="row" gap="xs" wrap>
      {DORI_ROWS.map(({ level, name, formatValue }) => {
        const distance = camera ? formatValue(camera, formatter) : NO_RESULT;
        return (
          <Stack
            key={level}
            direction="row"
            gap="xs"
            accessible
            aria-label={`${name} up to ${distance}`}
            style={styles.item}
          >
            <LevelBadge level={level} size={20} />
            <Text variant="label">{distance}</Text>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1 } });
