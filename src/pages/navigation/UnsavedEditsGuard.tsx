import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useHasSaveFailed, useProjectSession } from '../../core/database/useProjectSession';
import { useDialogs } from '../../core/ui/useDialogs';

/** Asks before leaving a screen while the project has edits that could not be saved. */
export function UnsavedEditsGuard() {
  const navigation = useNavigation();
  const session = useProjectSession();
  const dialogs = useDialogs();

  async function leaveScreen(action: NavigationAction) {
    const canLeave =
      (await session.save()) ||
      (await dialogs.confirm({
        title: 'Your last changes are not saved',
        message:
          'Sightcone keeps trying while it is open, but closing the app now would lose them. Export the project to keep a copy that includes them.',
        confirmLabel: 'Leave anyway',
        cancelLabel: 'Stay',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(action);
  }

  usePreventRemove(useHasSaveFailed(), ({ data }) => void leaveScreen(data.action));
  return null;
}
