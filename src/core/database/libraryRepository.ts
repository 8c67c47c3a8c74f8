import type { EntityChange, EntityRow } from './entityChange';
import type { EntityDatabase, RowFilter } from './entityDatabase';
import type { EntityByTable } from './schema';

/** The tables of entities that belong to no project. */
type LibraryTable = 'sensor_presets' | 'camera_templates' | 'template_imports';

export interface LibraryRepository<Entity> {
  /** `{ import_id: null }` lists the templates that no import added. */
  listEntities(filter?: RowFilter): Promise<Entity[]>;
  listIds(filter?: RowFilter): Promise<string[]>;
  countEntities(filter?: RowFilter): Promise<number>;
  /** Creates or replaces `entity`. */
  saveEntity(entity: Entity): Promise<void>;
  deleteEntity(id: string): Promise<void>;
  /** Changes for `EntityDatabase.writeChanges`, which applies several in one transaction. */
  prepareCreate(entity: Entity): EntityChange;
  prepareUpdate(entity: Entity): EntityChange;
  prepareDelete(id: string): EntityChange;
}

export function createLibraryRepository<Table extends LibraryTable>(
  database: EntityDatabase,
  table: Table,
): LibraryRepository<EntityByTable[Table]> {
  type Entity = EntityByTable[LibraryTable];

  function createRow(entity: Entity): EntityRow {
    const importId = 'importId' in entity ? entity.importId : undefined;
    return { table, id: entity.id, entity, importId };
  }

  const prepareCreate = (entity: Entity): EntityChange => ({
    type: 'create',
    row: createRow(entity),
  });
  const prepareUpdate = (entity: Entity): EntityChange => ({
    type: 'update',
    row: createRow(entity),
  });
  const prepareDelete = (id: string): EntityChange => ({ type: 'delete', row: { table, id } });

  return {
    prepareCreate,
    prepareUpdate,
    prepareDelete,
    listEntities: (filter) => database.readEntities(table, filter),
    listIds: (filter) => database.readIds(table, filter),
    countEntities: (filter) => database.countRows(table, filter),
    deleteEntity: (id) => database.writeChanges([prepareDelete(id)]),
    async saveEntity(entity) {
      const isStored = (await database.countRows(table, { id: entity.id })) > 0;
      await database.writeChanges([isStored ? prepareUpdate(entity) : prepareCreate(entity)]);
    },
  };
}
