import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';

interface ActionBarProps {
  sideMargin: number;
  bottomInset: number;
  children: ReactNode;
}

/** The row of buttons at the bottom of a screen or sheet. It wraps at large text sizes. */
export function ActionBar({ sideMargin, bottomInset, children }: ActionBarProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bar,
        { paddingHorizontal: sideMargin, paddingBottom: spacing.md + bottomInset },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
