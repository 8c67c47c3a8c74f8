import { join } from 'node:path';
import { createTestServices } from '../support/services/createTestServices';
import { NodeFileStore } from '../support/services/NodeFileStore';
import { SqliteDatabaseSource } from '../support/services/SqliteDatabaseSource';

/** Services whose database and files are in `directory`. */
export function createDiskServices(directory: string) {
  return {
    ...createTestServices(),
    databaseSource: new SqliteDatabaseSource(join(directory, 'sightcone.db')),
    fileStore: new NodeFileStore(directory),
  };
}
