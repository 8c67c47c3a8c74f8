import { WaypointsIcon } from '../../../core/ui/icons';
import { listUncabledCameras } from '../document/routeEnds';
import { connectAllCameras } from '../store/commands';
import { useEditor, useEditorState } from '../store/useEditor';
import { FloatingButton } from './FloatingButton';

/** Shown while a camera on the plan has no cable. */
export function ConnectAllButton() {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  if (listUncabledCameras(document).length === 0) return null;
  return (
    <FloatingButton
      label="Connect all"
      icon={WaypointsIcon}
      isPrimary={document.headEnds.length > 0}
      onPress={() => connectAllCameras(editor)}
    />
  );
}
