import { View } from 'react-native';
import type { Camera } from '../../../core/model/camera';
import { formatCameraTitle } from '../../../core/model/cameraTitle';
import type { Label } from '../../../core/model/label';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useFormatter } from '../../../core/units/useFormatter';
import { RouteSummary } from '../../cabling/RouteSummary';
import { CameraSummary } from '../../cameras/details/CameraSummary';
import { HeadEndSummary } from '../../equipment/HeadEndSummary';
import { formatCameraSummary } from '../../optics/cameraSummary';
import { AreaPanel } from '../areas/AreaPanel';
import { updateEntity } from '../document/edits';
import { findSoleEntity, pickEntities } from '../document/entities';
import { useEditor, useEditorState } from '../store/useEditor';
import { WallPanel } from '../walls/WallPanel';
import { SelectionActions } from './SelectionActions';
import { describeContent } from './selectionText';

function CameraPanel({ camera }: { camera: Camera }) {
  const formatter = useFormatter();
  return (
    <Stack gap="sm">
      <View>
        <PanelHeader
          title={formatCameraTitle(camera)}
          actions={<SelectionActions primaryLabel="Details" hasCameras />}
        />
        <Text variant="caption" color="textMuted">
          {formatCameraSummary(camera, formatter)}
        </Text>
      </View>
      <CameraSummary camera={camera} />
    </Stack>
  );
}

function LabelPanel({ label }: { label: Label }) {
  const editor = useEditor();
  const dialogs = useDialogs();

  async function editText() {
    const text = await dialogs.askText({
      title: 'Edit label',
      label: 'Text',
      initialValue: label.text,
    });
    if (text === undefined || text === label.text) return;
    editor.commitEdit((document) => updateEntity(document, 'labels', label.id, { text }));
  }

  return (
    <PanelHeader
      title={label.text}
      subtitle="Label"
      actions={<SelectionActions primaryLabel="Edit" onPrimaryPress={() => void editText()} />}
    />
  );
}

/** The collapsed sheet: a summary of the selection and its actions. */
export function SelectionPanel() {
  const project = useEditorState((state) => state.project);
  const document = useEditorState((state) => state.document);
  const selection = useEditorState((state) => state.selection);
  const entry = findSoleEntity(document, selection);
  const detailsActions = <SelectionActions primaryLabel="Details" />;

  switch (entry?.collectionName) {
    case 'cameras':
      return <CameraPanel camera={entry.entity} />;
    case 'routes':
      return <RouteSummary document={project} route={entry.entity} actions={detailsActions} />;
    case 'headEnds':
      return <HeadEndSummary document={project} headEnd={entry.entity} actions={detailsActions} />;
    case 'labels':
      return <LabelPanel label={entry.entity} />;
    case 'walls':
      return <WallPanel wall={entry.entity} />;
    case 'areas':
      return <AreaPanel area={entry.entity} />;
    default: {
      const content = pickEntities(document, selection);
      const isOnlyCameras = content.cameras.length === selection.size;
      const hasCameras = content.cameras.length > 0;
      return (
        <PanelHeader
          title={isOnlyCameras ? describeContent(content) : `${selection.size} selected`}
          subtitle={isOnlyCameras ? undefined : describeContent(content)}
          actions={
            <SelectionActions
              primaryLabel={hasCameras ? 'Edit all' : undefined}
              hasCameras={hasCameras}
            />
          }
        />
      );
    }
  }
}
