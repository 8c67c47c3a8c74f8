import type { EntityChange } from '../../../core/database/entityChange';
import type { Repositories } from '../../../core/database/repositories';
import { createId } from '../../../core/model/createId';
import { runInSlices, type TaskOptions } from '../../../core/services/timeSlicing';
import type { TemplateDraft } from './importPlan';

const DRAFTS_PER_STEP = 200;

function* prepareChanges(
  { cameraTemplates, templateImports }: Repositories,
  fileName: string,
  drafts: readonly TemplateDraft[],
): Generator<number, EntityChange[]> {
  const importId = createId();
  const changes = [
    templateImports.prepareCreate({ id: importId, fileName, importedAt: new Date().toISOString() }),
  ];
  for (const [index, draft] of drafts.entries()) {
    if (index % DRAFTS_PER_STEP === 0) yield index / drafts.length;
    // One random id per import is enough, and saves generating thousands.
    changes.push(cameraTemplates.prepareCreate({ ...draft, id: `${importId}-${index}`, importId }));
  }
  return changes;
}

/** Stores the templates and their `TemplateImport` in one batch, or nothing. */
export async function saveImport(
  repositories: Repositories,
  fileName: string,
  drafts: readonly TemplateDraft[],
  options: TaskOptions = {},
): Promise<void> {
  const changes = await runInSlices(prepareChanges(repositories, fileName, drafts), options);
  await repositories.database.writeChanges(changes);
}
