import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { KEYBOARD_BAR_HEIGHT } from './KeyboardBar';
import { spacing } from './tokens';

/** Room for the keyboard bar and for the error line under the focused field. */
const CARET_CLEARANCE = KEYBOARD_BAR_HEIGHT + 56;

interface FormScrollViewProps extends Pick<ScrollViewProps, 'onScroll' | 'contentContainerStyle'> {
  sideMargin: number;
  children: ReactNode;
}

/** A column of cards or fields that keeps the focused field above the keyboard. */
export function FormScrollView({
  sideMargin,
  onScroll,
  contentContainerStyle,
  children,
}: FormScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={onScroll}
      style={styles.scrollView}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: sideMargin },
        contentContainerStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.xxl + spacing.lg },
});
