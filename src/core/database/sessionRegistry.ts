import type { FileStore } from '../services/fileStore';
import type { EntityDatabase } from './entityDatabase';
import { readProjectDocument } from './projectQueries';
import { ProjectSession } from './projectSession';

interface SessionEntry {
  readonly loading: Promise<ProjectSession>;
  session?: ProjectSession;
  referenceCount: number;
}

export interface SessionHandle {
  readonly loading: Promise<ProjectSession>;
  release(): void;
}

/** Keeps at most one session per project, shared by every screen that shows the project. */
export class SessionRegistry {
  private readonly entries = new Map<string, SessionEntry>();
  private readonly database: EntityDatabase;
  private readonly fileStore: FileStore;

  constructor(database: EntityDatabase, fileStore: FileStore) {
    this.database = database;
    this.fileStore = fileStore;
  }

  findSession(projectId: string): ProjectSession | undefined {
    return this.entries.get(projectId)?.session;
  }

  acquireSession(projectId: string): SessionHandle {
    const entry = this.entries.get(projectId) ?? this.createEntry(projectId);
    entry.referenceCount += 1;
    return { loading: entry.loading, release: () => void this.releaseEntry(projectId, entry) };
  }

  async runWithSession<Result>(
    projectId: string,
    task: (session: ProjectSession) => Promise<Result>,
  ): Promise<Result> {
    const handle = this.acquireSession(projectId);
    try {
      return await task(await handle.loading);
    } finally {
      handle.release();
    }
  }

  /** Drops the entry of a deleted project, whose id an import may reuse. */
  removeSession(projectId: string): void {
    this.entries.delete(projectId);
  }

  async saveAll(): Promise<void> {
    await Promise.all([...this.entries.values()].map(({ session }) => session?.save()));
  }

  closeAll(): void {
    this.entries.forEach(({ session }) => session?.close());
    this.entries.clear();
  }

  private createEntry(projectId: string): SessionEntry {
    const loading = readProjectDocument(this.database, projectId).then(
      (document) => (entry.session = new ProjectSession(document, this.database, this.fileStore)),
      (error: unknown) => {
        this.entries.delete(projectId);
        throw error;
      },
    );
    const entry: SessionEntry = { loading, referenceCount: 0 };
    this.entries.set(projectId, entry);
    return entry;
  }

  /** A session with unsaved edits stays registered and keeps retrying, with no screen open. */
  private async releaseEntry(projectId: string, entry: SessionEntry): Promise<void> {
    entry.referenceCount -= 1;
    const session = await entry.loading.catch(() => undefined);
    await session?.save();
    if (entry.referenceCount > 0 || session?.store.getState().saveStatus !== 'saved') return;
    session.close();
    if (this.entries.get(projectId) === entry) this.entries.delete(projectId);
  }
}
