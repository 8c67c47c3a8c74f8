import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../../core/ui/theme';
import { floatingShadow, radii, spacing } from '../../../core/ui/tokens';
import { NO_IDS } from '../document/entities';
import { DetailsSheet } from '../panels/DetailsSheet';
import { useEditor, useEditorState } from '../store/useEditor';
import { Toolbar } from './Toolbar';
import { ToolControls } from './ToolControls';
import { ToolHint } from './ToolHint';
import { usePanel } from './usePanel';

const SWIPE_DISTANCE = 24;

/** Swiping up opens the selection's details, and swiping down deselects. */
function SwipeablePanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const editor = useEditor();
  const hasSelection = useEditorState(({ selection }) => selection.size > 0);
  const gesture = usePanGesture({
    enabled: hasSelection,
    activeOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    disableReanimated: true,
    onDeactivate: ({ translationY }) => {
      if (translationY > 0) editor.selectEntities(NO_IDS);
      else editor.setDetailsOpen(true);
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.panel}>
        <View style={[styles.grabber, !hasSelection && styles.hidden]} />
        {children}
      </View>
    </GestureDetector>
  );
}

interface BottomDockProps {
  readonly onMorePress: () => void;
  readonly onHeightChange: (height: number) => void;
}

/** The portrait layout. It lies over the canvas, so the plan stays still when its height changes. */
export function BottomDock({ onMorePress, onHeightChange }: BottomDockProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const Panel = usePanel();
  const isDetailsOpen = useEditorState((state) => state.isDetailsOpen);
  return (
    <View
      style={styles.dock}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <ToolControls />
      <View style={[styles.sheet, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
        {Panel && (
          <SwipeablePanel>
            <Panel />
          </SwipeablePanel>
        )}
        <View style={styles.tools}>
          <ToolHint />
          <Toolbar onMorePress={onMorePress} />
        </View>
      </View>
      {isDetailsOpen && <DetailsSheet />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  panel: {
    marginHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: 2,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  hidden: { opacity: 0 },
  tools: { gap: 6, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
}));
