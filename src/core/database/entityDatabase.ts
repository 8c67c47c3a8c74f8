import { Database, Model, Q, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { DiskFullError } from '../services/fileStore';
import type { EntityChange } from './entityChange';
import {
  FILE_TABLE_NAMES,
  TABLE_NAMES,
  type EntityByTable,
  type LookupColumns,
  type TableName,
} from './schema';

/** Rows match when every listed column equals its value; null matches an empty column. */
export type RowFilter = Partial<Record<'id' | keyof LookupColumns, string | null>>;

type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/**
 * On a full disk SQLite may roll the transaction back by itself. WatermelonDB's own rollback then
 * fails, on both platforms, and it reports that error instead.
 */
const SQLITE_FULL_MESSAGE = /disk is full|SQLITE_FULL|cannot rollback - no transaction/i;

const modelClasses = TABLE_NAMES.map(
  (tableName) =>
    class extends Model {
      static override table = tableName;
    },
);

/**
 * Reads and writes plain entities. It works on raw rows, because a cached WatermelonDB model keeps
 * its unsaved state after a failed batch, and after a failed delete refuses every later update.
 */
export class EntityDatabase {
  private readonly database: Database;
  private readonly listeners = new Set<ChangeListener>();

  constructor(adapter: DatabaseAdapter) {
    this.database = new Database({ adapter, modelClasses });
  }

  async readEntities<Table extends TableName>(
    table: Table,
    filter: RowFilter = {},
  ): Promise<EntityByTable[Table][]> {
    const rows: { json: string }[] = await this.createQuery(table, filter).unsafeFetchRaw();
    return rows.map((row) => JSON.parse(row.json));
  }

  readIds(table: TableName, filter: RowFilter = {}): Promise<string[]> {
    return this.createQuery(table, filter).fetchIds();
  }

  countRows(table: TableName, filter: RowFilter = {}): Promise<number> {
    return this.createQuery(table, filter).fetchCount();
  }

  async readReferencedFilePaths(): Promise<Set<string>> {
    const rowsByTable: { file_paths: string }[][] = await Promise.all(
      FILE_TABLE_NAMES.map((table) =>
        this.database
          .get(table)
          .query(Q.where('file_paths', Q.notEq(null)))
          .unsafeFetchRaw(),
      ),
    );
    return new Set(rowsByTable.flat().flatMap((row): string[] => JSON.parse(row.file_paths)));
  }

  /** Runs `read` while no write is in progress, so that its queries see one state. */
  readConsistently<Result>(read: () => Promise<Result>): Promise<Result> {
    return this.database.read(read);
  }

  /** Applies all of `changes` in one transaction, or none of them. */
  async writeChanges(changes: readonly EntityChange[]): Promise<void> {
    if (changes.length === 0) return;
    const operations = changes.map((change) => this.createOperation(change));
    try {
      await this.database.write(() => this.database.adapter.batch(operations));
    } catch (error) {
      throw SQLITE_FULL_MESSAGE.test(String(error)) ? new DiskFullError('database') : error;
    }
    const changedTables = new Set(changes.map(({ row }) => row.table));
    this.listeners.forEach((listener) => listener(changedTables));
  }

  /** Writes the starter entities of `seedId` unless that was done before, even if deleted since. */
  async seedOnce(seedId: string, createChanges: () => readonly EntityChange[]): Promise<void> {
    if ((await this.countRows('seeds', { id: seedId })) > 0) return;
    const seedRow = { table: 'seeds', id: seedId, entity: { id: seedId } } as const;
    await this.writeChanges([...createChanges(), { type: 'create', row: seedRow }]);
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private createQuery(table: TableName, filter: RowFilter) {
    const conditions = Object.entries(filter).map(([column, value]) => Q.where(column, value));
    return this.database.get(table).query(conditions);
  }

  private createOperation({ type, row }: EntityChange): BatchOperation {
    if (type === 'delete') return ['destroyPermanently', row.table, row.id];
    const columns = {
      id: row.id,
      json: JSON.stringify(row.entity),
      project_id: row.projectId,
      plan_id: row.planId,
      import_id: row.importId,
      file_paths: row.filePaths?.length ? JSON.stringify(row.filePaths) : undefined,
    };
    return [type, row.table, sanitizedRaw(columns, this.database.get(row.table).schema)];
  }
}
