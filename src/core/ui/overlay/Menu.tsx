import { ScrollView } from 'react-native';
import type { IconComponent } from '../icons';
import { ListRow } from '../ListRow';
import { spacing } from '../tokens';
import { BottomPanel } from './BottomPanel';
import { useExitAnimation } from './exitAnimation';
import { MenuTiles, type MenuTile } from './MenuTiles';
import { usePanelPlacement } from './usePanelPlacement';

interface MenuItem {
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
  const { bottomInset } = usePanelPlacement();
  const exitAnimation = useExitAnimation();
  return (
    <BottomPanel title={title} exitAnimation={exitAnimation} onDismiss={onClose}>
      <ScrollView
        role="menu"
        contentContainerStyle={{ paddingHorizontal: 2, paddingBottom: spacing.md + bottomInset }}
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
                tone={item.isDestructive ? 'danger' : item.isSelected ? 'accent' : 'default'}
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
