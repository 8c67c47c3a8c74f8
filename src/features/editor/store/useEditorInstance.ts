import { useEffect, useState } from 'react';
import { useProjectSession } from '../../../core/database/useProjectSession';
import { useRepositories } from '../../../core/database/useRepositories';
import { useServices } from '../../../core/services/useServices';
import { useDialogs, type Dialogs } from '../../../core/ui/useDialogs';
import { useToast } from '../../../core/ui/useToast';
import { formatCount } from '../../../core/units/formatCount';
import { Editor, type RoutesQuestion } from './editor';

function askAboutRoutes(dialogs: Dialogs, { cameraLabels, routeCount }: RoutesQuestion) {
  const isSingleCamera = cameraLabels.length === 1;
  const subject = isSingleCamera ? cameraLabels[0] : formatCount(cameraLabels.length, 'camera');
  const cables = routeCount === 1 ? 'cable' : 'cables';
  return dialogs.choose({
    title: `Delete ${subject}?`,
    message: `${isSingleCamera ? 'It has' : 'They have'} ${formatCount(routeCount, 'cable')}. A cable that you keep stays in the totals, unassigned.`,
    options: [
      { value: 'delete', label: `Delete ${cables} too`, isDestructive: true },
      { value: 'keep', label: `Keep ${cables}` },
    ],
  });
}

/** Creates the editor of one screen. Its history lasts until that screen is closed. */
export function useEditorInstance(planId: string, focusedEntityId: string | undefined): Editor {
  const session = useProjectSession();
  const { settings } = useRepositories();
  const { haptics } = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();

  const [editor] = useState(() => {
    const instance = new Editor(session, planId, {
      getSettings: () => settings.store.getState(),
      playSnap: () => haptics.playSnap(),
      showNotice: (message) => showToast({ message }),
      askAboutRoutes: (question) => askAboutRoutes(dialogs, question),
    });
    if (focusedEntityId) instance.selectEntities(new Set([focusedEntityId]));
    return instance;
  });
  useEffect(() => editor.subscribeToSession(), [editor]);
  return editor;
}
