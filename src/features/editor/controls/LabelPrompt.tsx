import { useEffect } from 'react';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useEditor, useToolState } from '../store/useEditor';
import { completeLabel, labelTool } from '../tools/labelTool';

/** Asks for the text of a label once the user has tapped its position. */
export function LabelPrompt() {
  const editor = useEditor();
  const dialogs = useDialogs();
  const { phase } = useToolState(labelTool);

  useEffect(() => {
    if (phase !== 'awaitingText') return;
    void dialogs
      .askText({
        title: 'New label',
        label: 'Text',
        placeholder: 'Stockroom',
        confirmLabel: 'Add label',
      })
      .then((text) =>
        editor.updateTool(labelTool, (state, context) => completeLabel(state, context, text)),
      );
  }, [dialogs, editor, phase]);
  return null;
}
