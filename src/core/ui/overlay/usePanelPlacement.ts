import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../KeyboardBar';

const MIN_TABLET_SIDE = 600;

/** A tablet centres a panel. A phone docks it, so its content must clear the home indicator. */
export function usePanelPlacement() {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCentred = Math.min(width, height) >= MIN_TABLET_SIDE;
  return { isCentred, bottomInset: isCentred || isKeyboardVisible ? 0 : bottom };
}
