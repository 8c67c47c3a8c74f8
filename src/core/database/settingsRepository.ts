import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '../model/settings';
import type { FileStore } from '../services/fileStore';
import { createSerialQueue } from '../services/serialQueue';
import type { EntityDatabase } from './entityDatabase';
import { discardFiles, excludePaths } from './fileCleanup';

const SETTINGS_ROW_ID = 'settings';

export interface SettingsRepository {
  readonly store: StoreApi<Settings>;
  /** Rejects if the write fails. The logo file that loses its reference is deleted. */
  saveSettings(patch: Partial<Settings>): Promise<void>;
}

function listLogoPaths({ logoUri }: Settings): string[] {
  return logoUri === undefined ? [] : [logoUri];
}

/** Until the first save there is no row, and `defaultSettings` apply. */
export async function loadSettingsRepository(
  database: EntityDatabase,
  fileStore: FileStore,
  defaultSettings: Settings,
): Promise<SettingsRepository> {
  const [storedSettings] = await database.readEntities('settings');
  const store = createStore<Settings>(() => storedSettings ?? defaultSettings);
  const enqueue = createSerialQueue();
  let isStored = storedSettings !== undefined;

  async function writeSettings(patch: Partial<Settings>) {
    const previousPaths = listLogoPaths(store.getState());
    const entity = { ...store.getState(), ...patch };
    const filePaths = listLogoPaths(entity);
    try {
      const row = { table: 'settings', id: SETTINGS_ROW_ID, entity, filePaths } as const;
      await database.writeChanges([{ type: isStored ? 'update' : 'create', row }]);
    } catch (error) {
      await discardFiles(fileStore, excludePaths(filePaths, previousPaths));
      throw error;
    }
    isStored = true;
    store.setState(entity, true);
    await discardFiles(fileStore, excludePaths(previousPaths, filePaths));
  }

  return { store, saveSettings: (patch) => enqueue(() => writeSettings(patch)) };
}
