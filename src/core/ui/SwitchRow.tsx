import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconComponent } from './icons';
import { ListRowContent, listRowStyles } from './ListRow';
import { createThemedStyles } from './theme';
import { lightColors } from './tokens';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Removes the side padding, for a row inside a padded card or sheet. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, so it is one target and one accessibility element. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled,
  isFlush,
  style,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <View style={listRowStyles.row}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={value}
        accessibilityHint={description}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[listRowStyles.body, isFlush && styles.flush, style]}
      >
        <ListRowContent title={label} subtitle={description} icon={icon} />
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  flush: { paddingHorizontal: 0 },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.borderStrong },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.level.R },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: lightColors.surface },
}));
