import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';
import { getUserMessage } from '../model/userFacingError';
import { isAbortError, yieldToEventLoop, type TaskOptions } from '../services/timeSlicing';
import { ChoiceDialog, type ChoiceOptions } from './overlay/ChoiceDialog';
import { Menu, type MenuOptions } from './overlay/Menu';
import { openDialog, useOverlayStore, type OverlayStore } from './overlay/overlayStore';
import { ProgressDialog, type TaskProgress } from './overlay/ProgressDialog';
import { PromptDialog, type PromptOptions } from './overlay/PromptDialog';

const UNEXPECTED_ERROR_MESSAGE =
  'Nothing was changed. Check that the phone has free space, then try again.';

interface ConfirmOptions {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

function createDialogs(store: OverlayStore) {
  /** Resolves to the value that the dialog closes with, or to undefined when it is dismissed. */
  function showDialog<Value>(
    render: (closeDialog: (value?: Value) => void) => ReactElement,
  ): Promise<Value | undefined> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const removeDialog = openDialog(store, {
        element: render(closeDialog),
        dismiss: () => closeDialog(),
      });
      function closeDialog(value?: Value) {
        removeDialog();
        resolve(value);
      }
    });
  }

  function askChoice<const Value>(options: ChoiceOptions<Value>): Promise<Value | undefined> {
    return showDialog<Value>((closeDialog) => <ChoiceDialog {...options} onClose={closeDialog} />);
  }

  async function askConfirmation({
    confirmLabel,
    isDestructive,
    ...options
  }: ConfirmOptions): Promise<boolean> {
    const choice = await askChoice({
      ...options,
      options: [{ value: true, label: confirmLabel, isDestructive }],
    });
    return choice === true;
  }

  function confirmDiscard(message = 'What you entered has not been saved.'): Promise<boolean> {
    return askConfirmation({
      title: 'Discard changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  async function showAlert(options: { title: string; message: string }): Promise<void> {
    await askChoice({ ...options, options: [], cancelLabel: 'OK' });
  }

  function showError(title: string, error: unknown): Promise<void> {
    return showAlert({ title, message: getUserMessage(error, UNEXPECTED_ERROR_MESSAGE) });
  }

  function showMenu(options: MenuOptions): void {
    void showDialog((closeDialog) => <Menu {...options} onClose={() => closeDialog()} />);
  }

  function askText(options: PromptOptions): Promise<string | undefined> {
    return new Promise((resolve) => {
      let hasEdits = false;
      const removeDialog = openDialog(store, {
        dismiss: dismissPrompt,
        element: (
          <PromptDialog
            {...options}
            onEditedChange={(isEdited) => (hasEdits = isEdited)}
            onDismiss={dismissPrompt}
            onClose={closeDialog}
          />
        ),
      });
      function closeDialog(text: string | undefined) {
        removeDialog();
        resolve(text);
      }
      function dismissPrompt() {
        if (!hasEdits) closeDialog(undefined);
        else void confirmDiscard().then((isConfirmed) => isConfirmed && closeDialog(undefined));
      }
    });
  }

  /** Blocks the app behind a progress dialog. Resolves to undefined when `task` was aborted. */
  async function runWithProgress<Result>(
    { title, isCancellable = true }: { title: string; isCancellable?: boolean },
    task: (options: Required<TaskOptions>) => Promise<Result>,
  ): Promise<Result | undefined> {
    const controller = new AbortController();
    const progressStore = createStore<TaskProgress>(() => ({ isCancelling: false }));
    function cancelTask() {
      if (!isCancellable) return;
      progressStore.setState({ isCancelling: true });
      controller.abort();
    }
    Keyboard.dismiss();
    const removeDialog = openDialog(store, {
      dismiss: cancelTask,
      element: (
        <ProgressDialog
          title={title}
          progressStore={progressStore}
          onCancel={isCancellable ? cancelTask : undefined}
        />
      ),
    });

    try {
      // Lets the dialog render before the task blocks the JavaScript thread.
      await yieldToEventLoop();
      return await task({
        signal: controller.signal,
        onProgress: (fraction) => progressStore.setState({ fraction }),
      });
    } catch (error) {
      if (isAbortError(error)) return undefined;
      throw error;
    } finally {
      removeDialog();
    }
  }

  return {
    showAlert,
    askChoice,
    askConfirmation,
    confirmDiscard,
    askText,
    runWithProgress,
    showError,
    showMenu,
  };
}

export type Dialogs = ReturnType<typeof createDialogs>;

/** Returns a stable object. Its dialogs appear above any open sheet. */
export function useDialogs(): Dialogs {
  const store = useOverlayStore();
  return useMemo(() => createDialogs(store), [store]);
}
