import { StyleSheet } from 'react-native';
import { LevelBadge } from '../../../core/ui/LevelBadge';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import type { Optics } from '../../optics/lens';
import { DORI_ROWS, NO_RESULT } from '../results/resultRows';

/** With more characters than this, the row fits a small phone only in the smaller type. */
const MAX_LARGE_TYPE_LENGTH = 24;

/** The four DORI distances in one row. `camera` is undefined while an input is invalid. */
export function CameraSummary({ camera }: { camera: Optics | undefined }) {
  const formatter = useFormatter();
  const items = DORI_ROWS.map((row) => ({
    ...row,
    distance: camera ? row.formatValue(camera, formatter) : NO_RESULT,
  }));
  const isLong = items.map(({ distance }) => distance).join('').length > MAX_LARGE_TYPE_LENGTH;

  return (
    <Stack direction="row" gap="xs" wrap>
      {items.map(({ level, name, distance }) => (
        <Stack
          key={level}
          direction="row"
          gap="xs"
          accessible
          aria-label={`${name} up to ${distance}`}
          style={styles.item}
        >
          <LevelBadge level={level} size={isLong ? 18 : 20} />
          <Text
            variant={isLong ? 'caption' : 'body'}
            weight="semibold"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {distance}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1 } });
