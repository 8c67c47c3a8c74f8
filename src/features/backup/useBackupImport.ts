import { discardFiles } from '../../core/database/fileCleanup';
import { useRepositories } from '../../core/database/useRepositories';
import type { PickedFile } from '../../core/services/services';
import { useExclusiveAction } from '../../core/services/useExclusiveAction';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { useToast } from '../../core/ui/useToast';
import { BackupError } from './backupError';
import { importBackup } from './importBackup';
import { joinSentences } from './joinSentences';

export interface BackupImport {
  pickAndImportBackup(): void;
  importBackupFile(file: PickedFile): void;
}

export function useBackupImport(onImported?: (projectId: string) => void): BackupImport {
  const services = useServices();
  const { projects } = useRepositories();
  const dialogs = useDialogs();
  const showToast = useToast();

  async function importFile(file: PickedFile) {
    const result = await dialogs
      .runWithProgress({ title: 'Importing backup' }, (options) =>
        importBackup(file, { services, projects }, options),
      )
      .finally(() => discardFiles(services.fileStore, [file.path]));
    if (!result) return;

    const { value: project, repairs } = result;
    if (repairs.length === 0) showToast({ message: `Imported “${project.name}”` });
    else
      await dialogs.showAlert({ title: 'Imported with warnings', message: joinSentences(repairs) });
    onImported?.(project.id);
  }

  async function pickAndImportFile() {
    const result = await services.documentPicker.pickDocument('backup');
    if (result.status === 'picked') await importFile(result.file);
  }

  function showFailure(error: unknown) {
    return dialogs.showError(
      error instanceof BackupError ? error.title : 'Could not import',
      error,
    );
  }

  return {
    pickAndImportBackup: useExclusiveAction(() => pickAndImportFile().catch(showFailure)),
    importBackupFile: (file) => void importFile(file).catch(showFailure),
  };
}
