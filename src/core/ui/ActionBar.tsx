import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LimitedFontScale } from './fontScale';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { usePageMargin } from './useContentStyle';

interface ActionBarProps {
  bottomInset: number;
  /** Keeps the buttons under the second of two `Columns`, instead of stretching them. */
  isHalfWidth?: boolean;
  children: ReactNode;
}

/** The row of buttons at the bottom of a screen or sheet. */
export function ActionBar({ bottomInset, isHalfWidth, children }: ActionBarProps) {
  const styles = useStyles();
  const paddingHorizontal = usePageMargin();
  const paddingBottom = Math.max(spacing.md, spacing.xs + bottomInset);
  return (
    <View style={[styles.bar, { paddingHorizontal, paddingBottom }]}>
      <View style={[styles.buttons, isHalfWidth && styles.halfWidth]}>
        <LimitedFontScale>{children}</LimitedFontScale>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  halfWidth: { alignSelf: 'flex-end', width: '50%', paddingLeft: spacing.sm },
}));
