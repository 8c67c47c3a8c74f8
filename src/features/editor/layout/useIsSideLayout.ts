import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useOverlayStore } from '../../../core/ui/overlay/overlayStore';

const MIN_SIDE_LAYOUT_WIDTH_DP = 640;

/** Changing the layout remounts the docks, so it waits until their sheets and dialogs are closed. */
export function useIsSideLayout(): boolean {
  const isWide = useWindowDimensions().width >= MIN_SIDE_LAYOUT_WIDTH_DP;
  const hasOverlay = useStore(
    useOverlayStore(),
    ({ sheets, dialogs }) => sheets.length + dialogs.length > 0,
  );
  const [isSideLayout, setIsSideLayout] = useState(isWide);
  if (!hasOverlay && isSideLayout !== isWide) setIsSideLayout(isWide);
  return isSideLayout;
}
