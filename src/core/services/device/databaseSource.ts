import { exists, stat } from '@dr.pogodin/react-native-fs';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { NativeModules, Platform } from 'react-native';
import { migrations } from '../../database/migrations';
import { schema } from '../../database/schema';
import type { DatabaseSource } from '../services';
import { createDataDirectory, getDataDirectory } from './DeviceFileStore';

const MAX_SCHEMA_VERSION = 2 ** 31 - 1;

type InitializeReply =
  { code: 'schema_needed' } | { code: 'migrations_needed'; databaseVersion: number };

/** WatermelonDB numbers its own connections upwards from 1. */
let probeConnectionTag = 0;

/** iOS takes a path. Android takes only a name, and puts the file in the app's private directory. */
function getDatabaseName(): string {
  return Platform.OS === 'ios' ? `${getDataDirectory()}/sightcone.db` : 'sightcone';
}

/**
 * Makes only the first call of WatermelonDB's setup, which reads the version and writes nothing.
 * Asked for the highest version, it replies with the stored one. `SQLiteAdapter` cannot do this:
 * it goes on to erase the database. Nor can the file's header, which lags the write-ahead log.
 */
function probeDatabase(): Promise<InitializeReply> {
  probeConnectionTag -= 1;
  const parameters = [probeConnectionTag, getDatabaseName(), MAX_SCHEMA_VERSION];
  const shouldReuseConnection = false;
  return Platform.OS === 'ios'
    ? NativeModules.WMDatabaseBridge.initialize(...parameters)
    : NativeModules.WMDatabaseBridge.initialize(...parameters, shouldReuseConnection);
}

async function hasContent(path: string): Promise<boolean> {
  return (await exists(path)) && (await stat(path)).size > 0;
}

export const databaseSource: DatabaseSource = {
  async readStoredVersion() {
    await createDataDirectory();
    const reply = await probeDatabase();
    if (reply.code === 'migrations_needed') return reply.databaseVersion;
    // Android rejects for an unreadable file. iOS gives the same reply as for a new one.
    if (Platform.OS === 'ios' && (await hasContent(getDatabaseName()))) {
      throw new Error(`The database at ${getDatabaseName()} has no readable schema version`);
    }
    return null;
  },
  async openAdapter() {
    const adapter = new SQLiteAdapter({
      dbName: getDatabaseName(),
      schema,
      migrations,
      jsi: false,
    });
    await adapter.initializingPromise;
    return adapter;
  },
};
