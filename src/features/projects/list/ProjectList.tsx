import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Project } from '../../../core/model/project';
import { Button } from '../../../core/ui/Button';
import { EmptyState } from '../../../core/ui/EmptyState';
import { IconButton } from '../../../core/ui/IconButton';
import {
  ArrowDownUpIcon,
  CopyIcon,
  PencilIcon,
  SearchIcon,
  ShareIcon,
  TrashIcon,
} from '../../../core/ui/icons';
import { SearchField } from '../../../core/ui/SearchField';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { spacing } from '../../../core/ui/tokens';
import { useContentStyle } from '../../../core/ui/useContentStyle';
import { useDialogs } from '../../../core/ui/useDialogs';
import { ProjectCard } from './ProjectCard';
import { PROJECT_ORDERS, searchProjects, sortProjects, type ProjectOrder } from './projectSearch';
import type { ThumbnailComponent } from '../ThumbnailFrame';
import { useProjectActions } from '../useProjectActions';
import { useProjectOrder } from './useProjectOrder';

const ORDER_LABELS: Record<ProjectOrder, string> = {
  updated: 'Last updated',
  name: 'Name',
  client: 'Client',
};

/** A project that is edited moves to the top, where it must be visible and not above the viewport. */
const SCROLL_ANCHORING = { disabled: true };

interface ProjectListProps {
  /** Sorted by last update. */
  projects: readonly Project[];
  Thumbnail: ThumbnailComponent;
  onOpen: (projectId: string) => void;
  onExport: (projectId: string) => void;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function ProjectList({ projects, Thumbnail, onOpen, onExport }: ProjectListProps) {
  const dialogs = useDialogs();
  const actions = useProjectActions();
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

  function openProjectMenu(project: Project) {
    dialogs.showMenu({
      title: project.name,
      items: [
        { label: 'Rename', icon: PencilIcon, onPress: () => void actions.renameProject(project) },
        {
          label: 'Duplicate',
          icon: CopyIcon,
          onPress: () => void actions.duplicateProject(project),
        },
        { label: 'Export', icon: ShareIcon, onPress: () => onExport(project.id) },
        {
          label: 'Delete',
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => void actions.deleteProject(project),
        },
      ],
    });
  }

  return (
    <FlashList
      // Recycled cells keep their position in the view tree, which is the screen reader's order.
      key={order}
      data={matches}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={contentStyle}
      ItemSeparatorComponent={CardSeparator}
      renderItem={({ item }) => (
        <ProjectCard
          project={item}
          Thumbnail={Thumbnail}
          onOpen={onOpen}
          onOpenMenu={openProjectMenu}
        />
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
  header: { paddingTop: spacing.xs, paddingBottom: 14 },
  search: { flex: 1 },
  sort: { width: 47, height: 47 },
  separator: { height: 10 },
});
