import { runInSlices } from '../../../src/core/services/timeSlicing';
import { detectMapping } from '../../../src/features/cameras/list-import/columns';
import { parseCsvTable } from '../../../src/features/cameras/list-import/csvTable';
import {
  planImport,
  type TemplateDraft,
} from '../../../src/features/cameras/list-import/importPlan';

/** Plans the import of CSV `text` with the detected column mapping. */
export async function planListImport(text: string, storedTemplates: readonly TemplateDraft[] = []) {
  const table = await runInSlices(parseCsvTable(text));
  const plan = await runInSlices(planImport(table, detectMapping(table.headers), storedTemplates));
  return { table, ...plan };
}
