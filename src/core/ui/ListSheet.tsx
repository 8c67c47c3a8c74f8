import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ListCard } from './Card';
import { Divider } from './Divider';
import { Sheet } from './Sheet';

/** The most rows that a sheet of its own height shows. */
export const MAX_SHORT_LIST_LENGTH = 12;

interface ListSheetProps<Item> {
  title: string;
  subtitle?: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Stays above the rows, and keeps the sheet at full height while they are filtered. */
  searchField?: ReactNode;
  onClose: () => void;
}

/** A sheet of rows. A long list fills the screen and is virtualized. */
export function ListSheet<Item>({ items, renderRow, searchField, ...props }: ListSheetProps<Item>) {
  if (!searchField && items.length <= MAX_SHORT_LIST_LENGTH) {
    return (
      <Sheet {...props}>
        <ListCard>
          {items.map((item, index) => (
            <Fragment key={index}>{renderRow(item)}</Fragment>
          ))}
        </ListCard>
      </Sheet>
    );
  }
  return (
    <Sheet {...props} pinned={searchField} isScrollable={false} isFullHeight>
      <FlashList
        data={items}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
