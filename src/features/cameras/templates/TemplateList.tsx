import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraTemplate } from '../../../core/model/cameraTemplate';
import { Button } from '../../../core/ui/Button';
import { EmptyState } from '../../../core/ui/EmptyState';
import { ErrorState } from '../../../core/ui/ErrorState';
import { CctvIcon, SearchIcon } from '../../../core/ui/icons';
import { ListCardRow } from '../../../core/ui/ListCardRow';
import { LoadingState } from '../../../core/ui/LoadingState';
import { SearchField } from '../../../core/ui/SearchField';
import { Stack } from '../../../core/ui/Stack';
import { spacing } from '../../../core/ui/tokens';
import { useFormatter } from '../../../core/units/useFormatter';
import { searchEntries } from '../cameraSearch';
import { TemplateRow } from './TemplateRow';
import { useImportedTemplates, useSavedTemplates } from './useTemplates';

interface TemplateListProps {
  sideMargin: number;
  onSelect: (template: CameraTemplate) => void;
  /** Shown above the rows until the user searches. */
  header?: ReactElement;
}

/** Saved templates, then imported ones once the user searches or asks for them. */
export function TemplateList({ sideMargin, onSelect, header }: TemplateListProps) {
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const [isShowingAll, setIsShowingAll] = useState(false);
  const [wasSearchFocused, setWasSearchFocused] = useState(false);
  const hasQuery = query.trim() !== '';
  const saved = useSavedTemplates();
  const importedCount = saved.data?.importedCount ?? 0;
  const includesImported = importedCount > 0 && (hasQuery || isShowingAll);
  // Reading starts while the keyboard opens, so that the first keystroke rarely waits for it.
  const imported = useImportedTemplates(
    includesImported || (importedCount > 0 && wasSearchFocused),
  );
  const importedIndex = includesImported ? imported.data : undefined;
  const templates = useMemo(
    () =>
      [saved.data?.index ?? [], importedIndex ?? []].flatMap((index) =>
        searchEntries(index, query),
      ),
    [saved.data, importedIndex, query],
  );

  const failedQuery = [saved, imported].find(({ status }) => status === 'error');
  if (failedQuery)
    return <ErrorState message="Your cameras could not be read." onRetry={failedQuery.retry} />;
  if (!saved.data) return <LoadingState />;

  function renderFooter() {
    if (includesImported && !importedIndex)
      return <LoadingState label="Reading imported cameras" />;
    if (importedCount > 0 && !includesImported) {
      const label = `Show ${formatter.formatNumber(importedCount, 0)} imported`;
      return <Button label={label} variant="plain" onPress={() => setIsShowingAll(true)} />;
    }
    if (templates.length > 0) return undefined;
    return hasQuery ? (
      <EmptyState
        icon={SearchIcon}
        title="No camera matches"
        message="Try a model, a resolution such as 4 MP, or a lens such as 2.8 mm."
      />
    ) : (
      <EmptyState
        icon={CctvIcon}
        title="No cameras yet"
        message="Save the cameras you install, or import a supplier's list, and place them with one tap."
      />
    );
  }

  return (
    <Stack style={styles.fill}>
      <View style={{ paddingHorizontal: sideMargin }} onFocus={() => setWasSearchFocused(true)}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search cameras" />
      </View>
      <FlashList
        data={templates}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sideMargin, paddingBottom: spacing.lg }}
        ListHeaderComponent={hasQuery ? undefined : header}
        ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
        renderItem={({ item, index }) => (
          <ListCardRow isFirst={index === 0} isLast={index === templates.length - 1}>
            <TemplateRow
              name={item.name}
              specification={item.specification}
              onPress={() => onSelect(item)}
            />
          </ListCardRow>
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, footer: { paddingTop: spacing.sm } });
