import { Button } from '../core/ui/Button';
import { EmptyState } from '../core/ui/EmptyState';
import { CircleAlertIcon, RefreshCwIcon, ShareIcon } from '../core/ui/icons';
import { Screen } from '../core/ui/Screen';
import { useBackupExport } from '../features/backup/useBackupExport';

interface RecoveryPageProps {
  projectId?: string;
  onRetry: () => void;
  /** Absent on the project list, which has no screen under it. */
  onExit?: () => void;
}

/** Replaces a screen that crashed, or whose project could not be read. */
export function RecoveryPage({ projectId, onRetry, onExit }: RecoveryPageProps) {
  const exportBackup = useBackupExport();
  return (
    <Screen>
      <EmptyState
        icon={CircleAlertIcon}
        title="This screen stopped working"
        message="Your saved work is still on this phone, and your other projects are not affected."
      >
        <Button label="Try again" icon={RefreshCwIcon} onPress={onRetry} />
        {projectId !== undefined && (
          <Button
            label="Export this project"
            icon={ShareIcon}
            variant="secondary"
            onPress={() => exportBackup(projectId)}
          />
        )}
        {onExit && <Button label="Back to projects" variant="plain" onPress={onExit} />}
      </EmptyState>
    </Screen>
  );
}
