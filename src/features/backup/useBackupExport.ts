import { useRepositories } from '../../core/database/useRepositories';
import { useExclusiveAction } from '../../core/services/useExclusiveAction';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { prepareExport, writeBackup } from './exportBackup';
import { joinSentences } from './joinSentences';

const PROGRESS_TITLE = 'Exporting project';

/** Returns a function that writes a project's backup and opens the share sheet. */
export function useBackupExport(): (projectId: string) => void {
  const { fileStore, sharer } = useServices();
  const { projects, sessions } = useRepositories();
  const dialogs = useDialogs();

  function confirmWarnings(warnings: readonly string[]) {
    return dialogs.askConfirmation({
      title: 'The backup would be incomplete',
      message: joinSentences(warnings),
      confirmLabel: 'Export anyway',
    });
  }

  async function exportProject(projectId: string) {
    const prepared = await dialogs.runWithProgress(
      { title: PROGRESS_TITLE, isCancellable: false },
      async () => prepareExport(await projects.loadProject(projectId), fileStore),
    );
    if (!prepared) return;
    if (prepared.warnings.length > 0 && !(await confirmWarnings(prepared.warnings))) return;

    const path = await dialogs.runWithProgress({ title: PROGRESS_TITLE }, (options) =>
      writeBackup(prepared, fileStore, options),
    );
    if (path === undefined) return;

    // The file stays until the next launch, because the receiving app may read it much later.
    if ((await sharer.shareFile({ path, mimeType: 'application/zip' })) === 'cancelled') return;
    await sessions.runWithSession(projectId, async (session) =>
      session.recordExport(new Date().toISOString()),
    );
  }

  return useExclusiveAction((projectId: string) =>
    exportProject(projectId).catch((error) => dialogs.showError('Could not export', error)),
  );
}
