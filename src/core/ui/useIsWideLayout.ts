import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './useIsLargeText';

const MIN_TWO_COLUMN_WIDTH_DP = 720;

/** True when two columns of phone width fit side by side: on a tablet, or in landscape. */
export function useIsWideLayout(): boolean {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return width >= MIN_TWO_COLUMN_WIDTH_DP && !isLargeText;
}
