import { createContext, useContext, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface OpenDialog {
  readonly id: number;
  readonly element: ReactElement;
  /** Handles the Android back button. */
  readonly dismiss: () => void;
}

export interface ToastOptions {
  readonly message: string;
  readonly tone?: 'default' | 'danger';
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

interface OverlayState {
  readonly dialogs: readonly OpenDialog[];
  readonly toast?: ToastOptions;
  /**
   * The mounted sheets, topmost last. A sheet is a native modal that covers the whole app, so the
   * topmost one renders the dialogs and the toast.
   */
  readonly sheetIds: readonly string[];
}

export type OverlayStore = StoreApi<OverlayState>;

export const OverlayStoreContext = createContext<OverlayStore | undefined>(undefined);

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ dialogs: [], sheetIds: [] }));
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

/** Adds `sheetId` as the topmost sheet. Returns the function that removes it. */
export function registerSheet(store: OverlayStore, sheetId: string): () => void {
  store.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    store.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
