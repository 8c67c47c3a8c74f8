import { useContext, useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LimitedFontScale } from '../fontScale';
import { KeyboardBar } from '../KeyboardBar';
import { ExitAnimationContext, useNewExitAnimation } from './exitAnimation';
import { ExitLayer } from './ExitLayer';
import { dismissTopDialog, findPresentedSheetId, useOverlayStore } from './overlayStore';
import { SheetIdContext } from './sheetIdContext';
import { Toast } from './Toast';

/**
 * Draws the dialogs, the toast and the keyboard bar over `children`. A sheet is a native modal that
 * covers the whole app, so each has its own host, and only the topmost host draws them.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const store = useOverlayStore();
  const state = useStore(store);
  const { dialogs, toast } = state;
  const sheetId = useContext(SheetIdContext);
  const exitAnimation = useNewExitAnimation();
  const isTopmost = findPresentedSheetId(state, sheetId) === undefined;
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
