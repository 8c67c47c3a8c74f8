import { View } from 'react-native';
import { LimitedFontScale } from '../../core/ui/fontScale';
import { useTheme } from '../../core/ui/theme';
import { EditorHeader } from './layout/EditorHeader';
import { EditorWorkspace, type EditorWorkspaceProps } from './layout/EditorWorkspace';
import { EditorContext } from './store/useEditor';
import { useEditorInstance } from './store/useEditorInstance';

interface PlanEditorProps extends EditorWorkspaceProps {
  readonly planId: string;
  readonly onBack: () => void;
}

export function PlanEditor({ planId, onBack, ...workspaceProps }: PlanEditorProps) {
  const { colors } = useTheme();
  const editor = useEditorInstance(planId, workspaceProps.focusedEntityId);
  return (
    <EditorContext value={editor}>
      <View style={{ flex: 1, backgroundColor: colors.surfaceMuted }}>
        <EditorHeader onBack={onBack} />
        <LimitedFontScale>
          <EditorWorkspace {...workspaceProps} />
        </LimitedFontScale>
      </View>
    </EditorContext>
  );
}
