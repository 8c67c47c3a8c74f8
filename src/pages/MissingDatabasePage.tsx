import { discardFiles } from '../core/database/fileCleanup';
import { IMAGE_DIRECTORY } from '../core/services/fileStore';
import { useServices } from '../core/services/useServices';
import { Button } from '../core/ui/Button';
import { EmptyState } from '../core/ui/EmptyState';
import { CircleAlertIcon, RefreshCwIcon } from '../core/ui/icons';
import { Screen } from '../core/ui/Screen';
import { useDialogs } from '../core/ui/useDialogs';

/** Shown when images remain but the database is gone, as after an interrupted phone transfer. */
export function MissingDatabasePage({ onRetry }: { onRetry: () => void }) {
  const { fileStore } = useServices();
  const dialogs = useDialogs();

  async function startEmpty() {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Start with no projects?',
      message:
        'The plan images and site photos that remain will be deleted. You can then import your backups.',
      confirmLabel: 'Delete and start',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardFiles(fileStore, [IMAGE_DIRECTORY]);
    onRetry();
  }

  return (
    <Screen>
      <EmptyState
        icon={CircleAlertIcon}
        title="Your projects are missing"
        message="Their plan images and photos are still on this phone, but the rest is not. If you are moving from another phone, let the transfer finish and try again."
      >
        <Button label="Try again" icon={RefreshCwIcon} onPress={onRetry} />
        <Button label="Start with no projects" variant="plain" onPress={() => void startEmpty()} />
      </EmptyState>
    </Screen>
  );
}
