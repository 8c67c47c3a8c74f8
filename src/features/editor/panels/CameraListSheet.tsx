import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { Camera } from '../../../core/model/camera';
import { EmptyState } from '../../../core/ui/EmptyState';
import { CctvIcon, SearchIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { SearchField } from '../../../core/ui/SearchField';
import { Sheet } from '../../../core/ui/Sheet';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatShortCableTotal } from '../../cabling/cableText';
import { selectCabling } from '../../cabling/cableTotals';
import { createSearchEntry, searchEntries } from '../../cameras/cameraSearch';
import { formatCameraSummary } from '../../optics/cameraSummary';
import { useSettings } from '../../settings/useSettings';
import { useEditorState } from '../store/useEditor';
import { formatCameraTitle } from './selectionText';

interface CameraListSheetProps {
  readonly onSelect: (camera: Camera) => void;
  readonly onClose: () => void;
}

/** The cameras of this plan. It is also how a screen reader reaches them. */
export function CameraListSheet({ onSelect, onClose }: CameraListSheetProps) {
  const formatter = useFormatter();
  const project = useEditorState((state) => state.project);
  const { plan, cameras } = useEditorState((state) => state.document);
  const { totalsByCameraId } = selectCabling(project, useSettings());
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      sortNaturally(cameras, ({ label }) => label).map((camera) =>
        createSearchEntry(camera, formatCameraTitle(camera), camera),
      ),
    [cameras],
  );

  return (
    <Sheet
      title="Cameras"
      subtitle={plan.name}
      isFullHeight
      isScrollable={false}
      pinned={
        cameras.length > 0 && (
          <SearchField value={query} onChangeText={setQuery} placeholder="Search cameras" />
        )
      }
      onClose={onClose}
    >
      <FlashList
        data={searchEntries(entries, query)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: camera }) => (
          <ListRow
            title={formatCameraTitle(camera)}
            subtitle={formatCameraSummary(camera, formatter)}
            value={formatShortCableTotal(totalsByCameraId.get(camera.id), formatter)}
            onPress={() => onSelect(camera)}
          />
        )}
        ListEmptyComponent={
          cameras.length === 0 ? (
            <EmptyState
              icon={CctvIcon}
              title="No cameras yet"
              message="Choose Camera in the toolbar, then press on the plan."
            />
          ) : (
            <EmptyState
              icon={SearchIcon}
              title="No match"
              message="Try a label, a model or a lens."
            />
          )
        }
      />
    </Sheet>
  );
}
