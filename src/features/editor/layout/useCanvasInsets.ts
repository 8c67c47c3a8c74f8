import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Insets } from '../../../core/canvas/viewport';
import { useEditorState } from '../store/useEditor';
import { SIDE_PANEL_WIDTH_DP } from './SideDock';
import { usePanel } from './usePanel';

/** The scale bar or a banner, the Fit button, and a caption above a camera on the plan's edge. */
const TOP_INSET_DP = 64;
/** A camera's summary and the toolbar. It is kept free, so that selecting covers nothing. */
const BOTTOM_DOCK_INSET_DP = 228;
/** The toolbar and one row of controls: all that a small phone can spare. */
const SMALL_BOTTOM_DOCK_INSET_DP = 152;
/** The summary card and the hint of the side layout. */
const SUMMARY_CARD_INSET_DP = 160;
/** The floating controls of the side layout, which may overlap a corner of the plan. */
const SIDE_CONTROLS_INSET_DP = 200;
/** A shorter window has no room to keep free for a summary under the plan. */
const MIN_TALL_WINDOW_HEIGHT_DP = 700;

interface CanvasInsets {
  /** The parts of the canvas that the plan is fitted clear of. */
  readonly insets: Insets;
  /** The width that the safe area and the details pane take from the right edge. */
  readonly controlsRight: number;
  /** Takes the height of the bottom dock, with its floating controls. */
  readonly setDockHeight: (height: number) => void;
}

export function useCanvasInsets(isSideLayout: boolean): CanvasInsets {
  const { right, bottom } = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT_DP;
  const [dockExcess, setDockExcess] = useState(0);
  const minDockHeight = bottom + (isTall ? BOTTOM_DOCK_INSET_DP : SMALL_BOTTOM_DOCK_INSET_DP);
  // Only the excess is state, so that a dock within the inset causes no render.
  const setDockHeight = (height: number) => setDockExcess(Math.max(0, height - minDockHeight));
  const hasPanel = usePanel() !== undefined;
  const isDetailsOpen = useEditorState((state) => state.isDetailsOpen);

  if (!isSideLayout) {
    return {
      insets: { top: TOP_INSET_DP, right, bottom: minDockHeight + dockExcess, left: 0 },
      controlsRight: right,
      setDockHeight,
    };
  }
  const controlsRight = right + (isDetailsOpen ? SIDE_PANEL_WIDTH_DP : 0);
  const insets = isTall
    ? { top: TOP_INSET_DP, right: controlsRight, bottom: bottom + SUMMARY_CARD_INSET_DP, left: 0 }
    : {
        top: 0,
        right: right + (hasPanel ? SIDE_PANEL_WIDTH_DP : SIDE_CONTROLS_INSET_DP),
        bottom,
        left: 0,
      };
  return { insets, controlsRight, setDockHeight };
}
