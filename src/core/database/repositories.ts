import type { CameraTemplate, TemplateImport } from '../model/cameraTemplate';
import { SCHEMA_VERSION } from '../model/project';
import type { SensorPreset } from '../model/sensorPreset';
import { IMAGE_DIRECTORY } from '../services/fileStore';
import type { Services } from '../services/services';
import { createDefaultSettings } from '../units/defaultSettings';
import { EntityDatabase } from './entityDatabase';
import { discardUnreferencedFiles } from './fileCleanup';
import { createLibraryRepository, type LibraryRepository } from './libraryRepository';
import { createProjectRepository, type ProjectRepository } from './projectRepository';
import { SessionRegistry } from './sessionRegistry';
import { loadSettingsRepository, type SettingsRepository } from './settingsRepository';

export interface Repositories {
  readonly database: EntityDatabase;
  readonly sessions: SessionRegistry;
  readonly projects: ProjectRepository;
  readonly settings: SettingsRepository;
  readonly sensorPresets: LibraryRepository<SensorPreset>;
  readonly cameraTemplates: LibraryRepository<CameraTemplate>;
  readonly templateImports: LibraryRepository<TemplateImport>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`storedVersion ${storedVersion} is above the supported version ${SCHEMA_VERSION}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Images exist only after the database does, so it was lost. A new one would have them deleted. */
export class MissingDatabaseError extends Error {
  constructor(imageCount: number) {
    super(`There is no database, but imageCount is ${imageCount}`);
    this.name = 'MissingDatabaseError';
  }
}

/** Rejects, with the database and the files untouched, if the database is newer, lost or unreadable. */
export async function openRepositories({
  databaseSource,
  fileStore,
  locale,
}: Pick<Services, 'databaseSource' | 'fileStore' | 'locale'>): Promise<Repositories> {
  const storedVersion = await databaseSource.readStoredVersion();
  if (storedVersion === null) {
    const imageCount = (await fileStore.listFiles(IMAGE_DIRECTORY)).length;
    if (imageCount > 0) throw new MissingDatabaseError(imageCount);
  } else if (storedVersion > SCHEMA_VERSION) {
    throw new NewerDatabaseError(storedVersion);
  }

  const database = new EntityDatabase(await databaseSource.openAdapter());
  const settings = await loadSettingsRepository(database, fileStore, createDefaultSettings(locale));
  await discardUnreferencedFiles(database, fileStore);

  const sessions = new SessionRegistry(database, fileStore);
  return {
    database,
    sessions,
    settings,
    projects: createProjectRepository(database, fileStore, sessions),
    sensorPresets: createLibraryRepository(database, 'sensor_presets'),
    cameraTemplates: createLibraryRepository(database, 'camera_templates'),
    templateImports: createLibraryRepository(database, 'template_imports'),
  };
}
