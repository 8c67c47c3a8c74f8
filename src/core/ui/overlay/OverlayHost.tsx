import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LimitedFontScale } from '../fontScale';
import { KeyboardBar } from '../KeyboardBar';
import { ExitAnimationContext, useNewExitAnimation } from './exitAnimation';
import { ExitLayer } from './ExitLayer';
import { dismissTopDialog, useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

interface OverlayHostProps {
  /** Omitted for the host at the root of the app. */
  sheetId?: string;
  children: ReactNode;
}

/** Draws the dialogs, the toast and the keyboard bar over `children` while it is the topmost host. */
export function OverlayHost({ sheetId, children }: OverlayHostProps) {
  const store = useOverlayStore();
  const { dialogs, toast, sheetIds } = useStore(store);
  const exitAnimation = useNewExitAnimation();
  const isTopmost = sheetIds.at(-1) === sheetId;
  const hostedDialogs = isTopmost ? dialogs : [];
  const hasDialog = hostedDialogs.length > 0;

  useEffect(() => {
    if (!hasDialog || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      dismissTopDialog(store),
    );
    return () => subscription.remove();
  }, [hasDialog, store]);

  return (
    <ExitAnimationContext value={exitAnimation}>
      <View style={styles.fill}>
        <View collapsable={false} aria-hidden={hasDialog} style={styles.fill}>
          {children}
        </View>
        <ExitLayer animation={exitAnimation} />
        {hostedDialogs.map((dialog) => (
          <View
            key={dialog.id}
            aria-hidden={dialog !== hostedDialogs.at(-1)}
            style={StyleSheet.absoluteFill}
          >
            {dialog.element}
          </View>
        ))}
        <LimitedFontScale>
          {isTopmost && toast && !hasDialog && <Toast toast={toast} />}
          {isTopmost && <KeyboardBar />}
        </LimitedFontScale>
      </View>
    </ExitAnimationContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
