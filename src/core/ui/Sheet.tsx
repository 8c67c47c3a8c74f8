import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from './ActionBar';
import { LimitedFontScale } from './fontScale';
import { useIsTypingInShortWindow } from './KeyboardBar';
import { BottomPanel, type BottomPanelProps } from './overlay/BottomPanel';
import { useExitAnimation } from './overlay/exitAnimation';
import { SheetModal } from './overlay/SheetModal';
import { SheetScrollView } from './overlay/SheetScrollView';
import { usePanelPlacement } from './overlay/usePanelPlacement';
import { spacing } from './tokens';
import { useDialogs } from './useDialogs';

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
 * A modal bottom sheet that is open while it is mounted. A sheet opens over another only as its
 * child; any other waits until the first has closed.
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
  const dialogs = useDialogs();
  const exitAnimation = useExitAnimation();
  const { bottomInset } = usePanelPlacement();
  const isFooterHidden = useIsTypingInShortWindow();
  const contentInset = footer ? 0 : bottomInset;

  async function requestClose() {
    if (!hasUnsavedChanges || (await dialogs.confirmDiscard())) onClose();
  }

  return (
    <SheetModal onBackButton={() => void requestClose()}>
      <BottomPanel
        {...panelProps}
        exitAnimation={exitAnimation}
        onDismiss={() => void requestClose()}
      >
        {!!pinned && (
          <View style={styles.pinned}>
            <LimitedFontScale>{pinned}</LimitedFontScale>
          </View>
        )}
        {isScrollable ? (
          <SheetScrollView bottomInset={contentInset}>{children}</SheetScrollView>
        ) : (
          <View style={[styles.body, { paddingBottom: contentInset }]}>{children}</View>
        )}
        {!!footer && !isFooterHidden && <ActionBar bottomInset={bottomInset}>{footer}</ActionBar>}
      </BottomPanel>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flexGrow: 1, flexShrink: 1 },
});
