import { createContext, useContext, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface OpenDialog {
  readonly id: number;
  readonly element: ReactElement;
  /** Handles the Android back button. */
  readonly dismiss: () => void;
}

export interface ToastOptions {
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface MountedSheet {
  readonly id: string;
  readonly parentId: string | undefined;
}

interface OverlayState {
  readonly dialogs: readonly OpenDialog[];
  readonly toast?: ToastOptions;
  /** In the order in which they mounted. */
  readonly sheets: readonly MountedSheet[];
}

export type OverlayStore = StoreApi<OverlayState>;

export const OverlayStoreContext = createContext<OverlayStore | undefined>(undefined);

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ dialogs: [], sheets: [] }));
}

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayStoreContext);
  if (!store) throw new Error('useOverlayStore requires a UiProvider ancestor');
  return store;
}

let lastDialogId = 0;

/** Shows `dialog` above any open ones. Returns the function that closes it. */
export function openDialog(store: OverlayStore, dialog: Omit<OpenDialog, 'id'>): () => void {
  const id = ++lastDialogId;
  store.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...dialog, id }] }));
  return () =>
    store.setState(({ dialogs }) => ({ dialogs: dialogs.filter((entry) => entry.id !== id) }));
}

/** Dismisses the topmost dialog. Returns false when none is open. */
export function dismissTopDialog(store: OverlayStore): boolean {
  const dialog = store.getState().dialogs.at(-1);
  dialog?.dismiss();
  return dialog !== undefined;
}

/** Returns the function that removes `sheet`. */
export function registerSheet(store: OverlayStore, sheet: MountedSheet): () => void {
  store.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () =>
    store.setState(({ sheets }) => ({ sheets: sheets.filter((entry) => entry !== sheet) }));
}

/**
 * The id of the sheet shown over `parentId`, or over the app when that is undefined. iOS presents
 * one modal per parent and drops a second, so a later sibling waits for the earlier one to close.
 */
export function findPresentedSheetId({ sheets }: OverlayState, parentId: string | undefined) {
  return sheets.find((sheet) => sheet.parentId === parentId)?.id;
}
