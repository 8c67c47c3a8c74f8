import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { useContentStyle } from './useContentStyle';

export interface CardSection {
  readonly key: string;
  /** Shown above the card. */
  readonly header?: ReactElement;
  /** Each needs a key that is unique in its section. Without rows there is no card. */
  readonly rows?: readonly ReactElement[];
}

interface Cell {
  readonly key: string;
  readonly type: 'header' | 'row';
  readonly content: ReactElement;
  readonly isFirstRow?: boolean;
  readonly isLastRow?: boolean;
}

function listCells({ key, header, rows = [] }: CardSection): Cell[] {
  const rowCells = rows.map((content, index): Cell => ({
    key: `${key}/${content.key}`,
    type: 'row',
    content,
    isFirstRow: index === 0,
    isLastRow: index === rows.length - 1,
  }));
  return header ? [{ key, type: 'header', content: header }, ...rowCells] : rowCells;
}

/** A virtualized page of `ListCard`-like sections, for a `Screen` that is not scrollable. */
export function CardSectionList({ sections }: { sections: readonly CardSection[] }) {
  const styles = useStyles();
  return (
    <FlashList
      data={sections.flatMap(listCells)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentStyle()}
      renderItem={({ item: { type, content, isFirstRow, isLastRow } }) => (
        <View
          style={
            type === 'header'
              ? styles.header
              : [styles.row, isFirstRow && styles.firstRow, isLastRow && styles.lastRow]
          }
        >
          {content}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingBottom: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
