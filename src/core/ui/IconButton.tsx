import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { createThemedStyles } from './theme';
import { floatingShadow, MIN_TOUCH_SIZE_DP, radii, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  disabled?: boolean;
  isSelected?: boolean;
  color?: ColorName;
  variant?: 'plain' | 'filled' | 'floating';
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  disabled,
  isSelected,
  color = 'text',
  variant = 'plain',
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        isSelected && styles.selected,
        style,
      ]}
    >
      <Icon icon={icon} size={22} color={isSelected ? 'accent' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE_DP,
    height: MIN_TOUCH_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  floating: { backgroundColor: colors.surface, boxShadow: floatingShadow },
  selected: { backgroundColor: colors.accentMuted },
}));
