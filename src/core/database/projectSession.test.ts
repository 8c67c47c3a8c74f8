import {
  createCamera,
  createPlanDocument,
  createProjectDocument,
} from '../../../test/support/data/factories';
import { createPngBytes } from '../../../test/support/data/pngBytes';
import { createStorage, type Storage } from '../../../test/support/drivers/storage';
import type { Camera } from '../model/camera';
import { LIMITS } from '../model/limits';
import { updatePlanDocument } from '../model/projectDocument';
import { DiskFullError } from '../services/fileStore';

const camera = createCamera();
const document = createProjectDocument({
  plans: [
    createPlanDocument({
      plan: { source: 'image', imageUri: 'images/old.png' },
      cameras: [camera],
    }),
  ],
});

const setCameras = (cameras: Camera[]) => (current) =>
  updatePlanDocument(current, 'plan-1', (planDocument) => ({ ...planDocument, cameras }));
const replaceImage = (current) =>
  updatePlanDocument(current, 'plan-1', (planDocument) => ({
    ...planDocument,
    plan: { ...planDocument.plan, imageUri: 'images/new.png' },
  }));

let storage: Storage;

async function readStoredCameras() {
  return (await storage.readStoredProject()).plans[0].cameras;
}

beforeEach(async () => {
  storage = await createStorage();
  storage.fileStore.files.set('images/old.png', createPngBytes());
  storage.fileStore.files.set('images/new.png', createPngBytes());
});

afterEach(() => {
  storage.sessions.closeAll();
  jest.useRealTimers();
});

describe('update', () => {
  it('moves updatedAt', async () => {
    const session = await storage.openSession(document);

    session.update(setCameras([]));

    expect(session.getDocument().project.updatedAt).not.toBe(document.project.updatedAt);
  });

  it('writes only the changed entity and the project, in one batch', async () => {
    const session = await storage.openSession(document);
    const listener = jest.fn();
    storage.database.subscribe(listener);

    session.update(setCameras([{ ...camera, x: 5 }]));
    await session.save();

    expect(listener.mock.calls).toEqual([[new Set(['projects', 'cameras'])]]);
  });

  it('saves an edit that arrives during a write', async () => {
    const session = await storage.openSession(document);
    session.update(setCameras([{ ...camera, x: 5 }]));
    await Promise.resolve();

    session.update(setCameras([{ ...camera, x: 9 }]));
    await session.save();

    expect(await readStoredCameras()).toMatchObject([{ x: 9 }]);
  });

  it('keeps the edit in memory when the write fails', async () => {
    const session = await storage.openSession(document);
    await storage.services.databaseSource.failWrites();

    session.update(setCameras([]));
    await session.save();

    expect(session.store.getState()).toMatchObject({
      saveStatus: 'failed',
      document: { plans: [{ cameras: [] }] },
    });
  });

  it('retries a failed write without being asked', async () => {
    const session = await storage.openSession(document);
    await storage.services.databaseSource.failWrites();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'], advanceTimers: true });
    session.update(setCameras([]));
    await session.save();
    await storage.services.databaseSource.restoreWrites();

    await jest.advanceTimersByTimeAsync(5000);

    expect(await readStoredCameras()).toEqual([]);
  });

  it('saves a change to an entity whose deletion failed and was undone', async () => {
    const session = await storage.openSession(document);
    await storage.services.databaseSource.failWrites();
    session.update(setCameras([]));
    await session.save();
    await storage.services.databaseSource.restoreWrites();

    session.update(setCameras([{ ...camera, x: 7 }]));
    await session.save();

    expect(await readStoredCameras()).toMatchObject([{ x: 7 }]);
  });

  it.each([
    'database or disk is full (code 13 SQLITE_FULL)',
    'cannot rollback - no transaction is active (code 1 SQLITE_ERROR)',
  ])('reports "%s" as DiskFullError', async (message) => {
    const session = await storage.openSession(document);
    const adapter = await storage.services.databaseSource.openAdapter();
    jest
      .spyOn(adapter, 'batch')
      .mockImplementation((_, callback) => callback({ error: new Error(message) }));

    session.update(setCameras([]));
    await session.save();

    expect(session.store.getState().saveError).toBeInstanceOf(DiskFullError);
  });
});

describe('commit', () => {
  it('deletes the file that lost its reference', async () => {
    const session = await storage.openSession(document);

    await session.commit(replaceImage);

    expect(storage.fileStore.listPaths()).toEqual(['images/new.png']);
  });

  it('keeps the old image and deletes the new one when the write fails', async () => {
    const session = await storage.openSession(document);
    await storage.services.databaseSource.failWrites();

    // `toThrow` does not recognise SQLite's error class once another test file has loaded it.
    await expect(session.commit(replaceImage)).rejects.toMatchObject({
      message: 'injected failure',
    });

    expect(session.getDocument().plans[0].plan.imageUri).toBe('images/old.png');
    expect(storage.fileStore.listPaths()).toEqual(['images/old.png']);
  });

  it('keeps an edit that arrives during its write', async () => {
    const session = await storage.openSession(document);
    const commit = session.commit(replaceImage);
    await Promise.resolve();

    session.update(setCameras([]));
    await commit;
    await session.save();

    expect((await storage.readStoredProject()).plans).toMatchObject([
      { plan: { imageUri: 'images/new.png' }, cameras: [] },
    ]);
  });

  it('refuses images that would not fit in a backup', async () => {
    const session = await storage.openSession(document);
    jest.spyOn(storage.fileStore, 'getSizeBytes').mockResolvedValue(451_000_000);

    await expect(session.commit(replaceImage)).rejects.toMatchObject({
      userMessage: expect.stringContaining('up to 450 MB'),
    });
  });
});

it('keeps unsaved edits after the last screen of the project has closed', async () => {
  await storage.projects.createProject(document);
  await storage.services.databaseSource.failWrites();

  await storage.sessions.runWithSession('project-1', async (session) =>
    session.update(setCameras([])),
  );
  await storage.sessions.saveAll();

  expect((await storage.projects.loadProject('project-1')).plans[0].cameras).toEqual([]);
});

describe('a project whose data would not fit in a backup', () => {
  const note = 'é'.repeat(LIMITS.notesLength);
  const oversizeCameras = Array.from({ length: 1250 }, () => createCamera({ note }));

  it('is not saved, and the error names the limit', async () => {
    const session = await storage.openSession(document);

    session.update(setCameras(oversizeCameras));
    await session.save();

    expect(session.store.getState().saveError.userMessage).toContain('up to 50 MB');
    expect(await readStoredCameras()).toEqual([camera]);
  });

  it('is not created', async () => {
    const creation = storage.projects.createProject(setCameras(oversizeCameras)(document));

    await expect(creation).rejects.toThrow('above the limit');
  });
});

describe('deleting an open project', () => {
  it('leaves no row when an edit arrives during the deletion', async () => {
    const session = await storage.openSession(document);
    const deletion = session.deleteProject();

    session.update(setCameras([camera, createCamera()]));
    await deletion;
    await session.save();

    expect(await storage.database.countRows('cameras')).toBe(0);
  });

  it('reports a later edit as not saved', async () => {
    const session = await storage.openSession(document);
    await storage.projects.deleteProject('project-1');

    session.update(setCameras([]));

    expect(await session.save()).toBe(false);
  });
});
