import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE_DP, radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconComponent;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that runs an action and has no state. */
  isSelected?: boolean;
  icon?: IconComponent;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  role = 'button',
  disabled,
  style,
}: ChipProps) {
  const styles = useStyles();
  const contentColor = isSelected ? 'onAccent' : 'text';
  const state =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <Touchable
      role={role}
      aria-label={label}
      {...state}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text weight="medium" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChipGroupProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Keeps the chips on one line that scrolls sideways. */
  isScrollable?: boolean;
  /** Two chips of equal width to a line, for labels that would wrap unevenly. */
  isGrid?: boolean;
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isScrollable,
  isGrid,
  ...frameProps
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const chips = (
    <View
      role="radiogroup"
      aria-label={frameProps.label}
      style={[styles.group, !isScrollable && styles.wrapped]}
    >
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isGrid && !isLargeText && styles.gridCell}
        />
      ))}
    </View>
  );

  return (
    <FieldFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  target: {
    minHeight: MIN_TOUCH_SIZE_DP,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
  },
  gridCell: { flexGrow: 1, flexBasis: '40%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    minWidth: MIN_TOUCH_SIZE_DP,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
