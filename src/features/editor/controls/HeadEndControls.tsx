import { headEndSchema } from '../../../core/model/headEnd';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { useEditor, useEditorState, useToolState } from '../store/useEditor';
import { headEndTool } from '../tools/headEndTool';
import { ConnectAllButton } from './ConnectAllButton';
import { FloatingButton } from './FloatingButton';

export function HeadEndControls() {
  const editor = useEditor();
  const toolState = useToolState(headEndTool);
  const hasHeadEnd = useEditorState(({ document }) => document.headEnds.length > 0);
  return (
    <>
      {headEndSchema.shape.kind.options.map((kind) => (
        <FloatingButton
          key={kind}
          label={HEAD_END_KIND_NAMES[kind]}
          isSelected={kind === toolState.kind}
          onPress={() => editor.updateTool(headEndTool, () => ({ state: { kind } }))}
        />
      ))}
      {hasHeadEnd && <ConnectAllButton />}
    </>
  );
}
