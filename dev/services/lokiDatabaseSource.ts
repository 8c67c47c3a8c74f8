import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import IncrementalIndexedDbAdapter from 'lokijs/src/incremental-indexeddb-adapter';
import { migrations } from '../../src/core/database/migrations';
import { schema } from '../../src/core/database/schema';
import type { DatabaseSource } from '../../src/core/services/services';
import { isSwitchOn } from '../switches';

const DATABASE_NAME = 'sightcone';
const VERSION_KEY = 'sightcone-schema-version';

type WriteCallback = Parameters<LokiJSAdapter['batch']>[1];

/**
 * On the first launch WatermelonDB deletes the empty database while the transaction that read it
 * is still open, which LokiJS logs as a blocked deletion. There is nothing to delete.
 */
class NonDeletingStorage extends IncrementalIndexedDbAdapter {
  override deleteDatabase(_name: string, callback: () => void): void {
    callback();
  }
}

/** Reports a write only once IndexedDB holds it, as SQLite does. LokiJS alone saves on a timer. */
class DurableLokiAdapter extends LokiJSAdapter {
  override batch(operations: Parameters<LokiJSAdapter['batch']>[0], callback: WriteCallback): void {
    if (isSwitchOn('failWrites')) callback({ error: new Error('The failWrites switch is on') });
    else super.batch(operations, this.saveBefore(callback));
  }

  override unsafeQueryRaw(...parameters: Parameters<LokiJSAdapter['unsafeQueryRaw']>): void {
    if (!isSwitchOn('stallReads')) super.unsafeQueryRaw(...parameters);
  }

  override setLocal(key: string, value: string, callback: WriteCallback): void {
    super.setLocal(key, value, this.saveBefore(callback));
  }

  private saveBefore(callback: WriteCallback): WriteCallback {
    return (result) =>
      this.unsafeExecute(
        {
          loki: (loki) =>
            loki.saveDatabase((error?: Error) => callback(error ? { error } : result)),
        },
        () => {},
      );
  }
}

export const lokiDatabaseSource: DatabaseSource = {
  async readStoredVersion() {
    const storedVersion = localStorage.getItem(VERSION_KEY);
    return storedVersion === null ? null : Number(storedVersion);
  },
  async openAdapter() {
    localStorage.setItem(VERSION_KEY, String(schema.version));
    const extraLokiOptions = { autosave: false, adapter: new NonDeletingStorage() };
    return new DurableLokiAdapter({
      dbName: DATABASE_NAME,
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions,
    });
  },
};

export function eraseLokiDatabase(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.deleteDatabase(DATABASE_NAME);
    request.onsuccess = resolve;
    request.onerror = () => reject(request.error);
  });
}
