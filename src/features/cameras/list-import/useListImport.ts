import { useEffect, useState } from 'react';
import { useRepositories } from '../../../core/database/useRepositories';
import type { PickedFile } from '../../../core/services/services';
import { isAbortError, runInSlices } from '../../../core/services/timeSlicing';
import { useServices } from '../../../core/services/useServices';
import { describeMissingColumn, detectMapping, type ColumnMapping } from './columns';
import { readCsvTable, type CsvTable } from './csvTable';
import { planImport, type ImportPlan } from './importPlan';

interface MappedTable {
  readonly table: CsvTable;
  readonly mapping: ColumnMapping;
}

export interface ListImportState {
  /** Undefined while the file is being read. */
  readonly source?: MappedTable;
  /** Undefined while the rows are being read, and while a required column is missing. */
  readonly plan?: ImportPlan;
  /** The completed fraction of the current step. */
  readonly progress: number;
  readonly error?: unknown;
}

/** Reads `file` and plans its import again after each change of mapping. Unmounting cancels both. */
export function useListImport(file: PickedFile) {
  const { fileStore } = useServices();
  const { cameraTemplates } = useRepositories();
  const [state, setState] = useState<ListImportState>({ progress: 0 });
  const { source } = state;

  useEffect(() => {
    const controller = new AbortController();
    const updateState = (patch: Partial<ListImportState>) => {
      if (!controller.signal.aborted) setState((current) => ({ ...current, ...patch }));
    };
    const options = {
      signal: controller.signal,
      onProgress: (progress: number) => updateState({ progress }),
    };

    async function runNextStep() {
      if (!source) {
        const table = await readCsvTable(fileStore, file, options);
        updateState({ source: { table, mapping: detectMapping(table.headers) }, progress: 0 });
      } else if (describeMissingColumn(source.mapping) === undefined) {
        const storedTemplates = await cameraTemplates.listEntities();
        const task = planImport(source.table, source.mapping, storedTemplates);
        updateState({ plan: await runInSlices(task, options) });
      }
    }

    runNextStep().catch((error: unknown) => {
      if (!isAbortError(error)) updateState({ error });
    });
    return () => controller.abort();
  }, [file, source, fileStore, cameraTemplates]);

  function changeMapping(mapping: ColumnMapping) {
    if (source) setState({ source: { table: source.table, mapping }, progress: 0 });
  }

  return { ...state, changeMapping };
}
