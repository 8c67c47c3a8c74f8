import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** Every schema version after 1 needs an entry: without one, WatermelonDB erases the database. */
export const migrations = schemaMigrations({ migrations: [] });
