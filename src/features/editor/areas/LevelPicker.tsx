import { View } from 'react-native';
import type { DoriLevel } from '../../../core/model/fields';
import { LevelBadge } from '../../../core/ui/LevelBadge';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { MIN_TOUCH_SIZE_DP, radii, spacing } from '../../../core/ui/tokens';
import { Touchable } from '../../../core/ui/Touchable';
import { DORI_LEVELS, DORI_LEVELS_NEAR_TO_FAR } from '../../optics/doriLevels';

interface LevelPickerProps {
  readonly value: DoriLevel;
  readonly onChange: (level: DoriLevel) => void;
}

/** The required level in words, beside one badge per level. Four names would not fit in a row. */
export function LevelPicker({ value, onChange }: LevelPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <Text variant="micro" color="textMuted">
          Required level
        </Text>
        <Text variant="label">{DORI_LEVELS[value].name}</Text>
      </View>
      <View role="radiogroup" aria-label="Required level" style={styles.options}>
        {DORI_LEVELS_NEAR_TO_FAR.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={DORI_LEVELS[level].name}
            aria-checked={level === value}
            onPress={() => level !== value && onChange(level)}
            style={[styles.option, level === value && styles.selectedOption]}
          >
            <LevelBadge level={level} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  description: { flexGrow: 1 },
  options: { flexDirection: 'row', gap: spacing.xs },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE_DP,
    minHeight: MIN_TOUCH_SIZE_DP,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));
