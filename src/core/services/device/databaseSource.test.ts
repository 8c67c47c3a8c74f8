import nodeBridge from '@nozbe/watermelondb/adapters/sqlite/sqlite-node/DatabaseBridge';
import Sqlite from 'better-sqlite3';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NativeModules } from 'react-native';
import { disk, mkdir } from '../../../../test/device/nativeFileSystem';
import { setPlatform } from '../../../../test/device/platform';
import { databaseSource } from './databaseSource';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../../test/device/nativeFileSystem'));

const IOS_DATABASE_PATH = '/app/Library/Sightcone/sightcone.db';
const initialize = jest.fn();
NativeModules.WMDatabaseBridge = { initialize };

beforeEach(() => {
  initialize.mockReset().mockResolvedValue({ code: 'schema_needed' });
});

it('reads a newer version that is still in the write-ahead log, and keeps its data', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'sightcone-'));
  const database = new Sqlite(join(directory, 'newer.db'));
  database.exec(`pragma journal_mode = wal; pragma user_version = 7;
    create table projects (name); insert into projects values ('Shop')`);
  // WatermelonDB's Node bridge has the same protocol as its native modules.
  initialize.mockImplementation(
    (tag, _name, version) =>
      new Promise((resolve, reject) =>
        nodeBridge.initialize(tag, database.name, version, resolve, reject),
      ),
  );

  expect(await databaseSource.readStoredVersion()).toBe(7);
  expect(database.prepare('select name from projects').all()).toEqual([{ name: 'Shop' }]);

  database.close();
  rmSync(directory, { recursive: true });
});

it('reads no version from the empty file of a first launch', async () => {
  disk.files.set(IOS_DATABASE_PATH, Buffer.of());

  expect(await databaseSource.readStoredVersion()).toBeNull();
});

it('rejects a damaged file that iOS reports as new', async () => {
  disk.files.set(IOS_DATABASE_PATH, Buffer.from('damaged'));

  await expect(databaseSource.readStoredVersion()).rejects.toThrow('no readable schema version');
});

it("passes on Android's error for a damaged file", async () => {
  setPlatform('android');
  initialize.mockRejectedValue(new Error('file is not a database (code 26 SQLITE_NOTADB)'));

  await expect(databaseSource.readStoredVersion()).rejects.toThrow('SQLITE_NOTADB');
});

it.each([
  ['ios', [IOS_DATABASE_PATH, 2 ** 31 - 1]],
  ['android', ['sightcone', 2 ** 31 - 1, false]],
] as const)('matches the native signature on %s', async (platform, expectedArguments) => {
  setPlatform(platform);

  await databaseSource.readStoredVersion();

  expect(initialize).toHaveBeenCalledWith(expect.any(Number), ...expectedArguments);
});

it('excludes the data directory from iCloud backups', async () => {
  await databaseSource.readStoredVersion();

  expect(mkdir).toHaveBeenCalledWith('/app/Library/Sightcone', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
