import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from './tokens';

/** The page margin, widened to clear a notch in landscape and to centre content on a tablet. */
export function usePageMargin(): number {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return Math.max(spacing.lg + Math.max(left, right), (width - MAX_CONTENT_WIDTH) / 2);
}

/** The `contentContainerStyle` of a list or scroll view that fills a screen. */
export function useContentStyle() {
  const pageMargin = usePageMargin();
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      paddingHorizontal: pageMargin,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl + bottom,
    }),
    [pageMargin, bottom],
  );
}
