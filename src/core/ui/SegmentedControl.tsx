import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Option } from './Chip';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE_DP, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text weight="medium" color={isSelected ? 'text' : 'textMuted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE_DP, paddingVertical: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field - 3,
  },
  selectedSegment: {
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0px 1px 3px rgba(15, 23, 40, 0.14)',
  },
}));
