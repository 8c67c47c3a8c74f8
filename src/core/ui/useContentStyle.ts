import { useContext, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetIdContext } from './overlay/sheetIdContext';
import { MAX_CONTENT_WIDTH_DP, spacing } from './tokens';

/** A sheet is narrower than the window, and clears the safe area itself. */
function useIsInSheet(): boolean {
  return useContext(SheetIdContext) !== undefined;
}

/** The page margin, widened to clear a notch in landscape and to centre content on a tablet. */
export function usePageMargin(): number {
  const { left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isInSheet = useIsInSheet();
  if (isInSheet) return spacing.lg;
  return Math.max(spacing.lg + Math.max(left, right), (width - MAX_CONTENT_WIDTH_DP) / 2);
}

/** The `contentContainerStyle` of a list or scroll view that fills a screen or a sheet. */
export function useContentStyle() {
  const pageMargin = usePageMargin();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsInSheet() ? 0 : insets.bottom;
  return useMemo(
    () => ({
      paddingHorizontal: pageMargin,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl + bottomInset,
    }),
    [pageMargin, bottomInset],
  );
}
