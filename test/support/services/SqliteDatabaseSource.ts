import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import watermelonLogger from '@nozbe/watermelondb/utils/common/logger';
import { toPromise } from '@nozbe/watermelondb/utils/fp/Result';
import Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { migrations } from '../../../src/core/database/migrations';
import { schema, TABLE_NAMES } from '../../../src/core/database/schema';
import type { DatabaseSource } from '../../../src/core/services/services';

watermelonLogger.silence();

const TRIGGERS = TABLE_NAMES.flatMap((table) =>
  ['insert', 'update', 'delete'].map((event) => ({ name: `fail_${table}_${event}`, table, event })),
);

/** Real SQLite, in memory by default. Opening it again yields the same data, as after a restart. */
export class SqliteDatabaseSource implements DatabaseSource {
  storedVersion: number | null = null;
  private adapter: SQLiteAdapter | undefined;

  constructor(private readonly path = ':memory:') {}

  async readStoredVersion(): Promise<number | null> {
    if (!existsSync(this.path)) return this.storedVersion;
    const database = new Sqlite(this.path);
    const userVersion = database.pragma('user_version', { simple: true }) as number;
    database.close();
    return userVersion || null;
  }

  async openAdapter(): Promise<SQLiteAdapter> {
    this.adapter ??= new SQLiteAdapter({ dbName: this.path, schema, migrations });
    await this.adapter.initializingPromise;
    this.storedVersion = schema.version;
    return this.adapter;
  }

  /** Makes SQLite abort every write until `restoreWrites`. */
  failWrites(): Promise<void> {
    return this.executeStatements(
      TRIGGERS.map(
        ({ name, table, event }) =>
          `create trigger ${name} before ${event} on "${table}" begin select raise(abort, 'injected failure'); end`,
      ),
    );
  }

  restoreWrites(): Promise<void> {
    return this.executeStatements(TRIGGERS.map(({ name }) => `drop trigger ${name}`));
  }

  private async executeStatements(statements: string[]): Promise<void> {
    const adapter = await this.openAdapter();
    const sqls = statements.map((statement): [string, []] => [statement, []]);
    await toPromise((callback) => adapter.unsafeExecute({ sqls }, callback));
  }
}
