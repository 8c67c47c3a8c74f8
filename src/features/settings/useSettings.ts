import { useStore } from 'zustand';
import { useRepositories } from '../../core/database/useRepositories';
import type { Settings } from '../../core/model/settings';

export function useSettings(): Settings {
  return useStore(useRepositories().settings.store);
}

export function useSaveSettings(): (patch: Partial<Settings>) => Promise<void> {
  return useRepositories().settings.saveSettings;
}
