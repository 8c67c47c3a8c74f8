import { useEffect, useState } from 'react';
import { useProjectSession } from '../../../core/database/useProjectSession';
import { useRepositories } from '../../../core/database/useRepositories';
import { useServices } from '../../../core/services/useServices';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useToast } from '../../../core/ui/useToast';
import { askAboutRoutes } from '../../cameras/askAboutRoutes';
import { Editor } from './editor';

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
