import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOverlayStore, type ToastOptions } from './overlay/overlayStore';

/** Returns a function that shows a short message, replacing the previous one. */
export function useToast(): (toast: ToastOptions) => void {
  const store = useOverlayStore();
  return useCallback(
    (toast) => {
      store.setState({ toast });
      AccessibilityInfo.announceForAccessibility(toast.message);
    },
    [store],
  );
}
