import { useEffect, useId, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { useIsKeyboardVisible, useIsTypingInShortWindow } from './KeyboardBar';
import { BottomPanel, type BottomPanelProps } from './overlay/BottomPanel';
import { OverlayHost } from './overlay/OverlayHost';
import { dismissTopDialog, registerSheet, useOverlayStore } from './overlay/overlayStore';
import { SheetScrollView } from './overlay/SheetScrollView';
import { spacing } from './tokens';
import { useDialogs } from './useDialogs';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface SheetProps extends Omit<BottomPanelProps, 'onDismiss'> {
  title: string;
  onClose: () => void;
  /** Buttons for the bottom bar. */
  footer?: ReactNode;
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  /** When false, the children fill the sheet edge to edge. A list also needs `isFullHeight`. */
  isScrollable?: boolean;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

/**
 * A modal bottom sheet that is open while it is mounted. iOS presents one modal per parent, so a
 * second sheet must be a child of the first.
 */
export function Sheet({
  onClose,
  footer,
  pinned,
  isScrollable = true,
  hasUnsavedChanges,
  children,
  ...panelProps
}: SheetProps) {
  const store = useOverlayStore();
  const dialogs = useDialogs();
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const isFooterHidden = useIsTypingInShortWindow();
  const contentInset = footer ? 0 : bottomInset;

  useEffect(() => registerSheet(store, sheetId), [store, sheetId]);

  async function requestClose() {
    if (!hasUnsavedChanges || (await dialogs.confirmDiscard())) onClose();
  }

  function handleBackButton() {
    if (!dismissTopDialog(store)) void requestClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={handleBackButton}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <OverlayHost sheetId={sheetId}>
          <BottomPanel {...panelProps} onDismiss={() => void requestClose()}>
            {!!pinned && <View style={styles.pinned}>{pinned}</View>}
            {isScrollable ? (
              <SheetScrollView bottomInset={contentInset}>{children}</SheetScrollView>
            ) : (
              <View style={[styles.body, { paddingBottom: contentInset }]}>{children}</View>
            )}
            {!!footer && !isFooterHidden && (
              <ActionBar sideMargin={spacing.lg} bottomInset={bottomInset}>
                {footer}
              </ActionBar>
            )}
          </BottomPanel>
        </OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flexGrow: 1, flexShrink: 1 },
});
