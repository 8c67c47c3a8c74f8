import { StyleSheet, useWindowDimensions } from 'react-native';
import { LevelBadge } from '../../../core/ui/LevelBadge';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { MAX_FIXED_FONT_SCALE } from '../../../core/ui/tokens';
import { useIsLargeText } from '../../../core/ui/useIsLargeText';
import { useFormatter } from '../../../core/units/useFormatter';
import type { Optics } from '../../optics/lens';
import { DORI_ROWS, NO_RESULT } from '../results/resultRows';

/** The window width that the row needs for each character of its distances in the larger type. */
const WIDTH_PER_CHARACTER = 16;

/** The four DORI distances in one row. `camera` is undefined while an input is invalid. */
export function CameraSummary({ camera }: { camera: Optics | undefined }) {
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const items = DORI_ROWS.map((row) => ({
    ...row,
    distance: camera ? row.formatValue(camera, formatter) : NO_RESULT,
  }));
  const characterCount = items.map(({ distance }) => distance).join('').length;
  const isLong = characterCount * WIDTH_PER_CHARACTER > width;

  return (
    <Stack direction="row" gap="xs" wrap>
      {items.map(({ level, name, distance }) => (
        <Stack
          key={level}
          direction="row"
          gap="xs"
          accessible
          aria-label={`${name} up to ${distance}`}
          style={[styles.item, isLargeText && styles.halfWidth]}
        >
          <LevelBadge level={level} size={isLong ? 18 : 20} />
          <Text
            variant={isLong ? 'caption' : 'body'}
            weight="semibold"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {distance}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ item: { flexGrow: 1 }, halfWidth: { flexBasis: '40%' } });
