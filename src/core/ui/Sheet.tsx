import { useEffect, useId, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActionBar } from './ActionBar';
import { useIsTypingInShortWindow } from './KeyboardBar';
import { BottomPanel, type BottomPanelProps } from './overlay/BottomPanel';
import { useExitAnimation } from './overlay/exitAnimation';
import { OverlayHost } from './overlay/OverlayHost';
import { dismissTopDialog, registerSheet, useOverlayStore } from './overlay/overlayStore';
import { SheetScrollView } from './overlay/SheetScrollView';
import { usePanelPlacement } from './overlay/usePanelPlacement';
import { spacing } from './tokens';
import { useDialogs } from './useDialogs';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface SheetProps extends Omit<BottomPanelProps, 'exitAnimation' | 'onDismiss'> {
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
  const exitAnimation = useExitAnimation();
  const { bottomInset } = usePanelPlacement();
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
          <BottomPanel
            {...panelProps}
            exitAnimation={exitAnimation}
            onDismiss={() => void requestClose()}
          >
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
