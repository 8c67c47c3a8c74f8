import { discardFiles } from '../../core/database/fileCleanup';
import { useRepositories } from '../../core/database/useRepositories';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { prepareExport, writeBackup } from './exportBackup';
import { joinSentences } from './joinSentences';

/** Returns a function that writes a project's backup and opens the share sheet. */
export function useBackupExport(): (projectId: string) => void {
  const { fileStore, sharer } = useServices();
  const { projects, sessions } = useRepositories();
  const dialogs = useDialogs();

  function confirmMissingImages(missingImages: readonly string[]) {
    return dialogs.confirm({
      title: 'The backup would be incomplete',
      message: joinSentences(missingImages),
      confirmLabel: 'Export anyway',
    });
  }

  async function exportProject(projectId: string) {
    const prepared = await prepareExport(await projects.loadProject(projectId), fileStore);
    const { missingImages } = prepared;
    if (missingImages.length > 0 && !(await confirmMissingImages(missingImages))) return;

    const path = await dialogs.runWithProgress({ title: 'Exporting project' }, (options) =>
      writeBackup(prepared, fileStore, options),
    );
    if (path === undefined) return;

    if ((await sharer.shareFile({ path, mimeType: 'application/zip' })) === 'cancelled') {
      await discardFiles(fileStore, [path]);
      return;
    }
    await sessions.runWithSession(projectId, async (session) =>
      session.recordExport(new Date().toISOString()),
    );
  }

  return (projectId) => {
    exportProject(projectId).catch((error) => dialogs.showError('Could not export', error));
  };
}
