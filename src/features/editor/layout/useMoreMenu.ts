import {
  FileTextIcon,
  ImageIcon,
  ListIcon,
  ScalingIcon,
  ScanEyeIcon,
  ShareIcon,
  WaypointsIcon,
} from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';
import { showCoverageMap } from '../areas/areaCommands';
import { canConnectAll, connectAllCameras } from '../store/commands';
import { useEditor } from '../store/useEditor';
import { MORE_ENTRIES } from '../toolRegistry';

interface MoreMenuActions {
  readonly onOpenCameraList: () => void;
  readonly onOpenReport: () => void;
  readonly onShareView: () => void;
  readonly onCalibrate: () => void;
  readonly onReplaceImage: () => void;
}

/** Returns a function that shows the tools and commands that are not in the toolbar. */
export function useMoreMenu(actions: MoreMenuActions): () => void {
  const editor = useEditor();
  const dialogs = useDialogs();

  return () => {
    const { project, document } = editor.getState();
    dialogs.showMenu({
      title: 'More',
      tiles: MORE_ENTRIES.map(({ tool, label, icon }) => ({
        label,
        icon,
        onPress: () => editor.activateTool(tool),
      })),
      items: [
        {
          label: 'Connect all',
          icon: WaypointsIcon,
          disabled: !canConnectAll({ project, document }),
          onPress: () => connectAllCameras(editor),
        },
        { label: 'Coverage map', icon: ScanEyeIcon, onPress: () => showCoverageMap(editor) },
        {
          label: 'Camera list',
          icon: ListIcon,
          disabled: document.cameras.length === 0,
          onPress: actions.onOpenCameraList,
        },
        { label: 'Report', icon: FileTextIcon, onPress: actions.onOpenReport },
        { label: 'Share picture', icon: ShareIcon, onPress: actions.onShareView },
        document.plan.imageUri !== undefined && {
          label: 'Calibrate',
          icon: ScalingIcon,
          onPress: actions.onCalibrate,
        },
        { label: 'Replace image', icon: ImageIcon, onPress: actions.onReplaceImage },
      ],
    });
  };
}
