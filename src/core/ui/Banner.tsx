import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import {
  ChevronRightIcon,
  CircleAlertIcon,
  CircleCheckIcon,
  InfoIcon,
  TriangleAlertIcon,
  type IconComponent,
} from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE_DP, radii } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const TONES = {
  warning: { color: 'warning', fill: 'warningMuted', icon: TriangleAlertIcon },
  danger: { color: 'danger', fill: 'dangerMuted', icon: CircleAlertIcon },
  info: { color: 'accent', fill: 'accentMuted', icon: InfoIcon },
  success: { color: 'success', fill: 'successMuted', icon: CircleCheckIcon },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  /** Makes the whole banner a button that leads to the fix. */
  onPress?: () => void;
  /** Shown instead of the chevron. */
  actionLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'warning',
  icon,
  onPress,
  actionLabel,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { color, fill, icon: toneIcon } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[fill] }, style];
  const isLargeText = useIsLargeText();
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);

  const action = !!actionLabel && (
    <Text variant="label" color={color}>
      {actionLabel}
    </Text>
  );
  const content = (
    <>
      {!isLargeText && <Icon icon={icon ?? toneIcon} size={18} color={color} />}
      <View style={styles.texts}>
        {!!title && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="caption" weight="medium" color={color}>
          {message}
        </Text>
        {isLargeText && action}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View
        accessible
        role={tone === 'warning' || tone === 'danger' ? 'alert' : 'status'}
        style={bannerStyle}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, message, actionLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={bannerStyle}
    >
      {content}
      {!isLargeText && action}
      {!actionLabel && <Icon icon={ChevronRightIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE_DP,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  texts: { flex: 1 },
});
