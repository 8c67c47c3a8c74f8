import { View } from 'react-native';
import {
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { createThemedStyles } from './theme';
import { MIN_TOUCH_SIZE_DP, spacing } from './tokens';
import { useIsShortWindow } from './useIsShortWindow';

export const KEYBOARD_BAR_HEIGHT = MIN_TOUCH_SIZE_DP;

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

/** True when the keyboard leaves room for little but the edited field, as on a phone in landscape. */
export function useIsTypingInShortWindow(): boolean {
  const isShortWindow = useIsShortWindow();
  return useIsKeyboardVisible() && isShortWindow;
}

/** Previous, Next and Done above the keyboard: the iOS number pads have no return key. */
export function KeyboardBar() {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  if (!useIsKeyboardVisible()) return null;

  return (
    <KeyboardStickyView
      style={[styles.bar, { paddingHorizontal: spacing.xs + Math.max(left, right) }]}
    >
      <Button
        label="Previous"
        variant="plain"
        size="compact"
        onPress={() => KeyboardController.setFocusTo('prev')}
      />
      <Button
        label="Next"
        variant="plain"
        size="compact"
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      <View style={styles.spacer} />
      <Button
        label="Done"
        variant="plain"
        size="compact"
        onPress={() => void KeyboardController.dismiss()}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: KEYBOARD_BAR_HEIGHT,
    backgroundColor: colors.surfaceMuted,
  },
  spacer: { flex: 1 },
}));
