import { View } from 'react-native';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { spacing } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import type { CableBox } from '../cableOrder';

/** With more runs than this, the gaps between them would hide the bar. */
const MAX_SEPARATED_RUN_COUNT = 40;

/** A box's number, what is left in it, and a bar with one piece per run. */
export function BoxHeader({ box, boxNumber }: { box: CableBox; boxNumber: number }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const pieceLengthsM =
    box.runs.length > MAX_SEPARATED_RUN_COUNT
      ? [box.usedM]
      : box.runs.map(({ length }) => length?.totalM ?? 0);

  return (
    <Stack gap="sm" style={styles.header}>
      <Stack direction="row" justify="space-between" gap="sm" wrap>
        <Text variant="label" role="heading">{`Box ${boxNumber}`}</Text>
        <Text variant="caption" color="textMuted">
          {`${formatter.formatLength(box.usedM)} cut · ${formatter.formatLength(box.remainingM)} left`}
        </Text>
      </Stack>
      <View aria-hidden style={styles.bar}>
        {pieceLengthsM.map((lengthM, index) => (
          <View key={index} style={[styles.piece, { flexGrow: lengthM }]} />
        ))}
        {box.remainingM > 0 && <View style={[styles.remainder, { flexGrow: box.remainingM }]} />}
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: 14, paddingVertical: spacing.md },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  piece: { backgroundColor: colors.cable },
  remainder: { backgroundColor: colors.surfaceMuted },
}));
