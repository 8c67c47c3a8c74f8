import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LimitedFontScale } from './fontScale';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { usePageMargin } from './useContentStyle';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shown before the title on a screen with no back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** `surface` is a full-width bar, for a screen whose content runs edge to edge. */
  headerTone?: 'background' | 'surface';
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  leading,
  actions,
  headerTone = 'background',
}: ScreenHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pageMargin = usePageMargin();
  const isBar = headerTone === 'surface';
  const margin = isBar ? spacing.lg + Math.max(insets.left, insets.right) : pageMargin;

  return (
    <View style={[{ paddingTop: insets.top, paddingHorizontal: margin }, isBar && styles.bar]}>
      <LimitedFontScale>
        <View style={styles.row}>
          {onBack && (
            <IconButton
              icon={ChevronLeftIcon}
              accessibilityLabel="Back"
              onPress={onBack}
              style={styles.back}
            />
          )}
          {leading}
          <View style={styles.titles}>
            {!!title && (
              <Text variant="heading" role="heading" numberOfLines={1}>
                {title}
              </Text>
            )}
            {!!subtitle && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {!!actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </LimitedFontScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 56 },
  back: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2, marginRight: -spacing.sm },
}));
