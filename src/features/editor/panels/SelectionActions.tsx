import { StyleSheet, View } from 'react-native';
import { formatCameraTitle } from '../../../core/model/cameraTitle';
import { Button } from '../../../core/ui/Button';
import { IconButton } from '../../../core/ui/IconButton';
import { ClipboardListIcon, ClipboardPasteIcon, CopyIcon, TrashIcon } from '../../../core/ui/icons';
import { spacing } from '../../../core/ui/tokens';
import { useDialogs } from '../../../core/ui/useDialogs';
import {
  copySettings,
  duplicateSelection,
  listSelectedCameras,
  pasteSettings,
} from '../store/commands';
import { useEditor } from '../store/useEditor';

interface SelectionActionsProps {
  /** Adds a button that opens the selection's details, or does whatever `onPrimaryPress` does. */
  readonly primaryLabel?: string;
  readonly onPrimaryPress?: () => void;
  /** Turns Duplicate into a menu that also copies and pastes camera settings. */
  readonly hasCameras?: boolean;
}

export function SelectionActions({
  primaryLabel,
  onPrimaryPress,
  hasCameras,
}: SelectionActionsProps) {
  const editor = useEditor();
  const dialogs = useDialogs();

  function showCopyMenu() {
    const state = editor.getState();
    const [camera, ...otherCameras] = listSelectedCameras(state);
    const isSingle = camera && state.selection.size === 1;
    dialogs.showMenu({
      title: isSingle ? formatCameraTitle(camera) : `${state.selection.size} selected`,
      items: [
        { label: 'Duplicate', icon: CopyIcon, onPress: () => duplicateSelection(editor) },
        otherCameras.length === 0 &&
          camera && {
            label: 'Copy settings',
            description: 'Sensor, lens, mounting, power and recording',
            icon: ClipboardListIcon,
            onPress: () => copySettings(editor, camera),
          },
        {
          label: 'Paste settings',
          icon: ClipboardPasteIcon,
          disabled: !state.copiedSpecification,
          onPress: () => pasteSettings(editor),
        },
      ],
    });
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={CopyIcon}
        accessibilityLabel={hasCameras ? 'Duplicate, copy or paste' : 'Duplicate'}
        onPress={hasCameras ? showCopyMenu : () => duplicateSelection(editor)}
      />
      <IconButton
        icon={TrashIcon}
        accessibilityLabel="Delete"
        onPress={() => void editor.deleteEntities(editor.getState().selection)}
      />
      {primaryLabel && (
        <Button
          label={primaryLabel}
          variant="secondary"
          size="compact"
          onPress={onPrimaryPress ?? (() => editor.setDetailsOpen(true))}
          style={styles.primary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  primary: { marginLeft: spacing.xs },
});
