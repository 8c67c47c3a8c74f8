import type { Repositories } from '../../../core/database/repositories';
import type { TemplateImport } from '../../../core/model/cameraTemplate';

export interface ImportSummary extends TemplateImport {
  readonly templateCount: number;
}

/** Newest first. */
export async function listImportSummaries({
  templateImports,
  cameraTemplates,
}: Repositories): Promise<ImportSummary[]> {
  const imports = await templateImports.listEntities();
  imports.sort((first, second) => Date.parse(second.importedAt) - Date.parse(first.importedAt));
  return Promise.all(
    imports.map(async (entry) => ({
      ...entry,
      templateCount: await cameraTemplates.countEntities({ import_id: entry.id }),
    })),
  );
}

export async function deleteImport(
  { database, templateImports, cameraTemplates }: Repositories,
  importId: string,
): Promise<void> {
  const templateIds = await cameraTemplates.listIds({ import_id: importId });
  await database.writeChanges([
    ...templateIds.map(cameraTemplates.prepareDelete),
    templateImports.prepareDelete(importId),
  ]);
}
