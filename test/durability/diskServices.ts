import { join } from 'node:path';
import { createTestServices } from '../createTestServices';
import { NodeFileStore } from '../NodeFileStore';
import { SqliteDatabaseSource } from '../SqliteDatabaseSource';

/** Services whose database and files are in `directory`. */
export function createDiskServices(directory: string) {
  return {
    ...createTestServices(),
    databaseSource: new SqliteDatabaseSource(join(directory, 'sightcone.db')),
    fileStore: new NodeFileStore(directory),
  };
}
