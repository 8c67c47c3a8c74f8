import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../Icon';
import { CircleAlertIcon } from '../icons';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { floatingShadow, MAX_SHEET_WIDTH, MIN_TOUCH_SIZE, radii, spacing } from '../tokens';
import { Touchable } from '../Touchable';
import { useOverlayStore, type ToastOptions } from './overlayStore';

/** Clears a screen's header. */
const TOP_OFFSET = 64;
/** Clears a screen's bottom bar, and the keyboard's. */
const BOTTOM_OFFSET = 88;

/** With an action it sits within reach of the thumb. Without one it stays clear of the controls. */
export function Toast({ toast }: { toast: ToastOptions }) {
  const styles = useStyles();
  const store = useOverlayStore();
  const { top, bottom } = useSafeAreaInsets();
  const { message, action, tone } = toast;

  return (
    <KeyboardStickyView
      enabled={!!action}
      offset={{ opened: bottom }}
      style={[
        styles.layer,
        action
          ? [styles.touchable, { bottom: bottom + BOTTOM_OFFSET }]
          : [styles.untouchable, { top: top + TOP_OFFSET }],
      ]}
    >
      <View style={[styles.toast, tone === 'danger' && styles.dangerToast]}>
        {tone === 'danger' && <Icon icon={CircleAlertIcon} size={18} color="background" />}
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
  layer: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  dangerToast: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
}));
