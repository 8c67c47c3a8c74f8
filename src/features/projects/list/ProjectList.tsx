import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../core/model/project';
import { Button } from '../../../core/ui/Button';
import { EmptyState } from '../../../core/ui/EmptyState';
import { IconButton } from '../../../core/ui/IconButton';
import { ArrowDownUpIcon, SearchIcon } from '../../../core/ui/icons';
import { SearchField } from '../../../core/ui/SearchField';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { useContentStyle } from '../../../core/ui/useContentStyle';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useIsWideLayout } from '../../../core/ui/useIsWideLayout';
import { ProjectCard } from './ProjectCard';
import { PROJECT_ORDERS, searchProjects, sortProjects, type ProjectOrder } from './projectSearch';
import type { ThumbnailComponent } from '../ThumbnailFrame';
import { useProjectMenu } from './useProjectMenu';
import { useProjectOrder } from './useProjectOrder';

const ORDER_LABELS: Record<ProjectOrder, string> = {
  updated: 'Last updated',
  name: 'Name',
  client: 'Client',
};

/** Half the gap between two cards. */
const CELL_PADDING_DP = 5;

/** A project that is edited moves to the top, where it must be visible and not above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

interface ProjectListProps {
  /** Sorted by last update. */
  projects: readonly Project[];
  Thumbnail: ThumbnailComponent;
  onOpen: (projectId: string) => void;
  onExport: (projectId: string) => void;
}

export function ProjectList({ projects, Thumbnail, onOpen, onExport }: ProjectListProps) {
  const dialogs = useDialogs();
  const openProjectMenu = useProjectMenu(onExport);
  const columnCount = useIsWideLayout() ? 2 : 1;
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useProjectOrder();
  const sortedProjects = useMemo(() => sortProjects(projects, order), [projects, order]);
  const matches = useMemo(() => searchProjects(sortedProjects, query), [sortedProjects, query]);

  function openOrderMenu() {
    dialogs.showMenu({
      title: 'Sort by',
      items: PROJECT_ORDERS.map((option) => ({
        label: ORDER_LABELS[option],
        isSelected: option === order,
        onPress: () => setOrder(option),
      })),
    });
  }

  return (
    <FlashList
      // Recycled cells keep their position in the view tree, which is the screen reader's order.
      key={`${order} ${columnCount}`}
      numColumns={columnCount}
      data={matches}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{
        ...contentStyle,
        paddingHorizontal: contentStyle.paddingHorizontal - CELL_PADDING_DP,
      }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ProjectCard
            project={item}
            Thumbnail={Thumbnail}
            onOpen={onOpen}
            onOpenMenu={openProjectMenu}
          />
        </View>
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <Text variant="display" role="heading">
            Projects
          </Text>
          <Stack direction="row" gap="sm">
            <SearchField
              value={query}
              onChangeText={setQuery}
              placeholder="Search name, client or site"
              style={styles.search}
            />
            <IconButton
              icon={ArrowDownUpIcon}
              variant="filled"
              color="textMuted"
              accessibilityLabel="Sort"
              isSelected={order !== 'updated'}
              onPress={openOrderMenu}
              style={styles.sort}
            />
          </Stack>
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchIcon}
          title="No matching projects"
          message="Try part of the name, the client or the site."
        >
          <Button label="Show all projects" variant="secondary" onPress={() => setQuery('')} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: CELL_PADDING_DP },
  search: { flex: 1 },
  sort: { width: 47, height: 47 },
  cell: { padding: CELL_PADDING_DP },
});
