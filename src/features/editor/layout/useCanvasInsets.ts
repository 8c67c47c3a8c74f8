import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Insets } from '../../../core/canvas/viewport';
import { useEditorState } from '../store/useEditor';
import { SIDE_PANEL_WIDTH } from './SideDock';
import { usePanel } from './usePanel';

const SCALE_BAR_INSET = 44;
const BANNER_INSET = 56;
/** A camera's summary and the toolbar. It is constant, so that selecting does not move the plan. */
const BOTTOM_DOCK_INSET = 228;
/** The summary card and the hint of the side layout. */
const SUMMARY_CARD_INSET = 160;
/** The floating controls of the side layout, which may overlap a corner of the plan. */
const SIDE_CONTROLS_INSET = 200;
/** A shorter window has no room for the summary card under the plan. */
const MIN_TALL_WINDOW_HEIGHT = 600;

/**
 * `insets` are the parts of the canvas that the plan is fitted clear of. `controlsRight` is the
 * width that the safe area and the details pane take from the right edge.
 */
export function useCanvasInsets(isSideLayout: boolean): { insets: Insets; controlsRight: number } {
  const { right, bottom } = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const hasPanel = usePanel() !== undefined;
  const isDetailsOpen = useEditorState((state) => state.isDetailsOpen);
  const isCalibrated = useEditorState(({ document }) => document.plan.pxPerMetre !== undefined);
  const top = isCalibrated ? SCALE_BAR_INSET : BANNER_INSET;

  if (!isSideLayout) {
    return {
      insets: { top, right, bottom: bottom + BOTTOM_DOCK_INSET, left: 0 },
      controlsRight: right,
    };
  }
  const controlsRight = right + (isDetailsOpen ? SIDE_PANEL_WIDTH : 0);
  const insets = isTall
    ? { top, right: controlsRight, bottom: bottom + SUMMARY_CARD_INSET, left: 0 }
    : {
        top: 0,
        right: right + (hasPanel ? SIDE_PANEL_WIDTH : SIDE_CONTROLS_INSET),
        bottom,
        left: 0,
      };
  return { insets, controlsRight };
}
