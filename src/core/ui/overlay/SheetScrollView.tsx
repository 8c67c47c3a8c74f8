import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useIsKeyboardVisible } from '../KeyboardBar';
import { spacing } from '../tokens';

/** Room under the focused input for its error line. */
const INPUT_CLEARANCE = 40;

/** Scrolls the focused input back into view when the keyboard shrinks the sheet. */
export function SheetScrollView({
  bottomInset,
  children,
}: {
  bottomInset: number;
  children: ReactNode;
}) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const scrollOffsetRef = useRef(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const minOffset = y + height + INPUT_CLEARANCE - layout.height;
        if (minOffset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
