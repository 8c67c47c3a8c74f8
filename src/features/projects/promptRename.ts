import type { Dialogs } from '../../core/ui/useDialogs';

/** Asks for a new name. If `saveName` rejects, it shows the error and asks again with the typed name. */
export async function promptRename(
  dialogs: Dialogs,
  { title, name }: { title: string; name: string },
  saveName: (name: string) => Promise<void>,
): Promise<void> {
  let typedName: string | undefined = name;
  for (;;) {
    typedName = await dialogs.askText({
      title,
      label: 'Name',
      initialValue: typedName,
      confirmLabel: 'Rename',
    });
    if (typedName === undefined || typedName === name) return;
    try {
      return await saveName(typedName);
    } catch (error) {
      await dialogs.showError('Could not rename', error);
    }
  }
}
