import { headEndSchema, type HeadEnd } from '../../../core/model/headEnd';
import { ChevronDownIcon, ServerIcon } from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { useEditor, useEditorState, useToolState } from '../store/useEditor';
import { headEndTool } from '../tools/headEndTool';
import { ConnectAllButton } from './ConnectAllButton';
import { FloatingButton } from './FloatingButton';

const KIND_DESCRIPTIONS: Record<HeadEnd['kind'], string> = {
  recorder: 'Powers and records cameras',
  switch: 'Powers cameras, with one uplink',
  riser: 'Passes cables to another floor',
};

export function HeadEndControls() {
  const editor = useEditor();
  const dialogs = useDialogs();
  const currentKind = useToolState(headEndTool).kind;
  const hasHeadEnd = useEditorState(({ document }) => document.headEnds.length > 0);

  const showKindMenu = () =>
    dialogs.showMenu({
      title: 'Equipment',
      items: headEndSchema.shape.kind.options.map((kind) => ({
        label: HEAD_END_KIND_NAMES[kind],
        description: KIND_DESCRIPTIONS[kind],
        isSelected: kind === currentKind,
        onPress: () => editor.updateTool(headEndTool, () => ({ state: { kind } })),
      })),
    });

  return (
    <>
      <FloatingButton
        label={HEAD_END_KIND_NAMES[currentKind]}
        accessibilityLabel={`Next equipment: ${HEAD_END_KIND_NAMES[currentKind]}`}
        icon={ServerIcon}
        trailingIcon={ChevronDownIcon}
        onPress={showKindMenu}
      />
      {hasHeadEnd && <ConnectAllButton />}
    </>
  );
}
