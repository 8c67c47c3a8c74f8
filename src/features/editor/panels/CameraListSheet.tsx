import type { Camera } from '../../../core/model/camera';
import { SearchField } from '../../../core/ui/SearchField';
import { Sheet } from '../../../core/ui/Sheet';
import { CameraList } from '../../cameras/list/CameraList';
import { useCameraSearch } from '../../cameras/list/useCameraSearch';
import { useEditorState } from '../store/useEditor';

interface CameraListSheetProps {
  readonly onShowOnPlan: (camera: Camera) => void;
  readonly onEdit: (camera: Camera) => void;
  readonly onClose: () => void;
}

/** The cameras of this plan. It is also how a screen reader reaches them. */
export function CameraListSheet({ onShowOnPlan, onEdit, onClose }: CameraListSheetProps) {
  const planId = useEditorState(({ document }) => document.plan.id);
  const { query, setQuery, rows } = useCameraSearch(false);
  return (
    <Sheet
      title="Cameras"
      isFullHeight
      isScrollable={false}
      pinned={<SearchField value={query} onChangeText={setQuery} placeholder="Search cameras" />}
      onClose={onClose}
    >
      <CameraList
        rows={rows.filter(({ camera }) => camera.planId === planId)}
        onShowOnPlan={onShowOnPlan}
        onEdit={onEdit}
      />
    </Sheet>
  );
}
