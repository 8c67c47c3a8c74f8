import { FlashList } from '@shopify/flash-list';
import { useDatabaseQuery } from '../../core/database/useDatabaseQuery';
import { useRepositories } from '../../core/database/useRepositories';
import { createProjectDocument } from '../../core/model/projectDocument';
import { Button } from '../../core/ui/Button';
import { Divider } from '../../core/ui/Divider';
import { EmptyState } from '../../core/ui/EmptyState';
import { ErrorState } from '../../core/ui/ErrorState';
import { FolderOpenIcon, PlusIcon } from '../../core/ui/icons';
import { ListRow } from '../../core/ui/ListRow';
import { LoadingState } from '../../core/ui/LoadingState';
import { Sheet } from '../../core/ui/Sheet';
import { useDialogs } from '../../core/ui/useDialogs';

interface ProjectPickerSheetProps {
  title: string;
  subtitle: string;
  onPick: (projectId: string) => void;
  onClose: () => void;
}

export function ProjectPickerSheet({ onPick, ...sheetProps }: ProjectPickerSheetProps) {
  const { projects } = useRepositories();
  const dialogs = useDialogs();
  const query = useDatabaseQuery(projects.listProjects, ['projects']);

  async function createAndPickProject() {
    const name = await dialogs.prompt({
      title: 'New project',
      label: 'Name',
      confirmLabel: 'Create project',
    });
    if (name === undefined) return;
    const document = createProjectDocument({ name });
    try {
      await projects.createProject(document);
      onPick(document.project.id);
    } catch (error) {
      await dialogs.showError('Could not create the project', error);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      isScrollable={false}
      footer={<Button grow label="New project" icon={PlusIcon} onPress={createAndPickProject} />}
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
    </Sheet>
  );
}
