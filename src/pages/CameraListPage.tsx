import { useState } from 'react';
import { SaveFailureBanner } from '../core/database/SaveFailureBanner';
import { useProjectDocument } from '../core/database/useProjectSession';
import type { Camera } from '../core/model/camera';
import { findPlanDocument } from '../core/model/projectDocument';
import { Button } from '../core/ui/Button';
import { EmptyState } from '../core/ui/EmptyState';
import { CctvIcon, SlidersHorizontalIcon } from '../core/ui/icons';
import { Screen } from '../core/ui/Screen';
import { SearchField } from '../core/ui/SearchField';
import { formatCount } from '../core/units/formatCount';
import { CameraList } from '../features/cameras/list/CameraList';
import { CameraSheet } from '../features/cameras/list/CameraSheet';
import { SelectionSheet } from '../features/cameras/list/SelectionSheet';
import { useCameraSearch } from '../features/cameras/list/useCameraSearch';
import { useCameraEdits } from '../features/editor/useCameraEdits';
import { OpenPlanButton } from './navigation/OpenPlanButton';
import type { PageProps } from './routes';

export function CameraListPage({ navigation, route }: PageProps<'CameraList'>) {
  const { projectId } = route.params;
  const { moveCamera, deleteCamera } = useCameraEdits();
  const document = useProjectDocument();
  const [edited, setEdited] = useState<Pick<Camera, 'id' | 'planId'>>();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const { query, setQuery, rows, cameraCount } = useCameraSearch(!!edited || !!selectedIds);
  const editedCamera =
    edited && findPlanDocument(document, edited.planId)?.cameras.find(({ id }) => id === edited.id);

  const closeCameraSheet = () => setEdited(undefined);

  return (
    <>
      <Screen
        title="Cameras"
        subtitle={document.project.name}
        onBack={navigation.goBack}
        isScrollable={cameraCount === 0}
        banner={<SaveFailureBanner />}
        pinned={
          cameraCount > 0 && (
            <SearchField value={query} onChangeText={setQuery} placeholder="Search cameras" />
          )
        }
        footer={
          rows.length > 1 && (
            <Button
              label={`Edit ${formatCount(rows.length, 'camera')}`}
              icon={SlidersHorizontalIcon}
              variant="secondary"
              grow
              onPress={() => setSelectedIds(new Set(rows.map(({ camera }) => camera.id)))}
            />
          )
        }
      >
        {cameraCount === 0 ? (
          <EmptyState
            icon={CctvIcon}
            title="No cameras yet"
            message="Open a plan and place cameras with the Camera tool. They are all listed here."
          >
            <OpenPlanButton />
          </EmptyState>
        ) : (
          <CameraList
            rows={rows}
            onEdit={setEdited}
            onShowOnPlan={({ id, planId }) =>
              navigation.navigate('PlanEditor', { projectId, planId, focusedEntityId: id })
            }
          />
        )}
      </Screen>
      {editedCamera && (
        <CameraSheet
          camera={editedCamera}
          onMove={(position) => moveCamera(editedCamera, position)}
          onDelete={(entityIds) => deleteCamera(editedCamera, entityIds).then(closeCameraSheet)}
          onClose={closeCameraSheet}
        />
      )}
      {selectedIds && (
        <SelectionSheet cameraIds={selectedIds} onClose={() => setSelectedIds(undefined)} />
      )}
    </>
  );
}
