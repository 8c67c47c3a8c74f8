import { View } from 'react-native';
import { useTheme } from '../../core/ui/theme';
import { EditorHeader } from './layout/EditorHeader';
import { EditorWorkspace, type PlanActions } from './layout/EditorWorkspace';
import { EditorContext } from './store/useEditor';
import { useEditorInstance } from './store/useEditorInstance';

interface PlanEditorProps extends PlanActions {
  readonly planId: string;
  /** Selected and centred when the editor opens. */
  readonly focusedEntityId?: string;
  readonly onBack: () => void;
}

export function PlanEditor({ planId, focusedEntityId, onBack, ...planActions }: PlanEditorProps) {
  const { colors } = useTheme();
  const editor = useEditorInstance(planId, focusedEntityId);
  return (
    <EditorContext value={editor}>
      <View style={{ flex: 1, backgroundColor: colors.surfaceMuted }}>
        <EditorHeader onBack={onBack} />
        <EditorWorkspace {...planActions} />
      </View>
    </EditorContext>
  );
}
