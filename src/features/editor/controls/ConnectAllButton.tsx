import { WaypointsIcon } from '../../../core/ui/icons';
import { canConnectAll, connectAllCameras } from '../store/commands';
import { useEditor, useEditorState } from '../store/useEditor';
import { FloatingButton } from './FloatingButton';

export function ConnectAllButton() {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  const project = useEditorState((state) => state.project);
  if (!canConnectAll({ project, document })) return null;
  return (
    <FloatingButton
      label="Connect all"
      icon={WaypointsIcon}
      isPrimary={document.headEnds.length > 0}
      onPress={() => connectAllCameras(editor)}
    />
  );
}
