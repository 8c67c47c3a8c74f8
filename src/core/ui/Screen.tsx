import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from './ActionBar';
import { LimitedFontScale } from './fontScale';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { useContentStyle, usePageMargin } from './useContentStyle';
import { useIsWideLayout } from './useIsWideLayout';

/** The scroll offset at which a large title has left the screen. */
const SCROLLED_OFFSET_DP = 32;

interface ScreenProps extends ScreenHeaderProps {
  /** The content starts with the title in large type, so the header shows it only after a scroll. */
  hasLargeTitle?: boolean;
  /** Buttons for the bottom bar. */
  footer?: ReactNode;
  /** Shown under the header; takes no space while it renders nothing. */
  banner?: ReactNode;
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  /** When false, the children fill the remaining space edge to edge. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  hasLargeTitle,
  footer,
  banner,
  pinned,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const pageMargin = usePageMargin();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} title={hasLargeTitle && !isScrolled ? undefined : title} />
      <LimitedFontScale>
        {!!banner && <View style={{ paddingHorizontal: pageMargin }}>{banner}</View>}
        {!!pinned && (
          <View style={[styles.pinned, { paddingHorizontal: pageMargin }]}>{pinned}</View>
        )}
      </LimitedFontScale>
      {isScrolled && <View style={styles.scrollEdge} />}
      {isScrollable ? (
        <FormScrollView
          sideMargin={pageMargin}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET_DP)
          }
          contentContainerStyle={[contentStyle, styles.content]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && (
        <ActionBar bottomInset={insets.bottom} isHalfWidth={isWide}>
          {footer}
        </ActionBar>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinned: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  scrollEdge: { height: 1, marginBottom: -1, zIndex: 1, backgroundColor: colors.border },
  body: { flex: 1 },
  content: { flexGrow: 1 },
}));
