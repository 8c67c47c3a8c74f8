import { useEffect } from 'react';
import { Sheet } from '../../../core/ui/Sheet';
import { useEditor, useEditorState } from '../store/useEditor';
import { DetailsContent, getDetailsTitle } from './DetailsContent';

/** The expanded sheet on a phone in portrait. */
export function DetailsSheet() {
  const editor = useEditor();
  const title = useEditorState(getDetailsTitle);

  useEffect(() => {
    editor.store.setState(({ document }) => ({ coveredDocument: document }));
    return () => editor.store.setState({ coveredDocument: undefined });
  }, [editor]);

  return (
    <Sheet
      title={title}
      isFullHeight
      isScrollable={false}
      onClose={() => editor.setDetailsOpen(false)}
    >
      <DetailsContent />
    </Sheet>
  );
}
