import {
  useNavigation,
  useNavigationState,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useStore } from 'zustand';
import { useProjectSession } from '../../core/database/useProjectSession';
import { useExclusiveAction } from '../../core/services/useExclusiveAction';
import { useDialogs } from '../../core/ui/useDialogs';
import { useBackupExport } from '../../features/backup/useBackupExport';
import { getProjectId } from './routeProjectId';

/**
 * Asks before leaving a project that has edits which could not be saved. Only the project's lowest
 * screen asks, so that closing several screens at once asks once.
 */
export function UnsavedEditsGuard({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const session = useProjectSession();
  const dialogs = useDialogs();
  const exportBackup = useBackupExport();
  const isLowestScreen = useNavigationState(
    ({ routes }) => routes.find((route) => getProjectId(route) === projectId)?.key === key,
  );
  // `useHasSaveFailed` pauses while another screen covers this one.
  const hasSaveFailed = useStore(session.store, ({ saveStatus }) => saveStatus === 'failed');

  const leaveProject = useExclusiveAction(async (action: NavigationAction) => {
    if (await session.save()) return navigation.dispatch(action);
    const choice = await dialogs.askChoice({
      title: 'Your last changes are not saved',
      message:
        'Sightcone keeps trying while it is open, but closing the app would lose them. A backup exported now includes them.',
      options: [
        { value: 'export', label: 'Export backup' },
        { value: 'leave', label: 'Leave anyway', isDestructive: true },
      ],
      cancelLabel: 'Stay',
    });
    if (choice === 'export') exportBackup(projectId);
    if (choice === 'leave') navigation.dispatch(action);
  });

  usePreventRemove(isLowestScreen && hasSaveFailed, ({ data }) => leaveProject(data.action));
  return null;
}
