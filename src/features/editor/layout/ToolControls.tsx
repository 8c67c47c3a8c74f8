import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../core/ui/tokens';
import { isToolBlocked } from '../store/editorState';
import { useEditorState } from '../store/useEditor';
import { useActiveToolEntry } from '../toolRegistry';

/** The active tool's floating buttons. Touches between them reach the canvas. */
export function ToolControls() {
  const { Controls } = useActiveToolEntry();
  const isBlocked = useEditorState(isToolBlocked);
  return <View style={styles.row}>{Controls && !isBlocked && <Controls />}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
});
