import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { MaxFontScaleContext } from '../fontScale';
import { MAX_FONT_SCALE } from '../tokens';
import { OverlayHost } from './OverlayHost';
import {
  dismissTopDialog,
  findPresentedSheetId,
  registerSheet,
  useOverlayStore,
} from './overlayStore';
import { SheetIdContext } from './sheetIdContext';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface SheetModalProps {
  /** Handles Android's back button while no dialog is open. */
  onBackButton: () => void;
  children: ReactNode;
}

/** The native modal of a sheet, with its own host for the dialogs above it. */
export function SheetModal({ onBackButton, children }: SheetModalProps) {
  const store = useOverlayStore();
  const id = useId();
  const parentId = useContext(SheetIdContext);
  const isPresented = useStore(store, (state) => findPresentedSheetId(state, parentId) === id);
  useLayoutEffect(() => registerSheet(store, { id, parentId }), [store, id, parentId]);
  if (!isPresented) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => {
        if (!dismissTopDialog(store)) onBackButton();
      }}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <SheetIdContext value={id}>
            <OverlayHost>{children}</OverlayHost>
          </SheetIdContext>
        </MaxFontScaleContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
