import { useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { OverlayHost } from './overlay/OverlayHost';
import { createOverlayStore, OverlayStoreContext } from './overlay/overlayStore';
import { useToastTimeout } from './overlay/useToastTimeout';
import { useTheme } from './theme';

/** Provides dialogs, toasts and keyboard handling. Needs the gesture root and safe area above it. */
export function UiProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createOverlayStore);
  const { isDark } = useTheme();
  useToastTimeout(store);
  return (
    <KeyboardProvider>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <OverlayStoreContext value={store}>
        <OverlayHost>{children}</OverlayHost>
      </OverlayStoreContext>
    </KeyboardProvider>
  );
}
