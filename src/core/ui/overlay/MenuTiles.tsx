import { View } from 'react-native';
import { Icon } from '../Icon';
import type { IconComponent } from '../icons';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { Touchable } from '../Touchable';

export interface MenuTile {
  readonly label: string;
  readonly icon: IconComponent;
  readonly onPress: () => void;
}

export function MenuTiles({ tiles, onClose }: { tiles: readonly MenuTile[]; onClose: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          role="menuitem"
          aria-label={label}
          onPress={() => {
            onClose();
            onPress();
          }}
          style={styles.tile}
        >
          <View style={styles.iconFrame}>
            <Icon icon={icon} size={22} color="accent" />
          </View>
          <Text variant="micro">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    padding: spacing.xs,
    paddingBottom: spacing.md,
  },
  tile: { flexGrow: 1, alignItems: 'center', gap: 6, minWidth: 64 },
  iconFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 52,
    borderRadius: radii.card,
    backgroundColor: colors.accentMuted,
  },
}));
