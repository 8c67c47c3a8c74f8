import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LimitedFontScale } from '../fontScale';
import { KEYBOARD_BAR_HEIGHT } from '../KeyboardBar';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { playExit, useExitAnimation } from './exitAnimation';
import { Scrim } from './Scrim';
import { useEntranceProgress } from './useEntranceProgress';

interface DialogProps {
  title: string;
  message?: string;
  /** Buttons, stacked so that long labels and large text fit. */
  actions: ReactNode;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Dialog({ title, message, actions, onDismiss, children }: DialogProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  const exitAnimation = useExitAnimation();
  const frameRef = useRef<LayoutRectangle>(undefined);

  useAnnouncement(title);
  useLayoutEffect(
    () => () => {
      if (frameRef.current) playExit(exitAnimation, { ...frameRef.current, slideDistance: 0 });
    },
    [exitAnimation],
  );

  return (
    <View style={styles.fill}>
      <Scrim onPress={onDismiss} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={KEYBOARD_BAR_HEIGHT}
        style={[styles.layer, { paddingTop: top }]}
      >
        <Animated.View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) => {
            frameRef.current = nativeEvent.layout;
          }}
          style={[styles.dialog, scaleStyle]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Stack gap="sm">
              <Text variant="heading" role="heading" numberOfLines={4}>
                {title}
              </Text>
              {!!message && <Text color="textMuted">{message}</Text>}
            </Stack>
            {children}
            {!!actions && (
              <Stack gap="sm">
                <LimitedFontScale>{actions}</LimitedFontScale>
              </Stack>
            )}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    marginVertical: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: 20 },
}));
