import { useMemo } from 'react';
import type { ProjectRepository } from '../../core/database/projectRepository';
import { useRepositories } from '../../core/database/useRepositories';
import type { Project } from '../../core/model/project';
import { useDialogs, type Dialogs } from '../../core/ui/useDialogs';
import { useToast } from '../../core/ui/useToast';
import { formatCount } from '../../core/units/formatCount';
import { describeExportStatus } from './exportStatus';
import { updateProject } from './projectEdits';
import { promptRename } from './promptRename';

function createProjectActions(
  projects: ProjectRepository,
  dialogs: Dialogs,
  showToast: ReturnType<typeof useToast>,
) {
  function renameProject({ id, name }: Project): Promise<void> {
    return promptRename(dialogs, { title: 'Rename project', name }, (nextName) =>
      projects.editProject(id, (document) => updateProject(document, { name: nextName })),
    );
  }

  /** Resolves to the copy, or to undefined after a failure. */
  async function duplicateProject({ id }: Project): Promise<Project | undefined> {
    try {
      const copy = await dialogs.runWithProgress(
        { title: 'Duplicating project', isCancellable: false },
        () => projects.duplicateProject(id),
      );
      if (copy) showToast({ message: `Created “${copy.name}”` });
      return copy;
    } catch (error) {
      await dialogs.showError('Could not duplicate the project', error);
      return undefined;
    }
  }

  /** Resolves to true once the project is deleted. */
  async function deleteProject(project: Project): Promise<boolean> {
    try {
      const { planCount, cameraCount } = await projects.loadProjectSummary(project.id);
      const contents =
        planCount === 0
          ? 'It has no plans.'
          : `Its ${formatCount(planCount, 'plan')} and ${formatCount(cameraCount, 'camera')} will be deleted too.`;
      const isConfirmed = await dialogs.askConfirmation({
        title: `Delete “${project.name}”?`,
        message: `${contents} ${describeExportStatus(project)} This cannot be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      await projects.deleteProject(project.id);
      showToast({ message: 'Project deleted' });
      return true;
    } catch (error) {
      await dialogs.showError('Could not delete the project', error);
      return false;
    }
  }

  return { renameProject, duplicateProject, deleteProject };
}

/** Each action asks its own questions and shows its own errors, so none rejects. */
export function useProjectActions() {
  const { projects } = useRepositories();
  const dialogs = useDialogs();
  const showToast = useToast();
  return useMemo(
    () => createProjectActions(projects, dialogs, showToast),
    [projects, dialogs, showToast],
  );
}
