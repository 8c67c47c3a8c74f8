import { CheckIcon, Undo2Icon } from '../../../core/ui/icons';
import { useEditor } from '../store/useEditor';
import { FloatingButton } from './FloatingButton';

interface SketchControlsProps {
  readonly canFinish: boolean;
  readonly onFinish: () => void;
  readonly onRemoveLastPoint: () => void;
}

/** The controls of a tool while it is drawing a polyline. */
export function SketchControls({ canFinish, onFinish, onRemoveLastPoint }: SketchControlsProps) {
  const editor = useEditor();
  return (
    <>
      <FloatingButton label="Cancel" onPress={() => editor.discardToolProgress()} />
      <FloatingButton label="Undo point" icon={Undo2Icon} onPress={onRemoveLastPoint} />
      <FloatingButton
        label="Finish"
        icon={CheckIcon}
        isPrimary={canFinish}
        disabled={!canFinish}
        onPress={onFinish}
      />
    </>
  );
}
