import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import type { IconComponent } from './icons';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  icon?: IconComponent;
  illustration?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  style,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, style]}>
      {illustration}
      {icon && !isShortWindow && (
        <View style={styles.iconTile}>
          <Icon icon={icon} size={30} color="accent" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  iconTile: { padding: 20, borderRadius: 22, backgroundColor: colors.accentMuted },
  texts: { gap: spacing.sm, maxWidth: '100%' },
  actions: { alignSelf: 'stretch', gap: 10 },
}));
