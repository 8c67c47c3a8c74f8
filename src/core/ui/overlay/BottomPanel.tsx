import { useLayoutEffect, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { LimitedFontScale } from '../fontScale';
import { IconButton } from '../IconButton';
import { XIcon } from '../icons';
import { KEYBOARD_BAR_HEIGHT } from '../KeyboardBar';
import { PanelHeader } from '../PanelHeader';
import { createThemedStyles } from '../theme';
import { MAX_SHEET_WIDTH_DP, MOTION_DURATION_MS, radii, spacing } from '../tokens';
import { playExit, type ExitAnimation } from './exitAnimation';
import { Scrim } from './Scrim';
import { useEntranceProgress } from './useEntranceProgress';
import { usePanelPlacement } from './usePanelPlacement';

const DISMISS_DRAG_DISTANCE = 72;
/** In dp per second. */
const DISMISS_VELOCITY = 900;

export interface BottomPanelProps {
  title?: string;
  subtitle?: string;
  /** Controls in the header, before the close button. */
  actions?: ReactNode;
  isFullHeight?: boolean;
  /** Lifts the size limits on a tablet or in landscape, for a picture. */
  isMaximized?: boolean;
  /** Belongs to the host that stays when the panel closes. */
  exitAnimation: ExitAnimation;
  onDismiss: () => void;
  children: ReactNode;
}

/** The frame of sheets and menus: a scrim, and a panel that closes when its header is dragged down. */
export function BottomPanel({
  title,
  subtitle,
  actions,
  isFullHeight,
  isMaximized,
  exitAnimation,
  onDismiss,
  children,
}: BottomPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const dragDistance = useSharedValue(0);
  const { isCentred } = usePanelPlacement();
  const windowHeight = useWindowDimensions().height;
  const frame = useSharedValue<LayoutRectangle | undefined>(undefined);
  const slideStyle = useAnimatedStyle(() => {
    const slideDistance = windowHeight - (frame.get()?.y ?? 0);
    return {
      transform: [{ translateY: (1 - progress.get()) * slideDistance + dragDistance.get() }],
    };
  });

  useLayoutEffect(
    () => () => {
      const lastFrame = frame.get();
      if (!lastFrame) return;
      const y = lastFrame.y + dragDistance.get();
      playExit(exitAnimation, { ...lastFrame, y, slideDistance: lastFrame.height });
    },
    [dragDistance, exitAnimation, frame],
  );

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      dragDistance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    },
  });

  return (
    <View style={styles.fill}>
      <Scrim onPress={onDismiss} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={KEYBOARD_BAR_HEIGHT}
        style={[
          styles.layer,
          isCentred && styles.centredLayer,
          {
            paddingTop: insets.top + spacing.md,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
          style={[
            styles.panel,
            isCentred && styles.centredPanel,
            isFullHeight && styles.fill,
            isMaximized && styles.maximizedPanel,
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <LimitedFontScale>
                <View style={styles.header}>
                  <View style={styles.titles}>
                    {!!title && <PanelHeader title={title} subtitle={subtitle} />}
                  </View>
                  {actions}
                  <IconButton
                    icon={XIcon}
                    accessibilityLabel="Close"
                    color="textMuted"
                    onPress={onDismiss}
                  />
                </View>
              </LimitedFontScale>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  titles: { flex: 1, paddingVertical: spacing.sm },
  layer: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH_DP,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  centredLayer: { justifyContent: 'center' },
  centredPanel: { maxHeight: 860, marginBottom: spacing.xl, borderRadius: radii.sheet },
  maximizedPanel: { maxWidth: '100%', maxHeight: '100%' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.lg,
    paddingRight: 6,
    paddingBottom: spacing.xs,
  },
}));
