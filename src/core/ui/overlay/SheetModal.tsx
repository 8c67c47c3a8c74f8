import { useEffect, useId, type ReactNode } from 'react';
import { Modal, StyleSheet, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MaxFontScaleContext } from '../fontScale';
import { MAX_FONT_SCALE } from '../tokens';
import { IsInSheetContext } from '../useContentStyle';
import { OverlayHost } from './OverlayHost';
import { dismissTopDialog, registerSheet, useOverlayStore } from './overlayStore';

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
  const sheetId = useId();
  useEffect(() => registerSheet(store, sheetId), [store, sheetId]);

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
          <IsInSheetContext value={true}>
            <OverlayHost sheetId={sheetId}>{children}</OverlayHost>
          </IsInSheetContext>
        </MaxFontScaleContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
