import { useFontScale } from './fontScale';

const LARGE_FONT_SCALE = 1.4;

/** True when text is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
