import { createStore, type StoreApi } from 'zustand/vanilla';
import { listFilePaths, type ProjectDocument } from '../model/projectDocument';
import type { FileStore } from '../services/fileStore';
import { createSerialQueue } from '../services/serialQueue';
import type { EntityDatabase } from './entityDatabase';
import { discardFiles, excludePaths } from './fileCleanup';
import { assertDataFitsInBackup, assertImagesFitInBackup } from './projectCapacity';
import { computeProjectChanges } from './projectChanges';

const RETRY_DELAY_MS = 3000;

type SaveStatus = 'saved' | 'saving' | 'failed';
export type ProjectTransform = (document: ProjectDocument) => ProjectDocument;

export interface ProjectSessionState {
  readonly document: ProjectDocument;
  readonly saveStatus: SaveStatus;
  /** The cause of the last failure, while `saveStatus` is 'failed'. */
  readonly saveError?: unknown;
}

function applyEdit(document: ProjectDocument, transform: ProjectTransform): ProjectDocument {
  const next = transform(document);
  if (next === document) return document;
  return { ...next, project: { ...next.project, updatedAt: new Date().toISOString() } };
}

/** One open project: its document in memory, and the serial queue that writes it. */
export class ProjectSession {
  readonly store: StoreApi<ProjectSessionState>;
  private readonly database: EntityDatabase;
  private readonly fileStore: FileStore;
  private storedDocument: ProjectDocument;
  private readonly enqueue = createSerialQueue();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(document: ProjectDocument, database: EntityDatabase, fileStore: FileStore) {
    this.store = createStore<ProjectSessionState>(() => ({ document, saveStatus: 'saved' }));
    this.storedDocument = document;
    this.database = database;
    this.fileStore = fileStore;
  }

  getDocument(): ProjectDocument {
    return this.store.getState().document;
  }

  /** Applies an edit at once and saves it. If saving fails, the edit stays and is retried. */
  update(transform: ProjectTransform): void {
    this.setDocument(applyEdit(this.getDocument(), transform));
  }

  /** Stores the export time, which is not an edit and so leaves `updatedAt` alone. */
  recordExport(lastExportedAt: string): void {
    const document = this.getDocument();
    this.setDocument({ ...document, project: { ...document.project, lastExportedAt } });
  }

  /**
   * Writes an edit before it is shown, and rejects if that fails. Files that lose their reference
   * are deleted: the old ones on success, the new ones on failure. `transform` must be pure: it runs
   * a second time if another edit arrives during the write.
   */
  commit(transform: ProjectTransform): Promise<void> {
    return this.enqueue(async () => {
      const previous = this.getDocument();
      const next = applyEdit(previous, transform);
      const previousPaths = listFilePaths(previous.plans);
      const nextPaths = listFilePaths(next.plans);
      const addedPaths = excludePaths(nextPaths, previousPaths);
      try {
        if (addedPaths.length > 0) await assertImagesFitInBackup(nextPaths, this.fileStore);
        await this.writeDocument(next);
      } catch (error) {
        await discardFiles(this.fileStore, addedPaths);
        throw error;
      }
      const current = this.getDocument();
      if (current === previous) this.store.setState({ document: next, saveStatus: 'saved' });
      else this.update(transform);
      const remainingPaths = listFilePaths(this.getDocument().plans);
      await discardFiles(this.fileStore, excludePaths(previousPaths, remainingPaths));
    });
  }

  /** Writes whatever is unsaved. Resolves to false if that fails; never rejects. */
  save(): Promise<boolean> {
    return this.enqueue(async () => {
      clearTimeout(this.retryTimer);
      const document = this.getDocument();
      try {
        await this.writeDocument(document);
      } catch (saveError) {
        this.store.setState({ saveStatus: 'failed', saveError });
        if (!this.isClosed) this.retryTimer = setTimeout(() => void this.save(), RETRY_DELAY_MS);
        return false;
      }
      if (document === this.getDocument()) this.store.setState({ saveStatus: 'saved' });
      return true;
    });
  }

  /** Deletes the project's rows in one batch, and then its files. */
  deleteProject(): Promise<void> {
    return this.enqueue(async () => {
      const paths = listFilePaths([...this.storedDocument.plans, ...this.getDocument().plans]);
      await this.database.writeChanges(computeProjectChanges(this.storedDocument, null));
      this.close();
      // Unsaved edits are deleted with the project, so nothing remains to be saved.
      this.storedDocument = this.getDocument();
      this.store.setState({ saveStatus: 'saved' });
      await discardFiles(this.fileStore, paths);
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private setDocument(document: ProjectDocument): void {
    const state = this.store.getState();
    if (document === state.document) return;
    const saveStatus = state.saveStatus === 'failed' ? 'failed' : 'saving';
    this.store.setState({ document, saveStatus });
    void this.save();
  }

  private async writeDocument(document: ProjectDocument): Promise<void> {
    if (document === this.storedDocument) return;
    if (this.isClosed) throw new Error(`The session of project ${document.project.id} is closed`);
    assertDataFitsInBackup(document);
    await this.database.writeChanges(computeProjectChanges(this.storedDocument, document));
    this.storedDocument = document;
  }
}
