import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE_DP, radii, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'accent', fill: 'accentMuted' },
  plain: { content: 'accent' },
  danger: { content: 'danger', fill: 'dangerMuted' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Fills the free width of a row. */
  grow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  isBusy = false,
  grow,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  const iconSize = size === 'compact' ? 18 : 20;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        grow && styles.grow,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} aria-hidden />}
      {!isBusy && icon && <Icon icon={icon} size={iconSize} color={content} />}
      <Text variant="label" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 50, paddingHorizontal: 20, borderRadius: radii.button },
  compact: {
    minHeight: MIN_TOUCH_SIZE_DP,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
