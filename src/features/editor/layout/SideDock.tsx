import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../../../core/ui/fontScale';
import { IconButton } from '../../../core/ui/IconButton';
import { XIcon } from '../../../core/ui/icons';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { createThemedStyles } from '../../../core/ui/theme';
import { floatingShadow, MAX_FONT_SCALE, radii, spacing } from '../../../core/ui/tokens';
import { DetailsContent, getDetailsTitle } from '../panels/DetailsContent';
import { useEditor, useEditorState } from '../store/useEditor';
import { Toolbar } from './Toolbar';
import { ToolControls } from './ToolControls';
import { ToolHint } from './ToolHint';
import { usePanel } from './usePanel';

export const SIDE_PANEL_WIDTH_DP = 376;

function DetailsPane() {
  const styles = useStyles();
  const editor = useEditor();
  const { right } = useSafeAreaInsets();
  const title = useEditorState(getDetailsTitle);
  return (
    <View style={[styles.pane, { width: SIDE_PANEL_WIDTH_DP + right, paddingRight: right }]}>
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
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <DetailsContent />
      </MaxFontScaleContext>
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
  return (
    <View style={styles.dock}>
      <View
        style={[
          styles.column,
          { marginRight: isDetailsOpen ? 0 : right, marginBottom: Math.max(bottom, spacing.md) },
        ]}
      >
        <ToolControls />
        {Panel && !isDetailsOpen && (
          <View style={styles.card}>
            <Panel />
          </View>
        )}
        <View style={styles.hint}>
          <ToolHint />
        </View>
      </View>
      {isDetailsOpen && <DetailsPane />}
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
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: { flexShrink: 1, width: SIDE_PANEL_WIDTH_DP, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  card: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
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
