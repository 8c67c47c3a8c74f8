import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from './useDialogs';

/** Asks before the current route is left while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean, message?: string): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void dialogs.confirmDiscard(message).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
