import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { OverlayStore } from './overlayStore';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

/** Removes each toast after its duration, however often it moves between overlay hosts. */
export function useToastTimeout(store: OverlayStore): void {
  const toast = useStore(store, (state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => store.setState({ toast: undefined }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [store, toast]);
}
