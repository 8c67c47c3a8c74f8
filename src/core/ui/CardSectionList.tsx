import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCardRow } from './ListCardRow';
import { spacing } from './tokens';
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
  return (
    <FlashList
      data={sections.flatMap(listCells)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentStyle()}
      renderItem={({ item: { type, content, isFirstRow = false, isLastRow = false } }) => (
        <View style={(type === 'header' || isLastRow) && styles.spaced}>
          {type === 'header' ? (
            content
          ) : (
            <ListCardRow isFirst={isFirstRow} isLast={isLastRow}>
              {content}
            </ListCardRow>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
