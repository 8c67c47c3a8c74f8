import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { anonymizeDocument } from '../../../test/support/data/anonymizeDocument';
import { createBackupJson } from '../../../test/support/data/backupJson';
import { createPngBytes } from '../../../test/support/data/pngBytes';
import {
  BACKUP_PATH,
  createBackupZip,
  createStorage,
  type Storage,
} from '../../../test/support/drivers/storage';
import { BackupError } from './backupError';
import { importBackup } from './importBackup';

const INVALID_TITLE = 'File is not a valid project backup';
const json = createBackupJson();
const validZip = createBackupZip(json, { 'images/plan-1.png': createPngBytes() });

let storage: Storage;

beforeEach(async () => {
  storage = await createStorage();
});

/** Resolves to the import's error, after asserting that the import wrote nothing. */
async function captureRefusal(bytes: Uint8Array) {
  const error = await storage.importBytes(bytes).catch((reason) => reason);
  expect(await storage.projects.listProjects()).toEqual([]);
  expect(storage.fileStore.listPaths()).toEqual([BACKUP_PATH]);
  return error;
}

function setDeclaredSize(zip: Uint8Array, entryIndex: number, sizeBytes: number): Uint8Array {
  const bytes = Buffer.from(zip);
  let headerOffset = -1;
  for (let index = 0; index <= entryIndex; index += 1) {
    headerOffset = bytes.indexOf('PK\x01\x02', headerOffset + 1);
  }
  bytes.writeUInt32LE(sizeBytes, headerOffset + 24);
  return bytes;
}

it.each([
  ['an empty file', new Uint8Array(), 'not a zip file'],
  ['a PDF', strToU8('%PDF-1.7 '.repeat(20)), 'not a zip file'],
  ['a truncated zip', validZip.slice(0, -30), 'cut short'],
  ['a zip of other files', zipSync({ 'word/document.xml': strToU8('x') }), 'holds no project'],
  ['malformed JSON', zipSync({ 'project.json': strToU8('{"a":') }), 'cannot be read'],
  ['JSON that is not an object', createBackupZip(null), 'schemaVersion'],
  [
    'a value out of range',
    createBackupZip({ ...json, cameras: [{ ...json.cameras[0], fMm: 0 }] }),
    '“C01” has a missing or invalid value (cameras.0.fMm)',
  ],
  [
    'JSON saved as Windows-1252',
    zipSync({ 'project.json': Buffer.from(JSON.stringify(json), 'latin1') }),
    'UTF-8',
  ],
  [
    'a wall too long for a database row',
    createBackupZip({
      ...json,
      walls: [{ id: '1', planId: '1', points: Array(20_001).fill({ x: 0, y: 0 }) }],
    }),
    'walls.0.points',
  ],
  [
    'a repeated id',
    createBackupZip({ ...json, cameras: [json.cameras[0], json.cameras[0]] }),
    'same id twice in cameras',
  ],
  ['an entry larger than it declares', setDeclaredSize(validZip, 0, 10), 'damaged'],
])('refuses %s and names the cause', async (_, bytes, cause) => {
  expect(await captureRefusal(bytes)).toMatchObject({
    title: INVALID_TITLE,
    userMessage: expect.stringContaining(cause),
  });
});

it('asks for an update whatever a newer file holds', async () => {
  const error = await captureRefusal(createBackupZip({ schemaVersion: 2, plans: 'changed' }));

  expect(error.title).toBe('Update the app to open this file');
});

it.each([
  ['200 plans', createBackupZip({ ...json, plans: Array(201).fill({}) })],
  ['10000 cameras', createBackupZip({ ...json, cameras: Array(10_001).fill({}) })],
  ['50 MB', setDeclaredSize(validZip, 0, 50_000_001)],
  ['500 MB', setDeclaredSize(validZip, 1, 500_000_001)],
  [
    '100 megapixels',
    createBackupZip(json, {
      'images/plan-1.png': createPngBytes({ widthPx: 10_001, heightPx: 10_000 }),
    }),
  ],
])('refuses a backup past the limit of %s', async (limit, bytes) => {
  expect((await captureRefusal(bytes)).userMessage).toContain(limit);
});

it('refuses a file over 500 MB without reading it', async () => {
  const file = { path: BACKUP_PATH, name: 'video.zip', sizeBytes: 500_000_001 };
  const callCount = storage.fileStore.callCount;

  await expect(importBackup(file, storage)).rejects.toBeInstanceOf(BackupError);

  expect(storage.fileStore.callCount).toBe(callCount);
});

it('either detects a flipped byte or imports the same project, at every offset', async () => {
  const expectedDocument = anonymizeDocument(await storage.importDocument(validZip));
  await storage.projects.deleteProject('p');

  for (let offset = 0; offset < validZip.length; offset += 1) {
    const bytes = validZip.map((byte, index) => (index === offset ? byte ^ 0xff : byte));

    const result = await storage.importDocument(bytes).catch((error) => error);

    if (result instanceof BackupError) continue;
    expect(result).not.toBeInstanceOf(Error);
    expect(anonymizeDocument(result)).toEqual(expectedDocument);
    await storage.projects.deleteProject('p');
  }
});

it('answers any replaced JSON value with an import or a BackupError', async () => {
  const fieldPaths = ['project', 'reportOptions', 'plans.0', 'cameras.0', 'routes.0'].flatMap(
    (path) => {
      const keys = path.split('.');
      const entity = keys.reduce((parent, key) => parent[key], json);
      return [keys, ...Object.keys(entity).map((key) => [...keys, key])];
    },
  );

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fieldPaths), fc.jsonValue(), async (keys, value) => {
      const mutatedJson = createBackupJson();
      keys.slice(0, -1).reduce((parent, key) => parent[key], mutatedJson)[keys.at(-1)] = value;

      const result = await storage.importDocument(createBackupZip(mutatedJson)).catch((e) => e);

      return result instanceof BackupError || !(result instanceof Error);
    }),
    { numRuns: 300 },
  );
});
