import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../core/ui/Icon';
import type { IconComponent } from '../../../core/ui/icons';
import { Text } from '../../../core/ui/Text';
import { useTheme } from '../../../core/ui/theme';
import { floatingShadow, MIN_TOUCH_SIZE_DP, radii, spacing } from '../../../core/ui/tokens';
import { Touchable } from '../../../core/ui/Touchable';

interface FloatingButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconComponent;
  readonly trailingIcon?: IconComponent;
  readonly isPrimary?: boolean;
  /** When defined, the button is one option of a single choice. */
  readonly isSelected?: boolean;
  readonly disabled?: boolean;
  readonly accessibilityLabel?: string;
}

/** A button in the row of tool controls above the sheet. */
export function FloatingButton({
  label,
  onPress,
  icon,
  trailingIcon,
  isPrimary,
  isSelected,
  disabled,
  accessibilityLabel = label,
}: FloatingButtonProps) {
  const { colors } = useTheme();
  const fill = isPrimary ? 'accent' : isSelected ? 'accentMuted' : 'surface';
  const color = isPrimary ? 'onAccent' : isSelected ? 'accent' : 'text';
  return (
    // The opaque frame keeps the plan from showing through a pressed or disabled button.
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-label={accessibilityLabel}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: colors[fill] }]}
      >
        {icon && <Icon icon={icon} size={18} color={color} />}
        <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color="textMuted" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radii.button + 1,
    boxShadow: floatingShadow,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE_DP,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
