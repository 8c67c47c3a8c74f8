import type { EntityByTable, TableName } from './schema';

export interface EntityRow<Table extends TableName = TableName> {
  readonly table: Table;
  readonly id: string;
  readonly entity: EntityByTable[Table];
  readonly projectId?: string;
  readonly planId?: string;
  readonly importId?: string;
  readonly filePaths?: readonly string[];
}

export type EntityChange =
  | { readonly type: 'create' | 'update'; readonly row: EntityRow }
  | { readonly type: 'delete'; readonly row: Pick<EntityRow, 'table' | 'id'> };
