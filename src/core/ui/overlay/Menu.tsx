import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconComponent } from '../icons';
import { ListRow } from '../ListRow';
import { spacing } from '../tokens';
import { BottomPanel } from './BottomPanel';
import { MenuTiles, type MenuTile } from './MenuTiles';

export interface MenuItem {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconComponent;
  readonly description?: string;
  readonly isDestructive?: boolean;
  readonly isSelected?: boolean;
  readonly disabled?: boolean;
}

export interface MenuOptions {
  readonly title?: string;
  /** Shown above `items`, as a row of icons with short labels. */
  readonly tiles?: readonly MenuTile[];
  /** Falsy entries are skipped, so an item can be written as `condition && item`. */
  readonly items: readonly (MenuItem | false | undefined)[];
}

export function Menu({ title, tiles, items, onClose }: MenuOptions & { onClose: () => void }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomPanel title={title} onDismiss={onClose}>
      <ScrollView
        role="menu"
        contentContainerStyle={{ paddingHorizontal: 2, paddingBottom: spacing.md + bottom }}
      >
        {tiles && <MenuTiles tiles={tiles} onClose={onClose} />}
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                role="menuitem"
                accessibilityLabel={item.label}
                title={item.label}
                subtitle={item.description}
                icon={item.icon}
                tone={item.isDestructive ? 'danger' : 'default'}
                isSelected={item.isSelected}
                disabled={item.disabled}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </ScrollView>
    </BottomPanel>
  );
}
