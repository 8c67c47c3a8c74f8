import { computeProjectChanges } from '../src/core/database/projectChanges';
import type { Repositories } from '../src/core/database/repositories';
import type { ProjectDocument } from '../src/core/model/projectDocument';
import type { Settings } from '../src/core/model/settings';

export interface SeedData {
  readonly projects?: readonly ProjectDocument[];
  readonly settings?: Partial<Settings>;
}

/** Skips a project whose id is already stored. */
export async function seedDatabase(repositories: Repositories, seed: SeedData): Promise<void> {
  if (seed.settings) await repositories.settings.saveSettings(seed.settings);
  const storedIds = new Set(await repositories.database.readIds('projects'));
  await repositories.database.writeChanges(
    (seed.projects ?? [])
      .filter(({ project }) => !storedIds.has(project.id))
      .flatMap((document) => computeProjectChanges(null, document)),
  );
}
