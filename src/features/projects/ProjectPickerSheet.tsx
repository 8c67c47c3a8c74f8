import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Button } from '../../core/ui/Button';
import { Divider } from '../../core/ui/Divider';
import { EmptyState } from '../../core/ui/EmptyState';
import { ErrorState } from '../../core/ui/ErrorState';
import { FolderOpenIcon, PlusIcon } from '../../core/ui/icons';
import { ListRow } from '../../core/ui/ListRow';
import { LoadingState } from '../../core/ui/LoadingState';
import { Sheet } from '../../core/ui/Sheet';
import { NewProjectSheet } from './NewProjectSheet';
import { useProjects } from './useProjects';

interface ProjectPickerSheetProps {
  title: string;
  subtitle: string;
  onPick: (projectId: string) => void;
  onClose: () => void;
}

export function ProjectPickerSheet({ onPick, ...sheetProps }: ProjectPickerSheetProps) {
  const query = useProjects();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      isScrollable={false}
      footer={
        <Button grow label="New project" icon={PlusIcon} onPress={() => setIsCreating(true)} />
      }
    >
      {query.status === 'loading' && <LoadingState />}
      {query.status === 'error' && (
        <ErrorState message="Your projects could not be loaded." onRetry={query.retry} />
      )}
      {query.status === 'ready' && (
        <FlashList
          data={query.data}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon={FolderOpenIcon}
              title="No projects yet"
              message="Create one to hold this plan."
            />
          }
          renderItem={({ item }) => (
            <ListRow title={item.name} subtitle={item.client} onPress={() => onPick(item.id)} />
          )}
        />
      )}
      {isCreating && <NewProjectSheet onCreated={onPick} onClose={() => setIsCreating(false)} />}
    </Sheet>
  );
}
