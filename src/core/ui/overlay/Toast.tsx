import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { floatingShadow, MIN_TOUCH_SIZE_DP, radii, spacing } from '../tokens';
import { Touchable } from '../Touchable';
import { usePageMargin } from '../useContentStyle';
import { useOverlayStore, type ToastOptions } from './overlayStore';

/** Clears a screen's header. */
const TOP_OFFSET_DP = 64;
/** Clears a screen's bottom bar, and the keyboard's. */
const BOTTOM_OFFSET_DP = 88;

/** With an action it sits within reach of the thumb. Without one it stays clear of the controls. */
export function Toast({ toast }: { toast: ToastOptions }) {
  const styles = useStyles();
  const store = useOverlayStore();
  const { top, bottom } = useSafeAreaInsets();
  const pageMargin = usePageMargin();
  const { message, action } = toast;

  return (
    <KeyboardStickyView
      enabled={!!action}
      offset={{ opened: bottom }}
      style={[
        styles.layer,
        { paddingHorizontal: pageMargin },
        action
          ? [styles.touchable, { bottom: bottom + BOTTOM_OFFSET_DP }]
          : [styles.untouchable, { top: top + TOP_OFFSET_DP }],
      ]}
    >
      <View style={styles.toast}>
        <Text role="status" weight="medium" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => {
              store.setState({ toast: undefined });
              action.onPress();
            }}
            style={styles.action}
          >
            <Text weight="bold" color="background">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', left: 0, right: 0 },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE_DP,
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
}));
