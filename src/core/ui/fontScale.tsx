import { createContext, useContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE } from './tokens';

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE);

/**
 * Limits the growth of text that does not scroll: a header, a bottom bar, or a panel over a
 * canvas. At full size it would leave no room for the content. A `Sheet` inside lifts the limit.
 */
export function LimitedFontScale({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** The factor by which text grows here. */
export function useFontScale(): number {
  const maxFontScale = useContext(MaxFontScaleContext);
  return Math.min(useWindowDimensions().fontScale, maxFontScale);
}
