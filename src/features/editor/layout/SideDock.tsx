import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../core/ui/IconButton';
import { XIcon } from '../../../core/ui/icons';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { createThemedStyles } from '../../../core/ui/theme';
import { floatingShadow, radii, spacing } from '../../../core/ui/tokens';
import { DetailsContent, getDetailsTitle } from '../panels/DetailsContent';
import { useEditor, useEditorState } from '../store/useEditor';
import { Toolbar } from './Toolbar';
import { ToolControls } from './ToolControls';
import { ToolHint } from './ToolHint';
import { usePanel } from './usePanel';

export const SIDE_PANEL_WIDTH = 376;

function DetailsPane() {
  const styles = useStyles();
  const editor = useEditor();
  const { right } = useSafeAreaInsets();
  const title = useEditorState(getDetailsTitle);
  return (
    <View style={[styles.pane, { width: SIDE_PANEL_WIDTH + right, paddingRight: right }]}>
      <View style={styles.paneHeader}>
        <PanelHeader
          title={title}
          actions={
            <IconButton
              icon={XIcon}
              accessibilityLabel="Close"
              color="textMuted"
              onPress={() => editor.setDetailsOpen(false)}
            />
          }
        />
      </View>
      <DetailsContent />
    </View>
  );
}

export function ToolRail({ onMorePress }: { onMorePress: () => void }) {
  const styles = useStyles();
  const { left, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.rail,
        { paddingLeft: left + spacing.xs, paddingBottom: Math.max(bottom, spacing.xs) },
      ]}
    >
      <Toolbar isVertical onMorePress={onMorePress} />
    </View>
  );
}

/** The layout for a tablet or landscape: the summary floats, and the details sit beside the plan. */
export function SideDock() {
  const styles = useStyles();
  const { right, bottom } = useSafeAreaInsets();
  const Panel = usePanel();
  const isDetailsOpen = useEditorState((state) => state.isDetailsOpen);
  const margins = { marginRight: right + spacing.md, marginBottom: Math.max(bottom, spacing.md) };
  return (
    <View style={styles.dock}>
      <View style={[styles.tools, { marginBottom: margins.marginBottom }]}>
        <ToolControls />
        <View style={styles.hint}>
          <ToolHint />
        </View>
      </View>
      {isDetailsOpen ? (
        <DetailsPane />
      ) : (
        Panel && (
          <View style={[styles.card, margins]}>
            <Panel />
          </View>
        )
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: {
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dock: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  tools: { flex: 1, paddingHorizontal: spacing.xs, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  card: {
    width: SIDE_PANEL_WIDTH - spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  pane: {
    alignSelf: 'stretch',
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  paneHeader: { paddingLeft: spacing.lg, paddingRight: 6, paddingVertical: spacing.xs },
}));
