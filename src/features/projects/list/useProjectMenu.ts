import { useCallback } from 'react';
import type { Project } from '../../../core/model/project';
import { CopyIcon, PencilIcon, ShareIcon, TrashIcon } from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useProjectActions } from '../useProjectActions';

/** Returns the function that opens a project's menu. It is stable, so a search renders no card again. */
export function useProjectMenu(onExport: (projectId: string) => void) {
  const dialogs = useDialogs();
  const actions = useProjectActions();
  return useCallback(
    (project: Project) => {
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
    },
    [dialogs, actions, onExport],
  );
}
