import type { Repositories } from '../../../core/database/repositories';
import type { CameraTemplate } from '../../../core/model/cameraTemplate';
import { runInSlices } from '../../../core/services/timeSlicing';
import { sortNaturally } from '../../../core/units/naturalOrder';
import { createSearchEntry, type SearchEntry } from '../cameraSearch';

export type TemplateIndex = readonly SearchEntry<CameraTemplate>[];

const TEMPLATES_PER_STEP = 500;

function createTemplateEntry(template: CameraTemplate): SearchEntry<CameraTemplate> {
  return createSearchEntry(template, template.name, template.specification);
}

/** Keeps the order of `templates`, which for an import is the supplier's. */
export function* buildTemplateIndex(
  templates: readonly CameraTemplate[],
): Generator<number, TemplateIndex> {
  const entries: SearchEntry<CameraTemplate>[] = [];
  for (let start = 0; start < templates.length; start += TEMPLATES_PER_STEP) {
    entries.push(...templates.slice(start, start + TEMPLATES_PER_STEP).map(createTemplateEntry));
    yield entries.length / templates.length;
  }
  return entries;
}

/** The starters and the templates that the user saved. It reads no imported row. */
export async function loadSavedIndex({ cameraTemplates }: Repositories): Promise<TemplateIndex> {
  const templates = await cameraTemplates.listEntities({ import_id: null });
  return sortNaturally(templates, ({ name }) => name).map(createTemplateEntry);
}

const importedIndexes = new WeakMap<Repositories, Promise<TemplateIndex>>();

/** Read once and kept until a template changes. */
export function loadImportedIndex(repositories: Repositories): Promise<TemplateIndex> {
  const cachedIndex = importedIndexes.get(repositories);
  if (cachedIndex) return cachedIndex;

  const { database, cameraTemplates } = repositories;
  const invalidateIndex = () => {
    importedIndexes.delete(repositories);
    unsubscribe();
  };
  const unsubscribe = database.subscribe((changedTables) => {
    if (changedTables.has('camera_templates')) invalidateIndex();
  });
  const index = cameraTemplates
    .listEntities()
    .then((templates) =>
      runInSlices(buildTemplateIndex(templates.filter(({ importId }) => importId))),
    );
  index.catch(invalidateIndex);
  importedIndexes.set(repositories, index);
  return index;
}
